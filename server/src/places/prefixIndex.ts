import { partitionPoint } from '@sentier/core/binarySearch';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/**
 * Values in the order of their keys, which are letters and digits, found by prefix. The search libraries that we tried
 * were three times slower, or missed half-typed names.
 */
export class PrefixIndex<Entry extends { key: string }> {
  private readonly entries: Entry[];

  constructor(entries: Entry[]) {
    this.entries = entries.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
  }

  each(prefix: string, visit: (entry: Entry) => void): void {
    // `{` follows every letter and digit.
    const first = this.firstFrom(prefix);
    if (!this.entries[first]?.key.startsWith(prefix)) return;
    const end = this.firstFrom(`${prefix}{`);
    for (let i = first; i < end; i++) visit(this.entries[i]);
  }

  /** Texts one typo away: a letter too many, missing, wrong, or swapped with the next. Hopeless ones are left out. */
  corrections(text: string): Set<string> {
    const texts = new Set<string>();
    for (let i = 0; i <= text.length && this.has(text.slice(0, i)); i++) {
      const head = text.slice(0, i);
      texts.add(head + text.slice(i + 1));
      texts.add(head + text.slice(i + 1, i + 2) + text.slice(i, i + 1) + text.slice(i + 2));
      for (const letter of LETTERS)
        texts.add(head + letter + text.slice(i)).add(head + letter + text.slice(i + 1));
    }
    texts.delete(text);
    return texts;
  }

  private has(prefix: string): boolean {
    return this.entries[this.firstFrom(prefix)]?.key.startsWith(prefix) ?? false;
  }

  private firstFrom(key: string): number {
    return partitionPoint(this.entries.length, (i) => this.entries[i].key < key);
  }
}
