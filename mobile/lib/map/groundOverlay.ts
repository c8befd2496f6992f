import { cumulativeM, pointAt, segmentAt, type Trace } from '@sentier/core/geo/trace';
import { ICON_PIXEL_RATIO, iconLayout, type MapIcon } from '@sentier/core/map/style/icons';
import { iconWithText } from '@sentier/core/map/style/labels';
import { MAP_COLORS, MAP_FONTS } from '@sentier/core/map/style/parts';
import type { HazardSection, Landmark, LandmarkKind } from '@sentier/core/route/ground';
import type { Feature } from 'geojson';
import { palette } from '../theme';
import { feature, hasRole, lngLatOf, pointFeature } from './overlays';
import type { Overlay } from './types';

const LANDMARK_ICONS: Record<LandmarkKind, MapIcon> = {
  hut: 'hut',
  water: 'spring',
  summit: 'summit',
  pass: 'pass',
  lake: 'spot',
  parking: 'parking',
};

/** Red alone would not stand out from the orange trace, so a hazard is wider, and striped. */
const HAZARD_LINE = {
  color: palette.danger,
  width: 8,
  stripeColor: palette.surface,
  stripes: [0.3, 0.7],
};

const LAYERS: Overlay['layers'] = [
  {
    id: 'hazard-line',
    type: 'line',
    filter: hasRole('section'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': HAZARD_LINE.color, 'line-width': HAZARD_LINE.width },
  },
  {
    id: 'hazard-stripes',
    type: 'line',
    filter: hasRole('section'),
    paint: {
      'line-color': HAZARD_LINE.stripeColor,
      'line-width': HAZARD_LINE.width - 2,
      'line-dasharray': HAZARD_LINE.stripes,
    },
  },
  {
    id: 'route-landmarks',
    type: 'symbol',
    minzoom: 11,
    filter: hasRole('landmark'),
    layout: {
      ...iconWithText(['get', 'icon'], ['get', 'name'], 11),
      // Above its spot, so as to hide neither the trace nor the dots at its ends.
      'icon-anchor': 'bottom',
      'icon-offset': [0, -8 * ICON_PIXEL_RATIO],
      'text-variable-anchor': ['top', 'left', 'right'],
      'text-font': [MAP_FONTS.bold],
      'text-max-width': 8,
    },
    paint: { 'text-color': MAP_COLORS.text, 'text-halo-color': MAP_COLORS.halo, 'text-halo-width': 1.5 },
  },
  {
    id: 'hazard-sign',
    type: 'symbol',
    filter: hasRole('sign'),
    layout: { ...iconLayout('hazard'), 'icon-anchor': 'bottom' },
  },
];

/** A route's hazardous sections and its landmarks, on its trace. */
export function groundOverlay(
  trace: Trace,
  sections: readonly HazardSection[],
  landmarks: readonly Landmark[],
): Overlay {
  const along = cumulativeM(trace);
  const at = (atM: number): Trace[number] => pointAt(trace, along, atM);
  const hazards = sections.flatMap(({ fromM, toM }): Feature[] => {
    const between = trace.slice(segmentAt(along, fromM) + 1, segmentAt(along, toM) + 1);
    const coordinates = [at(fromM), ...between, at(toM)].map(lngLatOf);
    return [
      feature('section', { type: 'LineString', coordinates }),
      pointFeature('sign', at((fromM + toM) / 2)),
    ];
  });
  const marks = landmarks.map(({ kind, name, atM, drinkable }) =>
    pointFeature('landmark', at(atM), {
      name: name ?? '',
      icon: drinkable ? 'drinking_water' : LANDMARK_ICONS[kind],
    }),
  );
  return {
    id: 'ground',
    data: { type: 'FeatureCollection', features: [...hazards, ...marks] },
    layers: LAYERS,
  };
}
