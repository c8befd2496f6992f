import type { Position } from '../../geo/sphere';
import { nearnessTo } from './nearness';
import { PrefixIndex } from './prefixIndex';
import { TopResults } from './topResults';
import { isStopWord, spelledOut, wordsOf } from './words';

/** One letter begins a word of nearly every title. */
const MIN_TEXT_CHARS = 2;
/** A shorter word splits into too many others. */
const MIN_LETTERS_TO_SPLIT = 5;

/** How well one typed word matches a word of a title. A title scores the mean over the typed words. */
const WORD_SCORE = { whole: 4, prefix: 2, typo: 1 };
/** Added in proportion to the share of a title's words that were typed. */
const COVERAGE_SCORE = 2;
const NEARNESS_SCORE = 3;
/** Added for a title that was typed in full, so that it is found however many nearer ones contain it. */
const FULL_TITLE_SCORE = NEARNESS_SCORE;

/** A word, and the slots of the titles that hold it. */
interface Term {
  key: string;
  slots: number[];
}

/** The terms that one typed word may stand for, best first. */
type Expansion = { slots: number[]; score: number }[];

const termKeysOf = (title: string): string[] => [...new Set(spelledOut(wordsOf(title)))];

/** Articles and prepositions may be left out or wrong, unless there is nothing else. */
function requiredWords(words: readonly string[]): string[] {
  const required = [...new Set(words)].filter((word) => !isStopWord(word));
  return required.length > 0 ? required : words.slice(-1);
}

/**
 * Finds items by any words of their title, whole or begun, in any order: an inverted index with a prefix index over its
 * words. Where the text as typed finds nothing, it is tried with one typo, one space more or one space fewer.
 */
export class TitleIndex<Item extends Position & { id: string; title: string }> {
  private readonly terms = new Map<string, Term>();
  private readonly vocabulary = new PrefixIndex<Term>();
  private readonly slotsById = new Map<string, number>();
  private readonly freeSlots: number[] = [];
  private readonly items: Item[] = [];
  // Beside the items, so that ranking many matches reads no object.
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private readonly wordCounts: number[] = [];

  put(item: Item): void {
    let slot = this.slotsById.get(item.id);
    if (slot === undefined || this.items[slot].title !== item.title) {
      this.remove(item.id);
      slot = this.freeSlots.pop() ?? this.items.length;
      this.slotsById.set(item.id, slot);
      const keys = termKeysOf(item.title);
      for (const key of keys) this.post(key, slot);
      this.wordCounts[slot] = requiredWords(keys).length;
    }
    this.items[slot] = item;
    this.lats[slot] = item.lat;
    this.lngs[slot] = item.lng;
  }

  remove(id: string): void {
    const slot = this.slotsById.get(id);
    if (slot === undefined) return;
    for (const key of termKeysOf(this.items[slot].title)) {
      const { slots } = this.terms.get(key)!;
      slots.splice(slots.lastIndexOf(slot), 1);
    }
    this.slotsById.delete(id);
    this.freeSlots.push(slot);
  }

  /** The best matches first. */
  search(text: string, near: Position | null, limit: number): Item[] {
    const words = wordsOf(text);
    if (words.join('').length < MIN_TEXT_CHARS) return [];
    const top = new TopResults<number>(limit);
    const nearness = nearnessTo(near);
    const { lats, lngs, wordCounts } = this;
    const rank = (expansions: Expansion[]): void =>
      this.intersect(expansions, (slot, wordScore) => {
        const coverage = Math.min(1, expansions.length / wordCounts[slot]);
        const isFullTitle = coverage === 1 && wordScore === WORD_SCORE.whole;
        const textScore = wordScore + COVERAGE_SCORE * coverage + (isFullTitle ? FULL_TITLE_SCORE : 0);
        const score = textScore + NEARNESS_SCORE * nearness(lats[slot], lngs[slot]);
        if (score > top.threshold) top.offer(slot, score);
      });

    const required = requiredWords(words);
    const asTyped = required.map((word) => this.expand(word));
    rank(asTyped);
    if (top.hits.length === 0) {
      required.forEach((word, i) =>
        rank([this.expandWithTypo(word), ...asTyped.filter((_, at) => at !== i)]),
      );
      for (const respaced of this.respacings(words)) {
        rank(requiredWords(respaced).map((word) => asTyped[required.indexOf(word)] ?? this.expand(word)));
      }
    }
    return top.hits.map(({ item }) => this.items[item]);
  }

  private post(key: string, slot: number): void {
    if (this.terms.get(key)?.slots.push(slot)) return;
    const term = { key, slots: [slot] };
    this.terms.set(key, term);
    this.vocabulary.add(term);
  }

  /** The word itself, spelled out if it is an abbreviation, then the words that it begins. "GR 5" is not GR 54. */
  private expand(word: string): Expansion {
    const whole = this.terms.get(spelledOut([word])[0]);
    const expansion: Expansion = whole ? [{ slots: whole.slots, score: WORD_SCORE.whole }] : [];
    if (/^\d$/.test(word)) return expansion;
    this.vocabulary.each(word, (term) => {
      if (term !== whole) expansion.push({ slots: term.slots, score: WORD_SCORE.prefix });
    });
    return expansion;
  }

  private expandWithTypo(word: string): Expansion {
    const expansion: Expansion = [];
    if (/^\d/.test(word)) return expansion;
    this.vocabulary.eachWithTypo(word, ({ slots }) => expansion.push({ slots, score: WORD_SCORE.typo }));
    return expansion;
  }

  /** The words with two neighbours joined ("mont envers"), or with one split after a known word ("montblanc"). */
  private *respacings(words: readonly string[]): Generator<string[]> {
    for (const [i, word] of words.entries()) {
      const before = words.slice(0, i);
      if (i + 1 < words.length) yield [...before, word + words[i + 1], ...words.slice(i + 2)];
      for (let cut = 1; word.length >= MIN_LETTERS_TO_SPLIT && cut < word.length - 1; cut++) {
        const [head] = spelledOut([word.slice(0, cut)]);
        if (this.terms.has(head)) yield [...before, head, word.slice(cut), ...words.slice(i + 1)];
      }
    }
  }

  /** Visits the slots that every expansion holds, with their mean score. */
  private intersect(expansions: Expansion[], visit: (slot: number, score: number) => void): void {
    if (expansions.some((expansion) => expansion.length === 0)) return;
    const wordsMatched = new Uint8Array(this.items.length);
    const scoreSums = new Uint8Array(this.items.length);
    for (const [i, expansion] of expansions.entries()) {
      const isLast = i === expansions.length - 1;
      let survivors = 0;
      for (const { slots, score } of expansion) {
        for (let at = 0; at < slots.length; at++) {
          const slot = slots[at];
          if (wordsMatched[slot] !== i) continue;
          wordsMatched[slot]++;
          scoreSums[slot] += score;
          survivors++;
          if (isLast) visit(slot, scoreSums[slot] / expansions.length);
        }
      }
      if (survivors === 0) return;
    }
  }
}
