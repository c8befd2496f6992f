import { setImmediate as yieldToRequests } from 'node:timers/promises';

const SLICE_MS = 4;

/** Works through a long list in slices, and lets requests through between them. */
export async function inSlices<Item>(items: Iterable<Item>, work?: (item: Item) => void): Promise<void> {
  let sliceEndMs = performance.now() + SLICE_MS;
  for (const item of items) {
    work?.(item);
    if (performance.now() < sliceEndMs) continue;
    await yieldToRequests();
    sliceEndMs = performance.now() + SLICE_MS;
  }
}
