import type { OmittedContent } from '@lesson-tracker/domain/schemas/files';

import type { DocxParts } from './docx-archive';

export const BODY_PART_PATTERN = /^word\/(document\d*|footnotes|endnotes)\.xml$/;

/** Maps the styles that `annotateMarkup` adds, and underline, which mammoth drops by default. */
export const STYLE_MAP = [
  'r.OmittedContent => mark',
  "table.RightToLeft => table[dir='rtl']:fresh",
  'u => u',
];

const ENABLED = String.raw`(?: w:val="(?:1|true|on)")?\s*/>`;
// In a section's properties, `w:bidi` sets the direction of the page layout and not of a paragraph.
const RTL_PARAGRAPH_START_PATTERN = new RegExp(
  `<w:bidi${ENABLED}(?:(?!</w:p>|</w:sectPr>|<w:bidi).)*?<w:t(?: [^>/]*)?>`,
  'gs',
);
const RTL_TABLE_START_PATTERN = new RegExp(
  `<w:tblPr>(?=(?:(?!</?w:tblPr>).)*?<w:bidiVisual${ENABLED})`,
  'gs',
);
const EQUATION_PATTERN = /<m:(oMathPara|oMath)(?: [^>]*)?(?<!\/)>.*?<\/m:\1>/gs;
const EQUATION_PLACEHOLDER =
  '<w:r><w:rPr><w:rStyle w:val="OmittedContent"/></w:rPr><w:t>[equation]</w:t></w:r>';
/** The tags of fields, custom markup, direction overrides and ruby, which mammoth drops with their text. */
const WRAPPER_TAG_PATTERN =
  /<\/?w:(?:fldSimple|customXml|dir|bdo|ruby|rubyBase)(?:\s(?:[^<>"]|"[^<"]*")*)?>/g;
const CARRIAGE_RETURN_PATTERN = /(?<=<\/?w:)cr\b/g;
const POSITIONAL_TAB_PATTERN = /(?<=<\/?w:)ptab\b/g;

const OMISSION_RULES: { kind: OmittedContent; partPattern: RegExp; contentPattern: RegExp }[] = [
  { kind: 'equations', partPattern: BODY_PART_PATTERN, contentPattern: /<(\w+:)?oMath\b|ProgID="Equation/ },
  { kind: 'charts', partPattern: BODY_PART_PATTERN, contentPattern: /<cx?:chart\b/ },
  {
    kind: 'drawings',
    partPattern: BODY_PART_PATTERN,
    contentPattern: /<(dgm:relIds|wps:wsp|v:line|v:oval|w14:contentPart)\b/,
  },
  { kind: 'objects', partPattern: BODY_PART_PATTERN, contentPattern: /<w:altChunk\b|ProgID="(?!Equation)/ },
  {
    kind: 'headers',
    partPattern: /^word\/(header|footer)\d*\.xml$/,
    contentPattern: /<w:t(?: [^>]*)?>[^<\p{L}]*\p{L}|<a:blip\b/u,
  },
  { kind: 'comments', partPattern: BODY_PART_PATTERN, contentPattern: /<w:commentReference\b/ },
];

/** Returns the kinds of content in `parts` that mammoth does not convert. */
export function findOmittedContent(parts: DocxParts): OmittedContent[] {
  return OMISSION_RULES.filter(({ partPattern, contentPattern }) =>
    [...parts].some(([name, content]) => partPattern.test(name) && contentPattern.test(content.toString())),
  ).map(({ kind }) => kind);
}

/**
 * Rewrites what mammoth ignores as what it keeps. A right-to-left paragraph starts with a right-to-left mark,
 * from which `dir="auto"` takes its direction.
 */
export function annotateMarkup(xml: string): string {
  return xml
    .replace(EQUATION_PATTERN, EQUATION_PLACEHOLDER)
    .replace(WRAPPER_TAG_PATTERN, '')
    .replace(CARRIAGE_RETURN_PATTERN, 'br')
    .replace(POSITIONAL_TAB_PATTERN, 'tab')
    .replace(RTL_PARAGRAPH_START_PATTERN, '$&\u200f')
    .replace(RTL_TABLE_START_PATTERN, '$&<w:tblStyle w:val="RightToLeft"/>');
}
