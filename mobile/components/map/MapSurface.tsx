import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type GeoJSONSourceProps,
  type GeoJSONSourceRef,
  type LayerProps,
  type MapRef,
  type StyleSpecification,
  type ViewState,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { FALLBACK_SOURCE } from '@sentier/core/map/style/parts';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ICON_ASSETS } from '../../assets/map';
import { CAMERA_MOVE_MS, firstViewFor, MAX_MAP_ZOOM, useCameraMoves } from '../../lib/map/camera';
import { isPressable, pressOverlay } from '../../lib/map/press';
import type { Overlay, SurfaceProps } from '../../lib/map/types';
import { viewOf } from '../../lib/map/view';

/** Android also reports the app's own camera moves as user interaction, but those alone as animated. */
function isGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

/** The phone's renderer. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const { mapStyle, overlays, topOverlay, isInteractive, showsFallback, onPress, onUserPan, onView } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [firstView] = useState(() => firstViewFor(props));
  // The camera throws, or ignores a move, until the style has loaded.
  const [isReady, setReady] = useState(false);
  useCameraMoves(props, isReady, (view) => {
    void cameraRef.current?.setStop({ ...view, duration: CAMERA_MOVE_MS, easing: 'ease' });
  });
  useEffect(() => {
    if (isReady) void mapRef.current?.setSourceVisibility(showsFallback, FALLBACK_SOURCE);
  }, [isReady, showsFallback]);
  const zoomInOn = useCallback(
    (center: [number, number], zoom: number) => {
      onUserPan();
      cameraRef.current?.easeTo({ center, zoom, duration: CAMERA_MOVE_MS });
    },
    [onUserPan],
  );
  const reportView = ({ bounds, zoom, bearing }: ViewState): void => onView(viewOf(bounds, zoom, bearing));

  function handleStyleLoaded(): void {
    setReady(true);
    // The first view is no move. If the map has gone by the time that it answers, nothing needs it.
    mapRef.current?.getViewState().then(reportView, () => undefined);
  }

  return (
    <Map
      ref={mapRef}
      // The library has its own, older copy of the style's types.
      mapStyle={mapStyle as StyleSpecification}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) onUserPan();
      }}
      onRegionDidChange={({ nativeEvent }) => reportView(nativeEvent)}
    >
      <Camera ref={cameraRef} initialViewState={firstView} maxZoom={MAX_MAP_ZOOM} />
      <Images images={ICON_ASSETS} />
      <OverlaySource overlay={topOverlay} zoomInOn={zoomInOn} />
      {overlays.map((overlay) => (
        <OverlaySource
          key={overlay.id}
          overlay={overlay}
          beforeId={overlay.cluster ? undefined : topOverlay.layers[0].id}
          zoomInOn={zoomInOn}
        />
      ))}
    </Map>
  );
}

interface OverlaySourceProps {
  overlay: Overlay;
  beforeId?: string;
  zoomInOn: (center: [number, number], zoom: number) => void;
}

// Memoised because `GeoJSONSource` serialises its data at each render, and guidance renders at each fix.
const OverlaySource = memo(function OverlaySource({ overlay, beforeId, zoomInOn }: OverlaySourceProps) {
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  const { id, data, layers, cluster } = overlay;

  const handlePress: GeoJSONSourceProps['onPress'] = (event) => {
    event.stopPropagation();
    const { features, lngLat } = event.nativeEvent;
    const tapped = pressOverlay(overlay, features, { lng: lngLat[0], lat: lngLat[1] });
    if (!tapped) return;
    void sourceRef.current
      ?.getClusterExpansionZoom(tapped.clusterId)
      .then((zoom) => zoomInOn(tapped.center, zoom));
  };

  return (
    <GeoJSONSource
      ref={sourceRef}
      id={id}
      data={data}
      {...(cluster && { cluster: true, clusterRadius: cluster.radiusPt, clusterMaxZoom: cluster.maxZoom })}
      onPress={isPressable(overlay) ? handlePress : undefined}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={beforeId} />
      ))}
    </GeoJSONSource>
  );
});
