import type { Position } from '@sentier/core/geo/sphere';
import type { Course } from '@sentier/core/guidance/course';
import type { Feature, LineString } from 'geojson';
import { useMemo } from 'react';
import { lngLatOf, traceOverlay } from '../map/overlays';
import type { Overlay, OverlayLayer } from '../map/types';
import { palette } from '../theme';
import type { MapState } from './mapState';
import { farProgress, nearProgress, pieceStartM, stretchOf } from './progressLines';

/** Arrows stop here, or they would point both ways wherever the route comes back on itself. */
const ARROWS_AHEAD_M = 800;
const ARROWS_STEP_M = 100;
const BOLDER_ARROWS = { 'symbol-spacing': 56, 'text-size': 22 };
const NOWHERE: Position[] = [];

const LINE_PAINTS = {
  done: { 'line-color': palette.muted, 'line-width': 5 },
  ahead: { 'line-color': palette.action, 'line-width': 7 },
  wayBack: { 'line-color': palette.link, 'line-width': 4, 'line-dasharray': [0.1, 2] },
};
type Lines = Partial<Record<keyof typeof LINE_PAINTS, Position[]>>;

function linesOverlay(id: string, lines: Lines): Overlay {
  const features: Feature[] = [];
  const layers: OverlayLayer[] = [];
  for (const [role, points] of Object.entries(lines)) {
    const geometry: LineString = { type: 'LineString', coordinates: points.map(lngLatOf) };
    if (points.length > 1) features.push({ type: 'Feature', properties: { role }, geometry });
    layers.push({
      id: `${id}-${role}`,
      type: 'line',
      filter: ['==', ['get', 'role'], role],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: LINE_PAINTS[role as keyof Lines],
    });
  }
  return { id, data: { type: 'FeatureCollection', features }, layers };
}

/** The marks of a route's overlay without its line. */
function marksOverlay(id: string, trace: readonly Position[], type: 'symbol' | 'circle'): Overlay {
  const { data, layers } = traceOverlay(trace);
  const marks = layers.filter((layer) => layer.type === type);
  return {
    id,
    data,
    layers: marks.map((layer) =>
      layer.type === 'symbol' ? { ...layer, layout: { ...layer.layout, ...BOLDER_ARROWS } } : layer,
    ),
  };
}

/** Done and remaining trace with its arrows and the way back to it, or else the line being recorded. */
export function useWalkOverlays(course: Course | null, map: MapState | null): Overlay[] {
  const { direction = 1, originM = 0, progressM = 0 } = map?.focus ?? {};
  const walked = useMemo(() => course && { course, direction, originM }, [course, direction, originM]);
  const startM = pieceStartM(progressM);
  const arrowsFromM = Math.ceil(progressM / ARROWS_STEP_M) * ARROWS_STEP_M;
  const { settled = NOWHERE, recent = NOWHERE } = (course ? null : map?.breadcrumbs) ?? {};

  const far = useMemo(
    () => linesOverlay('far', walked ? farProgress(walked, startM) : { ahead: settled }),
    [walked, startM, settled],
  );
  const near = useMemo(
    () => linesOverlay('near', walked ? nearProgress(walked, progressM) : { ahead: recent }),
    [walked, progressM, recent],
  );
  const arrows = useMemo(
    () =>
      marksOverlay(
        'arrows',
        walked ? stretchOf(walked, arrowsFromM, arrowsFromM + ARROWS_AHEAD_M) : [],
        'symbol',
      ),
    [walked, arrowsFromM],
  );
  const ends = useMemo(() => {
    const line = walked ? stretchOf(walked, 0, Infinity) : [];
    return marksOverlay('ends', [...line.slice(0, 1), ...line.slice(-1)], 'circle');
  }, [walked]);
  const [from, to] = map?.wayBack ? [map.position, map.wayBack.to] : [];
  const back = useMemo(() => linesOverlay('back', { wayBack: from && to ? [from, to] : [] }), [from, to]);
  return [far, near, arrows, ends, back];
}
