import { snapSegment } from '@sentier/core/api/paths';
import type { Position } from '@sentier/core/geo/sphere';
import type { ActivityKind } from '@sentier/core/route/model';
import { keepPreviousData, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { ApiFailure } from '../api/failure';
import { isOnline } from '../api/online';
import { estimateGainM, type Leg, type Line } from './line';
import { changeDraft, currentDraft } from './store';

/** The way along paths, or a straight line wherever the server has none or does not answer. */
async function legBetween(from: Position, to: Position, activity: ActivityKind): Promise<Leg> {
  const straight: Leg = { straight: true, points: [to] };
  if (!isOnline()) return straight;
  const query = { activity, fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
  try {
    const { points, snapped } = await callApi(snapSegment, { query });
    return { straight: !snapped, points };
  } catch (error) {
    if (error instanceof ApiFailure) return straight;
    throw error;
  }
}

async function applyStroke(id: string, stroke: Position | 'undo'): Promise<void> {
  const draft = currentDraft(id);
  if (!draft) return;
  const { legs, form } = draft;
  if (stroke === 'undo') return void (await changeDraft(id, { legs: legs.slice(0, -1) }));
  const from = legs.at(-1)?.points.at(-1) ?? stroke;
  await changeDraft(id, { legs: [...legs, await legBetween(from, stroke, form.activity)] });
}

/** Taps and undos take effect in the order in which they were made, however slow each answer is. */
export function useDrawing(id: string): { busy: boolean; stroke(stroke: Position | 'undo'): void } {
  const mutationKey = ['drawing', id];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id },
    mutationFn: (stroke: Position | 'undo') => applyStroke(id, stroke),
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
