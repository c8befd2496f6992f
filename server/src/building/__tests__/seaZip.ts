import { zipSync } from 'fflate';

/** A zipped shapefile with one rectangle, as ESRI's technical description lays it out. */
export function seaZip([west, south, east, north]) {
  const doubles = (...values) => Buffer.from(Float64Array.from(values).buffer);
  const little = (...values) => Buffer.from(Int32Array.from(values).buffer);
  const big = (...values) => little(...values).swap32();
  const POLYGON = 5;
  const box = doubles(west, south, east, north);
  const ring = doubles(west, south, west, north, east, north, east, south, west, south);
  const record = Buffer.concat([little(POLYGON), box, little(1, 5, 0), ring]);
  const withHeader = (body) =>
    Buffer.concat([
      big(9994, 0, 0, 0, 0, 0, 50 + body.length / 2),
      little(1000, POLYGON),
      box,
      doubles(0, 0, 0, 0),
      body,
    ]);
  const table = Buffer.alloc(68);
  table.set([3, 120, 1, 1, 1, 0, 0, 0, 65, 0, 2]);
  table.write('x\0\0\0\0\0\0\0\0\0\0N\0\0\0\0\x01', 32);
  table.write('\r 1\x1a', 64);
  return zipSync({
    'water/README.txt': Buffer.from('Made up'),
    'water/sea.shp': withHeader(Buffer.concat([big(1, record.length / 2), record])),
    'water/sea.shx': withHeader(big(50, record.length / 2)),
    'water/sea.dbf': table,
  });
}
