import type { Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import type { RouteSummary } from '@sentier/core/route/model';
import { decodeOutline } from '@sentier/core/route/outline';
import { DEFAULT_RADIUS_KM } from '@sentier/core/search/radius';
import { useMemo, useRef, useState, type ReactElement } from 'react';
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
  hasPin: boolean;
  /** The routes of the pin that was tapped, once they are loaded. */
  picked?: RouteSummary[];
  position: LivePosition | null;
  heightPt: number;
  /** How much of its top is scrolled out of view. */
  coveredPt: number;
  isLarge: boolean;
  onResize(): void;
  /** Keep the same function between renders, or every pin is sent to the renderer again. */
  onPin(pin: Position): void;
}

export function ResultMap(props: Props): ReactElement {
  const { centre, radiusKm, pins, hasPin, picked, position, heightPt, coveredPt, isLarge, onResize, onPin } =
    props;
  const { t } = useTranslation();
  const circle = useMemo(() => circleAround(centre, radiusKm), [centre, radiusKm]);
  const radius = useMemo(() => radiusOverlay(centre, circle), [centre, circle]);
  const outlines = useMemo(() => picked?.map(({ outline }) => decodeOutline(outline)) ?? [], [picked]);
  const traces = useMemo(() => pickedOverlay(outlines), [outlines]);
  const dots = useMemo(() => pinsOverlay(pins ?? [], onPin), [pins, onPin]);
  // The routes are framed, or the whole circle where there are none or the walker has chosen its size.
  const whole = useMemo(() => {
    const isCircleFramed = !pins?.length || radiusKm !== DEFAULT_RADIUS_KM;
    return extentOf(isCircleFramed ? circle : [...circleAround(centre, LEAST_VIEW_KM), ...pins]);
  }, [centre, circle, pins, radiusKm]);
  const isWaiting = !pins || (hasPin && !picked);
  const extent = outlines.length > 0 ? extentOf(outlines.flat()) : whole;

  // The map opens on its first pins, rather than on France, and then stays through later searches.
  const [hasHadPins, setHadPins] = useState(false);
  if (pins && !hasHadPins) setHadPins(true);

  // A map of a new size opens afresh, to frame the routes again, unless the walker has chosen what it shows.
  const [opening, setOpening] = useState(0);
  const hasPanned = useRef(false);
  function resize(): void {
    if (!hasPanned.current) setOpening(opening + 1);
    onResize();
  }

  return (
    <View style={[styles.frame, { height: heightPt }]}>
      {hasHadPins && (
        <TrailMap
          key={opening}
          camera={isWaiting ? null : { extent }}
          inset={{ top: coveredPt, right: space.xl }}
          overlays={[radius, traces, dots]}
          position={position}
          onUserPan={() => (hasPanned.current = true)}
        />
      )}
      <RoundButton
        floating
        icon={isLarge ? 'contract' : 'expand'}
        label={t(isLarge ? 'search.home.shrink' : 'search.home.enlarge')}
        style={styles.resize}
        onPress={resize}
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
