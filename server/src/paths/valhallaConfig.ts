const TILE_CACHE_BYTES = 24_000_000;
const RESERVED_LABELS = 50_000;
export const MAX_EXCLUDED_PLACES = 100;

const limits = (maxDistanceM: number): object => ({
  max_distance: maxDistanceM,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
});

/** Valhalla's own `getConfig` needs Python. This holds the keys that it requires, sized for a small server. */
export function valhallaConfig(tileDir: string, profileFile?: string): Record<string, unknown> {
  return {
    logging: { type: '' },
    // Road hierarchies only speed up driving. Without them, each junction is one node with all its branches.
    mjolnir: {
      tile_dir: tileDir,
      graph_lua_name: profileFile,
      hierarchy: false,
      shortcuts: false,
      use_simple_mem_cache: true,
      max_cache_size: TILE_CACHE_BYTES,
    },
    loki: {
      actions: ['route', 'trace_attributes'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 20,
        search_cutoff: 200,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      max_reserved_labels_count_astar: RESERVED_LABELS,
      max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
    },
    meili: {
      mode: 'pedestrian',
      customizable: ['search_radius'],
      default: {
        sigma_z: 5,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 5,
        search_radius: 30,
        geometry: false,
        route: true,
        turn_penalty_factor: 0,
      },
      pedestrian: { turn_penalty_factor: 0 },
      grid: { size: 500, cache_size: 64 },
    },
    service_limits: {
      pedestrian: {
        ...limits(50_000),
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      bicycle: limits(100_000),
      isochrone: { ...limits(0), max_contours: 0, max_time_contour: 0, max_distance_contour: 0 },
      trace: {
        max_distance: 200_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 16_000,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      max_exclude_locations: MAX_EXCLUDED_PLACES,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 0,
      max_alternates: 0,
    },
  };
}
