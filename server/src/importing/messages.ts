import { plainLine } from './plainText';

const MAX_QUOTED_CHARS = 60;

export function clipped(text: string, maxChars: number): string {
  return text.length <= maxChars ? text : `${text.slice(0, maxChars - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/** A source's own words, fit to print in a message. */
export function quoted(text: string, maxChars = MAX_QUOTED_CHARS): string {
  return `"${clipped(plainLine(text.slice(0, 10 * maxChars)), maxChars)}"`;
}

export function formatLength(lengthM: number): string {
  return lengthM < 1000 ? `${Math.round(lengthM)} m` : `${(lengthM / 1000).toFixed(1)} km`;
}
