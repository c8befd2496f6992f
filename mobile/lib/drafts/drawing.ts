import { snapSegment } from '@sentier/core/api/paths';
import type { Position } from '@sentier/core/geo/sphere';
import type { ActivityKind } from '@sentier/core/route/model';
import { keepPreviousData, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { ApiFailure } from '../api/failure';
import { isOnline } from '../api/online';
import type { Draft } from './draft';
import { estimateGainM, type Leg, type Line } from './line';
import { changeDraft, currentDraft } from './store';

/** A tap on the map, or a button. `take_hazardous_way` redraws the last leg along the way that it avoided. */
type Stroke = Position | 'undo' | 'take_hazardous_way';

/** The way along paths, or a straight line wherever the server has none or does not answer. */
async function legTo(
  to: Position,
  before: Leg[],
  activity: ActivityKind,
  hazards: 'avoid' | 'allow',
): Promise<Leg> {
  const straight: Leg = { straight: true, points: [to] };
  if (!isOnline()) return straight;
  const from = before.at(-1)?.points.at(-1) ?? to;
  const query = { activity, hazards, fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
  try {
    const { snapped, ...leg } = await callApi(snapSegment, { query });
    return { ...leg, straight: !snapped };
  } catch (error) {
    if (error instanceof ApiFailure) return straight;
    throw error;
  }
}

async function legsAfter({ legs, form: { activity } }: Draft, stroke: Stroke): Promise<Leg[]> {
  if (typeof stroke === 'object') return [...legs, await legTo(stroke, legs, activity, 'avoid')];
  const before = legs.slice(0, -1);
  if (stroke === 'undo') return before;
  const to = legs.at(-1)?.points.at(-1);
  const taken = to && (await legTo(to, before, activity, 'allow'));
  return taken && !taken.straight ? [...before, taken] : legs;
}

async function applyStroke(id: string, stroke: Stroke): Promise<void> {
  const draft = currentDraft(id);
  if (draft) await changeDraft(id, { legs: await legsAfter(draft, stroke) });
}

/** Taps and undos take effect in the order in which they were made, however slow each answer is. */
export function useDrawing(id: string): { busy: boolean; stroke(stroke: Stroke): void } {
  const mutationKey = ['drawing', id];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id },
    mutationFn: (stroke: Stroke) => applyStroke(id, stroke),
  });
  return { busy: useIsMutating({ mutationKey }) > 0, stroke: mutate };
}

export function useGainM(id: string, { trace, distanceM }: Line): number | null {
  const { data } = useQuery({
    queryKey: ['drawnGain', id, trace.length, distanceM],
    queryFn: () => estimateGainM(trace),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? null;
}
