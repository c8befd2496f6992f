import { totalsOf } from '../../activity/odometer';
import { turnListsOf } from '../../route/turns/turnLists';
import { marksInDirection, prepareCourse, progressInDirection, shorterWayM } from '../course';
import { guide, startGuidance } from '../step';
import { progressOf } from '../view';

export const courseOf = (geometry, turns = turnListsOf(geometry)) => prepareCourse({ geometry, ...turns });

/** Steps through fixes and other inputs. Each line and each event carries the `input` that gave it. */
export function run(course, inputs, activity = 'hike', from = startGuidance(activity, inputs[0].timeMs)) {
  let state = from;
  const lines = inputs.map((input) => {
    const result = guide(course, state, { type: 'fix', ...input });
    state = result.state;
    return { input, state, ...progressOf(state), events: result.events };
  });
  const events = lines.flatMap(({ input, events }, index) =>
    events.map((event) => ({ ...event, input, index })),
  );
  return { state, lines, events, ofType: (type) => events.filter((event) => event.type === type) };
}

export const figuresOf = ({ activity, entries }, course = null) =>
  totalsOf(run(course, entries, activity).state.odometer);

/** The share of fixes on the route, after the first `skip`, whose progress is over 50 m wrong. A loop's ends meet. */
export function lostShare(course, fixes, alongMs, skip = 100) {
  const errors = fixes.flatMap(({ truth }, i) => {
    if (i < skip || !truth) return [];
    const errorM = Math.abs((alongMs[i] ?? Infinity) - truth.alongM);
    return course.isLoop ? Math.min(errorM, Math.abs(course.lengthM - errorM)) : errorM;
  });
  return errors.filter((errorM) => errorM > 50).length / errors.length;
}

/** The cues that are owed: each turn passed after an unbroken approach from beyond the cue's range. */
function owedCues(course, fixes) {
  const owed = [];
  let from = null;
  fixes.forEach(({ truth, timeMs }, i) => {
    const last = fixes[i - 1];
    const isUnbroken =
      truth &&
      last?.truth?.direction === truth.direction &&
      timeMs - last.timeMs <= fixes[1].timeMs - fixes[0].timeMs &&
      Math.abs(truth.alongM - last.truth.alongM) < 1 + fixes[i].walkedM - last.walkedM;
    if (!isUnbroken) return (from = truth);
    const [fromM, lastM, nowM] = [from, last.truth, truth].map(({ alongM }) =>
      progressInDirection(course, truth.direction, alongM),
    );
    marksInDirection(course, truth.direction).turns.forEach(({ progressM, maneuver }, index, turns) => {
      if (progressM >= course.lengthM || progressM <= lastM || progressM > nowM) return;
      const atM = Math.round(progressInDirection(course, truth.direction, progressM));
      const spacingM = progressM - (turns[index - 1]?.progressM ?? 0);
      if (progressM - fromM > 140 && spacingM > 100) owed.push({ atM, maneuver, inM: 100 });
      if (progressM - fromM > 80 && spacingM > 40) owed.push({ atM, maneuver, inM: 20 });
    });
  });
  return owed;
}

/** All that went wrong with what was said, in words. `slackM` is how far from its mark a cue may come, besides the
 * three seconds by which it leads a cyclist. */
export function faultsOf(
  course,
  { turned = 0, alerts = 0, skips = 0 },
  fixes,
  { events, ofType },
  slackM = 30,
) {
  const [before, last] = fixes.slice(-3);
  const earlyM = (3000 * (last.walkedM - before.walkedM)) / (last.timeMs - before.timeMs);
  const faults = [];
  const cues = ofType('cue');
  const name = ({ maneuver, inM, atM }) => `${maneuver} ${inM} at ${atM}`;
  const owed = owedCues(course, fixes).map(name);
  const said = cues.map(name);
  const count = (names, wanted) => names.filter((each) => each === wanted).length;
  for (const cue of new Set([...owed, ...said])) {
    if (count(said, cue) < count(owed, cue)) faults.push(`missed ${cue}`);
    if (count(said, cue) > Math.max(1, count(owed, cue), turned)) faults.push(`repeated ${cue}`);
  }
  for (const cue of cues) {
    const { truth } = cue.input;
    const aheadM = truth && shorterWayM(course, cue.atM - truth.alongM) * truth.direction;
    if (truth && (aheadM > cue.inM + earlyM + slackM || aheadM < Math.min(cue.inM - 20, 60) - slackM)) {
      faults.push(`said ${name(cue)} from ${Math.round(truth.alongM)}`);
    }
  }
  if (ofType('turned_around').length !== turned)
    faults.push(`turned ${ofType('turned_around').length} times`);
  if (ofType('back_on_route').length > alerts || (alerts === 0 && ofType('off_route').length > 0)) {
    faults.push('false alert');
  }
  if (ofType('skipped').length !== skips) faults.push(`skipped ${ofType('skipped').length} times`);
  const arrivals = events.filter(({ type }) => type === 'arrived');
  const isEarly = ({ input }) => fixes.at(-1).walkedM - input.walkedM > 20 + slackM;
  if (arrivals.length !== 1 || arrivals.some(isEarly)) {
    faults.push(`arrived at [${arrivals.map(({ input }) => Math.round(input.walkedM))}]`);
  }
  return faults;
}
