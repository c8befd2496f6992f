import { writeFileSync } from 'node:fs';
import { onPlan } from '@sentier/core/__tests__/plan';
import { PbfWriter } from 'pbf';

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function block(type, bytes) {
  const blob = message((pbf) => pbf.writeBytesField(1, bytes));
  const header = message((pbf) => [pbf.writeStringField(1, type), pbf.writeVarintField(3, blob.length)]);
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));

/** Writes an OSM PBF file of `{ corners, ...tags }` ways on the test plan. Ways meet where they share a corner. */
export function writeOsmFile(file, ways) {
  const nodes = [...new Set(ways.flatMap(({ corners }) => corners.map(String)))];
  const places = nodes.map((node) => onPlan(node.split(',').map(Number)));
  const strings = [''];
  const indexOf = (text) => strings.push(text) - 1;
  const dense = message((pbf) => {
    pbf.writePackedSVarint(
      1,
      nodes.map(() => 1),
    );
    pbf.writePackedSVarint(8, deltas(places.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(places.map(({ lng }) => Math.round(lng * 1e7))));
  });
  const written = ways.map(({ corners, ...tags }, i) =>
    message((pbf) => {
      const all = { highway: 'path', ...tags };
      pbf.writeVarintField(1, i + 1);
      pbf.writePackedVarint(2, Object.keys(all).map(indexOf));
      pbf.writePackedVarint(3, Object.values(all).map(indexOf));
      pbf.writePackedSVarint(8, deltas(corners.map((corner) => nodes.indexOf(String(corner)) + 1)));
    }),
  );
  const data = message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(
      2,
      message((group) => group.writeBytesField(2, dense)),
    );
    pbf.writeBytesField(
      2,
      message((group) => written.forEach((way) => group.writeBytesField(3, way))),
    );
  });
  const header = message((pbf) =>
    ['OsmSchema-V0.6', 'DenseNodes'].forEach((name) => pbf.writeStringField(4, name)),
  );
  writeFileSync(file, Buffer.concat([block('OSMHeader', header), block('OSMData', data)]));
}
