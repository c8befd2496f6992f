export const LEFT_OUT_REASONS = ['vehicle', 'lift', 'no_signal', 'gps_jump'] as const;

/** Time and distance that the fixes show and the totals do not count, pauses and rests aside. */
export interface LeftOut {
  reason: (typeof LEFT_OUT_REASONS)[number];
  sec: number;
  distanceM: number;
}

/** The list keeps one entry for each reason. */
export function withLeftOut(list: readonly LeftOut[], { reason, sec, distanceM }: LeftOut): LeftOut[] {
  const known = list.find((entry) => entry.reason === reason);
  const sum = { reason, sec: (known?.sec ?? 0) + sec, distanceM: (known?.distanceM ?? 0) + distanceM };
  return known ? list.map((entry) => (entry === known ? sum : entry)) : [...list, sum];
}
