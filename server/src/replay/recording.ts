import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { fixSchema, MAX_TRACK_FIXES, type Fix } from '@sentier/core/activity/track';
import { DecodeStream } from 'encoding-sniffer';
import { readGpx } from '../importing/gpx';

/** GPX does not state accuracy. */
const GPX_ACCURACY_M = 10;
const MAX_LINE_CHARS = 10_000;
const TOO_LONG = `a recording holds at most ${MAX_TRACK_FIXES} fixes; split the file`;
const FIX_FORM = 'one {"timeMs","lat","lng","accuracyM"} on each line';

const lineSchema = fixSchema.extend({
  ele: fixSchema.shape.ele.nullable().transform((ele) => ele ?? undefined),
});

async function readGpxFixes(file: string): Promise<Fix[]> {
  const segments = (await readGpx(file))
    .flatMap((line) => line.segments)
    .map((points) =>
      points.flatMap(({ timeMs, ...point }) =>
        timeMs === undefined ? [] : [{ timeMs, ...point, accuracyM: GPX_ACCURACY_M }],
      ),
    )
    .filter((fixes) => fixes.length > 0);
  if (segments.length === 0) throw new Error('no point has a <time>, so this is not a recording');
  const fixes = segments.sort((a, b) => a[0].timeMs - b[0].timeMs).flat();
  if (fixes.length > MAX_TRACK_FIXES) throw new Error(TOO_LONG);
  return fixes;
}

function fixIn(line: string, lineNumber: number): Fix {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch {
    throw new Error(`Line ${lineNumber}: not JSON; expected ${FIX_FORM}, or a .gpx file`);
  }
  const { data, error } = lineSchema.safeParse(value);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Error(
    `Line ${lineNumber}: ${path.length > 0 ? `"${path.join('.')}": ${message}` : `expected ${FIX_FORM}`}`,
  );
}

/** As milliseconds, these would be fixes from early 1970 that came faster than any receiver gives them. */
function isInSeconds(fixes: Fix[]): boolean {
  const firstMs = fixes[0].timeMs;
  const spanMs = fixes[fixes.length - 1].timeMs - firstMs;
  return firstMs >= 1e9 && firstMs < 1e10 && spanMs > 0 && spanMs < 100 * (fixes.length - 1);
}

async function readJsonFixes(file: string): Promise<Fix[]> {
  const fixes: Fix[] = [];
  let lineNumber = 0;
  const take = (line: string): void => {
    lineNumber++;
    if (line.trim() && fixes.push(fixIn(line, lineNumber)) > MAX_TRACK_FIXES) throw new Error(TOO_LONG);
  };
  const decoder = new DecodeStream({ defaultEncoding: 'utf-8' });
  // A failure to read destroys the decoder, and so surfaces in the loop.
  const chunks: AsyncIterable<string> = pipeline(createReadStream(file), decoder, () => {});
  let unfinished = '';
  for await (const chunk of chunks) {
    // A carriage return at the end waits for the line feed that may follow it.
    const lines = (unfinished + chunk).split(/\r?\n|\r(?!$)/);
    unfinished = lines.pop() ?? '';
    lines.forEach(take);
    if (unfinished.length > MAX_LINE_CHARS) {
      throw new Error(`Line ${lineNumber + 1}: over ${MAX_LINE_CHARS} characters; expected ${FIX_FORM}`);
    }
  }
  take(unfinished);
  if (fixes.length === 0) throw new Error(`there is no fix; expected ${FIX_FORM}`);
  if (isInSeconds(fixes))
    throw new Error(`"timeMs" of ${fixes[0].timeMs} looks like seconds; multiply it by 1000`);
  return fixes;
}

/** The fixes of a `.gpx` file, or else of JSON Lines. Throws an Error that names the cause. */
export function readRecording(file: string): Promise<Fix[]> {
  return /\.gpx$/i.test(file) ? readGpxFixes(file) : readJsonFixes(file);
}
