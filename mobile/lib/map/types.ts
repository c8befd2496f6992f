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

/** `bearingDeg` is the direction that points up: north, unless given. */
export type CameraTarget =
  | { extent: Extent; bearingDeg?: number }
  /** With no `zoom`, the map keeps the one that it has. */
  | { center: Position; zoom?: number; bearingDeg?: number };

/** What a map shows, from edge to edge. */
export interface MapView {
  center: Position;
  zoom: number;
  bearingDeg: number;
  extent: Extent;
}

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
  /**
   * Groups points, which then carry `point_count`. A tap on a cluster zooms in until it splits.
   * Such an overlay is drawn above the live position, which would hide a cluster's number.
   */
  cluster?: { radiusPt: number; maxZoom: number };
  /** Called in place of the map's own `onPress`, with the feature nearest to the finger. */
  onPress?: (feature: Feature) => void;
}

export interface LivePosition extends Position {
  accuracyM?: number | null;
  /** From true north. */
  facingDeg?: number | null;
}

/** What the phone's renderer and the browser's are both given. */
export interface SurfaceProps {
  mapStyle: StyleSpecification;
  camera: CameraTarget | null;
  /** What an earlier map in this place last showed, to open on where there is no `camera`. */
  lastView: MapView | null;
  /** Changes with the map's size. */
  sizeKey: string;
  /** Every edge, in whole points. */
  padding: Required<MapInset>;
  overlays: Overlay[];
  /** Drawn above `overlays`, whenever those are added, except for those that cluster. */
  topOverlay: Overlay;
  isInteractive: boolean;
  onPress?: (position: Position) => void;
  /** Whether the server's tiles show around a pack. */
  showsFallback: boolean;
  onUserPan: () => void;
  /** Called with the first view, and whenever a move comes to rest. */
  onView: (view: MapView) => void;
}
