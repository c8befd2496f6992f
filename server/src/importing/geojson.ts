import { open } from 'node:fs/promises';
import type { Trace, TracePoint } from '@sentier/core/geo/trace';
import { MAX_ROUTE_POINTS } from '@sentier/core/route/model';
import { MAX_FEATURE_MB, sliceFeatures, type Slice } from './jsonSlices';
import { hasProperty, isRecord, readProperties } from './properties';
import { InvalidRouteError, type FieldNames, type SourceFile, type SourceRoute } from './sourceRoute';

const LINE_TYPES: unknown[] = ['LineString', 'MultiLineString'];
const DECIMAL = /^-?\d+(\.\d+)?$/;
const READ_BYTES = 1 << 20;
const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch (error) {
    const { message } = error as Error;
    throw new InvalidRouteError(
      error instanceof SyntaxError
        ? `Not valid JSON: ${message.replace(/ in JSON at position.*/, '').replace(/\s+/g, ' ')}`
        : 'The text is not UTF-8; save the file as UTF-8',
    );
  }
}

/** Exports from spreadsheets write numbers as text. */
const asNumber = (value: unknown): unknown =>
  typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value;

function pointOf(position: unknown): TracePoint {
  const [lng, lat, ele]: unknown[] = Array.isArray(position) ? position.map(asNumber) : [];
  if (typeof lng !== 'number' || typeof lat !== 'number') {
    throw new InvalidRouteError(
      `A position is not [longitude, latitude] in numbers: ${JSON.stringify(position).slice(0, 60)}`,
    );
  }
  if (Math.abs(lng) > 180 || Math.abs(lat) > 90) {
    throw new InvalidRouteError('Its coordinates are not degrees; convert the file to WGS 84 (EPSG:4326)');
  }
  return typeof ele === 'number' ? { lat, lng, ele } : { lat, lng };
}

/** The nesting of the coordinates says whether there are several lines: published files often name the wrong type. */
function partsOf(geometry: unknown): Trace[] {
  if (!isRecord(geometry)) return [];
  const { type, coordinates, geometries } = geometry;
  if (Array.isArray(geometries)) return geometries.flatMap(partsOf);
  if (!LINE_TYPES.includes(type) || !Array.isArray(coordinates)) return [];
  const isMulti = coordinates.some((part) => Array.isArray(part) && Array.isArray(part[0]));
  const lines: unknown[] = isMulti ? coordinates : [coordinates];
  return lines.map((line) => (Array.isArray(line) ? line : [line]).map(pointOf));
}

function routeOf(feature: unknown, collection: Record<string, unknown>, chosen: FieldNames): SourceRoute {
  if (!isRecord(feature)) throw new InvalidRouteError('Not a GeoJSON feature');
  const { id } = feature;
  const properties = isRecord(feature.properties) ? feature.properties : {};
  const geometry = 'geometry' in feature ? feature.geometry : feature;
  const fields = readProperties(properties, collection, chosen);
  try {
    const parts = partsOf(geometry);
    if (parts.length === 0) {
      const type =
        isRecord(geometry) && typeof geometry.type === 'string' ? geometry.type.slice(0, 30) : 'missing';
      throw new InvalidRouteError(`It has no line: its geometry is ${type}`);
    }
    return {
      ...fields,
      id: fields.id || (typeof id === 'string' || typeof id === 'number' ? String(id) : ''),
      parts,
      warnings: [],
      // What converters from GPX call the times of the points.
      recorded:
        'coordTimes' in properties ||
        (isRecord(properties.coordinateProperties) && 'times' in properties.coordinateProperties),
    };
  } catch (error) {
    throw error instanceof InvalidRouteError ? new InvalidRouteError(error.message, fields.title) : error;
  }
}

async function* entriesOf<Read>(
  file: string,
  slices: Slice[],
  read: (feature: unknown) => Read,
): AsyncGenerator<{ label: string; read(): Read }> {
  const handle = await open(file);
  let buffered = { start: 0, bytes: Buffer.alloc(0) };
  try {
    for (const [index, { start, end, line, isOversized }] of slices.entries()) {
      if (!isOversized && end > buffered.start + buffered.bytes.length) {
        const buffer = Buffer.allocUnsafe(Math.max(READ_BYTES, end - start));
        const { bytesRead } = await handle.read(buffer, 0, buffer.length, start);
        buffered = { start, bytes: buffer.subarray(0, bytesRead) };
      }
      const bytes = buffered.bytes.subarray(start - buffered.start, end - buffered.start);
      yield {
        label: line > 1 ? `feature ${index + 1} (line ${line})` : `feature ${index + 1}`,
        read() {
          if (!isOversized) return read(parseJson(bytes));
          throw new InvalidRouteError(
            `Too large: the limits are ${MAX_ROUTE_POINTS} points and ${MAX_FEATURE_MB} MB for one route`,
          );
        },
      };
    }
  } finally {
    await handle.close();
  }
}

/** A mistyped `--field` would otherwise drop that field from every route, safety advice included. */
async function requireFields(
  features: AsyncIterable<{ read(): unknown }> | { read(): unknown }[],
  chosen: FieldNames,
): Promise<void> {
  let absent = Object.entries(chosen);
  for await (const { read } of features) {
    if (absent.length === 0) return;
    // A feature that cannot be read is refused by itself, later.
    const feature = await Promise.resolve()
      .then(read)
      .catch(() => null);
    absent = absent.filter(([, name]) => !hasProperty(feature, name));
  }
  if (absent.length > 0) throw new Error(`No feature has the property of --field ${absent[0].join('=')}`);
}

/** Opens a feature collection, a list of features, one feature or one geometry. */
export async function openGeoJson(file: string, chosen: FieldNames): Promise<SourceFile> {
  const { rest, features } = await sliceFeatures(file);
  const top = parseJson(rest);
  const collection = isRecord(top) ? top : {};
  if (Array.isArray(top) || Array.isArray(collection.features)) {
    const asParsed = entriesOf(file, features, (one) => one);
    await requireFields(asParsed, chosen);
    return {
      count: features.length,
      isNamedByFile: features.length === 1,
      entries: entriesOf(file, features, (one) => routeOf(one, collection, chosen)),
    };
  }
  if (!['geometry', 'geometries', 'coordinates'].some((key) => key in collection)) {
    throw new Error('This JSON is not GeoJSON: it has no "features" list and no geometry');
  }
  await requireFields([{ read: () => top }], chosen);
  return {
    count: 1,
    isNamedByFile: true,
    entries: [{ label: 'feature 1', read: () => routeOf(top, {}, chosen) }],
  };
}
