import { expect, test, vi } from 'vitest';

test('filters that outgrow the mask stop the program, rather than match the wrong routes', async () => {
  vi.resetModules();
  const { FILTERS } = await import('../filters');
  FILTERS.gain.values.push(...Array.from({ length: 30 }, (_, i) => `${1000 + i}-${1001 + i}`));
  await expect(import('../filterMask')).rejects.toThrow(/needs \d+ bits/);
});
