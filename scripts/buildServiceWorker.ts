import path from 'node:path';

import { generateSW } from 'workbox-build';

async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'sw.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which skips the images that Expo exports under assets/node_modules/.
    globIgnores: ['metadata.json'],
    // The bundle is larger than the default limit of 2 MiB.
    maximumFileSizeToCacheInBytes: 6_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    // The first worker controls the open page at once. An update waits until every tab has closed.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns about a file that it skips, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`sw.js precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void buildServiceWorker(process.argv[2] ?? 'dist');
