export interface Vector {
  x: number;
  y: number;
}

/** Several times faster than `Math.hypot`, whose guard against overflow no distance on Earth needs. */
export const lengthOf = (x: number, y: number): number => Math.sqrt(x * x + y * y);

/**
 * The point nearest to (`x`, `y`) on the plane segment from the origin to (`dx`, `dy`). Its `share` of the segment
 * is from 0 to 1, or within the bounds given.
 */
export function projectOnSegment(
  x: number,
  y: number,
  dx: number,
  dy: number,
  minShare = 0,
  maxShare = 1,
): { share: number; distance: number } {
  const share = Math.min(maxShare, Math.max(minShare, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
  return { share, distance: lengthOf(x - dx * share, y - dy * share) };
}
