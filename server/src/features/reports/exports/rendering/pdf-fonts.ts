import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

type FontWeight = 400 | 700;
type FontPaths = Record<FontWeight, string>;

/** Consecutive characters that have the same font and direction. */
interface TextRun {
  text: string;
  fontPath: string;
  isRightToLeft: boolean;
}

function resolveFontPaths(regularPath: string, boldPath: string): FontPaths {
  return { 400: require.resolve(regularPath), 700: require.resolve(boldPath) };
}

function resolveExpoFont(packageName: string, family: string): FontPaths {
  const getPath = (style: string): string =>
    `@expo-google-fonts/${packageName}/${style}/${family}_${style}.ttf`;
  return resolveFontPaths(getPath('400Regular'), getPath('700Bold'));
}

function resolveNotoFont(script: string): FontPaths {
  const subset = script.toLowerCase();
  const getPath = (weight: FontWeight): string =>
    `@fontsource/noto-sans-${subset}/files/noto-sans-${subset}-${subset}-${weight}-normal.woff`;
  return resolveFontPaths(getPath(400), getPath(700));
}

// PDF's standard fonts lack letters such as Ọ and ễ.
export const DEFAULT_FONT_PATHS = resolveFontPaths(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
);

// prettier-ignore
const LEFT_TO_RIGHT_NOTO_SCRIPTS = [
  'Bengali', 'Devanagari', 'Ethiopic', 'Gujarati', 'Gurmukhi', 'Kannada', 'Khmer',
  'Malayalam', 'Myanmar', 'Oriya', 'Sinhala', 'Tamil', 'Telugu', 'Thai',
];

/** The Inherited script has the joiners and the combining marks that several scripts share. */
function createWordPattern(script: string): string {
  return String.raw`\p{sc=${script}}[\p{scx=${script}}\p{sc=Inherited}]*`;
}

/** Runs are set from left to right, so consecutive right-to-left words must be one run. */
function createPhrasePattern(script: string, separatorPattern: string): string {
  return `${createWordPattern(script)}(?:${separatorPattern}${createWordPattern(script)})*`;
}

const SCRIPT_FONTS: { pattern: string; paths: FontPaths; isRightToLeft?: boolean }[] = [
  { pattern: createPhrasePattern('Arabic', ' '), paths: resolveNotoFont('Arabic'), isRightToLeft: true },
  { pattern: createPhrasePattern('Hebrew', '[ -]'), paths: DEFAULT_FONT_PATHS, isRightToLeft: true },
  { pattern: String.raw`\p{sc=Hangul}+`, paths: resolveExpoFont('nanum-gothic', 'NanumGothic') },
  {
    // The ranges are CJK punctuation with kana, and the full-width and half-width forms.
    pattern: String.raw`[\p{sc=Han}\u3001-\u30ff\uff01-\uff9f]+`,
    paths: resolveExpoFont('noto-sans-sc', 'NotoSansSC'),
  },
  ...LEFT_TO_RIGHT_NOTO_SCRIPTS.map((script) => ({
    pattern: createWordPattern(script),
    paths: resolveNotoFont(script),
  })),
];

const SCRIPT_RUN_PATTERN = new RegExp(SCRIPT_FONTS.map(({ pattern }) => `(${pattern})`).join('|'), 'u');

/** fontkit reverses a whole right-to-left run, although its numbers read from left to right. */
function reverseNumbers(text: string): string {
  return text.replace(/[\p{Nd}\u066b\u066c]+/gu, (digits) => [...digits].reverse().join(''));
}

/** Splits `text` into the runs that one font sets. */
export function splitTextRuns(text: string, weight: FontWeight): TextRun[] {
  // `split` returns an unmatched part, then one capture group for each of SCRIPT_FONTS, and so on.
  return text.split(SCRIPT_RUN_PATTERN).flatMap((part, index) => {
    if (!part) return [];
    const { paths = DEFAULT_FONT_PATHS, isRightToLeft = false } =
      SCRIPT_FONTS[(index % (SCRIPT_FONTS.length + 1)) - 1] ?? {};
    return { text: isRightToLeft ? reverseNumbers(part) : part, fontPath: paths[weight], isRightToLeft };
  });
}
