import { readFileSync } from 'node:fs';
import type { Position } from '@sentier/core/geo/sphere';
import { packageFile } from '../packageFile';

/** A former commune, or another settlement inside a commune. */
interface Village {
  name: string;
  /** The INSEE code that it had as a commune. */
  code?: string;
  population?: number;
  position?: Position;
}

export interface Commune {
  /** Its INSEE code. */
  code: string;
  name: string;
  postalCodes: string[];
  population: number;
  position?: Position;
  /** Where it has no `position`: where its neighbours put it. */
  estimate?: Position;
  villages?: Village[];
}

/** What `scripts/data/places.ts` writes. */
export interface BundledTable {
  departments: Record<string, string>;
  communes: Commune[];
}

export function departmentCodeOf(communeCode: string): string {
  return communeCode.slice(0, communeCode.startsWith('97') ? 3 : 2);
}

export function readBundledTable(): BundledTable {
  return JSON.parse(readFileSync(packageFile('dist/data/places.json'), 'utf8'));
}
