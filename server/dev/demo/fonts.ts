import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export function getFontPath(style: 'Sans' | 'Sans-Bold' | 'Sans-Oblique'): string {
  return require.resolve(`dejavu-fonts-ttf/ttf/DejaVu${style}.ttf`);
}
