import type { Position } from '@sentier/core/geo/sphere';
import { progressInDirection } from '@sentier/core/guidance/course';
import type { Feature, LineString } from 'geojson';
import { useMemo } from 'react';
import { lngLatOf, traceOverlay } from '../map/overlays';
import type { Overlay, OverlayLayer } from '../map/types';
import { palette } from '../theme';
import { farProgress, nearProgress, pieceStartM, stretchOf } from './progressLines';
import type { WalkSnapshot } from './store';

/** Arrows stop here, or they would point both ways wherever the route comes back on itself. */
const ARROWS_AHEAD_M = 800;
const ARROWS_STEP_M = 50;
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
export function useWalkOverlays({ course, view, breadcrumbs }: WalkSnapshot): Overlay[] {
  const { alongM, position, wayBack } = view;
  const way = view.direction === 'forward' ? 1 : -1;
  const progressM = course && alongM !== null ? Math.max(0, progressInDirection(course, way, alongM)) : 0;
  const startM = pieceStartM(progressM);
  const arrowsFromM = Math.ceil(progressM / ARROWS_STEP_M) * ARROWS_STEP_M;
  const settled = course ? NOWHERE : breadcrumbs.settled;
  const recent = course ? NOWHERE : breadcrumbs.recent;

  const far = useMemo(
    () => linesOverlay('far', course ? farProgress(course, way, startM) : { ahead: settled }),
    [course, way, startM, settled],
  );
  const near = useMemo(
    () => linesOverlay('near', course ? nearProgress(course, way, progressM) : { ahead: recent }),
    [course, way, progressM, recent],
  );
  const arrows = useMemo(
    () =>
      marksOverlay(
        'arrows',
        course ? stretchOf(course, way, arrowsFromM, arrowsFromM + ARROWS_AHEAD_M) : [],
        'symbol',
      ),
    [course, way, arrowsFromM],
  );
  const ends = useMemo(() => {
    const tips = course ? [course.trace[0], course.trace[course.trace.length - 1]] : [];
    return marksOverlay('ends', way === 1 ? tips : tips.reverse(), 'circle');
  }, [course, way]);
  const [from, to] = wayBack ? [position, wayBack.to] : [];
  const back = useMemo(() => linesOverlay('back', { wayBack: from && to ? [from, to] : [] }), [from, to]);
  return [far, near, arrows, ends, back];
}
