import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import manifest from '../public/manifest.json';
import { LOGO_SHAPE } from '../src/ui/logo-shape';

interface IconStyle {
  /** The logo's share of the icon's width. */
  scale: number;
  /** The corner radius of the background as a share of the width. Undefined leaves it transparent. */
  cornerRadius?: number;
}

// Android shows the central 61% of an adaptive icon, and a browser the central 80% of a maskable one.
const ICONS: (IconStyle & { path: string; width: number })[] = [
  { path: 'assets/icon.png', width: 1024, scale: 0.64, cornerRadius: 0 },
  { path: 'assets/adaptive-icon.png', width: 1024, scale: 0.44 },
  { path: 'assets/splash-icon.png', width: 1024, scale: 0.6 },
  { path: 'assets/notification-icon.png', width: 96, scale: 0.92 },
  { path: 'public/favicon.png', width: 64, scale: 0.78, cornerRadius: 0.2 },
  { path: 'public/apple-touch-icon.png', width: 180, scale: 0.64, cornerRadius: 0 },
  { path: 'public/icon-192.png', width: 192, scale: 0.66, cornerRadius: 0.2 },
  { path: 'public/icon-512.png', width: 512, scale: 0.66, cornerRadius: 0.2 },
  { path: 'public/icon-maskable.png', width: 512, scale: 0.56, cornerRadius: 0 },
];

/** The tick is transparent, because Android draws notification and themed icons from the alpha channel. */
function renderSvg({ scale, cornerRadius }: IconStyle): string {
  const { size, board, easel, tick } = LOGO_SHAPE;
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="1" height="1" rx="${cornerRadius}" fill="${manifest.theme_color}"/>`;
  const margin = (1 - scale) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 1 1">${background}
  <g transform="translate(${margin} ${margin}) scale(${scale / size})">
    <mask id="logo" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <rect x="${board.x}" y="${board.y}" width="${board.width}" height="${board.height}" rx="${board.rx}" fill="white"/>
      <path d="${easel.d}" stroke="white" stroke-width="${easel.strokeWidth}"/>
      <path d="${tick.d}" stroke="black" stroke-width="${tick.strokeWidth}"/>
    </mask>
    <rect width="${size}" height="${size}" fill="white" mask="url(#logo)"/>
  </g>
</svg>
`;
}

await writeFile('public/logo.svg', renderSvg({ scale: 1 }));
for (const icon of ICONS) {
  await sharp(Buffer.from(renderSvg(icon)))
    .resize(icon.width)
    .png({ palette: true })
    .toFile(icon.path);
}
