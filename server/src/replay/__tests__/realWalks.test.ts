import { readFileSync } from 'node:fs';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { courseOf, figuresOf, lostShare, run } from '@sentier/core/guidance/__tests__/run';
import { walkCase } from '@sentier/core/guidance/__tests__/shapes';
import { describe, expect, test } from 'vitest';
import { readRouteLine } from '../../importing/routeLine';
import { readRecording } from '../recording';

const recording = (name) => readRecording(realData('walks', `${name}.gpx`));

async function follow(route, walk) {
  const course = courseOf(await readRouteLine(realData('walks', route)));
  const result = run(course, await recording(walk));
  const alerts = result.lines.flatMap(({ offRoute }, i) =>
    offRoute && !result.lines[i - 1].offRoute ? i : [],
  );
  return { ...result, alerts };
}

async function figures(name, activity = 'hike') {
  return figuresOf({ activity, entries: (await recording(name)).map((fix) => ({ type: 'fix', ...fix })) });
}

describe.skipIf(!hasRealData)('real recordings', () => {
  test('a loop walked against its drawn direction', async () => {
    const { lines, alerts, ofType } = await follow('route-le-viala.geojson', 'cevennes-hike-2');
    expect(alerts).toEqual([]);
    // Its first 600 m are the same either way round.
    expect(ofType('turned_around')).toHaveLength(1);
    for (let i = 60; i < lines.length; i++) expect(lines[i].alongM).toBeLessThan(lines[i - 20].alongM);
    expect(ofType('arrived').map(({ index }) => lines.length - index < 5)).toEqual([true]);
  });

  test('a loop joined at km 10', async () => {
    const { lines, alerts, ofType } = await follow('route-gourdouze.geojson', 'cevennes-hike-1');
    // It sets off far away, and leaves the route where it came to it, a lap later.
    expect(alerts).toEqual([402, 493]);
    expect(ofType('arrived').map(({ index }) => index)).toEqual([1769]);
    expect(Math.floor(lines.find(({ alongM }) => alongM !== null).alongM / 1000)).toBe(10);
    expect(ofType('turned_around')).toEqual([]);
  });

  test('another walker on the same mountain, at a fix a minute, climbs on and then goes down the way up', async () => {
    const { lines, ofType } = await follow('vanoise-petit-mont-blanc-loop.gpx', 'vanoise-petit-mont-blanc-b');
    expect(ofType('turned_around')).toHaveLength(1);
    expect(lines.at(-1).alongM).toBeLessThan(50);
    // It starts at km 4.4, so it arrives back there, and again at the foot of the route.
    expect(ofType('arrived').map(({ index }) => Math.round(lines[index].alongM / 100))).toEqual([44, 0]);
  });

  test('three receivers on one walk agree within 7%, and a bad one is held near the truth', async () => {
    const lengthOf = async (name) => (await figures(`vincennes-laps-DC-${name}`)).distanceM;
    const lengths = await Promise.all(['garmin', 'polar', 'telephone'].map(lengthOf));
    expect(Math.min(...lengths)).toBeGreaterThan(5600);
    expect(Math.max(...lengths)).toBeLessThan(Math.min(6500, 1.07 * Math.min(...lengths)));
    expect(Math.abs((await lengthOf('ublox-noisy')) / 2900 - 1)).toBeLessThan(0.1);
  });

  test('a jump of 7.8 km in a gorge, rests on a long day, and a ride', async () => {
    expect((await figures('verdon-hike-gps-errors-1')).distanceM).toBeLessThan(21_627 - 7800);
    const movingHours = (await figures('collioure-hike-1hz')).movingSec / 3600;
    expect(movingHours).toBeGreaterThan(3.9);
    expect(movingHours).toBeLessThan(4.5);
    expect(Math.abs((await figures('ariege-ride', 'cycle')).distanceM - 26_000)).toBeLessThan(500);
  });

  test('simulated walkers are followed on every Chamonix route', () => {
    const { features } = JSON.parse(readFileSync(realData('chamonix/routes/day-routes.geojson'), 'utf8'));
    features.forEach(({ geometry, properties }, seed) => {
      const trace = geometry.coordinates.map(([lng, lat]) => ({ lat, lng }));
      const course = courseOf(trace);
      const fixes = walkCase({ trace }, { noiseM: 5, everySec: 2, seed });
      const { lines, ofType } = run(course, fixes);
      const alongMs = lines.map(({ alongM }) => alongM);
      expect(lostShare(course, fixes, alongMs), properties.name).toBeLessThan(0.01);
      expect(
        ['turned_around', 'off_route', 'arrived'].map((type) => ofType(type).length),
        properties.name,
      ).toEqual([0, 0, 1]);
    });
  });
});
