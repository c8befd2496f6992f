import { createReadStream } from 'node:fs';

/** Where one JSON value lies in a file. */
export interface Slice {
  start: number;
  end: number;
  line: number;
  /** Too large to parse within the memory that an import may use. */
  isOversized: boolean;
}

interface SlicedJson {
  /** The document with its list of features emptied. */
  rest: Buffer;
  features: Slice[];
}

export const MAX_FEATURE_MB = 24;
const MAX_FEATURE_BYTES = MAX_FEATURE_MB * 1e6;
/** Each array, object and key costs far more memory than its few bytes. The longest route allowed has a quarter of this. */
const MAX_FEATURE_TOKENS = 400_000;
const MAX_FEATURES = 500_000;
const MAX_DEPTH = 64;
const READ_BYTES = 1 << 20;
const [QUOTE, BACKSLASH, COMMA, COLON, NEWLINE, SPACE, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,:\n []{}');
const FEATURES_KEY = Buffer.from('features');

/**
 * Finds the features of a GeoJSON file without parsing them, so that a catalog of any size is read one route at a
 * time. `JSON.parse` checks each piece afterwards. Streaming JSON libraries take three times as long.
 */
export async function sliceFeatures(file: string): Promise<SlicedJson> {
  const features: Slice[] = [];
  const rest: Buffer[] = [];
  // The depth of the list of features while inside it, else 0.
  let listDepth = 0;
  let depth = 0;
  let line = 1;
  let offset = 0;
  let inString = false;
  let escaped = false;
  // How many bytes of "features" the last string matched, or -1.
  let keyMatched = -1;
  let feature: Slice | null = null;
  let tokens = 0;
  let restBytes = 0;
  let restTokens = 0;

  function endFeature(end: number): void {
    if (!feature) return;
    feature.end = end;
    feature.isOversized = end - feature.start > MAX_FEATURE_BYTES || tokens > MAX_FEATURE_TOKENS;
    if (features.push(feature) > MAX_FEATURES)
      throw new Error(`The file has over ${MAX_FEATURES} features; split it`);
    feature = null;
  }

  function scan(chunk: Buffer): void {
    let restFrom = listDepth ? -1 : 0;
    for (let i = 0; i < chunk.length; i++) {
      const byte = chunk[i];
      if (inString) {
        if (!escaped && byte === QUOTE) inString = false;
        else if (keyMatched >= 0) keyMatched = byte === FEATURES_KEY[keyMatched] ? keyMatched + 1 : -1;
        escaped = !escaped && byte === BACKSLASH;
        continue;
      }
      if (byte <= SPACE) {
        if (byte === NEWLINE) line++;
        continue;
      }
      const closes = byte === CLOSE_LIST || byte === CLOSE_OBJECT;
      if (listDepth && depth === listDepth) {
        if (closes || byte === COMMA) endFeature(offset + i);
        else if (!feature) [feature, tokens] = [{ start: offset + i, end: 0, line, isOversized: false }, 0];
        if (closes) [listDepth, restFrom] = [0, i];
      }
      if (closes) {
        depth--;
      } else if (byte === COLON) {
        if (listDepth) tokens++;
        else restTokens++;
      } else if (byte === QUOTE) {
        [inString, keyMatched] = [true, 0];
      } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
        if (++depth > MAX_DEPTH) throw new Error(`Line ${line}: values are nested over ${MAX_DEPTH} deep`);
        if (listDepth) {
          tokens++;
        } else if (
          byte === OPEN_LIST &&
          (depth === 1 || (depth === 2 && keyMatched === FEATURES_KEY.length))
        ) {
          listDepth = depth;
          keep(chunk.subarray(restFrom, i + 1));
          restFrom = -1;
        } else {
          restTokens++;
        }
      }
    }
    if (restFrom >= 0) keep(chunk.subarray(restFrom));
    offset += chunk.length;
  }

  function keep(bytes: Buffer): void {
    restBytes += bytes.length;
    if (
      restBytes > MAX_FEATURE_BYTES ||
      restTokens > MAX_FEATURE_TOKENS ||
      rest.push(Buffer.from(bytes)) > MAX_FEATURE_TOKENS
    ) {
      throw new Error(
        `Too large for one route: over ${MAX_FEATURE_MB} MB, or too many points, outside a list of features`,
      );
    }
  }

  for await (const chunk of createReadStream(file, { highWaterMark: READ_BYTES })) scan(chunk);
  if (depth > 0 || inString) {
    throw new Error(
      `Line ${line}: the JSON ends before its last ${inString ? 'quote' : 'bracket'}; is the file cut short?`,
    );
  }
  return { rest: Buffer.concat(rest), features };
}
