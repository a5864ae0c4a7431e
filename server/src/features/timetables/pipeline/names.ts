/** Replaces characters that cannot be stored, and cuts `text` to `maxLength` with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  const storableText = text.replace(/[\0\p{Surrogate}]/gu, '\ufffd');
  if (storableText.length <= maxLength) return storableText;
  return `${storableText
    .slice(0, maxLength - 1)
    .replace(/\p{Surrogate}$/u, '')
    .trimEnd()}…`;
}

/** Shortens names joined by `+` to those that fit and a count of the rest: "7A+7B +12 more". */
export function shortenJoinedNames(text: string, maxLength: number): string {
  const names = text.split('+');
  let shortenedText = text;
  for (
    let count = Math.min(names.length - 1, maxLength);
    count > 0 && shortenedText.length > maxLength;
    count--
  ) {
    const suffix = ` +${names.length - count} more`;
    const keptNames = names.slice(0, count).join('+');
    shortenedText = (count === 1 ? shortenText(keptNames, maxLength - suffix.length) : keptNames) + suffix;
  }
  return shortenText(shortenedText, maxLength);
}

/** Joins the distinct names of two lists that are joined by `+`. */
export function joinNames(first: string | null, second: string | null): string {
  return [...new Set([first, second].flatMap((names) => names?.split('+') ?? []))].join('+');
}
