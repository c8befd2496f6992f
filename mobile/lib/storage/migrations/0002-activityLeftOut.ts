export const ACTIVITY_LEFT_OUT = 'alter table activities add column leftOut text;';
