import { snapSegment } from '@sentier/core/api/paths';
import type { Position } from '@sentier/core/geo/sphere';
import type { ActivityKind } from '@sentier/core/route/model';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { callApi } from '../api/callApi';
import { ApiFailure } from '../api/failure';
import { isOnline } from '../network/reach';
import type { Leg } from './line';
import { changeDraft, draftNow } from './store';

/** The way along paths, or a straight line wherever the server has none or does not answer. */
async function legBetween(from: Position, to: Position, activity: ActivityKind): Promise<Leg> {
  const straight: Leg = { kind: 'straight', points: [to] };
  if (!isOnline()) return straight;
  const query = { activity, fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
  try {
    const { points, snapped } = await callApi(snapSegment, { query });
    return { kind: snapped ? 'path' : 'straight', points };
  } catch (error) {
    if (error instanceof ApiFailure) return straight;
    throw error;
  }
}

async function applyStroke(id: string, stroke: Position | 'undo'): Promise<void> {
  const draft = draftNow(id);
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
