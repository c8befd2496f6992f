import { hash } from 'node:crypto';
import { FILTER_NAMES } from '@sentier/core/search/filters';
import { invalid } from '../http/refusal';
import type { Rank, SortedSearch } from './routeIndex';

const CHECKSUM_CHARS = 12;

/**
 * A cursor names the last route given, so pages neither repeat nor skip when the catalog changes between them. Its
 * checksum ties it to its search. It guards nothing private and needs no secret, so any process can go on from it.
 */
export function toCursor(search: SortedSearch, { sortKey, squaredChord, id }: Rank): string {
  const rank = `${sortKey} ${squaredChord} ${id}`;
  const asked = [
    search.lat,
    search.lng,
    search.radiusKm,
    search.sort,
    ...FILTER_NAMES.map((name) => search[name]),
  ];
  const checksum = hash('sha256', `${asked.join(' ')} ${rank}`).slice(0, CHECKSUM_CHARS);
  return Buffer.from(`${rank} ${checksum}`).toString('base64url');
}

export function readCursor(search: SortedSearch, cursor: string): Rank {
  const [sortKey, squaredChord, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const rank = { sortKey: Number(sortKey), squaredChord: Number(squaredChord), id };
  if (toCursor(search, rank) !== cursor) throw invalid('cursor', 'Not a cursor of this search');
  return rank;
}
