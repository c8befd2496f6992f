/** `entry` is a `StoredRoute` and `detail` a `RouteDetail`, both as JSON. */
export const DOWNLOADS_TABLES =
  'create table stored_routes (route_id text primary key, entry text not null, detail text not null);';
