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
