import { FILTER_NAMES, FILTERS, type Choices, type FilterName, type RouteTraits } from './filters';

// A route's filter mask is its combination of filter values, as a set of bits. Each filter has one bit for each of its
// values and a last one for none of them, and exactly one of those is set.

const FIRST_BIT = {} as Record<FilterName, number>;
let bitCount = 0;
for (const name of FILTER_NAMES) {
  FIRST_BIT[name] = bitCount;
  bitCount += FILTERS[name].values.length + 1;
}
export const FILTER_MASK_BITS = bitCount;
// JavaScript's shifts wrap at 32 bits, so one value too many would silently share another's bit.
if (bitCount > 32) throw new Error(`FILTERS needs ${bitCount} bits, and a filter mask has 32`);

/** The place in a mask of a filter's value, given by its index. */
export function bitOf(name: FilterName, index: number): number {
  return FIRST_BIT[name] + (index < 0 ? FILTERS[name].values.length : index);
}

export function filterMaskOf(route: RouteTraits): number {
  return FILTER_NAMES.reduce((bits, name) => bits | (1 << bitOf(name, FILTERS[name].indexFor(route))), 0);
}

/** The bits that rule a route out: it matches when its mask has none of them. */
export function exclusionMaskOf(choices: Choices): number {
  let bits = 0;
  for (const name of FILTER_NAMES) {
    const chosen: readonly string[] = choices[name];
    if (chosen.length === 0) continue;
    bits |= 1 << bitOf(name, -1);
    FILTERS[name].values.forEach((value, index) => {
      if (!chosen.includes(value)) bits |= 1 << bitOf(name, index);
    });
  }
  return bits;
}
