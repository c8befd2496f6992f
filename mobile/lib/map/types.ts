import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Position } from '@sentier/core/geo/sphere';
import type { Extent } from '@sentier/core/geo/trace';
import type { Feature, GeoJSON } from 'geojson';

export type CameraTarget =
  | { extent: Extent }
  /** With no `zoom`, the map keeps the one that it has. */
  | { center: Position; zoom?: number; bearingDeg?: number };

/** The points of each edge that something else covers. The camera and the credit keep clear of them. */
export type MapInset = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

type WithoutSource<L> = L extends unknown ? Omit<L, 'source'> : never;
export type OverlayLayer = WithoutSource<
  LineLayerSpecification | FillLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification
>;

/** GeoJSON drawn over the base map. Keep it in `useMemo`: new `data` is sent to the renderer whole. */
export interface Overlay {
  id: string;
  data: GeoJSON;
  /** Bottom first. Their IDs are unique on the map. */
  layers: OverlayLayer[];
  /** Groups points, which then carry `point_count`. A tap on a cluster zooms in until it splits. */
  cluster?: { radiusPt: number; maxZoom: number };
  /** Called in place of the map's own `onPress`, with the feature nearest to the finger. */
  onPress?: (feature: Feature) => void;
}

export interface LivePosition extends Position {
  accuracyM?: number | null;
}

/** What the phone's renderer and the browser's are both given. */
export interface SurfaceProps {
  mapStyle: StyleSpecification;
  camera: CameraTarget | null;
  /** Every edge, in whole points. */
  padding: Required<MapInset>;
  overlays: Overlay[];
  /** Always drawn above `overlays`, whenever those are added. */
  topOverlay: Overlay;
  isInteractive: boolean;
  onPress?: (position: Position) => void;
  onUserPan?: () => void;
}
