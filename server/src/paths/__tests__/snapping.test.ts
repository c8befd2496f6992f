import { onPlan } from '@sentier/core/__tests__/plan';
import { traceLengthM } from '@sentier/core/geo/trace';
import { describe, expect, test } from 'vitest';
import { isValhallaInstalled } from '../pathGraph';
import { strip, TAGGED } from './strips';
import { openTestPaths } from './testPaths';

describe.skipIf(!isValhallaInstalled())('snapping', () => {
  const AVOIDED = TAGGED.filter(
    ([tags, hazards]) => !tags.access && hazards.some((hazard) => hazard !== 'demanding'),
  );
  const shortCuts = AVOIDED.map(([tags], i) => ({
    corners: [
      [0, 0],
      [20 * i - 50, 500],
      [0, 1000],
    ],
    ...tags,
  }));
  const paths = openTestPaths([
    {
      corners: [
        [0, -200],
        [0, 0],
        [900, 500],
        [0, 1000],
        [0, 1200],
      ],
      highway: 'track',
      surface: 'compacted',
    },
    ...shortCuts,
    {
      corners: [
        [0, 0],
        [-100, 500],
        [0, 1000],
      ],
    },
    { at: [-100, 500], safety_rope: 'yes' },
    {
      corners: [
        [0, 0],
        [200, 500],
        [0, 1000],
      ],
      highway: 'trunk',
    },
    ...strip(5000, { via_ferrata_scale: '3' }),
    ...strip(7000, { sac_scale: 'alpine_hiking' }),
    ...strip(9000, { sac_scale: 'demanding_mountain_hiking' }),
  ]);
  const between = (eastM, ...rest) => paths.wayBetween(onPlan([eastM, 100]), onPlan([eastM, 900]), ...rest);

  test.each(['hike', 'cycle'])('a %s goes round every hazard, and the dual carriageway', async (activity) => {
    const { line, hazards } = await paths.wayBetween(onPlan([10, -100]), onPlan([10, 1100]), activity);
    expect(hazards).toEqual([]);
    expect(traceLengthM(line)).toBeCloseTo(2259, -1);
  });

  test.each([
    [5000, 'via_ferrata'],
    [7000, 'alpine'],
  ])(
    'where the only way is hazardous, it is named, and taken only on request (%#)',
    async (eastM, hazard) => {
      for (const activity of ['hike', 'cycle'])
        expect(await between(eastM, activity)).toEqual({ line: null, hazards: [hazard] });
      const { line, hazards } = await between(eastM, 'hike', true);
      expect([Math.round(traceLengthM(line)), hazards]).toEqual([800, [hazard]]);
    },
  );

  test('a demanding path is taken, and named', async () => {
    expect(await between(9000, 'hike')).toEqual({ line: expect.any(Array), hazards: ['demanding'] });
  });
});
