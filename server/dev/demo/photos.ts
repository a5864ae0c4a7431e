import sharp, { type OverlayOptions } from 'sharp';

import type { Topic } from './curriculum';
import { getFontPath } from './fonts';
import type { PlanContent } from './plan-content';

const INK_COLORS = { blue: '#1d3c8f', black: '#23262b', red: '#b3261e', green: '#1d6b3c' };
const PAGE_LINE_HEIGHT = 48;
const PAGE_LINE_PATTERN = /\S.{0,46}(?=\s|$)/g;

interface TextLine {
  text: string;
  color: keyof typeof INK_COLORS;
  fontSize: number;
  isUnderlined?: boolean;
}

function createTextOverlay(
  { text, color, fontSize, isUnderlined }: TextLine,
  left: number,
  top: number,
): OverlayOptions {
  const markup = `<span color="${INK_COLORS[color]}" underline="${isUnderlined ? 'single' : 'none'}">${text}</span>`;
  const font = `DejaVu Sans Oblique ${fontSize}`;
  return {
    input: { text: { text: markup, font, fontfile: getFontPath('Sans-Oblique'), rgba: true } },
    left,
    top,
  };
}

/** Draws `overlays` on `surfaceSvg` and rotates the result slightly, as in a hand-held photo. */
async function renderPhoto(
  surfaceSvg: string,
  overlays: OverlayOptions[],
  angleDegrees: number,
  background: string,
): Promise<Buffer> {
  // sharp composites after it rotates, so these are two pipelines.
  const { data, info } = await sharp(Buffer.from(surfaceSvg))
    .composite(overlays)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).rotate(angleDegrees, { background }).jpeg().toBuffer();
}

export function createBoardPhoto({ title, notes }: Topic, group: string): Promise<Buffer> {
  const surfaceSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="730">
    <radialGradient id="light" cx="0.3" cy="0.2" r="1"><stop stop-color="#fdfdfb"/><stop offset="1" stop-color="#d5d9d8"/></radialGradient>
    <rect width="1000" height="730" fill="#c9bfa5"/>
    <rect x="24" y="30" width="952" height="640" rx="6" fill="url(#light)" stroke="#92979b" stroke-width="14"/>
    <rect x="260" y="676" width="480" height="14" fill="#7b8084"/>
    <rect x="320" y="662" width="90" height="14" rx="6" fill="${INK_COLORS.blue}"/>
    <rect x="580" y="650" width="110" height="26" rx="4" fill="#3b3b3b"/></svg>`;
  const homework = `Homework: page ${20 + title.length * 3}, questions 1–6`;
  const overlays = [
    createTextOverlay({ text: group, color: 'green', fontSize: 32 }, 860, 60),
    createTextOverlay({ text: title, color: 'blue', fontSize: 52, isUnderlined: true }, 80, 105),
    ...notes.map((text, index) =>
      createTextOverlay({ text, color: 'black', fontSize: 40 }, 90, 235 + index * 95),
    ),
    createTextOverlay({ text: homework, color: 'red', fontSize: 34 }, 90, 565),
  ];
  return renderPhoto(surfaceSvg, overlays, (title.length % 4) - 1.5, '#c9bfa5');
}

/** A page of ruled paper. Each of `paragraphs` starts on a new line. */
export function createPagePhoto(heading: string, paragraphs: string[]): Promise<Buffer> {
  const surfaceSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1120">
    <pattern id="rules" width="840" height="${PAGE_LINE_HEIGHT}" patternUnits="userSpaceOnUse">
      <rect y="${PAGE_LINE_HEIGHT - 2}" width="840" height="2" fill="#b9cbdc"/></pattern>
    <rect width="840" height="1120" fill="#f7f3e8"/><rect y="90" width="840" height="1000" fill="url(#rules)"/>
    <rect x="80" width="2" height="1120" fill="#dd9a9a"/></svg>`;
  const lines = paragraphs.flatMap((paragraph) => paragraph.match(PAGE_LINE_PATTERN) ?? ['']);
  const overlays = [
    createTextOverlay({ text: heading, color: 'blue', fontSize: 36, isUnderlined: true }, 100, 56),
    ...lines.flatMap((text, index) =>
      text === ''
        ? []
        : createTextOverlay({ text, color: 'blue', fontSize: 27 }, 100, 163 + index * PAGE_LINE_HEIGHT),
    ),
  ];
  return renderPhoto(surfaceSvg, overlays, 1.2, '#6b4c33');
}

export function createPlanPhotos({ title, subtitle, sections, tableRows }: PlanContent): Promise<Buffer[]> {
  const overview = [subtitle, ...sections.flatMap(({ heading, text }) => ['', `${heading}:`, text])];
  const stages = tableRows
    .slice(1)
    .flatMap(([stage, minutes, activity]) => [`${stage} (${minutes} min):`, activity, '']);
  return Promise.all([createPagePhoto(title, overview), createPagePhoto('Each lesson', stages)]);
}
