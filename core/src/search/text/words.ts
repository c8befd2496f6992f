const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    sts: 'saints',
    stes: 'saintes',
    mt: 'mont',
    s: 'sur',
    ss: 'sous',
    2: 'deux',
  }),
);
const ARTICLES = new Set(['le', 'la', 'les', 'l']);
const STOP_WORDS = new Set([
  ...ARTICLES,
  'de',
  'des',
  'du',
  'd',
  'en',
  'sur',
  'sous',
  'et',
  'a',
  'au',
  'aux',
  'lez',
]);
const SAINTS = new Set(['saint', 'sainte', 'saints', 'saintes']);

/** Lower case, with no accents and no punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
  return (
    plain
      .replaceAll('œ', 'oe')
      .replaceAll('æ', 'ae')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

export function spelledOut(words: readonly string[]): string[] {
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return withoutArticle(spelledOut(wordsOf(name))).join('');
}

export function withoutArticle(words: readonly string[]): readonly string[] {
  return ARTICLES.has(words[0]) && words.length > 1 ? words.slice(1) : words;
}

export const isStopWord = (word: string): boolean => STOP_WORDS.has(word);
export const isSaint = (word: string): boolean => SAINTS.has(word);

/** La Poste writes in capitals: `ST MARTIN DE BELLEVILLE` gives `Saint Martin de Belleville`. */
export function fromCapitals(name: string): string {
  return spelledOut(wordsOf(name))
    .map((word, i) => (i > 0 && isStopWord(word) ? word : word[0].toUpperCase() + word.slice(1)))
    .join(' ')
    .replace(/\b([dl]) /gi, '$1’');
}
