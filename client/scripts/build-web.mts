import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { runExpoExport } from './expo-cli.mjs';
import { writeIconSubset } from './icon-font.mjs';
import { writeServiceWorker } from './service-worker.mjs';

const OUTPUT_DIRECTORY = 'dist';

async function findFiles(directory: string, pattern: RegExp): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths.filter((path) => pattern.test(path)).map((path) => join(directory, path));
}

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

runExpoExport(['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);

for (const fontPath of await findFiles(OUTPUT_DIRECTORY, /MaterialCommunityIcons.*\.ttf$/)) {
  await writeIconSubset(fontPath, await findFiles('src', /\.tsx?$/), join(OUTPUT_DIRECTORY, 'icons.woff2'));
  await rm(fontPath);
}

// The font then downloads beside the script. The development server has no such file.
const pagePath = join(OUTPUT_DIRECTORY, 'index.html');
const fontLink = '<link rel="preload" href="/icons.woff2" as="font" crossorigin>';
await writeFile(pagePath, (await readFile(pagePath, 'utf8')).replace('</head>', `${fontLink}</head>`));

await writeServiceWorker(OUTPUT_DIRECTORY);
await Promise.all((await findFiles(OUTPUT_DIRECTORY, /\.(js|css|html)$/)).map(writeCompressedCopies));
