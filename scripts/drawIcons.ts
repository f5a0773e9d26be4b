import { chromium } from '@playwright/test';

import { SCHEME_COLORS } from '@/design/colors';

import { getLaunchOptions } from '../e2e/support/chromium';

interface IconSpec {
  readonly outputPath: string;
  readonly sizePx: number;
  /** Diameter of the circle that encloses the logo, as a fraction of `sizePx`. */
  readonly logoScale: number;
  readonly logoColor?: string;
  readonly background?: 'square' | 'rounded';
}

const { light, dark } = SCHEME_COLORS;

// Android masks an adaptive icon to a circle of 66/108 and a splash icon to 192 dp. A maskable web
// icon keeps a circle of 0.8.
const ICON_SPECS: readonly IconSpec[] = [
  { outputPath: 'assets/icon.png', sizePx: 1024, logoScale: 0.9, background: 'square' },
  { outputPath: 'assets/icon-dark.png', sizePx: 1024, logoScale: 0.9, logoColor: dark.accent },
  { outputPath: 'assets/adaptive-icon.png', sizePx: 1024, logoScale: 0.56 },
  { outputPath: 'assets/splash-light.png', sizePx: 800, logoScale: 0.9, logoColor: light.accent },
  { outputPath: 'assets/splash-dark.png', sizePx: 800, logoScale: 0.9, logoColor: dark.accent },
  { outputPath: 'assets/favicon.png', sizePx: 48, logoScale: 1, background: 'rounded' },
  { outputPath: 'public/icons/apple-touch.png', sizePx: 180, logoScale: 0.9, background: 'square' },
  { outputPath: 'public/icons/192.png', sizePx: 192, logoScale: 0.9, background: 'rounded' },
  { outputPath: 'public/icons/512.png', sizePx: 512, logoScale: 0.9, background: 'rounded' },
  { outputPath: 'public/icons/maskable.png', sizePx: 512, logoScale: 0.7, background: 'square' },
];

/** Calipers spanning one R-R interval, inside a circle of radius 50 around the origin. */
function createLogoSvg({ logoScale, logoColor = light.onFill }: IconSpec): string {
  const caliperLeg = 'M-5.2 -28 L-0.4 -25.2 L-16.6 -3.2 L-17.4 -3.7 Z';
  return `
    <g transform="scale(${logoScale})" stroke="${logoColor}" stroke-width="3.8" fill="none"
       stroke-linecap="round" stroke-linejoin="round">
      <path d="M0 -40 V-36" />
      <circle cy="-30.5" r="4.6" stroke-width="3.4" />
      <g fill="${logoColor}" stroke-width="1.2">
        <path d="${caliperLeg}" />
        <path d="${caliperLeg}" transform="scale(-1 1)" />
      </g>
      <path d="M-38 27 H-24.5 L-18.5 3 L-12.5 35 L-9.5 27 H-6 C-2 27 -1.5 20.5 2 20.5
               S5.5 27 9.5 27 H12.5 L18.5 3 L24.5 35 L27.5 27 H38" />
    </g>`;
}

function createBackgroundSvg({ background }: IconSpec): string {
  if (!background) return '';
  const radius = background === 'rounded' ? 22 : 0;
  return `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${light.crimson}" />`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const spec of ICON_SPECS) {
    await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
    await page.setContent(`
      <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
        ${createBackgroundSvg(spec)}${createLogoSvg(spec)}
      </svg>`);
    await page.screenshot({ path: spec.outputPath, omitBackground: true });
    console.log(spec.outputPath);
  }
  await browser.close();
}

void drawIcons();
