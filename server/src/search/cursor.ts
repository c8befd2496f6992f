import { hash } from 'node:crypto';
import { toCriteriaQuery } from '@sentier/core/api/search';
import { invalid } from '../http/refusal';
import type { Rank, Search } from './routeIndex';

const CHECKSUM_CHARS = 12;

/**
 * A cursor names the last route given, so pages neither repeat nor skip when the catalog changes between them.
 * Its checksum ties it to its search. It guards nothing private and needs no secret, so any process can go on from it.
 */
export function toCursor(search: Search, { squaredChord, id }: Rank): string {
  const checksum = hash(
    'sha256',
    JSON.stringify([search.lat, search.lng, toCriteriaQuery(search), squaredChord, id]),
  );
  return Buffer.from(`${squaredChord} ${id} ${checksum.slice(0, CHECKSUM_CHARS)}`).toString('base64url');
}

export function readCursor(search: Search, cursor: string): Rank {
  const [squaredChord, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const rank = { squaredChord: Number(squaredChord), id };
  if (toCursor(search, rank) !== cursor) throw invalid('cursor', 'Not a cursor of this search');
  return rank;
}
