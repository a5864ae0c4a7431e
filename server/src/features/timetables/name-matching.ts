const TITLES = new Set(
  'mr mrs ms miss mx dr prof sir madam teacher tr herr frau mme mlle sr sra profa'.split(' '),
);
const MIN_CODE_LENGTH = 3;

/** Splits a name into words without case, accents or titles. "Mueller" and "Müller" give the same word. */
function tokenizeName(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/([aou])e/g, '$1')
    .replaceAll('ß', 'ss')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '' && !TITLES.has(word));
}

/** Returns 3 for the same words, 2 for a subset with or without initials, 1 for a code such as SPLI, else 0. */
function scoreNames(first: string[], second: string[]): number {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (!shorter.some((word) => word.length > 1 && longer.includes(word))) {
    const code = first.length === 1 ? first[0] : undefined;
    return code && code.length >= MIN_CODE_LENGTH && second.some((word) => word.startsWith(code)) ? 1 : 0;
  }
  const unmatchedWords = shorter.filter((word) => !longer.includes(word));
  if (unmatchedWords.length === 0) return shorter.length === longer.length ? 3 : 2;
  const otherWords = longer.filter((word) => !shorter.includes(word));
  const isInitialOf = (initial: string, word: string): boolean =>
    initial === word[0] && /\p{L}/u.test(initial);
  return unmatchedWords.every((word) =>
    otherWords.some((other) => isInitialOf(word, other) || isInitialOf(other, word)),
  )
    ? 2
    : 0;
}

interface BestMatch<Item> {
  score: number;
  /** Null when several items share the best score. */
  item: Item | null;
}

function recordScore<Key, Item>(
  matches: Map<Key, BestMatch<Item>>,
  key: Key,
  item: Item,
  score: number,
): void {
  const bestScore = matches.get(key)?.score ?? 0;
  if (score >= bestScore) matches.set(key, { score, item: score > bestScore ? item : null });
}

/** Pairs each source with a target when each is the other's single best match by name. */
export function matchNames<Source extends { displayName: string }, Target extends { displayName: string }>(
  sources: readonly Source[],
  targets: readonly Target[],
  isPairAllowed: (source: Source, target: Target) => boolean = () => true,
): [Source, Target][] {
  const tokenizedTargets = targets.map((target) => ({ target, words: tokenizeName(target.displayName) }));
  const bestTargets = new Map<Source, BestMatch<Target>>();
  const bestSources = new Map<Target, BestMatch<Source>>();
  for (const source of sources) {
    const sourceWords = tokenizeName(source.displayName);
    for (const { target, words } of tokenizedTargets) {
      const score = scoreNames(sourceWords, words);
      if (score === 0 || !isPairAllowed(source, target)) continue;
      recordScore(bestTargets, source, target, score);
      recordScore(bestSources, target, source, score);
    }
  }
  return [...bestTargets].flatMap(([source, { item: target }]): [Source, Target][] =>
    target && bestSources.get(target)?.item === source ? [[source, target]] : [],
  );
}
