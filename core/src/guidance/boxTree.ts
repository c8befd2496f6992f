import type { Position } from '../geo/sphere';

/**
 * Bounding boxes over the segments of a line, as a binary tree in one array: node 1 is the root, the children of
 * node n are 2n and 2n + 1, and segment i is node `leaves + i`. Each box is west, south, east, north.
 * Neighbours on a line are neighbours on the ground, so there is nothing to sort, and results come in line order.
 */
export interface BoxTree {
  leaves: number;
  boxes: Float64Array;
}

/** A position, with the metres in one degree around it. */
export interface Probe extends Position {
  mPerLat: number;
  mPerLng: number;
}

export function buildBoxTree(line: readonly Position[]): BoxTree {
  const leaves = 2 ** Math.ceil(Math.log2(line.length - 1));
  const boxes = new Float64Array(8 * leaves).fill(Infinity);
  for (let i = 0; i < leaves; i++) {
    const at = 4 * (leaves + i);
    if (i + 1 >= line.length) {
      boxes.fill(-Infinity, at + 2, at + 4);
      continue;
    }
    const a = line[i];
    const b = line[i + 1];
    boxes[at] = Math.min(a.lng, b.lng);
    boxes[at + 1] = Math.min(a.lat, b.lat);
    boxes[at + 2] = Math.max(a.lng, b.lng);
    boxes[at + 3] = Math.max(a.lat, b.lat);
  }
  for (let at = 4 * (leaves - 1); at >= 4; at -= 4) {
    for (let side = 0; side < 4; side++) {
      boxes[at + side] = (side < 2 ? Math.min : Math.max)(boxes[2 * at + side], boxes[2 * at + 4 + side]);
    }
  }
  return { leaves, boxes };
}

function squareToBox(boxes: Float64Array, node: number, { lat, lng, mPerLat, mPerLng }: Probe): number {
  const at = 4 * node;
  const x = (lng < boxes[at] ? boxes[at] - lng : lng > boxes[at + 2] ? lng - boxes[at + 2] : 0) * mPerLng;
  const y =
    (lat < boxes[at + 1] ? boxes[at + 1] - lat : lat > boxes[at + 3] ? lat - boxes[at + 3] : 0) * mPerLat;
  return x * x + y * y;
}

/** The segments whose boxes come within `radiusM`, in line order. */
export function segmentsNear({ leaves, boxes }: BoxTree, probe: Probe, radiusM: number): number[] {
  const west = probe.lng - radiusM / probe.mPerLng;
  const east = probe.lng + radiusM / probe.mPerLng;
  const south = probe.lat - radiusM / probe.mPerLat;
  const north = probe.lat + radiusM / probe.mPerLat;
  const found: number[] = [];
  const stack = [1];
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    const at = 4 * node;
    if (boxes[at] > east || boxes[at + 1] > north || boxes[at + 2] < west || boxes[at + 3] < south) continue;
    if (node >= leaves) found.push(node - leaves);
    else stack.push(2 * node + 1, 2 * node);
  }
  return found;
}

/** Visits segments, nearest box first, until none can beat the least distance that `visit` has returned. */
export function visitNearest(
  { leaves, boxes }: BoxTree,
  probe: Probe,
  visit: (segment: number) => number,
): void {
  let least = Infinity;
  const descend = (node: number): void => {
    if (node >= leaves) {
      least = Math.min(least, visit(node - leaves) ** 2);
      return;
    }
    const left = squareToBox(boxes, 2 * node, probe);
    const right = squareToBox(boxes, 2 * node + 1, probe);
    const nearer = left <= right ? 2 * node : 2 * node + 1;
    if (Math.min(left, right) < least) descend(nearer);
    if (Math.max(left, right) < least) descend(nearer ^ 1);
  };
  descend(1);
}
