const MAX_TEXT_LENGTH = 100_000;

/** Returns a bounded prefix of `text` on one line, without the characters that PostgreSQL refuses. */
export function normalizeTextContent(text: string): string {
  return text
    .replace(/[\u00ad\u200e\u200f\ufffe]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}
