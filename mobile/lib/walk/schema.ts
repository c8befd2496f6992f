// A finished activity keeps the ID and the track rows of its walk, so finishing copies nothing.
// The checkpoint has a table of its own, so that writing it never rewrites the plan and its trace.
export const WALK_TABLES = `
create table openWalks (id text primary key, userId text, plan text not null);
create table walkCheckpoints (
  walkId text primary key references openWalks on delete cascade,
  entryCount integer not null,
  checkpoint text not null
);
create table trackEntries (
  walkId text not null,
  firstIndex integer not null,
  entries text not null,
  crumbs text,
  primary key (walkId, firstIndex)
) without rowid;
create table activities (
  id text primary key,
  userId text,
  routeId text,
  title text,
  activity text not null,
  startedAt text not null,
  endedAt text not null,
  elapsedSec integer not null,
  movingSec integer not null,
  distanceM integer not null,
  gainM integer not null,
  outline text not null
);
create trigger activityDeleted after delete on activities
begin delete from trackEntries where walkId = old.id; end;
create trigger walkAbandoned after delete on openWalks when old.id not in (select id from activities)
begin delete from trackEntries where walkId = old.id; end;`;
