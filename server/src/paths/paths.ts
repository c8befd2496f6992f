import type { Position } from '@sentier/core/geo/sphere';
import type { Trace } from '@sentier/core/geo/trace';
import type { ActivityKind, TurnLists } from '@sentier/core/route/model';
import { turnListsOf } from '@sentier/core/route/turns/turnLists';
import type { Config } from '../config';

export interface Paths {
  turnsAlong(trace: Trace): Promise<TurnLists>;
  wayBetween(from: Position, to: Position, activity: ActivityKind): Promise<Position[] | null>;
  close(): Promise<void>;
}

export function openPaths(
  _pathsFile: string | null,
  _config: Config,
  _report: (line: string) => void,
): Paths {
  return {
    turnsAlong: async (trace) => turnListsOf(trace),
    wayBetween: async () => null,
    close: async () => {},
  };
}
