import { partitionPoint } from '../../binarySearch';

/** Shorter texts are one typo away from too many keys. */
const MIN_LETTERS_FOR_TYPO = { whole: 3, prefix: 5 };
/** Sorts after every letter and digit. */
const LAST = '{';

/**
 * Values in the order of their keys, which are letters and digits, found by prefix. The search libraries that we tried
 * were three times slower, or missed half-typed names.
 */
export class PrefixIndex<Entry extends { key: string }> {
  /** One list for each first character, sorted when it is next read, so that no single sort takes long. */
  private readonly lists = new Map<string, { entries: Entry[]; isSorted: boolean }>();

  add(entry: Entry): void {
    const list = this.lists.get(entry.key[0]) ?? { entries: [], isSorted: false };
    list.entries.push(entry);
    list.isSorted = false;
    this.lists.set(entry.key[0], list);
  }

  /** Sorts ahead of the first search, one list at each step. */
  *sortInSteps(): Generator<void> {
    for (const first of this.lists.keys()) yield void this.listOf(first);
  }

  /** Visits the keys that begin with a prefix, the prefix itself first. */
  each(prefix: string, visit: (entry: Entry, isWhole: boolean) => void): void {
    const entries = this.listOf(prefix);
    const first = firstFrom(entries, prefix);
    if (!entries[first]?.key.startsWith(prefix)) return;
    const end = firstFrom(entries, prefix + LAST);
    for (let i = first; i < end; i++) visit(entries[i], entries[i].key.length === prefix.length);
  }

  /** As `each`, for the texts one typo away: a letter too many, missing, wrong, or swapped with the next. */
  eachWithTypo(text: string, visit: (entry: Entry, isWhole: boolean) => void): void {
    if (text.length < MIN_LETTERS_FOR_TYPO.whole) return;
    const corrections = new Set<string>();
    for (let i = 0; i <= text.length; i++) {
      const head = text.slice(0, i);
      corrections.add(head + text.slice(i + 1));
      corrections.add(head + text.slice(i + 1, i + 2) + text.slice(i, i + 1) + text.slice(i + 2));
      const letters = this.lettersAfter(head);
      for (const letter of letters) {
        corrections.add(head + letter + text.slice(i)).add(head + letter + text.slice(i + 1));
      }
      if (!letters.includes(text[i])) break;
    }
    corrections.delete(text);
    for (const correction of corrections) {
      this.each(correction, (entry, isWhole) => {
        if (isWhole || text.length >= MIN_LETTERS_FOR_TYPO.prefix) visit(entry, isWhole);
      });
    }
  }

  /** The letters that follow a prefix in some key. */
  private lettersAfter(prefix: string): string[] {
    if (!prefix) return [...this.lists.keys()].filter((first) => first >= 'a');
    const entries = this.listOf(prefix);
    const letters: string[] = [];
    let next = entries[firstFrom(entries, `${prefix}a`)];
    while (next?.key.startsWith(prefix)) {
      const letter = next.key[prefix.length];
      letters.push(letter);
      next = entries[firstFrom(entries, prefix + letter + LAST)];
    }
    return letters;
  }

  private listOf(text: string): Entry[] {
    const list = this.lists.get(text[0]);
    if (!list) return [];
    if (!list.isSorted) list.entries.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
    list.isSorted = true;
    return list.entries;
  }
}

function firstFrom(entries: readonly { key: string }[], key: string): number {
  return partitionPoint(entries.length, (i) => entries[i].key < key);
}
