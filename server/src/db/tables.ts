import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { ActivityTables } from '../activities/tables';
import type { AdviceTables } from '../advice/tables';
import type { CatalogTables } from '../catalog/tables';
import type { FavoriteTables } from '../favorites/tables';
import type { ModerationTables } from '../moderation/tables';
import type { NoticeTables } from '../notices/tables';
import type { PhotoTables } from '../photos/tables';
import type { PlaceTables } from '../places/tables';
import type { ReviewTables } from '../reviews/tables';

export type Tables = AccountTables &
  CatalogTables &
  PhotoTables &
  PlaceTables &
  FavoriteTables &
  ReviewTables &
  ActivityTables &
  AdviceTables &
  ModerationTables &
  NoticeTables;

/** The database, or a transaction on it. SQLite has one connection: inside a transaction, query only through it. */
export type Db = Kysely<Tables>;
