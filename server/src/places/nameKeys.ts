import { isStopWord, isSaint, spelledOut, withoutArticle, wordsOf } from './words';

/**
 * The score for matching a key whole or by a prefix, as typed or with one typo. Each point is worth ten times
 * the population: a name typed whole beats a larger town that only begins so, and "Lion" still finds Lyon.
 */
export interface MatchScores {
  whole: number;
  prefix: number;
  wholeWithTypo: number;
  prefixWithTypo: number;
}

const NEVER = -Infinity;
const NAME: MatchScores = { whole: 8.5, prefix: 4, wholeWithTypo: 3, prefixWithTypo: 0 };
const FIRST_WORDS: MatchScores = { whole: 5, prefix: NEVER, wholeWithTypo: 2.5, prefixWithTypo: NEVER };
const LAST_WORDS: MatchScores = { whole: 4.5, prefix: 1.5, wholeWithTypo: NEVER, prefixWithTypo: NEVER };

/**
 * What people type for a name, with no spaces. "Le Bourg-d'Oisans" gives `lebourgdoisans`, `bourgdoisans`,
 * `bourgoisans`, `bourg` and `oisans`.
 */
export function keysOf(name: string): Map<string, MatchScores> {
  const words = spelledOut(wordsOf(name));
  const keys = new Map([[words.join(''), NAME]]);
  if (words.length === 1) return keys;
  const add = (some: readonly string[], scores: MatchScores): void => {
    const key = some.join('');
    if (key && !keys.has(key)) keys.set(key, scores);
  };
  const bare = withoutArticle(words);
  add(bare, NAME);
  add(
    words.filter((word) => !isStopWord(word)),
    NAME,
  );
  add(bare.slice(0, isSaint(bare[0]) ? 2 : 1), FIRST_WORDS);
  bare.forEach((word, i) => {
    if (i > 0 && !isStopWord(word) && !/^\d|^(e|er|arrondissement)$/.test(word))
      add(bare.slice(i), LAST_WORDS);
  });
  return keys;
}
