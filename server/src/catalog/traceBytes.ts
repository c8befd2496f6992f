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

export function traceFromBytes(bytes: Uint8Array): TracePoint[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: bytes.byteLength / POINT_BYTES }, (_, i) => {
    const lat = view.getInt32(i * POINT_BYTES, true) / UNITS_PER_DEG;
    const lng = view.getInt32(i * POINT_BYTES + 4, true) / UNITS_PER_DEG;
    const height = view.getInt32(i * POINT_BYTES + 8, true);
    return height === NO_HEIGHT ? { lat, lng } : { lat, lng, ele: height / UNITS_PER_M };
  });
}
