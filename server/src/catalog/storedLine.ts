import type { Position } from '@sentier/core/geo/sphere';
import type { Trace } from '@sentier/core/geo/trace';
import type { TurnLists } from '@sentier/core/route/model';
import { encodeOutline } from '@sentier/core/route/outline';
import type { JsonText } from '../db/columns';
import { traceToBytes } from './traceBytes';

/** A route's trace and turns as the database holds them, so that storing a huge route costs the event loop little. */
export interface StoredLine {
  start: Position;
  outline: string;
  geometry: Uint8Array;
  turns: JsonText;
}

export function storedLineOf(trace: Trace, { instructions, reverseInstructions }: TurnLists): StoredLine {
  return {
    start: { lat: trace[0].lat, lng: trace[0].lng },
    outline: encodeOutline(trace),
    geometry: traceToBytes(trace),
    turns: JSON.stringify({ instructions, reverseInstructions }),
  };
}
