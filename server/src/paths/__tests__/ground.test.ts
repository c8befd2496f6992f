import { planLine } from '@sentier/core/__tests__/plan';
import { describe, expect, test } from 'vitest';
import { isValhallaInstalled } from '../pathGraph';
import { planSurvey } from '../survey';
import { box, eastOf, north, strip, TAGGED } from './strips';
import { openTestPaths } from './testPaths';

const sectionsOf = ({ ground }) =>
  ground.hazardSections.map(({ hazard, fromM, toM }) => [
    hazard,
    Math.round(fromM / 10) * 10,
    Math.round(toM / 10) * 10,
  ]);

describe.skipIf(!isValhallaInstalled())('hazards', () => {
  const paths = openTestPaths([
    ...TAGGED.flatMap(([tags], i) => strip(eastOf(i), tags)),
    ...strip(20_000, {}),
    { at: [20_000, 500], ladder: 'yes' },
    { corners: north(21_000, 0, 200, 500, 700, 1000) },
    {
      corners: [
        [20_800, 200],
        [21_000, 200],
        [21_200, 200],
      ],
      highway: 'via_ferrata',
    },
    {
      corners: [
        [21_000, 500],
        [21_015, 520],
        [21_015, 680],
        [21_000, 700],
      ],
      sac_scale: 'alpine_hiking',
    },
    {
      corners: [
        [21_000, 1000],
        [21_000, 1008],
        [21_000, 1200],
      ],
      highway: 'via_ferrata',
    },
    { at: [21_000, 1008], ladder: 'yes' },
    { corners: north(22_000, 0, 500) },
    { corners: north(22_000, 500, 506), highway: 'ladder' },
    { corners: north(22_000, 506, 1000) },
    { corners: north(23_000, 0, 1000) },
    {
      natural: 'glacier',
      rings: [
        box(22_900, 200, 23_100, 800).slice(0, 3),
        box(22_900, 200, 23_100, 800).slice(2),
        box(22_950, 400, 23_050, 600),
      ],
    },
    { corners: north(24_000, 0, 1000) },
    { corners: box(24_000, 200, 24_300, 800), highway: null, natural: 'glacier' },
    ...strip(25_000, { tunnel: 'yes' }),
    { corners: box(24_900, 450, 25_100, 550), highway: null, natural: 'glacier' },
    { corners: north(26_000, 0, 300) },
    { corners: north(26_000, 700, 1000) },
    { corners: north(27_000, 0, 450) },
    { corners: north(27_000, 550, 1000) },
  ]);
  const along = (eastM, fromM = 0, toM = 1000) => paths.survey(planLine(...north(eastM, fromM, toM)));

  test.each(TAGGED.map((row, i) => [...row, eastOf(i)]))(
    '%j gives %j, both ways and from 10 m aside',
    async (_, hazards, eastM) => {
      const expected = hazards.map((hazard) => [hazard, 400, 600]);
      for (const survey of [along(eastM), along(eastM + 10), along(eastM, 1000, 0)])
        expect(sectionsOf(await survey)).toEqual(expected);
    },
  );

  test('a ladder counts as a node, and as a way of 6 m', async () => {
    expect((await along(20_008)).ground.hazardSections).toEqual([{ hazard: 'ladder', fromM: 495, toM: 505 }]);
    expect((await along(22_008)).ground.hazardSections).toEqual([{ hazard: 'ladder', fromM: 500, toM: 506 }]);
  });

  test('a hazard that the route crosses, runs beside or stops short of does not count', async () => {
    expect(sectionsOf(await along(21_000, 0, 1005))).toEqual([]);
  });

  test('an out-and-back meets its hazard twice', async () => {
    const survey = await paths.survey(planLine(...north(eastOf(2), 0, 800, 0)));
    expect(sectionsOf(survey)).toEqual([
      ['alpine', 400, 600],
      ['alpine', 1000, 1200],
    ]);
  });

  test('a glacier counts less its holes, and not along its edge or over a tunnel', async () => {
    const { hazardSections } = (await along(23_000)).ground;
    expect(hazardSections.map(({ hazard }) => hazard)).toEqual(['glacier', 'glacier']);
    hazardSections
      .flatMap(({ fromM, toM }) => [fromM, toM])
      .forEach((atM, i) => expect(Math.abs(atM - 200 * (i + 1))).toBeLessThan(11));
    expect(sectionsOf(await along(24_008))).toEqual([]);
    const tunnel = await along(25_000);
    expect(sectionsOf(tunnel)).toEqual([]);
    expect(tunnel.tunnelsAndBridges.map(({ fromM, toM }) => [fromM, toM].map(Math.round))).toEqual([
      [400, 600],
    ]);
  });

  test('400 m with no path is a hazard, 100 m is not, and beyond the map nothing is checked', async () => {
    const [[hazard, fromM, toM], ...others] = sectionsOf(await along(26_000));
    expect([hazard, others]).toEqual(['off_path', []]);
    expect(Math.max(Math.abs(fromM - 300), Math.abs(toM - 700))).toBeLessThanOrEqual(30);
    expect(sectionsOf(await along(27_000))).toEqual([]);
    const { ground } = await along(0, 0, 10_000);
    expect([ground.hazardSections, ground.groundCoverage.checkedShare]).toEqual([[], 0.1]);
    expect((await along(90_000)).ground.groundCoverage.checkedShare).toBe(0);
  });

  test('coverage tells graded paths, roads and the rest apart', async () => {
    expect((await along(20_000)).ground.groundCoverage).toEqual({
      checkedShare: 1,
      gradedShare: 0.4,
      roadShare: 0.4,
    });
  });

  test('a scribble gets a few dozen queries, and the rest of it is not checked', async () => {
    const scribble = planLine(
      ...Array.from(
        { length: 4001 },
        (_, i) =>
          [
            [0, 100],
            [0, 190],
            [0, 100],
            [90, 100],
          ][i % 4],
      ),
    );
    const { ground } = await paths.survey(scribble);
    expect(ground.groundCoverage.checkedShare).toBeLessThan(0.03);
  });

  test('matching stops with its caller', async () => {
    const { match } = planSurvey(planLine([0, 0], [0, 1000], [0, 0]), (await paths.data()).indexFile);
    const leaving = new AbortController();
    const matching = paths.match(match, leaving.signal);
    leaving.abort();
    await expect(matching).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe.skipIf(!isValhallaInstalled())('a region with no grades', () => {
  const paths = openTestPaths([
    { corners: north(0, 0, 4000) },
    { at: [300, -400], place: 'village', name: 'Le Bourg' },
    { corners: box(10, -20, 60, 20), highway: null, amenity: 'parking' },
    { at: [20, 300], amenity: 'parking' },
    { at: [10, 600], natural: 'spring' },
    { at: [10, 900], amenity: 'fountain' },
    { at: [10, 1400], amenity: 'drinking_water' },
    { at: [10, 2000], amenity: 'drinking_water', drinking_water: 'no', name: 'Font Vieille' },
    { at: [100, 2500], tourism: 'alpine_hut', name: 'Refuge du Plan' },
    { corners: box(90, 2510, 110, 2520), highway: null, tourism: 'alpine_hut', name: 'Refuge du Plan' },
    { at: [10, 2800], amenity: 'shelter', shelter_type: 'public_transport' },
    {
      natural: 'water',
      name: 'Lac Vert',
      rings: [
        [
          [30, 3000],
          [900, 2900],
          [900, 3100],
          [30, 3000],
        ],
      ],
    },
    { at: [0, 3500], natural: 'saddle', name: 'Col Long' },
    { at: [400, 3700], natural: 'peak', name: 'Pic Voisin' },
    { at: [0, 4000], natural: 'peak', name: 'Pic Rond' },
  ]);

  test('is not checked, and still gives its landmarks', async () => {
    const { ground } = await paths.survey(planLine([0, 0], [0, 4000], [0, 3200]));
    expect(ground.groundCoverage.checkedShare).toBe(0);
    expect(ground.startPlace).toBe('Le Bourg');
    expect(
      ground.landmarks.map(({ kind, name, atM, drinkable }) => [
        kind,
        name,
        Math.round(atM / 100),
        drinkable,
      ]),
    ).toEqual([
      ['parking', null, 0, false],
      ['water', null, 6, false],
      ['water', null, 14, true],
      ['water', 'Font Vieille', 20, false],
      ['hut', 'Refuge du Plan', 25, false],
      ['lake', 'Lac Vert', 30, false],
      ['pass', 'Col Long', 35, false],
      ['summit', 'Pic Rond', 40, false],
      ['pass', 'Col Long', 45, false],
    ]);
  });
});
