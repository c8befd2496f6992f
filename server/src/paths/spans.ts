/** A stretch of a trace, as distances from its start. */
export interface Span {
  fromM: number;
  toM: number;
}

export const spanLengthM = ({ fromM, toM }: Span): number => toM - fromM;
export const totalLengthM = (spans: Span[]): number =>
  spans.reduce((sum, span) => sum + spanLengthM(span), 0);

/** The spans in order, with those that overlap or lie within `gapM` of each other made one. */
export function mergeSpans(spans: readonly Span[], gapM: number): Span[] {
  const merged: Span[] = [];
  for (const { fromM, toM } of spans.toSorted((a, b) => a.fromM - b.fromM)) {
    const last = merged.at(-1);
    if (last && fromM - last.toM <= gapM) last.toM = Math.max(last.toM, toM);
    else merged.push({ fromM, toM });
  }
  return merged;
}

/** What merged spans leave of a trace. */
export function gapsBetween(spans: readonly Span[], lengthM: number): Span[] {
  return [...spans, { fromM: lengthM }]
    .map(({ fromM }, i) => ({ fromM: spans[i - 1]?.toM ?? 0, toM: fromM }))
    .filter((gap) => gap.toM > gap.fromM);
}
