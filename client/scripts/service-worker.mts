import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

/** Bundles the service worker with the list of the files in `outputDirectory` that it precaches. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['_expo/static/**/*.{js,css}', '*.{html,woff2,svg,png}', 'manifest.json'],
    dontCacheBustURLsMatching: /^_expo\/static\//,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
  });
  if (warnings.length > 0) throw new Error(`The precache manifest is incomplete: ${warnings.join('; ')}`);
  await build({
    entryPoints: [join(import.meta.dirname, '../src/service-worker/main.ts')],
    outfile: join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}
