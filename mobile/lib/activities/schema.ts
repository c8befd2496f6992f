// One row for each activity that the server has answered: with its award, or with its refusal.
export const ACTIVITIES_TABLES = `
create table activityAnswers (
  activityId text primary key references activities on delete cascade,
  answer text not null
);`;
