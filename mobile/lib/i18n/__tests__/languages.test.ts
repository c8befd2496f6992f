import { ApiFailure } from '../../api/failure';
import * as en from '../en';
import { explain } from '../../api/explain';
import * as fr from '../fr';
import { agoText, distanceText, durationText, sizeText, stopwatchText } from '../units';

const entries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
  );
const placeholders = (tree) =>
  Object.fromEntries(entries(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));

test('French and English have the same keys, with the same placeholders', () => {
  expect(placeholders(fr)).toEqual(placeholders(en));
});

test('French punctuation never starts a line, and a route is always an "itinéraire"', () => {
  expect(entries(fr).filter(([, text]) => / [?!:;»]|« |parcours/i.test(text))).toEqual([]);
});

test('the last minute is "just now", also by a clock that is behind', () => {
  const texts = [-90_000, 0, 59_000, 180_000].map((agoMs) => agoText(Date.now() - agoMs));
  expect(texts).toEqual(['just now', 'just now', 'just now', '3 minutes ago']);
});

test('no two namespaces word the same refusal code', () => {
  const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.problems ?? {}));
  expect(codes.filter((code, i) => codes.indexOf(code) !== i)).toEqual([]);
});

test('a failure is explained by its code, and a missing answer as being offline', () => {
  expect(explain(new ApiFailure(410, { code: 'withdrawn', message: '' }))).toBe(
    'This route has been withdrawn.',
  );
  expect(explain(new ApiFailure(400, { code: 'constructor', message: 'As sent' }))).toBe('As sent');
  expect(explain(new ApiFailure(null, null))).toBe("You're offline");
});

test('units round before they change', () => {
  const texts = [
    distanceText(999.6),
    distanceText(9440),
    durationText(119.7),
    durationText(125),
    sizeText(1_640_000),
  ];
  expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual([
    '1 km',
    '9.4 km',
    '2 h',
    '2 h 05',
    '1.6 MB',
  ]);
  expect([stopwatchText(247), stopwatchText(5400)]).toEqual(['0:04:07', '1:30:00']);
});
