import type { Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import type { RouteSummary } from '@sentier/core/route/model';
import { DEFAULT_RADIUS_KM } from '@sentier/core/search/radius';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LivePosition } from '../../lib/map/types';
import { circleAround, pickedOverlay, pinsOverlay, radiusOverlay } from '../../lib/search/overlays';
import { corner, palette, space } from '../../lib/theme';
import { TrailMap } from '../map/TrailMap';
import { RoundButton } from '../ui/RoundButton';

/** The map shows at least this much around the centre. */
const LEAST_VIEW_KM = 1.5;

interface Props {
  centre: Position;
  radiusKm: number;
  /** Undefined while they load. */
  pins?: Position[];
  picked?: RouteSummary[];
  position: LivePosition | null;
  heightPt: number;
  isLarge: boolean;
  onResize(): void;
  /** Keep the same function between renders, or every pin is sent to the renderer again. */
  onPin(pin: Position | null): void;
}

export function ResultMap({
  centre,
  radiusKm,
  pins,
  picked,
  position,
  heightPt,
  isLarge,
  onResize,
  onPin,
}: Props): ReactElement {
  const { t } = useTranslation();
  const circle = useMemo(() => circleAround(centre, radiusKm), [centre, radiusKm]);
  const radius = useMemo(() => radiusOverlay(circle), [circle]);
  const traces = useMemo(() => pickedOverlay(picked ?? []), [picked]);
  const dots = useMemo(() => pinsOverlay(pins ?? [], onPin), [pins, onPin]);
  // The routes are framed, or the whole circle where there are none or the walker has chosen its size.
  const camera = useMemo(() => {
    const isCircleFramed = !pins?.length || radiusKm !== DEFAULT_RADIUS_KM;
    return { extent: extentOf(isCircleFramed ? circle : [...circleAround(centre, LEAST_VIEW_KM), ...pins]) };
  }, [centre, circle, pins, radiusKm]);
  // The map opens on its first pins, rather than on France, and then stays through later searches.
  const [hasHadPins, setHadPins] = useState(false);
  if (pins && !hasHadPins) setHadPins(true);

  return (
    <View style={[styles.frame, { height: heightPt }]}>
      {hasHadPins && (
        <TrailMap
          camera={pins ? camera : null}
          inset={{ right: space.xl }}
          overlays={[radius, traces, dots]}
          position={position}
          onPress={() => onPin(null)}
        />
      )}
      <RoundButton
        floating
        icon={isLarge ? 'contract' : 'expand'}
        label={t(isLarge ? 'search.home.shrink' : 'search.home.enlarge')}
        style={styles.resize}
        onPress={() => onResize()}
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
  resize: { position: 'absolute', right: space.sm, bottom: space.sm },
});
