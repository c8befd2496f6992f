/** The server's list as last heard, newest at the highest `position`. Changes still queued are not in it. */
export const FAVORITES_TABLES = `
create table favorites (
  position integer primary key autoincrement,
  userId text not null,
  routeId text not null,
  route text not null,
  unique (userId, routeId)
);`;
