import Flatbush from 'flatbush';
import { RAD_PER_DEG, type Position } from './sphere';

/** Mercator keeps shapes, so what is nearest on it is nearest on the ground, over tens of kilometres. */
const project = ({ lat, lng }: Position): [number, number] => [
  lng * RAD_PER_DEG,
  Math.asinh(Math.tan(lat * RAD_PER_DEG)),
];

/** Finds the nearest of a fixed set of points, which must not be empty. */
export class PointIndex<Item> {
  private readonly tree: Flatbush;

  constructor(
    private readonly items: readonly Item[],
    positionOf: (item: Item) => Position,
  ) {
    this.tree = new Flatbush(items.length);
    for (const item of items) this.tree.add(...project(positionOf(item)));
    this.tree.finish();
  }

  /** Nearest first. */
  nearest(from: Position, count = 1): Item[] {
    return this.tree.neighbors(...project(from), count).map((i) => this.items[i]);
  }
}
