import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import { decodeOutline } from '@sentier/core/route/outline';
import { DEFAULT_RADIUS_KM } from '@sentier/core/search/radius';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LivePosition, MapView } from '../../lib/map/types';
import { circleAround, pickedOverlay, pinsOverlay, radiusOverlay } from '../../lib/search/overlays';
import { searchAround } from '../../lib/search/store';
import type { HomeMap } from '../../lib/search/useHomeMap';
import { corner, dropShadow, palette, space } from '../../lib/theme';
import { TrailMap } from '../map/TrailMap';
import { Pill } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';

/** The map shows at least this much around the centre. */
const LEAST_VIEW_KM = 1.5;
/** A view is of another area once its middle lies this share of its diagonal from the search's. */
const OTHER_AREA_SHARE = 0.05;

function isElsewhere({ center, extent: [west, south, east, north] }: MapView, searched: Position): boolean {
  const diagonalM = metresBetween({ lat: south, lng: west }, { lat: north, lng: east });
  return metresBetween(center, searched) > diagonalM * OTHER_AREA_SHARE;
}

interface Props {
  centre: Position;
  radiusKm: number;
  /** Undefined while they load. */
  pins?: Position[];
  position: LivePosition | null;
  map: HomeMap;
  /** How much of its top is scrolled out of view. */
  coveredPt: number;
}

export function ResultMap({ centre, radiusKm, pins, position, map, coveredPt }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLarge, isUserCamera, pin, choosePin } = map;
  const picked = map.atPin.data;
  const circle = useMemo(() => circleAround(centre, radiusKm), [centre, radiusKm]);
  const radius = useMemo(() => radiusOverlay(centre, circle), [centre, circle]);
  const outlines = useMemo(() => picked?.map(({ outline }) => decodeOutline(outline)) ?? [], [picked]);
  const traces = useMemo(() => pickedOverlay(outlines), [outlines]);
  const dots = useMemo(() => pinsOverlay(pins ?? [], choosePin), [pins, choosePin]);
  // The routes are framed, or the whole circle where there are none or the walker has chosen its size.
  const whole = useMemo(() => {
    const isCircleFramed = !pins?.length || radiusKm !== DEFAULT_RADIUS_KM;
    return extentOf(isCircleFramed ? circle : [...circleAround(centre, LEAST_VIEW_KM), ...pins]);
  }, [centre, circle, pins, radiusKm]);
  const isWaiting = !pins || (pin && !picked);
  const extent = outlines.length > 0 ? extentOf(outlines.flat()) : whole;

  // The map opens on its first pins, rather than on France, and then stays through later searches.
  const [hasHadPins, setHadPins] = useState(false);
  if (pins && !hasHadPins) setHadPins(true);
  const [view, setView] = useState<MapView | null>(null);

  return (
    <View style={[styles.frame, { height: map.heightPt }]}>
      {hasHadPins && (
        <TrailMap
          camera={isUserCamera || isWaiting ? null : { extent }}
          inset={{ top: coveredPt, right: space.xl }}
          overlays={[radius, traces, dots]}
          position={position}
          onUserPan={map.takeCamera}
          onUserPanEnd={setView}
        />
      )}
      {isUserCamera && view && isElsewhere(view, centre) && (
        <Pill
          icon="search"
          label={t('search.home.searchArea')}
          style={[styles.searchArea, { top: coveredPt + space.sm }]}
          onPress={() => searchAround({ name: t('search.place.mapArea'), ...view.center })}
        />
      )}
      <RoundButton
        floating
        icon={isLarge ? 'contract' : 'expand'}
        label={t(isLarge ? 'search.home.shrink' : 'search.home.enlarge')}
        style={styles.resize}
        onPress={map.toggleSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.line,
  },
  searchArea: { ...dropShadow, position: 'absolute', alignSelf: 'center' },
  resize: { position: 'absolute', right: space.sm, bottom: space.sm },
});
