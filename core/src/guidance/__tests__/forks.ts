import { bearingDeg, travel } from '../../geo/sphere';
import { pointAt } from '../../geo/trace';
import { marksInDirection, progressInDirection } from '../course';
import { viewOf } from '../view';
import { run } from './run';
import { stretch } from './shapes';
import { simulateWalk } from './walker';

const RUN_UP_M = 80;

/**
 * Walks a course once, and gives a function that branches from that walk: at `progressM` the walker takes `path`.
 * It returns the types of the events other than cues, with how far along the path each came, and the last view.
 */
export function branchingWalk(course, direction, options) {
  const { trace, along, lengthM } = course;
  const between = (...ends) =>
    stretch(trace, along, ...ends.map((m) => progressInDirection(course, direction, m)));
  const fixes = simulateWalk(between(0, lengthM), options);
  const { lines } = run(course, fixes);
  function branch(progressM, path) {
    const { input, state } = lines.find(({ input }) => input.walkedM >= progressM - RUN_UP_M);
    const seed = 1000 * options.seed + Math.round(progressM);
    const more = simulateWalk([...between(input.walkedM, progressM), ...path], {
      ...options,
      seed,
      startMs: input.timeMs,
    });
    const result = run(course, more.slice(1), 'hike', state);
    const told = result.events
      .filter(({ type }) => type !== 'cue')
      .map((event) => ({ type: event.type, afterM: event.input.walkedM + input.walkedM - progressM }));
    return { told, view: viewOf(course, result.state) };
  }
  return { between, branch };
}

/** At each turn, the walker goes straight on for `wrongM`, comes back and follows the route for `onM`. */
export function missEachTurn(course, direction, { wrongM = 60, onM = 250, ...options }) {
  const { between, branch } = branchingWalk(course, direction, options);
  const placeAt = (m) => pointAt(course.trace, course.along, progressInDirection(course, direction, m));
  return marksInDirection(course, direction)
    .turns.filter(({ progressM }) => progressM > 150 && progressM + onM < course.lengthM - 50)
    .map(({ progressM }) => {
      const fork = placeAt(progressM);
      const tip = travel(fork, bearingDeg(placeAt(progressM - 20), fork), wrongM);
      const { told, view } = branch(progressM, [tip, ...between(progressM, progressM + onM)]);
      const errorM = Math.abs(view.remainingM - (course.lengthM - progressM - onM));
      return { progressM, types: told.map(({ type }) => type), errorM, direction: view.direction };
    });
}
