// Released in 0.1.0, and frozen.
// - `stored_routes`: `entry` and `detail` are JSON.
// - `openWalks`: the checkpoint has its own table, so that writing it never rewrites the plan and its trace.
// - `activities` keep the ID and the track rows of their walk, so finishing copies nothing.
// - `activityAnswers`: the award or the refusal of each activity that the server has answered.
// - `favorites`: the server's list as last heard, newest at the highest `position`, without queued changes.
// - `draftLines` stand apart, so that typing a letter does not rewrite a day's recording.
export const INITIAL_TABLES = `
create table kept (key text primary key, value text not null);
create table stored_routes (route_id text primary key, entry text not null, detail text not null);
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
begin delete from trackEntries where walkId = old.id; end;
create table activityAnswers (
  activityId text primary key references activities on delete cascade,
  answer text not null
);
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
);
create table favorites (
  position integer primary key autoincrement,
  userId text not null,
  routeId text not null,
  route text not null,
  unique (userId, routeId)
);
create table drafts (
  id text primary key,
  userId text not null,
  form text not null,
  distanceM real not null,
  updatedAt integer not null
);
create table draftLines (
  draftId text primary key references drafts (id) on delete cascade,
  legs text not null
);
`;
