import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { listIconCharacters, listTextCharacters } from './bundleCharacters';

const BUNDLE_URL_PATTERN = /\/_expo\/[^"]+\.js/;
const FONT_URL_PATTERN = /\/assets\/[^"']+\.ttf/g;
/** Those that browsers apply by default, and tabular figures. */
const LAYOUT_FEATURES = ['kern', 'liga', 'calt', 'ccmp', 'mark', 'tnum'];
/** The name table's copyright notice, license and license URL. */
const LICENSE_NAME_IDS = [0, 13, 14];

/** Replaces the exported font at `fontUrl` with a WOFF2 subset, and returns the subset's URL. */
async function writeSubset(
  outputDirectory: string,
  fontUrl: string,
  bundle: string,
): Promise<string> {
  const [fontName] = path.basename(fontUrl).split('.');
  const characters =
    fontName === 'Ionicons' ? listIconCharacters(bundle) : listTextCharacters(bundle);
  const fontPath = path.join(outputDirectory, fontUrl);
  const subset = await subsetFont(readFileSync(fontPath), characters, {
    targetFormat: 'woff2',
    keepFeatures: LAYOUT_FEATURES,
    preserveNameIds: LICENSE_NAME_IDS,
  });
  // Caches treat a hashed URL as immutable, so the hash covers the characters too.
  const hash = createHash('md5').update(fontUrl).update(characters).digest('hex');
  const subsetUrl = `/assets/${fontName}.${hash}.woff2`;
  writeFileSync(path.join(outputDirectory, subsetUrl), subset);
  rmSync(fontPath);
  console.log(`${fontName}: ${characters.length} characters, ${subset.length} bytes`);
  return subsetUrl;
}

/** Cuts each font of a web export to the glyphs that its bundle can show, and preloads it. */
async function subsetFonts(outputDirectory: string): Promise<void> {
  const htmlPath = path.join(outputDirectory, 'index.html');
  let html = readFileSync(htmlPath, 'utf8');
  const bundlePath = path.join(outputDirectory, html.match(BUNDLE_URL_PATTERN)![0]);
  let bundle = readFileSync(bundlePath, 'utf8');
  for (const fontUrl of new Set(bundle.match(FONT_URL_PATTERN))) {
    const subsetUrl = await writeSubset(outputDirectory, fontUrl, bundle);
    bundle = bundle.replaceAll(fontUrl, subsetUrl);
    html = html.replace(
      '</head>',
      `<link rel="preload" as="font" href="${subsetUrl}" crossorigin></head>`,
    );
  }
  writeFileSync(bundlePath, bundle);
  writeFileSync(htmlPath, html);
}

void subsetFonts(process.argv[2] ?? 'dist');
