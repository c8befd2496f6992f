// Makes one line of a route relation's ways. Members that are in order are taken as they stand, so that laps and
// figures of eight run as their mapper meant. Any others are joined as a graph, by the nodes that they share.
import { metresBetween } from '@sentier/core/geo/sphere';
import { traceLengthM, withoutRepeats, type Trace } from '@sentier/core/geo/trace';
import { endsAtStart } from '@sentier/core/route/figures';
import type { ImportWarning } from '@sentier/core/route/sourceInfo';
import { adjacencyOf, lineOf, netAsDrawnM, reversed, totalM, type Edge, type Step } from '../graph';
import { checkPointCount, formOneLine } from '../joinParts';
import { formatLength } from '../messages';
import { buildRouteGraph, checkPartCount } from '../routeGraph';
import { InvalidRouteError } from '../sourceRoute';
import { traverseRouteGraph } from '../traversal';
import { isClosed, orientWays, type MemberWay } from './orientWays';
import { isWrongWay, lieBeside, rerouted, withoutParallels, type EdgeKinds } from './parallelWays';

interface Chain {
  line: Trace;
  warnings: ImportWarning[];
}

/** A dead end, a gap or a wrong way that is shorter than this is an ordinary slip of mapping. */
const SLIP_M = 50;
/** A town's one-way streets may take the other direction this far from the route. */
const OTHER_DIRECTION_APART_M = 500;
/** With more of it walked twice, a route from one place to another has branches that lack their role. */
const MAX_REPEATED_SHARE = 0.2;

/** A way that the relation lists in both directions is two-way. */
function withTwoWayRepeats(ways: MemberWay[]): MemberWay[] {
  const directions = new Map<number, Set<unknown>>();
  for (const { id, line, isOneWay } of ways)
    directions.set(id, (directions.get(id) ?? new Set()).add(isOneWay && JSON.stringify(line[1])));
  return ways.map((way) => ({ ...way, isOneWay: way.isOneWay && directions.get(way.id)?.size === 1 }));
}

/** Leaves out the tail of a way that its mapper did not split where the route turns off it. */
function withoutOvershoots(edges: Edge[], ways: MemberWay[], isListedOnce: (edge: Edge) => boolean): Edge[] {
  const adjacency = adjacencyOf(edges);
  const isDeadEnd = ({ from, to }: Edge): boolean =>
    [from, to].some((node) => adjacency.get(node)?.length === 1);
  return edges.filter((edge, i) => {
    // The edges of one way are numbered in a row.
    const rest = [edges[i - 1], edges[i + 1]].find((other) => other?.part === edge.part);
    if (!rest || !isDeadEnd(edge) || !isListedOnce(edge)) return true;
    if (isDeadEnd(rest)) return edge.lengthM >= rest.lengthM;
    return edge.part === 0 || edge.part === ways.length - 1;
  });
}

/** Leaves out each short step that is walked there and straight back. */
function withoutStubs(steps: Step[]): Step[] {
  const kept: Step[] = [];
  for (const step of steps) {
    const last = kept.at(-1);
    const turnsBack = last?.edge.id === step.edge.id && last.asDrawn !== step.asDrawn;
    if (turnsBack && step.edge.lengthM < SLIP_M) kept.pop();
    else kept.push(step);
  }
  return kept;
}

const wrongWayM = (steps: Step[], kinds: EdgeKinds): number =>
  totalM(steps.filter((step) => isWrongWay(step, kinds)).map(({ edge }) => edge));

/** The direction that the one-way members allow, else the one that the members are listed in. */
function inDirection(steps: Step[], edges: Edge[], kinds: EdgeKinds): Step[] {
  const twoWay = steps.filter(({ edge }) => edge.part !== null && !kinds.isOneWay(edge));
  const parts = twoWay.map(({ edge }) => edge.part ?? 0);
  const netForward = parts.slice(1).reduce((sum, part, i) => sum + Math.sign(part - parts[i]), 0);
  const runsAsListed = (netForward || netAsDrawnM(twoWay)) >= 0;
  const both = runsAsListed ? [steps, reversed(steps)] : [reversed(steps), steps];
  const [listed, other] = both.map((one) => rerouted(one, edges, kinds));
  return wrongWayM(other, kinds) < wrongWayM(listed, kinds) ? other : listed;
}

function chainAsGraph(ways: MemberWay[]): Chain {
  const edges = buildRouteGraph(ways.map(({ line }) => line));
  const wayOf = ({ part }: Edge): MemberWay | undefined => (part === null ? undefined : ways[part]);
  const kinds: EdgeKinds = {
    isOneWay: (edge) => wayOf(edge)?.isOneWay === true,
    isRoundabout: (edge) => wayOf(edge)?.isRoundabout === true,
  };
  const listings = new Map<number | undefined, number>();
  for (const { id } of ways) listings.set(id, (listings.get(id) ?? 0) + 1);
  const isListedOnce = (edge: Edge): boolean => listings.get(wayOf(edge)?.id) === 1;

  const trimmed = withoutOvershoots(edges, ways, isListedOnce);
  const steps = inDirection(
    withoutStubs(traverseRouteGraph(withoutParallels(trimmed, kinds))),
    trimmed,
    kinds,
  );
  const line = withoutRepeats(lineOf(steps));
  if (line.length < 2) return { line, warnings: [] };

  const walked = new Set(steps.map(({ edge }) => edge.id));
  if (
    !lieBeside(
      trimmed.filter(({ id }) => !walked.has(id)),
      line,
      OTHER_DIRECTION_APART_M,
    )
  )
    throw new InvalidRouteError(
      'Its ways cannot be joined: those marked forward or backward make no one way through',
    );
  const repeatedM = totalM(
    steps.map(({ edge }) => edge).filter((edge) => !walked.delete(edge.id) && isListedOnce(edge)),
  );
  if (!endsAtStart(line) && repeatedM > MAX_REPEATED_SHARE * traceLengthM(line))
    throw new InvalidRouteError(
      `Its ways cannot be joined: they branch, and ${formatLength(repeatedM)} would be walked twice`,
    );

  const gapM = Math.max(0, ...steps.map(({ edge }) => (edge.part === null ? edge.lengthM : 0)));
  const doubts: [ImportWarning['code'], number, string][] = [
    ['return_added', repeatedM, 'of it is listed once, and is walked there and back'],
    ['gap_bridged', gapM, 'between two of its ways is crossed in a straight line'],
    ['wrong_way', wrongWayM(steps, kinds), 'of it goes against a forward or backward role, or a roundabout'],
  ];
  const warnings = doubts
    .filter(([, lengthM]) => lengthM > SLIP_M)
    .map(([code, lengthM, what]) => ({ code, message: `${formatLength(lengthM)} ${what}` }));
  return { line, warnings };
}

/** Throws an `InvalidRouteError` where the ways make no one line. */
export function chainWays(members: MemberWay[]): Chain {
  checkPartCount(members);
  checkPointCount(members.map(({ line }) => line));
  const ways = orientWays(members);
  const parts = ways.map(({ line }) => line);
  const isUnbroken = ways.every(
    ({ line, isRoundabout }, i) =>
      !(isRoundabout && isClosed(line)) &&
      (i === 0 || metresBetween(parts[i - 1][parts[i - 1].length - 1], line[0]) === 0),
  );
  // A loop may lack the second pass of its stem at either end of the list.
  const backwards = parts.map((part) => part.toReversed()).reverse();
  if (isUnbroken && formOneLine(parts) && formOneLine(backwards))
    return { line: withoutRepeats(parts.flat()), warnings: [] };
  return chainAsGraph(withTwoWayRepeats(ways));
}
