import { keepOrder } from '../keepOrder';

const listOf = (ids, version) => [...ids].map((id) => ({ id, version }));

test.each([
  ['a next page is added', 'abc', 'abcde', 'abcde'],
  ['a newcomer among those shown waits', 'abc', 'axbcd', 'abcd'],
  ['one that has gone stays', 'abc', 'abd', 'abcd'],
  ['a new order waits', 'abc', 'cbad', 'abcd'],
  ['a first page is shown', '', 'ab', 'ab'],
])('%s', (_, shown, latest, expected) => {
  expect(keepOrder(listOf(shown, 1), listOf(latest, 2))).toEqual(
    [...expected].map((id) => ({ id, version: latest.includes(id) ? 2 : 1 })),
  );
});
