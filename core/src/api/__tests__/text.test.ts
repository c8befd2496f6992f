import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanName, typedName } from '../text';

test.each([
  ['a line break and a tab', 'Léa\r\n\tMartin', 'Léa Martin'],
  ['controls', '\0Lé\u001b[2Ja\u007f\u009f', 'Lé[2Ja'],
  ['a right-to-left override', 'Léa\u202eruetarédom\u2069', 'Léaruetarédom'],
  ['zero-width characters', '\ufeffL\u200bé\u200d\u00ada\u2060', 'Léa'],
  ['fillers and tags', '\u3164Léa\u2800\u{e0041}', 'Léa'],
  ['odd spaces', '\u00a0Léa \u200b \u2028Martin\u3000', 'Léa Martin'],
  ['half a surrogate pair', 'Léa\ud83d', 'Léa'],
  ['a decomposed accent', 'Le\u0301a', 'Léa'],
])('a name loses %s', (_, typed, cleaned) => {
  expect(cleanName(typed)).toBe(cleaned);
});

test.each(['Zoé d’Huez-Œx', '山田 太郎', '🚵🏽\u200d♀\ufe0f Léa ❤\ufe0f', 'علی\u200cرضا'])(
  '%s stays as it is',
  (name) => {
    expect(cleanName(name)).toBe(name);
  },
);

test('a name with nothing to see is too short', () => {
  expect(typedName(1, 40).safeParse('\u200b\u3164 \u202e').success).toBe(false);
});

test('a cleaned name is clean', () => {
  const unit = fc.constantFrom(...'a é\n\u200b\u200d\u200c\ufe0f\u202e\u0301❤🚵ع');
  fc.assert(
    fc.property(fc.string({ unit }), (name) => void expect(cleanName(cleanName(name))).toBe(cleanName(name))),
  );
});
