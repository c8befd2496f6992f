import { hash } from 'node:crypto';
import { toCriteriaQuery } from '@sentier/core/api/search';
import { invalid } from '../http/refusal';
import type { Rank, Search } from './routeIndex';

const SEAL_CHARS = 12;

/**
 * A cursor names the last route given, so pages neither repeat nor skip when the catalog changes between them.
 * Its seal ties it to its search. It guards nothing private and needs no secret, so any process can go on from it.
 */
export function toCursor(search: Search, { squaredChord: span, id }: Rank): string {
  const seal = hash('sha256', JSON.stringify([search.lat, search.lng, toCriteriaQuery(search), span, id]));
  return Buffer.from(`${span} ${id} ${seal.slice(0, SEAL_CHARS)}`).toString('base64url');
}

export function readCursor(search: Search, cursor: string): Rank {
  const [span, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const rank = { squaredChord: Number(span), id };
  if (toCursor(search, rank) !== cursor) throw invalid('cursor', 'Not a cursor of this search');
  return rank;
}
