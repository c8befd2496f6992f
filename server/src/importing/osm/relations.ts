// The tags and roles are those of https://wiki.openstreetmap.org/wiki/Relation:route
import { traceLengthM } from '@sentier/core/geo/trace';
import type { ActivityKind } from '@sentier/core/route/model';
import type { OsmRelation, OsmWay, Tags } from '../../osm/opl';
import { requirePrograms } from '../../osm/programs';
import { ROUTE_KINDS } from '../../osm/routeKinds';
import { formatLength } from '../messages';
import { parseLengthM } from '../quantities';
import {
  BLANK_ROUTE,
  InvalidRouteError,
  type SourceEntry,
  type SourceFile,
  type SourceRoute,
} from '../sourceRoute';
import { FAR_SHORTER_SHARE } from '../statedFigures';
import { chainWays } from './chainWays';
import type { MemberWay } from './orientWays';
import { loadRelations, type RelationStore } from './relationStore';

const CREDIT = '© OpenStreetMap contributors, ODbL';
/** Any other role is something beside the route: an alternative, an approach, an excursion, a guidepost. */
const MAIN_ROLE =
  /^(main|route|forward|backward|(main|route)[:;_ ](for|back)ward|north|south|east|west|\d*)$/;
const SIDE_STATES = ['alternate', 'alternative', 'connection'];
const UNBUILT_STATES = ['proposed', 'planned', 'construction', 'abandoned', 'disused'];

function activityOf({ route = '' }: Tags): ActivityKind | undefined {
  return route
    .split(';')
    .map((kind) => ROUTE_KINDS.get(kind.trim()))
    .find(Boolean);
}

function titleOf({ name, ref, from, to, ...tags }: Tags): string {
  return name ?? tags['name:fr'] ?? (ref && from && to ? `${ref} : ${from} – ${to}` : (ref ?? ''));
}

/** Why a relation is no route to offer, whatever its ways are. */
function reasonToSkip(tags: Tags, members: OsmRelation['members']): string | undefined {
  const state = UNBUILT_STATES.find((one) => [tags.state, tags.status].includes(one) || tags[one] === 'yes');
  if (state) return `It is marked as ${state === 'construction' ? 'under construction' : state}`;
  if (tags.type === 'network' || /^(node|basic)_network$/.test(tags['network:type'] ?? ''))
    return 'It is part of a node network, not a route of its own';
  if (SIDE_STATES.includes(tags.state ?? ''))
    return 'It is marked as an alternative or a connection of another route';
  if (members.some(({ type }) => type === 'r'))
    return 'It is a parent of other relations: its stages are imported one by one';
  if (!titleOf(tags)) return 'It has no name or ref';
  return members.length === 0 ? 'It has no ways on its main route' : undefined;
}

function memberWays(
  members: OsmRelation['members'],
  store: RelationStore,
  activity?: ActivityKind,
): MemberWay[] {
  const ways = members.map(({ id }) => store.way(id));
  const cut = ways.filter((way) => !way?.line).length;
  if (cut > 0)
    throw new InvalidRouteError(
      `The extract's edge cuts it: ${cut} of its ${ways.length} ways are not wholly in the file`,
    );
  return members.flatMap(({ id, role }, i) => {
    const { tags, line } = ways[i] as OsmWay;
    if (tags.highway === 'proposed') throw new InvalidRouteError(`Its way ${id} is only proposed`);
    if (!line || line.length < 2) return [];
    const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
    // A rider goes round as the roundabout is drawn, whatever its role says.
    if (isRoundabout && activity === 'cycle') return { id, line, isOneWay: true, isRoundabout };
    return {
      id,
      line: role.endsWith('backward') ? line.toReversed() : line,
      isOneWay: role.endsWith('ward'),
      isRoundabout,
    };
  });
}

function routeOf({ id, tags, members: all }: OsmRelation, store: RelationStore): SourceRoute {
  const members = all.filter(({ type, role }) => type !== 'n' && MAIN_ROLE.test(role));
  const reason = reasonToSkip(tags, members);
  if (reason) throw new InvalidRouteError(reason);
  const activity = activityOf(tags);
  const { line, warnings } = chainWays(memberWays(members, store, activity));
  const lengthM = traceLengthM(line);
  const statedM = parseLengthM(tags.distance ?? '', lengthM);
  if (statedM && lengthM < FAR_SHORTER_SHARE * statedM)
    throw new InvalidRouteError(
      `It is mapped only in part: ${formatLength(lengthM)} of a stated ${formatLength(statedM)}`,
    );

  const { from, to, distance = '', duration = '', ascent = '', descent = '' } = tags;
  return {
    ...BLANK_ROUTE,
    id: `relation/${id}`,
    producer: 'OpenStreetMap',
    credit: CREDIT,
    title: titleOf(tags),
    description: [
      from && to && from !== to ? `${from} → ${to}` : '',
      tags['description:fr'] ?? tags.description ?? '',
    ],
    activity: activity ?? '',
    difficulty: [tags.difficulty, tags.sac_scale].flatMap((grade) => grade ?? []),
    shape: tags.roundtrip === 'yes' ? 'loop' : '',
    waymarking: tags['symbol:fr'] ?? tags.symbol ?? '',
    length: distance,
    duration,
    ascent,
    descent,
    parts: [line],
    warnings,
  };
}

function* entriesOf(store: RelationStore): Generator<SourceEntry> {
  try {
    for (const relation of store.relations()) {
      const read = (): SourceRoute => {
        try {
          return routeOf(relation, store);
        } catch (error) {
          throw error instanceof InvalidRouteError
            ? new InvalidRouteError(error.message, titleOf(relation.tags))
            : error;
        }
      };
      yield { label: `relation ${relation.id}`, read };
    }
  } finally {
    store.close();
  }
}

/** Opens the hiking and cycling relations of an OpenStreetMap extract. */
export async function openOsmExtract(file: string): Promise<SourceFile> {
  requirePrograms('osmium');
  const store = await loadRelations(file, ({ tags }) => activityOf(tags) !== undefined);
  if (store.count > 0) return { count: store.count, isNamedByFile: false, entries: entriesOf(store) };
  store.close();
  throw new Error('The extract holds no hiking or cycling relations');
}
