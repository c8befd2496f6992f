import type { Trace, TracePoint } from '@sentier/core/geo/trace';

// A stored format. Each point is three little-endian 32-bit integers: latitude, longitude and height.
const POINT_BYTES = 12;
const UNITS_PER_DEG = 1e7;
const UNITS_PER_M = 10;
const NO_HEIGHT = -(2 ** 31);

export function traceToBytes(trace: Trace): Buffer {
  const bytes = Buffer.allocUnsafe(trace.length * POINT_BYTES);
  trace.forEach(({ lat, lng, ele }, i) => {
    bytes.writeInt32LE(Math.round(lat * UNITS_PER_DEG), i * POINT_BYTES);
    bytes.writeInt32LE(Math.round(lng * UNITS_PER_DEG), i * POINT_BYTES + 4);
    bytes.writeInt32LE(ele === undefined ? NO_HEIGHT : Math.round(ele * UNITS_PER_M), i * POINT_BYTES + 8);
  });
  return bytes;
}

export const pointCountOf = (bytes: Uint8Array): number => bytes.byteLength / POINT_BYTES;

/** Every point has a height, or none has. */
export const hasHeights = (bytes: Uint8Array): boolean =>
  traceFromBytes(bytes.subarray(0, POINT_BYTES))[0].ele !== undefined;

export function traceFromBytes(bytes: Uint8Array): TracePoint[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: pointCountOf(bytes) }, (_, i) => {
    const lat = view.getInt32(i * POINT_BYTES, true) / UNITS_PER_DEG;
    const lng = view.getInt32(i * POINT_BYTES + 4, true) / UNITS_PER_DEG;
    const height = view.getInt32(i * POINT_BYTES + 8, true);
    return height === NO_HEIGHT ? { lat, lng } : { lat, lng, ele: height / UNITS_PER_M };
  });
}

const MAX_POINT_JSON_BYTES = '{"lat":-12.3456789,"lng":-123.4567891,"ele":-123456789.1},'.length;
const [MINUS, DOT, ZERO] = Buffer.from('-.0');

/**
 * The JSON of `traceFromBytes(bytes)`. Writing the stored integers' digits is several times faster than having
 * `JSON.stringify` find those of their quotients, which was most of the cost of a route's detail.
 */
export function traceJson(bytes: Uint8Array): Buffer {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const json = Buffer.allocUnsafe(pointCountOf(bytes) * MAX_POINT_JSON_BYTES + 2);
  let at = 0;
  function writeText(text: string): void {
    for (let i = 0; i < text.length; i++) json[at++] = text.charCodeAt(i);
  }
  function writeQuotient(units: number, perWhole: number): void {
    if (units < 0) json[at++] = MINUS;
    let rest = Math.abs(units) % perWhole;
    writeText(String((Math.abs(units) - rest) / perWhole));
    if (rest > 0) json[at++] = DOT;
    for (; rest > 0; rest = (rest * 10) % perWhole) json[at++] = ZERO + Math.floor((rest * 10) / perWhole);
  }
  writeText('[');
  for (let offset = 0; offset < bytes.byteLength; offset += POINT_BYTES) {
    writeText(offset === 0 ? '{"lat":' : ',{"lat":');
    writeQuotient(view.getInt32(offset, true), UNITS_PER_DEG);
    writeText(',"lng":');
    writeQuotient(view.getInt32(offset + 4, true), UNITS_PER_DEG);
    const height = view.getInt32(offset + 8, true);
    if (height !== NO_HEIGHT) {
      writeText(',"ele":');
      writeQuotient(height, UNITS_PER_M);
    }
    writeText('}');
  }
  writeText(']');
  return json.subarray(0, at);
}

/** A trace at full precision, in a form that passes between threads at no cost. NaN stands for no height. */
export function packTrace(trace: Trace): Float64Array {
  const packed = new Float64Array(3 * trace.length);
  trace.forEach(({ lat, lng, ele = NaN }, i) => {
    packed[3 * i] = lat;
    packed[3 * i + 1] = lng;
    packed[3 * i + 2] = ele;
  });
  return packed;
}

export function unpackTrace(packed: Float64Array): TracePoint[] {
  const trace: TracePoint[] = [];
  for (let i = 0; i < packed.length; i += 3) {
    const [lat, lng, ele] = [packed[i], packed[i + 1], packed[i + 2]];
    trace.push(Number.isNaN(ele) ? { lat, lng } : { lat, lng, ele });
  }
  return trace;
}
