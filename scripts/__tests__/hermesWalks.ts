// Bundled by checkHermes.ts. Runs the walks in `WALKS` through the engines, and prints all that they say.
import { leftOutOf } from '@sentier/core/activity/odometer';
import { pointsFor } from '@sentier/core/activity/points';
import type { Trace } from '@sentier/core/geo/trace';
import { prepareCourse } from '@sentier/core/guidance/course';
import { guide, startGuidance, type GuidanceInput } from '@sentier/core/guidance/step';
import { viewOf } from '@sentier/core/guidance/view';
import type { Ground } from '@sentier/core/route/ground';
import type { ActivityKind } from '@sentier/core/route/model';
import { turnListsOf } from '@sentier/core/route/turns/turnLists';

export interface Walk {
  name: string;
  activity: ActivityKind;
  route: { geometry: Trace } & Pick<Ground, 'hazardSections' | 'landmarks'>;
  inputs: GuidanceInput[];
}

declare const WALKS: Walk[];
declare function print(line: string): void;

const VIEW_EVERY = 50;
/** Engines may differ in the last digits of a sine. */
const rounded = (_: string, value: unknown): unknown =>
  typeof value === 'number' ? Number(value.toFixed(5)) : value;

for (const { name, activity, route, inputs } of WALKS) {
  const say = (what: unknown): void => print(`${name}: ${JSON.stringify(what, rounded)}`);
  const course = prepareCourse({ ...route, ...turnListsOf(route.geometry) });
  let state = startGuidance(activity, inputs[0].timeMs);
  inputs.forEach((input, i) => {
    const result = guide(course, state, input);
    state = result.state;
    if (result.events.length > 0) say({ i, events: result.events });
    if (i % VIEW_EVERY > 0) return;
    state = JSON.parse(JSON.stringify(state));
    say({ i, view: viewOf(course, state) });
  });
  const effort = { ...viewOf(course, state).totals, leftOut: leftOutOf(state.odometer) };
  say({ ...effort, ...pointsFor(activity, effort) });
}
