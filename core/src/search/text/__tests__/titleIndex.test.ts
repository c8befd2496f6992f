import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PrefixIndex } from '../prefixIndex';
import { TitleIndex } from '../titleIndex';

const ALPS = { lat: 45.9, lng: 6.9 };
const PYRENEES = { lat: 42.8, lng: 0.1 };

function indexOf(...titles) {
  const index = new TitleIndex();
  titles.forEach((title, id) => index.put({ id: String(id), ...ALPS, ...(title.title ? title : { title }) }));
  return index;
}
const found = (index, text, near = null) => index.search(text, near, 10).map(({ title }) => title);

const BALCON = 'Grand Balcon Sud : de la Flégère à Planpraz';
const CATALOG = indexOf(
  BALCON,
  'Petit Balcon Nord',
  'Montenvers et Mer de Glace',
  'Tour du Mont-Blanc',
  'Chapelle Sainte-Anne par l’Œillon',
  'GR 5, étape 12',
  'GR 54',
);

test.each([
  ['by its first words', 'grand balcon', BALCON],
  ['by words in another order', 'planpraz flegere', BALCON],
  ['by words that are only begun', 'gra balc', BALCON],
  ['in capitals, with separate accents', 'FLÉGÈRE'.normalize('NFD'), BALCON],
  ['with no articles', 'mer glace', 'Montenvers et Mer de Glace'],
  ['with wrong articles', 'le tour de mont blanc', 'Tour du Mont-Blanc'],
  ['while an article is being typed', 'tour d', 'Tour du Mont-Blanc'],
  ['with Ste', 'ste anne', 'Chapelle Sainte-Anne par l’Œillon'],
  ['with Mt', 'mt blanc', 'Tour du Mont-Blanc'],
  ['with no apostrophe or ligature', 'loeillon', 'Chapelle Sainte-Anne par l’Œillon'],
  ['with a letter missing', 'montenver glace', 'Montenvers et Mer de Glace'],
  ['with a wrong letter', 'montanvers', 'Montenvers et Mer de Glace'],
  ['with two letters swapped, half typed', 'grand blaco', BALCON],
  ['with a space too many', 'mon tenvers', 'Montenvers et Mer de Glace'],
  ['with a space missing', 'tour montblanc', 'Tour du Mont-Blanc'],
  ['by a number, which is not a longer one', 'gr5', 'GR 5, étape 12'],
])('finds a title %s', (_, text, title) => {
  expect(found(CATALOG, text)).toEqual([title]);
});

test.each(['', 'g', '%*', '東京', 'grand nord', 'gr 7', 'constructor'])('finds nothing for %j', (text) => {
  expect(found(CATALOG, text)).toEqual([]);
});

test('the nearer of two equal titles comes first', () => {
  const index = indexOf({ title: 'Lac Vert Est' }, { title: 'Lac Vert Sud', ...PYRENEES });
  expect(found(index, 'lac vert', ALPS)).toEqual(['Lac Vert Est', 'Lac Vert Sud']);
  expect(found(index, 'lac vert', PYRENEES)).toEqual(['Lac Vert Sud', 'Lac Vert Est']);
});

test('a title typed in full comes first, however far it is and however many nearer ones contain it', () => {
  const nearer = Array.from({ length: 30 }, (_, i) => `Lac Vert par le sentier ${i}`);
  expect(found(indexOf(...nearer, { title: 'Le Lac Vert', ...PYRENEES }), 'lac vert', ALPS)[0]).toBe(
    'Le Lac Vert',
  );
});

test('through any changes, a word finds exactly the titles that hold it', () => {
  const words = ['bois', 'cascade', 'ermitage', 'glacier', 'moulin'];
  const anyChange = fc.tuple(fc.nat(8), fc.option(fc.shuffledSubarray(words), { freq: 4 }));
  fc.assert(
    fc.property(fc.array(anyChange, { maxLength: 40 }), fc.constantFrom(...words), (changes, word) => {
      const index = new TitleIndex();
      const titles = new Map();
      for (const [number, title] of changes) {
        const id = String(number);
        titles.set(id, title ?? []);
        if (title) index.put({ id, title: title.join(' '), ...ALPS });
        else index.remove(id);
      }
      const ids = index.search(word, null, 10).map(({ id }) => id);
      expect(ids.sort()).toEqual([...titles.keys()].filter((id) => titles.get(id).includes(word)).sort());
    }),
  );
});

test('the keys that are one typo away are exactly those that a plain comparison finds', () => {
  const anyText = (minLength) => fc.string({ unit: fc.constantFrom(...'abc'), minLength, maxLength: 5 });
  const cut = (text, i) => text.slice(0, i) + text.slice(i + 1);
  const isOneTypo = (a, b) =>
    [...Array(6).keys()].some(
      (i) =>
        cut(a, i) === b ||
        cut(b, i) === a ||
        (a.length === b.length && cut(a, i) === cut(b, i)) ||
        (i + 1 < a.length && a.slice(0, i) + a[i + 1] + a[i] + a.slice(i + 2) === b),
    );
  fc.assert(
    fc.property(fc.uniqueArray(anyText(1), { size: 'medium' }), anyText(3), (keys, text) => {
      const index = new PrefixIndex();
      for (const key of keys) index.add({ key });
      const whole = new Set();
      index.eachWithTypo(text, ({ key }, isWhole) => isWhole && whole.add(key));
      expect([...whole].sort()).toEqual(keys.filter((key) => key !== text && isOneTypo(text, key)).sort());
    }),
  );
});
