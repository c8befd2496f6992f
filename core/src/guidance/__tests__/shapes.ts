import { cumulativeM, pointAt, resample, traceLengthM } from '../../geo/trace';
import { offset, simulateWalk } from './walker';

/** A line from `x,y` pairs in metres. */
export const draw = (text) => text.split(' ').map((pair) => offset(...pair.split(',').map(Number)));

/** The same line with a point every `spacingM`. */
export const dense = (trace, spacingM) => resample(trace, Math.round(traceLengthM(trace) / spacingM) + 1);

function zigzag(legs, legM, apartM) {
  const turns = Array.from({ length: legs }, (_, i) =>
    (i % 2 ? [legM, 0] : [0, legM]).map((x) => offset(x, i * apartM)),
  );
  return [offset(-200, 0), ...turns.flat().slice(1), offset(legs % 2 ? legM : 0, legs * apartM + 200)];
}

const LINE = draw('0,0 500,0 500,400 900,400 900,100 1400,100 1400,600');
const LOOP = draw('0,0 400,0 400,300 700,300 700,700 -300,700 -300,0 0,0');
const OUT_AND_BACK = draw('0,0 400,0 400,400 900,400 400,400 400,0 0,0');
const LOLLIPOP = draw('0,0 300,0 300,300 600,300 600,700 0,700 0,300 300,300 300,0 0,0');
const EIGHT = draw('0,0 400,0 400,800 800,800 800,400 -200,400 -200,0 0,0');
const LAPS = draw('-300,0 300,0 300,300 0,300 0,0 300,0 300,300 0,300 0,0 600,0');

/**
 * What guidance must hold on. A walk is a list of legs: `[fromM, toM]` follows the route in either direction, and a
 * line leaves it. `turned` is how often a change of direction must be announced, and `skips` a skip.
 */
export const CASES = {
  line: { trace: LINE },
  loop: { trace: LOOP },
  'out and back': { trace: OUT_AND_BACK },
  lollipop: { trace: LOLLIPOP },
  'figure of eight': { trace: EIGHT },
  'two laps': { trace: LAPS },
  'switchbacks 15 m apart': { trace: zigzag(12, 120, 15) },
  'short switchbacks': { trace: zigzag(20, 50, 15) },
  'line the other way': { trace: LINE, legs: [[Infinity, 0]] },
  'loop the other way': { trace: LOOP, legs: [[Infinity, 0]] },
  'eight the other way': { trace: EIGHT, legs: [[Infinity, 0]] },
  'switchbacks the other way': { trace: zigzag(12, 120, 15), legs: [[Infinity, 0]] },
  'lollipop the other way': {
    trace: LOLLIPOP,
    legs: [
      [0, 600],
      [2600, 0],
    ],
    turned: 1,
  },
  'joining mid-route': { trace: LINE, legs: [draw('700,800 700,400'), [1100, Infinity]], alerts: 1 },
  'joining the other way': {
    trace: LOOP,
    legs: [
      [1900, 0],
      [Infinity, 1900],
    ],
  },
  'joining on switchbacks': { trace: zigzag(12, 120, 15), legs: [[660, Infinity]] },
  'joining on switchbacks the other way': { trace: zigzag(12, 120, 15), legs: [[1345, 0]] },
  'round from mid-loop': {
    trace: LOOP,
    legs: [
      [1900, Infinity],
      [0, 1900],
    ],
  },
  'turning back': {
    trace: LINE,
    legs: [
      [0, 1100],
      [1100, 0],
    ],
    turned: 1,
  },
  'turning back twice': {
    trace: LOOP,
    legs: [
      [0, 1200],
      [1200, 550],
      [550, Infinity],
    ],
    turned: 2,
  },
  'out and back cut short': {
    trace: OUT_AND_BACK,
    legs: [
      [0, 1000],
      [1000, 0],
    ],
    turned: 1,
  },
  'turning back on switchbacks': {
    trace: zigzag(12, 200, 15),
    legs: [
      [0, 1160],
      [1160, 0],
    ],
    turned: 1,
  },
  shortcut: { trace: LINE, legs: [[0, 300], draw('300,0 650,400'), [1050, Infinity]], alerts: 2, skips: 2 },
  'cutting a switchback': {
    trace: zigzag(12, 200, 15),
    legs: [
      [0, 550],
      [665, Infinity],
    ],
  },
  detour: {
    trace: LINE,
    legs: [[0, 600], draw('500,100 350,100 350,250 500,250'), [750, Infinity]],
    alerts: 1,
  },
  'gap across a turn': { trace: LINE, gapM: [380, 740] },
  'gap across the far end': { trace: OUT_AND_BACK, gapM: [1100, 1550] },
  'rests at awkward places': {
    trace: LOLLIPOP,
    rests: [0, 290, 597, 2750].map((atM) => ({ atM, sec: 600 })),
  },
};

export function stretch(trace, along, fromM, toM) {
  const between = trace.filter((_, i) => along[i] > Math.min(fromM, toM) && along[i] < Math.max(fromM, toM));
  return [
    pointAt(trace, along, fromM),
    ...(fromM < toM ? between : between.reverse()),
    pointAt(trace, along, toM),
  ];
}

/** The fixes of a case, each with its `truth`: `{ alongM, direction }`, or null off the route. */
export function walkCase({ trace, legs = [[0, Infinity]], gapM = [0, 0], rests }, options) {
  const along = cumulativeM(trace);
  const path = [];
  const spans = legs.map((leg) => {
    const ends = typeof leg[0] === 'number' && leg.map((atM) => Math.min(atM, along.at(-1)));
    const points = ends ? stretch(trace, along, ...ends) : leg;
    path.push(...points);
    const endM = traceLengthM(path);
    return { ends, startM: endM - traceLengthM(points), endM };
  });
  return simulateWalk(path, { rests, ...options })
    .filter(({ walkedM }) => walkedM <= gapM[0] || walkedM >= gapM[1])
    .map((fix) => {
      const span = spans.find(({ startM, endM }) => fix.walkedM > startM - 1e-6 && fix.walkedM < endM + 1e-6);
      if (!span?.ends) return { ...fix, truth: null };
      const direction = Math.sign(span.ends[1] - span.ends[0]);
      return { ...fix, truth: { alongM: span.ends[0] + direction * (fix.walkedM - span.startM), direction } };
    });
}
