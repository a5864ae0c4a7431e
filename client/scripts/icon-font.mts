import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const subsetFont = require('subset-font') as (font: Buffer, text: string, options: object) => Promise<Buffer>;
const codePointsByName =
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json') as Record<
    string,
    number
  >;

const PAPER_ICON_NAMES = [
  'arrow-left',
  'check',
  'checkbox-blank-outline',
  'checkbox-marked',
  'chevron-down',
  'chevron-up',
  'close',
  'magnify',
  'minus-box',
];

/** Writes a WOFF2 font with the icons that Paper uses or that a string literal in `sourcePaths` names. */
export async function writeIconSubset(
  fontPath: string,
  sourcePaths: string[],
  outputPath: string,
): Promise<void> {
  const sourceText = (await Promise.all(sourcePaths.map((path) => readFile(path, 'utf8')))).join('\n');
  const usedNames = new Set([
    ...PAPER_ICON_NAMES,
    ...(sourceText.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []),
  ]);
  const codePoints = Object.entries(codePointsByName).flatMap(([name, codePoint]) =>
    usedNames.has(name) ? codePoint : [],
  );
  await writeFile(
    outputPath,
    await subsetFont(await readFile(fontPath), String.fromCodePoint(...codePoints), {
      targetFormat: 'woff2',
    }),
  );
}
