import { toPosition, type Spot } from './plane';

export type Tags = Record<string, string | number>;

function tagText(tags: Tags): string {
  const escape = (text: string | number): string =>
    String(text).replace(/[^\w.:-]/gu, (character) => `%${character.codePointAt(0)?.toString(16)}%`);
  return Object.entries(tags).map((pair) => pair.map(escape).join('=')).join(',');
}

/** OpenStreetMap data in osmium's text format, OPL. Ways that hold the same `Spot` object meet at one node. */
export class OsmText {
  private readonly nodes: string[] = [];
  private readonly ways: string[] = [];
  private readonly relations: string[] = [];
  private readonly nodeIds = new Map<Spot, number>();

  node(spot: Spot, tags: Tags = {}): number {
    const { lat, lng } = toPosition(spot);
    return this.nodes.push(`n${this.nodes.length + 1} v1 T${tagText(tags)} x${lng} y${lat}`);
  }

  way(line: readonly Spot[], tags: Tags = {}): number {
    const nodes = line.map((spot) => {
      if (!this.nodeIds.has(spot)) this.nodeIds.set(spot, this.node(spot));
      return `n${this.nodeIds.get(spot)}`;
    });
    return this.ways.push(`w${this.ways.length + 1} v1 T${tagText(tags)} N${nodes.join(',')}`);
  }

  /** An outline, then its holes. Each ring is closed here. */
  area(rings: Spot[][], tags: Tags): void {
    const closed = rings.map((ring) => [...ring, ring[0]]);
    if (closed.length === 1) return void this.way(closed[0], tags);
    const members = closed.map((ring, i) => `w${this.way(ring)}@${i === 0 ? 'outer' : 'inner'}`);
    const text = tagText({ type: 'multipolygon', ...tags });
    this.relations.push(`r${this.relations.length + 1} v1 T${text} M${members.join(',')}`);
  }

  toString(): string {
    return [...this.nodes, ...this.ways, ...this.relations, ''].join('\n');
  }
}
