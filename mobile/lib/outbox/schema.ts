export const OUTBOX_TABLES = `
create table outbox (
  id integer primary key autoincrement,
  userId text not null,
  kind text not null,
  lane text not null,
  payload text not null
);
create table refusedReviews (
  userId text not null,
  routeId text not null,
  review text not null,
  primary key (userId, routeId)
);`;
