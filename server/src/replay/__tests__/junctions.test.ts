import { readFileSync } from 'node:fs';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { branchingWalk, missEachTurn } from '@sentier/core/guidance/__tests__/forks';
import { seeds } from '@sentier/core/guidance/__tests__/walker';
import { prepareCourse } from '@sentier/core/guidance/course';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { readConfig } from '../../config';
import { surveyOf } from '../survey';

const [SEED] = seeds(1);
const NOISE = { noiseM: 5, everySec: 3 };

describe.skipIf(!hasRealData)('on the Chamonix routes, with their junctions', () => {
  const routes = [];
  let sandbox;

  beforeAll(async () => {
    sandbox = await createSandbox({ REGION_DIR: realData('chamonix') });
    const { features } = JSON.parse(readFileSync(realData('chamonix/routes/day-routes.geojson'), 'utf8'));
    for (const { geometry: line, properties } of features) {
      const geometry = line.coordinates.map(([lng, lat]) => ({ lat, lng }));
      const survey = await surveyOf(geometry, readConfig(sandbox.env), () => {});
      routes.push({ name: properties.name, course: prepareCourse({ geometry, ...survey }) });
    }
  });
  afterAll(() => sandbox.close());

  test.each([1, -1])('no missed turn reverses the route, in direction %i', (direction) => {
    const missed = routes.flatMap(({ name, course }, i) =>
      missEachTurn(course, direction, { ...NOISE, seed: 100 * SEED + i }).map((each) => ({ name, ...each })),
    );
    expect(missed.length).toBeGreaterThan(450);
    // A lollipop walked in reverse passes for one walked as drawn, until the fork shows the truth.
    const isReversed = (each) =>
      each.types.filter((type) => type === 'turned_around').length >
      (direction === -1 && each.direction === 'reverse' ? 1 : 0);
    expect(missed.filter((each) => isReversed(each) || each.errorM > 100)).toEqual([]);
  });

  test('a real turn-back is found', () => {
    const turnBacks = routes.flatMap(({ course }, i) => {
      const { between, branch } = branchingWalk(course, 1, { ...NOISE, seed: 100 * SEED + i });
      return [0.2, 0.3, 0.4, 0.7, 0.8].map((share) => {
        const atM = share * course.lengthM;
        return { atM, ...branch(atM, between(atM, Math.max(0, atM - 400))) };
      });
    });
    // One who turns back at the far end of a spur is following the route, which comes back along it.
    const isAtFarEnd = ({ told, view, atM }) => told.length === 0 && Math.abs(view.alongM - atM - 400) < 120;
    const delaysM = turnBacks
      .filter((each) => !isAtFarEnd(each))
      .map(({ told }) => told.find(({ type }) => type === 'turned_around')?.afterM ?? Infinity)
      .sort((a, b) => a - b);
    expect(delaysM[delaysM.length >> 1]).toBeLessThan(50);
    expect(delaysM.at(-1)).toBeLessThan(350);
  });
});
