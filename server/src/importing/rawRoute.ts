import { MAX_DESCRIPTION_CHARS, MAX_TITLE_CHARS, type ActivityKind } from '@sentier/core/route/model';
import type { RawRoute } from '../catalog/prepare';
import { joinParts } from './joinParts';
import { plainLine, plainText } from './plainText';
import { InvalidRouteError, type SourceRoute } from './sourceRoute';
import { parseActivity, parseDifficulty, parseMetres } from './vocabulary';

/** Markup this much longer than the longest description is not worth converting. */
const MAX_MARKUP_CHARS = 20 * MAX_DESCRIPTION_CHARS;
const MAX_CREDIT_CHARS = 500;
const MAX_QUOTED_CHARS = 60;
const ADVICE_HEADING = 'Recommandations';

function clipped(text: string, maxChars: number): string {
  return text.length <= maxChars ? text : `${text.slice(0, maxChars - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/** A source's own words, fit to print in a message. */
export function quoted(text: string, maxChars = MAX_QUOTED_CHARS): string {
  return `"${clipped(plainLine(text.slice(0, 10 * maxChars)), maxChars)}"`;
}

function activityOf({ activity }: SourceRoute, fallback?: ActivityKind): ActivityKind {
  const kind = activity ? parseActivity(activity) : fallback;
  if (kind === 'hike' || kind === 'cycle') return kind;
  throw new InvalidRouteError(
    activity
      ? `Its activity, ${quoted(activity)}, is neither a hike nor a ride`
      : 'The file names no activity for it; give --activity hike or --activity cycle',
  );
}

function descriptionOf({ description, advice }: SourceRoute, title: string): string {
  const adviceText = plainText(advice);
  const paragraphs = new Set([
    title.length > MAX_TITLE_CHARS ? title : '',
    ...description.map(plainText),
    adviceText && `${ADVICE_HEADING}\n${adviceText}`,
  ]);
  return [...paragraphs].filter(Boolean).join('\n\n');
}

/** Turns a source's words into Sentier's, and its parts into one line. Throws an `InvalidRouteError`. */
export function rawRouteOf(source: SourceRoute, fallbackActivity?: ActivityKind): RawRoute {
  const activity = activityOf(source, fallbackActivity);
  const texts = [source.title, source.advice, source.credit, ...source.description];
  if (texts.some((text) => text.length > MAX_MARKUP_CHARS))
    throw new InvalidRouteError(`One of its texts is over ${MAX_MARKUP_CHARS} characters`);
  const title = plainLine(source.title);
  if (!title)
    throw new InvalidRouteError('It has no title; name the property that holds it with --field title=NAME');
  const description = descriptionOf(source, title);
  if (description.length > MAX_DESCRIPTION_CHARS) {
    throw new InvalidRouteError(
      `With its advice, its description is over the limit of ${MAX_DESCRIPTION_CHARS} characters`,
    );
  }
  return {
    line: joinParts(source.parts),
    recorded: source.recorded,
    title: clipped(title, MAX_TITLE_CHARS),
    description,
    activity,
    difficulty: parseDifficulty(source.difficulty),
    credit: clipped(plainLine(source.credit), MAX_CREDIT_CHARS) || null,
    // A negative ascent is a net drop or a code for "unknown", such as -9999.
    statedAscentM: source.ascent.startsWith('-') ? undefined : (parseMetres(source.ascent) ?? undefined),
    statedDescentM: parseMetres(source.descent) ?? undefined,
  };
}
