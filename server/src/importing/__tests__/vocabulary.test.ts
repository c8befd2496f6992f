import { expect, test } from 'vitest';
import { plainText } from '../plainText';
import { parseDurationMin, parseLengthM, parseMetres } from '../quantities';
import { parseActivity, parseDifficulty } from '../vocabulary';

test.each(
  [
    [parseActivity, 'Pédestre - Équestre', 'hike'],
    [parseActivity, 'GR de Pays', 'hike'],
    [parseActivity, 'Sentier de découverte', 'hike'],
    [parseActivity, 'Voie verte', 'cycle'],
    [parseActivity, 'Rando quad', 'other'],
    [parseDifficulty, 'TRES_DIFFICILE', 'hard'],
    [parseDifficulty, 'Pas difficile', 'easy'],
  ].map(([readWord, word, meaning]) => [word, meaning, readWord]),
)('"%s" is %s', (word, meaning, readWord) => {
  expect(readWord(word)).toBe(meaning);
});

test("a source's words", () => {
  const all = (readWord, ...words) => words.map(readWord);
  expect(
    all(
      parseActivity,
      'Pédestre',
      'trail',
      'A cheval, A pied',
      'Rando VTT',
      'cyclo',
      'gravel',
      'mountain_biking',
    ),
  ).toEqual(['hike', 'hike', 'hike', 'cycle', 'cycle', 'cycle', 'cycle']);
  expect(all(parseActivity, 'ski de rando', 'Randonnée équestre', 'raquettes', 'autre')).toEqual([
    'other',
    'other',
    'other',
    null,
  ]);
  expect(
    all(
      parseDifficulty,
      'Très facile',
      'Vert',
      'Bleu',
      'facile à moyen',
      'peu difficile',
      'Rouge',
      'TRÈS DIFFICILE',
      '',
    ),
  ).toEqual(['easy', 'easy', 'medium', 'medium', 'medium', 'hard', 'hard', null]);
  expect(
    all(parseMetres, '140 m', '1\u202f250 m', 'D+ 140,5', '-1035', '1035.827', '1.250', '2 km', ''),
  ).toEqual([140, 1250, 140.5, 1035, 1035.827, null, null, null]);
});

test('HTML becomes plain text, and plain text stays as it is', () => {
  expect(
    plainText('<h2>Col</h2><p>a&nbsp;b<br>c <a href="x">d</a></p><script>x()</script><ul><li>e</li></ul>'),
  ).toBe('Col\n\na\u00a0b\nc d\n\n• e');
  expect(plainText('&lt;p&gt;Col&lt;/p&gt;')).toBe('Col');
  expect(plainText('Pente <30 % &amp; <raide>\r\nsuite\0')).toBe('Pente <30 % & <raide>\nsuite');
});

test.each([
  ['2h40', 160],
  ['3 h', 180],
  ['5H15', 315],
  ['1,5', 90],
  ['2 h 30 min', 150],
  ['02:45', 165],
  ['2:45:00', 165],
  ['PT2H10M', 130],
  ['90 min', 90],
  ['150', 150],
  ['1 jour', 1440],
  ['environ 3 heures', 180],
  ['0', null],
  ['', null],
  ['demi-journée', null],
  ['2 min', null],
])('a time of "%s" for 8 km is %s minutes', (text, minutes) => {
  expect(parseDurationMin(text, 8000)).toBe(minutes);
});

test.each([
  ['8.2', 8200],
  ['8,2 km', 8200],
  ['8 200', 8200],
  ['8,200 m', 8200],
  ['5 mi', 8047],
  ['900', 900],
  ['30', 30_000],
  ['0', 0],
  ['0.083', 0],
  ['long', 0],
])('a length of "%s" beside a trace of 8 km is %s m', (text, lengthM) => {
  expect(Math.round(parseLengthM(text, 8000))).toBe(lengthM);
});
