import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import type { Locality } from './locate';

const MAX_SUGGESTIONS = 10;
/** A fuzzy match is shown only when it scores within this of the best suggestion. */
const FUZZY_MARGIN = 2.5;

interface Hit {
  place: Locality;
  score: number;
  isFuzzy: boolean;
}

/** The best few hits, one for each place: by score, which grows with population, then by nearness. */
export class TopResults {
  private hits: Hit[] = [];

  constructor(private readonly near: Position | null) {}

  offer(place: Locality, score: number, isFuzzy: boolean): void {
    if (score < (this.hits[MAX_SUGGESTIONS - 1]?.score ?? -Number.MAX_VALUE)) return;
    if (this.hits.some((hit) => hit.place === place && hit.score >= score)) return;
    const awayM = (hit: Hit): number => (this.near ? metresBetween(this.near, hit.place) : 0);
    this.hits = [...this.hits.filter((hit) => hit.place !== place), { place, score, isFuzzy }]
      .sort((a, b) => b.score - a.score || awayM(a) - awayM(b))
      .slice(0, MAX_SUGGESTIONS);
  }

  places(): Locality[] {
    return this.hits
      .filter(({ score, isFuzzy }) => !isFuzzy || score >= this.hits[0].score - FUZZY_MARGIN)
      .map(({ place }) => place);
  }
}
