import type { Position } from '@sentier/core/geo/sphere';
import { MAP_CREDIT } from '@sentier/core/map/style/outdoor';
import { MAP_COLORS } from '@sentier/core/map/style/parts';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { positionOverlay, traceOverlay } from '../../lib/map/overlays';
import type { CameraTarget, LivePosition, MapInset, Overlay } from '../../lib/map/types';
import { useBaseMap } from '../../lib/map/useBaseMap';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { MapErrorBoundary } from './MapErrorBoundary';
import { MapSurface } from './MapSurface';

interface Props {
  /**
   * The map moves when this changes in value, and otherwise stays where the user leaves it. To come back to the
   * same target after a pan, pass null from `onUserPan` until then.
   */
  camera: CameraTarget | null;
  inset?: MapInset;
  /** Draws the base map from this route's pack, where it has been downloaded. */
  routeId?: string;
  /** Drawn as a route, under `overlays`. Keep the same array between renders. */
  trace?: readonly Position[];
  /** One that is added later is drawn above the others. Text needs a `text-font` from `MAP_FONTS`. */
  overlays?: Overlay[];
  position?: LivePosition | null;
  /** False for a map in a scrolling page, which would otherwise catch the finger. */
  interactive?: boolean;
  onPress?: (position: Position) => void;
  /** Called when a gesture starts to move or zoom the map. */
  onUserPan?: () => void;
  /** Fills its parent unless given. */
  style?: StyleProp<ViewStyle>;
}

/** The app's one map, on the phone and in the browser. */
export function TrailMap(props: Props): ReactElement {
  const { camera, inset = {}, routeId, trace, overlays = [], position = null, interactive = true } = props;
  const { t } = useTranslation();
  const baseMap = useBaseMap(routeId);
  const traced = useMemo(() => (trace ? [traceOverlay(trace)] : []), [trace]);
  const topOverlay = useMemo(() => positionOverlay(position), [position]);
  const { top = 0, right = 0, bottom = 0, left = 0 } = inset;
  const clear = (coveredPt: number): number => Math.round(coveredPt) + space.lg;

  return (
    <View
      testID="trail-map"
      role="group"
      aria-label={t('detail.map.label')}
      style={[styles.map, props.style ?? styles.fill]}
    >
      {baseMap && (
        // A new style gets a new map, because Android drops and re-adds every layer when a style is swapped.
        <MapErrorBoundary key={baseMap.key}>
          <MapSurface
            mapStyle={baseMap.style}
            camera={camera}
            padding={{ top: clear(top), right: clear(right), bottom: clear(bottom), left: clear(left) }}
            overlays={[...traced, ...overlays]}
            topOverlay={topOverlay}
            isInteractive={interactive}
            onPress={props.onPress}
            onUserPan={props.onUserPan}
          />
        </MapErrorBoundary>
      )}
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        style={[styles.credit, { bottom, left }]}
      >
        {MAP_CREDIT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: MAP_COLORS.ground },
  fill: { flex: 1 },
  credit: {
    position: 'absolute',
    pointerEvents: 'none',
    fontSize: 10,
    paddingHorizontal: space.sm,
    backgroundColor: MAP_COLORS.halo,
  },
});
