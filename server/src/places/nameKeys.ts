import { isLink, isSaint, spelledOut, withoutArticle, wordsOf } from './words';

/**
 * What it is worth to match a key whole or by its beginning, as typed or with one slip. Each point is worth ten times
 * the population: a name typed whole beats a larger town that only begins so, and "Lion" still finds Lyon.
 */
export interface Worth {
  whole: number;
  begun: number;
  wholeWithSlip: number;
  begunWithSlip: number;
}

const NEVER = -Infinity;
const NAME: Worth = { whole: 8.5, begun: 4, wholeWithSlip: 3, begunWithSlip: 0 };
const FIRST_WORDS: Worth = { whole: 5, begun: NEVER, wholeWithSlip: 2.5, begunWithSlip: NEVER };
const LAST_WORDS: Worth = { whole: 4.5, begun: 1.5, wholeWithSlip: NEVER, begunWithSlip: NEVER };

/**
 * What people type for a name, with no spaces. "Le Bourg-d'Oisans" gives `lebourgdoisans`, `bourgdoisans`,
 * `bourgoisans`, `bourg` and `oisans`.
 */
export function keysOf(name: string): Map<string, Worth> {
  const words = spelledOut(wordsOf(name));
  const keys = new Map([[words.join(''), NAME]]);
  if (words.length === 1) return keys;
  const add = (some: readonly string[], worth: Worth): void => {
    const key = some.join('');
    if (key && !keys.has(key)) keys.set(key, worth);
  };
  const bare = withoutArticle(words);
  add(bare, NAME);
  add(
    words.filter((word) => !isLink(word)),
    NAME,
  );
  add(bare.slice(0, isSaint(bare[0]) ? 2 : 1), FIRST_WORDS);
  bare.forEach((word, i) => {
    if (i > 0 && !isLink(word) && !/^\d|^(e|er|arrondissement)$/.test(word)) add(bare.slice(i), LAST_WORDS);
  });
  return keys;
}
