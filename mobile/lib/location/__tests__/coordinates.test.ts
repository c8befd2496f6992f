import { decimalDegreesText, degreesMinutesSecondsText, signedDegreesText } from '../coordinates';

test.each([
  [{ lat: 45.832622, lng: 6.865172 }, '45.83262° N,6.86517° E', '45° 49′ 57.4″ N,6° 51′ 54.6″ E'],
  [{ lat: -21.0994, lng: 55.48 }, '21.09940° S,55.48000° E', '21° 05′ 57.8″ S,55° 28′ 48.0″ E'],
  [{ lat: 16.0444, lng: -61.6639 }, '16.04440° N,61.66390° W', '16° 02′ 39.8″ N,61° 39′ 50.0″ W'],
  [{ lat: 42.999999, lng: -0.1475 }, '43.00000° N,0.14750° W', '43° 00′ 00.0″ N,0° 08′ 51.0″ W'],
])('%j reads right in both forms', (position, decimal, sexagesimal) => {
  expect(decimalDegreesText(position).join()).toBe(decimal);
  expect(degreesMinutesSecondsText(position).join()).toBe(sexagesimal);
});

test('the signed form keeps the side of a longitude under one degree', () => {
  expect(signedDegreesText({ lat: 42.77, lng: -0.1475 })).toBe('42.77000, -0.14750');
});
