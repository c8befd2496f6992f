import { toFix } from '../toFix';

const coords = {
  latitude: 45.123456789,
  longitude: 6.5,
  accuracy: 4.996,
  altitude: 1035.2,
  altitudeAccuracy: 3,
};

test("iOS's fractional time becomes whole milliseconds", () => {
  expect(toFix(coords, 1000.6)).toEqual({
    timeMs: 1001,
    lat: 45.1234568,
    lng: 6.5,
    accuracyM: 5,
    ele: 1035.2,
  });
});

test.each([null, 0, -1, NaN])('an accuracy of %s marks a reading as invalid', (accuracy) => {
  expect(toFix({ ...coords, accuracy }, 0)).toBeNull();
});

test.each([
  ['a browser', { altitude: null, altitudeAccuracy: null }],
  ['Android', { altitude: 0, altitudeAccuracy: 0 }],
  ['iOS', { altitude: 50, altitudeAccuracy: -1 }],
])('a reading with no height, as %s gives it, has none', (_platform, height) => {
  expect(toFix({ ...coords, ...height }, 0)).not.toHaveProperty('ele');
});
