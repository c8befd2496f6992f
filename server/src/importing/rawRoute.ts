import { metresBetween } from '@sentier/core/geo/sphere';
import type { Trace } from '@sentier/core/geo/trace';
import { MAX_DESCRIPTION_CHARS, MAX_TITLE_CHARS, type ActivityKind } from '@sentier/core/route/model';
import type { ImportWarning, PracticalInfo } from '@sentier/core/route/sourceInfo';
import type { RawRoute } from '../catalog/prepare';
import { joinParts } from './joinParts';
import { clipped, formatLength, quoted } from './messages';
import { plainLine, plainText } from './plainText';
import { parseDurationMin } from './quantities';
import { InvalidRouteError, MissingOptionError, type SourceRoute } from './sourceRoute';
import { checkStatedFigures } from './statedFigures';
import { parseActivity, parseDifficulties } from './vocabulary';

/** Markup this much longer than the longest description is not worth converting. */
const MAX_MARKUP_CHARS = 20 * MAX_DESCRIPTION_CHARS;
const MAX_CREDIT_CHARS = 500;
const MAX_PRACTICAL_CHARS = 4000;
const MAX_LISTED_PROPERTIES = 60;
const ADVICE_HEADING = 'Recommandations';
/** No path is straight for this long. */
const BEELINE_STEP_M = 2000;
/** What OpenStreetMap's `access` tag and the like hold, which is no advice on getting there. */
const FLAG_VALUE = /^(yes|no|oui|non|true|false|0|1|private|permissive|designated)$/i;

function activityOf({ activity }: SourceRoute, fallback?: ActivityKind): ActivityKind {
  const kind = activity ? parseActivity(activity) : fallback;
  if (kind === 'hike' || kind === 'cycle') return kind;
  if (activity)
    throw new InvalidRouteError(`Its activity, ${quoted(activity)}, is neither a hike nor a ride`);
  throw new MissingOptionError('No activity is named; give --activity hike or --activity cycle', 'activity');
}

function titleOf({ title, propertyNames }: SourceRoute): string {
  const text = plainLine(title);
  if (text) return text;
  const names = propertyNames.slice(0, MAX_LISTED_PROPERTIES).map((name) => quoted(name));
  const choice =
    names.length > 0
      ? `give --field title=NAME, with one of ${names.join(', ')}`
      : 'the feature has no properties';
  throw new MissingOptionError(`No title was found; ${choice}`, 'title');
}

function descriptionOf({ description, advice }: SourceRoute, title: string): string {
  const adviceText = plainText(advice);
  const paragraphs = new Set([
    title.length > MAX_TITLE_CHARS ? title : '',
    ...description.map(plainText),
    adviceText && `${ADVICE_HEADING}\n${adviceText}`,
  ]);
  const text = [...paragraphs].filter(Boolean).join('\n\n');
  if (text.length <= MAX_DESCRIPTION_CHARS) return text;
  throw new InvalidRouteError(
    `With its advice, its description is over the limit of ${MAX_DESCRIPTION_CHARS} characters`,
  );
}

function practicalInfoOf(source: SourceRoute, lengthM: number): PracticalInfo {
  const [roadAccess, publicTransport, parking, waymarking] = [
    source.access,
    source.transport,
    source.parking,
    source.waymarking,
  ].map((text) => (FLAG_VALUE.test(text) ? '' : clipped(plainText(text), MAX_PRACTICAL_CHARS)));
  const info = {
    statedDurationMin: parseDurationMin(source.duration, lengthM),
    roadAccess,
    publicTransport,
    parking,
    waymarking,
  };
  return Object.fromEntries(Object.entries(info).filter(([, value]) => value));
}

function refuseBeeline(line: Trace, lengthM: number): void {
  let straightM = 0;
  for (let i = 1; i < line.length; i++) {
    const stepM = metresBetween(line[i - 1], line[i]);
    if (stepM > BEELINE_STEP_M) straightM += stepM;
  }
  if (straightM <= lengthM / 2) return;
  throw new InvalidRouteError(
    `It follows no path: ${formatLength(straightM)} of its ${formatLength(lengthM)} is in straight steps of over ${BEELINE_STEP_M / 1000} km`,
  );
}

/** Turns a source's words into Sentier's, and its parts into one line. Throws an `InvalidRouteError`. */
export function rawRouteOf(
  source: SourceRoute,
  fallbackActivity?: ActivityKind,
): RawRoute & { warnings: ImportWarning[] } {
  const activity = activityOf(source, fallbackActivity);
  const texts = [...Object.values(source), ...source.description];
  if (texts.some((text) => typeof text === 'string' && text.length > MAX_MARKUP_CHARS))
    throw new InvalidRouteError(`One of its texts is over ${MAX_MARKUP_CHARS} characters`);
  const title = titleOf(source);
  const description = descriptionOf(source, title);
  const { lengthM, warnings, ...figures } = checkStatedFigures(source, joinParts(source.parts));
  refuseBeeline(figures.line, lengthM);

  const { hardest, unknown } = parseDifficulties(source.difficulty);
  if (unknown.length > 0) {
    const message = `Its difficulty, ${quoted(unknown.join(', '))}, is not understood, so it is not offered as easy`;
    warnings.push({ code: 'unknown_difficulty', message });
  }
  return {
    ...figures,
    recorded: source.recorded,
    title: clipped(title, MAX_TITLE_CHARS),
    description,
    activity,
    difficulty: unknown.length > 0 && hardest === 'easy' ? null : hardest,
    minDifficulty: unknown.length > 0 ? 'medium' : undefined,
    credit: clipped(plainLine(source.credit), MAX_CREDIT_CHARS) || null,
    practicalInfo: practicalInfoOf(source, lengthM),
    warnings: [...source.warnings, ...warnings],
  };
}
