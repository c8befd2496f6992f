import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { SuggestedPlace } from '@sentier/core/api/places';
import type { Position } from '@sentier/core/geo/sphere';
import type { BundledTable } from './bundledTable';
import { locatePlaces, type Locality } from './locate';
import { keysOf, type MatchScores } from './nameKeys';
import { TopResults } from './topResults';
import type { PostalTable } from './postalTable';
import { PrefixIndex } from './prefixIndex';
import { isStopWord, nameKey, spelledOut, withoutArticle, wordsOf } from './words';

const PLACES_PER_SLICE = 2_000;
/** Shorter texts are one typo away from too many names. */
const MIN_LETTERS_FOR_TYPO = { whole: 3, prefix: 5 };
/** Taken off when the text matches only once its articles are dropped, or an "st" is split from it. */
const REWORDING_COST = 2;
/** Taken off when the code that was typed beside the name is not the place's. */
const WRONG_CODE_COST = 12;
/** Added when a whole name is typed in as many words as it has: La Grave is not Lagrave. */
const SAME_WORDS_BONUS = 1.5;

/** Splits what was typed into a name and a postal or department code. `words` is all of it, read as a name. */
function readTyped(text: string): { words: string[]; name: string[]; digits: string } {
  // Corsica's departments are 2A and 2B, but its postal codes begin with 20.
  const words = wordsOf(
    text.replace(/\b2[ab]\b/i, '20').replace(/^\s*fr?-(?=\d)|\bcedex\b.*|,\s*france\s*$/gi, ''),
  );
  const whole = words.find((word) => /^\d{5}$/.test(word));
  const isCode = (word: string): boolean => (whole ? word === whole : /^\d/.test(word));
  return {
    words,
    name: words.filter((word) => !isCode(word)),
    digits: whole ?? words.filter(isCode).join(''),
  };
}

interface Entry {
  key: string;
  place: Locality;
  populationScore: number;
}

/**
 * Finds places by name or postal code, as people type them. Each name is indexed under a few normalised keys. The text is
 * looked up as a prefix, as typed and at an edit distance of one, and a hit scores by its kind of match and its population.
 */
export class Gazetteer {
  private readonly departmentsByKey: Map<string, string>;

  private constructor(
    private readonly names: PrefixIndex<Entry & { scores: MatchScores }>,
    private readonly postalCodes: PrefixIndex<Entry>,
    private readonly departments: BundledTable['departments'],
  ) {
    this.departmentsByKey = new Map(Object.entries(departments).map(([code, name]) => [nameKey(name), code]));
  }

  /** Takes about half a second, in slices that let other requests through. */
  static async build(bundled: BundledTable, postal: PostalTable): Promise<Gazetteer> {
    const names: (Entry & { scores: MatchScores })[] = [];
    const postalCodes: Entry[] = [];
    for (const [i, place] of locatePlaces(bundled, postal).entries()) {
      if (i % PLACES_PER_SLICE === 0) await yieldToRequests();
      const populationScore = Math.log10(place.population + 10);
      for (const [key, scores] of keysOf(place.name)) names.push({ key, place, populationScore, scores });
      if (!place.commune)
        for (const key of place.postalCodes) postalCodes.push({ key, place, populationScore });
    }
    return new Gazetteer(new PrefixIndex(names), new PrefixIndex(postalCodes), bundled.departments);
  }

  suggest(text: string, near: Position | null): SuggestedPlace[] {
    const { words, name, digits } = readTyped(text);
    const fits = (code: string): boolean => code.startsWith(digits);

    const top = new TopResults(near);
    this.matchName(words, top);
    if (name.length > 0 && name.length < words.length) {
      this.matchName(name, top, (place) => (place.postalCodes.some(fits) ? 0 : -WRONG_CODE_COST));
    }
    for (let split = 1; split < name.length; split++) {
      const code = this.departmentsByKey.get(withoutArticle(name.slice(split)).join(''));
      // In "Val-d'Isère" the department is part of the name.
      if (!code || isStopWord(name[split - 1])) continue;
      this.matchName(name.slice(0, split), top, (place) => (place.departmentCode === code ? 0 : -Infinity));
    }
    if (digits && (name.length === 0 || top.places().length === 0)) {
      this.postalCodes.each(digits, ({ place, populationScore }) => top.offer(place, populationScore, false));
    }

    return top.places().map(({ name, postalCodes, departmentCode, commune, lat, lng, approximate }) => ({
      name,
      postalCode: postalCodes.find(fits) ?? postalCodes[0],
      department: this.departments[departmentCode],
      departmentCode,
      commune,
      lat,
      lng,
      approximate,
    }));
  }

  private matchName(words: string[], top: TopResults, bonus: (place: Locality) => number = () => 0): void {
    const full = spelledOut(words);
    // "st" may be short for Saint, or the beginning of Strasbourg.
    const texts = new Map([
      [full.filter((word) => !isStopWord(word)).join(''), REWORDING_COST],
      [withoutArticle(full).join(''), REWORDING_COST],
      [words.join('').replace(/^st(?=...)/, 'saint'), REWORDING_COST],
      [words.join(''), 0],
      [full.join(''), 0],
    ]);
    texts.delete('');
    for (const [text, cost] of texts) {
      this.names.each(text, ({ key, place, scores, populationScore }) => {
        const extra = bonus(place) - cost;
        const sameWords = key === text && wordsOf(place.name).length === words.length;
        const score = (key === text ? scores.whole : scores.prefix) + (sameWords ? SAME_WORDS_BONUS : 0);
        top.offer(place, score + populationScore + extra, cost > 0 || extra < 0);
      });
      if (cost > 0 || text.length < MIN_LETTERS_FOR_TYPO.whole) continue;
      for (const corrected of this.names.corrections(text)) {
        this.names.each(corrected, ({ key, place, scores, populationScore }) => {
          if (key !== corrected && text.length < MIN_LETTERS_FOR_TYPO.prefix) return;
          top.offer(
            place,
            (key === corrected ? scores.wholeWithTypo : scores.prefixWithTypo) +
              populationScore +
              bonus(place),
            true,
          );
        });
      }
    }
  }
}
