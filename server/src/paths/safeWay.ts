import type { Position } from '@sentier/core/geo/sphere';
import { withoutRepeats } from '@sentier/core/geo/trace';
import type { ActivityKind } from '@sentier/core/route/model';
import type { PathGraph } from './pathGraph';

/** On the SAC scale, T4 and above are alpine: they need hands, and often a rope. A via ferrata counts as T6. */
const HARDEST_HIKING_GRADE = 3;
const VIA_FERRATA = /ferra[td]a/i;

const onFoot = (more: object): object => ({
  costing: 'pedestrian',
  costing_options: {
    pedestrian: { max_hiking_difficulty: HARDEST_HIKING_GRADE, use_ferry: 0, use_tracks: 1, ...more },
  },
});
const byBike = (more: object): object => ({
  costing: 'bicycle',
  costing_options: { bicycle: { use_ferry: 0, ...more } },
});

/**
 * The usual way of travelling, then a more cautious one. Valhalla has no hiking limit for a bike, which it would have
 * carried up a rock face, and it takes a via ferrata that is mapped as steps.
 */
const COSTINGS: Record<ActivityKind, object[]> = {
  hike: [onFoot({}), onFoot({ step_penalty: 43_200 })],
  cycle: [byBike({ bicycle_type: 'hybrid' }), byBike({ bicycle_type: 'mountain', avoid_bad_surfaces: 1 })],
};

async function isSafe(graph: PathGraph, way: Position[]): Promise<boolean> {
  const line = withoutRepeats(way);
  if (line.length < 2) return true;
  const answer = await graph.match(line, ['edge.sac_scale', 'edge.use', 'edge.names'], 'walk_or_snap');
  return (
    answer?.edges?.every(
      ({ sac_scale = 0, use, names }) =>
        sac_scale <= HARDEST_HIKING_GRADE && !(use === 'steps' && VIA_FERRATA.test(String(names))),
    ) ?? false
  );
}

/** A way between two places that takes no climbing path, or null. */
export async function safeWay(
  graph: PathGraph,
  ends: [Position, Position],
  activity: ActivityKind,
): Promise<Position[] | null> {
  for (const costing of COSTINGS[activity]) {
    const way = await graph.route(ends, costing);
    if (!way || (await isSafe(graph, way))) return way;
  }
  return null;
}
