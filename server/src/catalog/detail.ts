// Worker threads load this module too, so it holds nothing of the server's.
import { UNCHECKED_GROUND, type Ground } from '@sentier/core/route/ground';
import type {
  Instruction,
  Maneuver,
  RouteDetail,
  RouteSummary,
  Turn,
  TurnLists,
} from '@sentier/core/route/model';
import type { CatalogTables } from './tables';
import { traceJson } from './traceBytes';

/** A version's row of `routeTraces`, with the fields that go beside it. */
export interface StoredDetail extends Omit<CatalogTables['routeTraces'], 'versionId'> {
  fields: RouteSummary & Pick<RouteDetail, 'authorName' | 'credit'>;
}

const INSTRUCTION_TEXT: Record<Maneuver, string> = {
  left: 'Tournez à gauche',
  right: 'Tournez à droite',
  slight_left: 'Restez à gauche',
  slight_right: 'Restez à droite',
  straight: 'Continuez tout droit',
  uturn: 'Faites demi-tour',
  arrive: 'Arrivée',
};

function besideGeometry({ fields, ...stored }: StoredDetail): Omit<RouteDetail, 'geometry'> {
  const turns: TurnLists = JSON.parse(stored.turns);
  const ground: Ground = stored.ground ? JSON.parse(stored.ground) : UNCHECKED_GROUND;
  const worded = (list: Turn[]): Instruction[] =>
    list.map((turn, index) => ({
      routeId: fields.id,
      index,
      ...turn,
      text: INSTRUCTION_TEXT[turn.maneuver],
    }));
  return {
    ...fields,
    instructions: worded(turns.instructions),
    reverseInstructions: worded(turns.reverseInstructions),
    practicalInfo: JSON.parse(stored.practicalInfo),
    ...ground,
  };
}

/** Checking every point against the schema would take longer than reading them. */
export function detailJson(stored: StoredDetail): Buffer {
  const head = `${JSON.stringify(besideGeometry(stored)).slice(0, -1)},"geometry":`;
  return Buffer.concat([Buffer.from(head), traceJson(stored.geometry), Buffer.from('}')]);
}
