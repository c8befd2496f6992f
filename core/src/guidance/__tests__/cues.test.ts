import { expect, test } from 'vitest';
import { isStillTrue } from '../view';
import { courseOf, run } from './run';
import { draw } from './shapes';
import { offset, simulateWalk } from './walker';

const STRAIGHT = draw('0,0 1000,0');
const turns = (text) =>
  text.split(' ').map((turn) => {
    const [maneuver, atM] = turn.split('@');
    return { maneuver, distanceFromStartM: Number(atM), ...offset(Number(atM), 0) };
  });
const courseWith = (forward, reverse = 'arrive@1000') =>
  courseOf(STRAIGHT, { instructions: turns(forward), reverseInstructions: turns(reverse) });
const spoken = ({ events }) =>
  events
    .filter(({ type, maneuver }) => type === 'cue' && maneuver !== 'arrive')
    .map(({ maneuver, inM, then }) => `${maneuver} ${inM}${then ? ` then ${then}` : ''}`);

test('a turn is announced at 100 m and at 20 m, and the end once', () => {
  const { events } = run(courseWith('left@505'), simulateWalk(STRAIGHT, { speedKmh: 7.2 }));
  expect(
    events.map(({ input, type, maneuver, inM }) => [Math.round(input.walkedM), maneuver ?? type, inM]),
  ).toEqual([
    [406, 'left', 100],
    [486, 'left', 20],
    [expect.closeTo(901, -0.5), 'arrive', 100],
    [expect.closeTo(981, -0.5), 'arrived', undefined],
  ]);
});

test.each([4, 25])('close turns at %i km/h', (speedKmh) => {
  const said = (list) => spoken(run(courseWith(list), simulateWalk(STRAIGHT, { speedKmh }), 'cycle'));
  expect(said('left@500 right@580')).toEqual(['left 100', 'left 20', 'right 100', 'right 20']);
  expect(said('left@500 right@579')).toEqual(['left 100', 'left 20', 'right 20']);
  expect(said('left@500 right@541')).toEqual(['left 100', 'left 20', 'right 20']);
  expect(said('left@500 right@540')).toEqual(['left 100', 'left 20 then right', 'right 20']);
  expect(said('left@60')).toEqual(['left 20']);
});

test.each([4, 25])('turns 15 m apart are chained in order through noise at %i km/h', (speedKmh) => {
  const course = courseWith('left@500 right@515 slight_left@530');
  for (let seed = 1; seed <= 20; seed++) {
    expect(spoken(run(course, simulateWalk(STRAIGHT, { speedKmh, noiseM: 5, seed }), 'cycle'))).toEqual([
      'left 100',
      'left 20 then right',
      'right 20 then slight_left',
      'slight_left 20',
    ]);
  }
});

test('the other way has its own forks, placed from the start of the trace as drawn', () => {
  const course = courseWith('left@200', 'slight_right@300');
  const result = run(course, simulateWalk([...STRAIGHT].reverse()));
  expect(spoken(result)).toEqual(['slight_right 100', 'slight_right 20']);
  expect(result.events[0].atM).toBe(700);
});

test('resting on a cue mark or on the turn repeats nothing', () => {
  const rests = [400, 480, 500].map((atM) => ({ atM, sec: 600 }));
  for (let seed = 1; seed <= 10; seed++) {
    const result = run(courseWith('left@500 right@700'), simulateWalk(STRAIGHT, { noiseM: 5, rests, seed }));
    expect(spoken(result)).toEqual(['left 100', 'left 20', 'right 100', 'right 20']);
    expect(result.ofType('turned_around')).toEqual([]);
  }
});

test('a gap drops the cues that it made stale', () => {
  const fixes = simulateWalk(STRAIGHT).filter(({ walkedM }) => walkedM < 350 || walkedM > 650);
  expect(spoken(run(courseWith('left@500 right@700'), fixes))).toEqual(['right 20']);
});

test('a second approach is announced again', () => {
  const result = run(courseWith('left@500'), simulateWalk(draw('0,0 490,0 250,0 600,0')));
  expect(spoken(result)).toEqual(['left 100', 'left 20', 'left 100', 'left 20']);
});

test('a cue comes early where the next fix would be too late', () => {
  const fixes = simulateWalk(STRAIGHT, { speedKmh: 25, everySec: 5 });
  expect(spoken(run(courseWith('left@270 right@620'), fixes, 'cycle'))).toEqual([
    'left 100',
    'left 20',
    'right 100',
    'right 20',
  ]);
});

test('a cue that has waited in a batch is stale once its turn is near or passed', () => {
  const course = courseWith('left@500');
  const after = (toM) => {
    const { state, events } = run(course, simulateWalk(draw(`0,0 ${toM},0`)));
    return events.map((event) => isStillTrue(course, state, event));
  };
  expect(after(420)).toEqual([true]);
  expect(after(490)).toEqual([false, true]);
  expect(after(510)).toEqual([false, false]);
});

test.each([15, 25, 40])('at %i km/h a cue is heard out by its distance', (speedKmh) => {
  const cues = run(courseWith('left@700'), simulateWalk(STRAIGHT, { speedKmh }), 'cycle').ofType('cue');
  const marginsSec = cues.slice(0, 2).map(({ inM, input }) => (700 - input.walkedM - inM) / (speedKmh / 3.6));
  expect(marginsSec.map((sec) => sec >= 2 && sec <= 3.5)).toEqual([true, true]);
});

test.each([
  ['one fix is dated a day ahead', (i) => (i === 100 ? 86_400_000 : 0)],
  ['the clock goes back an hour', (i) => (i >= 200 ? -3_600_000 : 0)],
  ['the clock goes forward an hour', (i) => (i >= 200 ? 3_600_000 : 0)],
])('every cue is given when %s', (_, errorMs) => {
  const fixes = simulateWalk(STRAIGHT, { noiseM: 3 }).map((fix, i) => ({
    ...fix,
    timeMs: fix.timeMs + errorMs(i),
  }));
  const result = run(courseWith('left@400 right@700'), fixes);
  expect(spoken(result)).toEqual(['left 100', 'left 20', 'right 100', 'right 20']);
  expect(result.ofType('arrived')).toHaveLength(1);
});
