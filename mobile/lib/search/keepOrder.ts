/**
 * The list to show when `latest` arrives while `shown` is being read. Nothing that is shown moves or goes: each item takes
 * its latest content, and those that follow them all in `latest` are added at the end.
 */
export function keepOrder<Item extends { id: string }>(
  shown: readonly Item[],
  latest: readonly Item[],
): Item[] {
  const latestById = new Map(latest.map((item) => [item.id, item]));
  const shownIds = new Set(shown.map(({ id }) => id));
  const end = latest.reduce((last, { id }, i) => (shownIds.has(id) ? i + 1 : last), 0);
  return [...shown.map((item) => latestById.get(item.id) ?? item), ...latest.slice(end)];
}
