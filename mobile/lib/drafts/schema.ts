/** The line has a table of its own, so that typing a letter does not rewrite a day's recording. */
export const DRAFTS_TABLES = `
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
);`;
