import { FALLBACK_SOURCE } from '@sentier/core/map/style/parts';
import { Layer, Map, Source, type LayerProps, type MapRef } from '@vis.gl/react-maplibre';
import type { GeoJSONSource, Map as GlMap, MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { memo, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { i18n } from '../../lib/i18n';
import { loadMapLibre, provideIcons } from '../../lib/map/browserSources';
import {
  CAMERA_MOVE_MS,
  firstViewFor,
  MAX_MAP_ZOOM,
  NO_PADDING,
  useCameraMoves,
  type CameraView,
} from '../../lib/map/camera';
import { isPressable, pressOverlay, TAP_REACH_PT } from '../../lib/map/press';
import { retryFailedTiles } from '../../lib/map/retryTiles';
import type { Overlay, SurfaceProps } from '../../lib/map/types';
import { viewOf } from '../../lib/map/view';

function moveCamera(map: GlMap, view: CameraView, duration: number): void {
  if ('center' in view) return void map.easeTo({ ...view, duration });
  // The map learns of a new size a little after React does.
  map.resize();
  // `fitBounds` adds its padding to the one that following a position left behind.
  map.setPadding(NO_PADDING);
  map.fitBounds(view.bounds, { padding: view.padding, bearing: view.bearing, duration, linear: true });
}

function showFallback(map: GlMap, isShown: boolean): void {
  for (const id of map.getLayersOrder())
    if (map.getLayer(id)?.source === FALLBACK_SOURCE)
      map.setLayoutProperty(id, 'visibility', isShown ? 'visible' : 'none');
}

/** The browser's renderer. */
export default function BrowserSurface(props: SurfaceProps): ReactElement {
  const { mapStyle, overlays, topOverlay, isInteractive, showsFallback, onPress, onUserPan, onView } = props;
  const [mapRef, setMapRef] = useState<MapRef | null>(null);
  const [mapLib] = useState(() => {
    const loading = loadMapLibre();
    // `Map` reports a failure once it is mounted, which can be later than the failure, or never.
    loading.catch(() => undefined);
    return loading;
  });
  const [first] = useState(() => firstViewFor(props));
  const [startFailure, setStartFailure] = useState<unknown>(null);
  const map = mapRef?.getMap();
  useCameraMoves(props, Boolean(map), (view) => map && moveCamera(map, view, CAMERA_MOVE_MS));

  useEffect(() => map && retryFailedTiles(map), [map]);

  const [hasStyle, setHasStyle] = useState(false);
  useEffect(() => {
    if (map && hasStyle) showFallback(map, showsFallback);
  }, [map, hasStyle, showsFallback]);

  function reportView(shown: GlMap): void {
    const [[west, south], [east, north]] = shown.getBounds().toArray();
    onView(viewOf([west, south, east, north], shown.getZoom(), shown.getBearing()));
  }
  const reportFirstView = useEffectEvent(reportView);
  useEffect(() => map && reportFirstView(map), [map]);

  const attach = (ref: MapRef | null): void => {
    if (!ref || ref === mapRef) return;
    ref.getMap().touchZoomRotate.disableRotation();
    provideIcons(ref.getMap());
    // Scripts that drive the page, such as the browser tests, ask the renderer what it drew.
    Object.assign(ref.getContainer(), { maplibre: ref.getMap() });
    setMapRef(ref);
  };

  const handleClick = async ({ target, point, lngLat }: MapMouseEvent): Promise<void> => {
    const finger = { lat: lngLat.lat, lng: lngLat.lng };
    const near = target.queryRenderedFeatures([
      [point.x - TAP_REACH_PT, point.y - TAP_REACH_PT],
      [point.x + TAP_REACH_PT, point.y + TAP_REACH_PT],
    ]);
    const overlay = overlays.findLast(
      (one) => isPressable(one) && near.some(({ source }) => source === one.id),
    );
    if (!overlay) return onPress?.(finger);
    const features = near.filter(({ source }) => source === overlay.id);
    const tapped = pressOverlay(overlay, features, finger);
    if (!tapped) return;
    const zoom = await target.getSource<GeoJSONSource>(overlay.id)?.getClusterExpansionZoom(tapped.clusterId);
    onUserPan();
    target.easeTo({ center: tapped.center, zoom, duration: CAMERA_MOVE_MS });
  };

  if (startFailure) throw startFailure;
  return (
    <Map
      ref={attach}
      mapLib={mapLib}
      mapStyle={mapStyle}
      initialViewState={
        'center' in first
          ? {
              longitude: first.center[0],
              latitude: first.center[1],
              zoom: first.zoom,
              bearing: first.bearing,
              padding: first.padding,
            }
          : { bounds: first.bounds, fitBoundsOptions: first }
      }
      style={{ position: 'absolute', inset: 0 }}
      attributionControl={false}
      locale={{ 'Map.Title': i18n.t('detail.map.label') }}
      interactive={isInteractive}
      maxZoom={MAX_MAP_ZOOM}
      maxPitch={0}
      // With a fade, each move of the position's dot has the whole map drawn again for 300 ms.
      fadeDuration={0}
      dragRotate={false}
      // An error with a target is one tile or glyph range, which the map does without.
      onError={({ target, error }) => target ?? setStartFailure(error)}
      onClick={(event) => void handleClick(event)}
      onMoveStart={({ originalEvent }) => originalEvent && onUserPan()}
      onMoveEnd={({ target }) => reportView(target)}
      onStyleData={() => setHasStyle(true)}
    >
      <OverlaySource overlay={topOverlay} />
      {overlays.map((overlay) => (
        <OverlaySource
          key={overlay.id}
          overlay={overlay}
          beforeId={overlay.cluster ? undefined : topOverlay.layers[0].id}
        />
      ))}
    </Map>
  );
}

// Memoised because `Source` compares its data in depth at each render, and guidance renders at each fix.
const OverlaySource = memo(function OverlaySource({
  overlay,
  beforeId,
}: {
  overlay: Overlay;
  beforeId?: string;
}) {
  const { id, data, layers, cluster } = overlay;
  return (
    <Source
      id={id}
      type="geojson"
      data={data}
      {...(cluster && { cluster: true, clusterRadius: cluster.radiusPt, clusterMaxZoom: cluster.maxZoom })}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={beforeId} />
      ))}
    </Source>
  );
});
