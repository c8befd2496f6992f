import type { SuggestedPlace } from '@sentier/core/api/places';
import type { Position } from '@sentier/core/geo/sphere';
import { nearnessTo } from '@sentier/core/search/text/nearness';
import { PrefixIndex } from '@sentier/core/search/text/prefixIndex';
import { TopResults } from '@sentier/core/search/text/topResults';
import { isStopWord, nameKey, spelledOut, withoutArticle, wordsOf } from '@sentier/core/search/text/words';
import type { BundledTable } from './bundledTable';
import { inSlices } from './inSlices';
import { keysOf, namesIn, withPlainNumbers, type MatchScores } from './nameKeys';
import type { NamedPlace } from './place';

const MAX_SUGGESTIONS = 10;
/** A fuzzy match is shown only when it scores within this of the best suggestion. */
const FUZZY_MARGIN = 3.5;
/** Taken off when the text matches only once its articles are dropped, or an "st" is split from it. */
const REWORDING_COST = 2;
/** Taken off when the code that was typed beside the name is not the place's. */
const WRONG_CODE_COST = 12;
/** Added when a whole name is typed in as many words as it has: La Grave is not Lagrave. */
const SAME_WORDS_BONUS = 1.5;
/** Added for a place close by. It lifts a local name that is shortened above a far one that is typed whole. */
const NEARNESS_SCORE = 5;
/** A typo is a guess, so nearness counts for less: it must not beat a far name that is spelled right. */
const TYPO_NEARNESS_SCORE = 3.5;
/** As in "Alpes-de-Haute-Provence, France". */
const MAX_QUALIFIER_WORDS = 5;

/** Splits what was typed into a name and a postal or department code. `words` is all of it, read as a name. */
function parseQuery(text: string): { words: string[]; name: string[]; digits: string } {
  // Corsica's departments are 2A and 2B, but its postal codes begin with 20.
  const words = wordsOf(text.replace(/\b2[ab]\b/i, '20').replace(/^\s*fr?-(?=\d)|\bcedex\b.*/gi, ''));
  const whole = words.find((word) => /^\d{5}$/.test(word));
  const isCode = (word: string): boolean => (whole ? word === whole : /^\d/.test(word));
  const name = words.filter((word) => !isCode(word));
  const digits = whole ?? words.filter(isCode).join('');
  return { words, name: digits && name.join() === 'france' ? [] : name, digits };
}

interface Entry {
  key: string;
  place: NamedPlace;
  populationScore: number;
}

/** One search under way. */
interface Ranking {
  top: TopResults<NamedPlace>;
  nearness(lat: number, lng: number): number;
}

/** Added to a place's score, for what was typed beside its name. */
type Bonus = (place: NamedPlace) => number;

/**
 * Finds places by name or postal code, as people type them. Each name is indexed under a few normalised keys. The text is
 * looked up as a prefix, as typed and at an edit distance of one. A hit scores by its kind of match, its population and
 * its nearness.
 */
export class Gazetteer {
  private readonly names = new PrefixIndex<Entry & { scores: MatchScores }>();
  private readonly postalCodes = new PrefixIndex<Entry>();
  private readonly communeKeys = new Map<string | undefined, string>();
  private readonly departmentKeys: Map<string | null, string>;

  private constructor(private readonly departments: BundledTable['departments']) {
    this.departmentKeys = new Map(Object.entries(departments).map(([code, name]) => [code, nameKey(name)]));
  }

  /** Takes about half a second, in slices that let other requests through. */
  static async build(
    places: readonly NamedPlace[],
    departments: BundledTable['departments'],
  ): Promise<Gazetteer> {
    const gazetteer = new Gazetteer(departments);
    const { names, postalCodes, communeKeys } = gazetteer;
    await inSlices(places, (place) => {
      const populationScore = Math.log10(place.population + 10);
      for (const name of new Set([place.name, ...namesIn(place.name)])) {
        for (const [key, scores] of keysOf(name)) if (key) names.add({ key, place, populationScore, scores });
      }
      if (place.commune && !communeKeys.has(place.commune))
        communeKeys.set(place.commune, nameKey(place.commune));
      if (place.kind !== 'commune') return;
      for (const key of place.postalCodes) postalCodes.add({ key, place, populationScore });
    });
    await inSlices(names.sortInSteps());
    await inSlices(postalCodes.sortInSteps());
    return gazetteer;
  }

  suggest(text: string, near: Position | null): SuggestedPlace[] {
    const { words, name, digits } = parseQuery(text);
    const fits = (code: string): boolean => code.startsWith(digits);
    const codeBonus: Bonus = (place) => (!digits || place.postalCodes.some(fits) ? 0 : -WRONG_CODE_COST);
    const ranking = { top: new TopResults<NamedPlace>(MAX_SUGGESTIONS), nearness: nearnessTo(near) };
    const { top, nearness } = ranking;

    this.matchName(words, ranking, () => 0);
    if (name.length > 0 && name.length < words.length) this.matchName(name, ranking, codeBonus);
    this.matchQualifiedName(name.length < words.length && !/^\d{5}$/.test(digits) ? words : name, ranking);
    if (digits && (name.length === 0 || top.hits.length === 0)) {
      this.postalCodes.each(digits, ({ place, populationScore }) =>
        top.offer(place, populationScore + nearness(place.lat, place.lng)),
      );
    }

    return top.hits
      .filter(({ score, isFuzzy }) => !isFuzzy || score >= top.hits[0].score - FUZZY_MARGIN)
      .map(({ item: { name, kind, postalCodes, departmentCode, commune, lat, lng, approximate } }) => ({
        name,
        kind,
        postalCode: postalCodes.find(fits) ?? postalCodes[0] ?? null,
        department: departmentCode && this.departments[departmentCode],
        departmentCode,
        commune,
        lat,
        lng,
        approximate,
      }));
  }

  /**
   * Reads the last words as where the place is: "Valence, Drôme", "Chamonix France", "lac blanc chamonix". Only a
   * department that is typed whole competes with the plain reading. The others are tried where that found nothing.
   */
  private matchQualifiedName(words: string[], ranking: Ranking): void {
    const isLastResort = ranking.top.hits.every(({ isFuzzy }) => isFuzzy);
    for (let split = words.length - 1; split > 0 && split >= words.length - MAX_QUALIFIER_WORDS; split--) {
      // In "Val-d'Isère" the department is part of the name.
      if (isStopWord(words[split - 1])) continue;
      const qualifier = nameKey(words.slice(split).join(' ')).replace(/(?<=.)france$/, '');
      if (!isLastResort && ![...this.departmentKeys.values()].includes(qualifier)) continue;
      this.matchName(words.slice(0, split), ranking, ({ departmentCode, commune }) => {
        const department = this.departmentKeys.get(departmentCode);
        if (department === qualifier) return 0;
        const areas = isLastResort ? [department, 'france', this.communeKeys.get(commune)] : [];
        return areas.some((area) => area?.startsWith(qualifier)) ? 0 : -Infinity;
      });
    }
  }

  private matchName(typed: string[], { top, nearness }: Ranking, bonus: Bonus): void {
    const words = withPlainNumbers(typed);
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

    function offer(entry: Entry, matchScore: number, nearnessScore: number, isFuzzy: boolean): void {
      const { place } = entry;
      const atMost = matchScore + entry.populationScore + nearnessScore;
      if (atMost <= top.threshold) return;
      const extra = bonus(place);
      const score = atMost - nearnessScore * (1 - nearness(place.lat, place.lng)) + extra;
      top.offer(place, score, isFuzzy || extra < 0);
    }

    for (const [text, cost] of texts) {
      this.names.each(text, (entry, isWhole) => {
        const { whole, prefix } = entry.scores;
        const hasSameWords =
          isWhole && namesIn(entry.place.name).some((name) => wordsOf(name).length === typed.length);
        const score = (isWhole ? whole : prefix) + (hasSameWords ? SAME_WORDS_BONUS : 0);
        offer(entry, score - cost, NEARNESS_SCORE, cost > 0);
      });
      if (cost > 0) continue;
      this.names.eachWithTypo(text, (entry, isWhole) => {
        const { wholeWithTypo, prefixWithTypo } = entry.scores;
        offer(entry, isWhole ? wholeWithTypo : prefixWithTypo, TYPO_NEARNESS_SCORE, true);
      });
    }
  }
}
