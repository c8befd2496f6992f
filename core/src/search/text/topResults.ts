export interface Hit<Item> {
  item: Item;
  score: number;
  /** It matched only once the text was corrected or reworded. */
  isFuzzy: boolean;
}

/** The best few hits, best first, one for each item. */
export class TopResults<Item> {
  hits: Hit<Item>[] = [];
  /** What a hit must score to get in. */
  threshold = -Infinity;

  constructor(private readonly limit: number) {}

  offer(item: Item, score: number, isFuzzy = false): void {
    if (score <= this.threshold) return;
    if (this.hits.some((hit) => hit.item === item && hit.score >= score)) return;
    this.hits = [...this.hits.filter((hit) => hit.item !== item), { item, score, isFuzzy }]
      .sort((a, b) => b.score - a.score)
      .slice(0, this.limit);
    this.threshold = this.hits[this.limit - 1]?.score ?? -Infinity;
  }
}
