import { ACTIVITIES_TABLES } from '../activities/schema';
import { DOWNLOADS_TABLES } from '../downloads/schema';
import { DRAFTS_TABLES } from '../drafts/schema';
import { FAVORITES_TABLES } from '../favorites/schema';
import { OUTBOX_TABLES } from '../outbox/schema';
import { WALK_TABLES } from '../walk/schema';

const KEPT_TABLE = 'create table kept (key text primary key, value text not null);';

/** Entry n takes the phone's database from `user_version` n to n + 1. A released entry never changes: add another. */
export const PHONE_MIGRATIONS: string[] = [
  [
    KEPT_TABLE,
    DOWNLOADS_TABLES,
    WALK_TABLES,
    ACTIVITIES_TABLES,
    OUTBOX_TABLES,
    FAVORITES_TABLES,
    DRAFTS_TABLES,
  ].join('\n'),
];
