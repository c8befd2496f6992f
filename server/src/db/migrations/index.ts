import type { Migration } from 'kysely';
import * as accounts from './0001-accounts';
import * as catalog from './0002-catalog';
import * as photos from './0003-photos';
import * as favorites from './0004-favorites';
import * as reviews from './0005-reviews';
import * as activities from './0006-activities';
import * as notices from './0007-notices';
import * as places from './0008-places';
import * as advice from './0009-advice';
import * as shapes from './0010-shapes';
import * as sessions from './0011-sessions';
import * as points from './0012-points';
import * as ground from './0013-ground';
import * as search from './0014-search';
import * as moderation from './0015-moderation';

/** A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-catalog': catalog,
  '0003-photos': photos,
  '0004-favorites': favorites,
  '0005-reviews': reviews,
  '0006-activities': activities,
  '0007-notices': notices,
  '0008-places': places,
  '0009-advice': advice,
  '0010-shapes': shapes,
  '0011-sessions': sessions,
  '0012-points': points,
  '0013-ground': ground,
  '0014-search': search,
  '0015-moderation': moderation,
};
