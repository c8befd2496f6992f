import type { Position } from '@sentier/core/geo/sphere';
import { MAP_COLORS } from '@sentier/core/map/style/parts';
import type { HazardSection, Landmark } from '@sentier/core/route/ground';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';
import { groundOverlay } from '../../lib/map/groundOverlay';
import { positionOverlay, traceOverlay } from '../../lib/map/overlays';
import type { CameraTarget, LivePosition, MapInset, MapView, Overlay } from '../../lib/map/types';
import { useBaseMap } from '../../lib/map/useBaseMap';
import { reachesPastPack } from '../../lib/map/view';
import { space } from '../../lib/theme';
import { MapErrorBoundary } from './MapErrorBoundary';
import { MapFooter } from './MapFooter';
import { MapLegendButton } from './MapLegendButton';
import { MapSurface } from './MapSurface';

interface Props {
  /**
   * The map moves when this, its inset or its size changes in value. With null nothing moves it: pass that from
   * `onUserPan` on, for as long as the camera is the user's.
   */
  camera: CameraTarget | null;
  inset?: MapInset;
  /** Draws the base map from this route's pack, where it has been downloaded. */
  routeId?: string;
  /** Drawn as a route, under `overlays`. Keep the same array between renders. */
  trace?: readonly Position[];
  /** Both are along `trace`. */
  hazardSections?: readonly HazardSection[];
  landmarks?: readonly Landmark[];
  /** One that is added later is drawn above the others. Text needs a `text-font` from `MAP_FONTS`. */
  overlays?: Overlay[];
  position?: LivePosition | null;
  /** False for a map in a scrolling page, which would otherwise catch the finger. */
  interactive?: boolean;
  onPress?: (position: Position) => void;
  hasLegend?: boolean;
  /** Called when a gesture, or a tap on a cluster, starts to move or zoom the map. */
  onUserPan?: () => void;
  /** Called when that move has come to rest. */
  onUserPanEnd?: (view: MapView) => void;
  /** Fills its parent unless given. */
  style?: StyleProp<ViewStyle>;
}

/** The height that the scale adds to the credit. */
const SCALE_PT = 14;

/** The app's one map, on the phone and in the browser. */
export function TrailMap(props: Props): ReactElement {
  const { camera, inset = {}, routeId, trace, overlays = [], position = null, interactive = true } = props;
  const { hazardSections, landmarks } = props;
  const { t } = useTranslation();
  const baseMap = useBaseMap(routeId);
  const traced = useMemo(() => (trace ? [traceOverlay(trace)] : []), [trace]);
  const ground = useMemo(
    () =>
      trace && (hazardSections?.length || landmarks?.length)
        ? [groundOverlay(trace, hazardSections ?? [], landmarks ?? [])]
        : [],
    [trace, hazardSections, landmarks],
  );
  const topOverlay = useMemo(() => positionOverlay(position), [position]);
  const { top = 0, right = 0, bottom = 0, left = 0 } = inset;
  const clear = (coveredPt: number): number => Math.round(coveredPt) + space.lg;
  const [sizeKey, setSizeKey] = useState('');

  // Outside React's state, so that following a walker does not render the map again after each move.
  const [views] = useState(() => createStore<MapView | null>(() => null));
  const showsFallback = useStore(views, (view) =>
    Boolean(view && baseMap?.pack && reachesPastPack(view, baseMap.pack)),
  );
  const isUserMoving = useRef(false);
  // The same function at each render, or the native map would serialise every overlay again.
  const onUserPan = useRef(props.onUserPan);
  useEffect(() => void (onUserPan.current = props.onUserPan));
  const handleUserPan = useCallback(() => {
    isUserMoving.current = true;
    onUserPan.current?.();
  }, []);

  function handleView(view: MapView): void {
    views.setState(view, true);
    if (isUserMoving.current) props.onUserPanEnd?.(view);
    isUserMoving.current = false;
  }

  return (
    <View
      testID="trail-map"
      role="group"
      aria-label={t('detail.map.label')}
      style={[styles.map, props.style ?? styles.fill]}
      // A screen that another covers has no size in a browser.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSizeKey(`${layout.width} ${layout.height}`)
      }
    >
      {baseMap && (
        // A new style gets a new map, because Android drops and re-adds every layer when a style is swapped.
        <MapErrorBoundary key={baseMap.key}>
          <MapSurface
            mapStyle={baseMap.style}
            camera={camera}
            lastView={views.getState()}
            sizeKey={sizeKey}
            padding={{
              top: clear(top),
              right: clear(right),
              bottom: clear(bottom + SCALE_PT),
              left: clear(left),
            }}
            overlays={[...traced, ...ground, ...overlays]}
            topOverlay={topOverlay}
            isInteractive={interactive}
            onPress={props.onPress}
            showsFallback={showsFallback}
            onUserPan={handleUserPan}
            onView={handleView}
          />
        </MapErrorBoundary>
      )}
      <MapFooter baseMap={baseMap} views={views} inset={{ right, bottom, left }} />
      {props.hasLegend && (
        <MapLegendButton style={[styles.legend, { top: top + space.sm, right: right + space.md }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: MAP_COLORS.ground },
  fill: { flex: 1 },
  legend: { position: 'absolute' },
});
