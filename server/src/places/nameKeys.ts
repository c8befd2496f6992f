import { isStopWord, isSaint, spelledOut, withoutArticle, wordsOf } from '@sentier/core/search/text/words';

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
const FIRST_WORDS: MatchScores = { whole: 6, prefix: NEVER, wholeWithTypo: 2.5, prefixWithTypo: NEVER };
const LAST_WORDS: MatchScores = { whole: 4.5, prefix: 1.5, wholeWithTypo: NEVER, prefixWithTypo: NEVER };

/** What follows the number of a city district, whole or begun. */
const ORDINAL_WORDS = ['eme', 'ieme', 'er', 'ier', 'arrondissement', 'arrdt'];

/** "Lyon 3e Arrondissement", "Lyon 3ème" and "Lyon 03" all give `lyon`, `3`. */
export function withPlainNumbers(words: readonly string[]): string[] {
  const plain: string[] = [];
  for (const word of words) {
    if (!(/^\d/.test(plain.at(-1) ?? '') && ORDINAL_WORDS.some((whole) => whole.startsWith(word))))
      plain.push(word.replace(/^0(?=\d$)/, ''));
  }
  return plain;
}

/** Along a border the map joins two names: "Mont Maudit / Monte Maudit", "Mont Blanc - Monte Bianco". */
export const namesIn = (name: string): string[] =>
  name.split(/\/| [-–] /).filter((part) => wordsOf(part).length > 0);

/**
 * What people type for a name, with no spaces. "Le Bourg-d'Oisans" gives `lebourgdoisans`, `bourgdoisans`,
 * `bourgoisans`, `bourg` and `oisans`.
 */
export function keysOf(name: string): Map<string, MatchScores> {
  const words = spelledOut(withPlainNumbers(wordsOf(name)));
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
    if (i > 0 && !isStopWord(word) && !/^\d/.test(word)) add(bare.slice(i), LAST_WORDS);
  });
  return keys;
}
