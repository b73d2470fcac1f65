import { getIndexBucket, getSearchIndex, type IndexEntry, type KeyKind } from './searchIndex';

export interface Match {
  entry: IndexEntry;
  score: number;
}

const MIN_LENGTH_FOR_TYPO_MATCH = 5;
const WHOLE_NAME_TYPO_PENALTY = 1;
const PREFIX_TYPO_PENALTY = 2;

/** Added to log10(population), so a bonus of 1 outweighs a tenfold population. */
const SCORE_BONUSES: Record<KeyKind, { exact: number; prefix: number }> = {
  name: { exact: 1.8, prefix: 0 },
  country: { exact: 2, prefix: -1 },
  region: { exact: 1, prefix: -1.5 },
  alias: { exact: 0.6, prefix: -2 },
  word: { exact: 0, prefix: -1.5 },
};

function toMatch(entry: IndexEntry, nameKey: string, penalty = 0): Match {
  const bonus = SCORE_BONUSES[entry.kind][entry.key === nameKey ? 'exact' : 'prefix'];
  return { entry, score: Math.log10(entry.locality.population + 100) + bonus - penalty };
}

export function sortByScore(matches: Match[]): Match[] {
  return matches.sort((left, right) => right.score - left.score);
}

export function matchExactName(nameKey: string): Match[] {
  return getIndexBucket(nameKey)
    .filter(({ key }) => key === nameKey)
    .map((entry) => toMatch(entry, nameKey));
}

export function matchPrefix(nameKey: string): Match[] {
  const entries = getIndexBucket(nameKey).filter(({ key }) => key.startsWith(nameKey));
  // Beside a locality of exactly this name, the start of some foreign alias is only noise.
  const hasExactName = entries.some(({ key, kind }) => kind === 'name' && key === nameKey);
  return entries
    .filter(({ key, kind }) => !hasExactName || kind !== 'alias' || key === nameKey)
    .map((entry) => toMatch(entry, nameKey));
}

/** Whether one insertion, deletion, substitution or transposition makes `typed` start `key`. */
function isPrefixWithTypo(typed: string, key: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === key[index]) index++;
  const rest = typed.slice(index + 1);
  return (
    key.startsWith(rest, index) ||
    key.startsWith(rest, index + 1) ||
    key.startsWith(typed.slice(index), index + 1) ||
    key.startsWith(`${rest.slice(0, 1)}${typed[index]}${rest.slice(1)}`, index)
  );
}

/** The start of any name, with one typo after its second letter. */
export function matchPrefixWithTypo(nameKey: string): Match[] {
  if (nameKey.length < MIN_LENGTH_FOR_TYPO_MATCH) return [];
  return getIndexBucket(nameKey)
    .filter(({ key }) => isPrefixWithTypo(nameKey, key))
    .map((entry) => toMatch(entry, nameKey, PREFIX_TYPO_PENALTY));
}

/** The whole name of a large city or a destination, with one typo anywhere. */
export function matchMajorNameWithTypo(nameKey: string): Match[] {
  if (nameKey.length < MIN_LENGTH_FOR_TYPO_MATCH) return [];
  const { majorEntries } = getSearchIndex();
  return majorEntries
    .filter(({ key }) => Math.abs(key.length - nameKey.length) <= 1)
    .filter(({ key }) => isPrefixWithTypo(nameKey, key) && isPrefixWithTypo(key, nameKey))
    .map((entry) => toMatch(entry, nameKey, WHOLE_NAME_TYPO_PENALTY));
}
