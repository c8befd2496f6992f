import { FILTER_NAMES, FILTERS, type Choices, type FilterName, type RouteTraits } from './filters';

// A route's filter mask is its combination of filter values, as a set of bits. Each filter has one bit for each of its
// values and a last one for none of them, and exactly one of those is set. JavaScript's bitwise operators wrap at 32 bits,
// so a mask is only a name for the combination: matching uses the list of its bits.

/** The whole numbers that a double, and so JSON, holds exactly. */
const MAX_BITS = 53;

const FIRST_BIT = {} as Record<FilterName, number>;
let bitCount = 0;
for (const name of FILTER_NAMES) {
  FIRST_BIT[name] = bitCount;
  bitCount += FILTERS[name].values.length + 1;
}
export const FILTER_MASK_BITS = bitCount;
if (bitCount > MAX_BITS) throw new Error(`FILTERS needs ${bitCount} bits, and a filter mask has ${MAX_BITS}`);

/** The place in a mask of a filter's value, given by its index. */
export function bitOf(name: FilterName, index: number): number {
  return FIRST_BIT[name] + (index < 0 ? FILTERS[name].values.length : index);
}

export function filterMaskOf(route: RouteTraits): number {
  return FILTER_NAMES.reduce((mask, name) => mask + 2 ** bitOf(name, FILTERS[name].indexFor(route)), 0);
}

/** The bits that are set in a mask. */
export function bitsIn(mask: number): number[] {
  const bits: number[] = [];
  for (let bit = 0, rest = mask; rest > 0; bit++, rest = Math.floor(rest / 2)) if (rest % 2) bits.push(bit);
  return bits;
}

/** For each bit, whether it rules a route out. A route matches when none of its bits does. */
export function excludedBits(choices: Choices): boolean[] {
  return FILTER_NAMES.flatMap((name) => {
    const chosen: readonly string[] = choices[name];
    const isActive = chosen.length > 0;
    return [...FILTERS[name].values.map((value) => isActive && !chosen.includes(value)), isActive];
  });
}
