import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from '../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/**/workers/*.ts', 'src/**/commands/*.ts'],
  outbase: 'src',
  outdir: 'dist',
  // The domain workspace is TypeScript source, so it is bundled; other packages load from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@lesson-tracker/domain'),
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});
