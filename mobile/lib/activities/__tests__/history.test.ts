import { mergeHistory } from '../history';

const on = (id, day) => ({ id, startedAt: `2027-01-0${day}T08:00:00.000Z` });
const sent = (id, day) => ({ ...on(id, day), award: {}, isOnServer: true, isOnPhone: false });
const listed = (entries) => entries.map(({ id, isOnPhone, award }) => [id, isOnPhone, Boolean(award)]);

test('an activity that both hold is listed once, and the phone’s own take their place by date', () => {
  const merged = mergeHistory(
    [sent('both', 5), sent('server', 3)],
    [on('old', 1), on('unsent', 4), on('both', 5)],
    false,
  );
  expect(listed(merged)).toEqual([
    ['both', true, true],
    ['unsent', true, false],
    ['server', false, true],
    ['old', true, false],
  ]);
});

test('older activities of the phone wait until the server’s pages reach them', () => {
  expect(mergeHistory([sent('server', 3)], [on('old', 1)], true).map(({ id }) => id)).toEqual(['server']);
});
