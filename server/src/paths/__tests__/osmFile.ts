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

/**
 * Writes an OSM PBF file on the test plan, from paths `{ corners, ...tags }`, nodes `{ at, ...tags }` and multipolygons
 * `{ rings, ...tags }`. Elements meet where they share a corner. A tag set to null is left out.
 */
export function writeOsmFile(file, elements) {
  const areas = elements.filter(({ rings }) => rings);
  const paths = elements.filter(({ corners }) => corners).map((way) => ({ highway: 'path', ...way }));
  const ways = [...paths, ...areas.flatMap(({ rings }) => rings.map((corners) => ({ corners })))];
  const tagged = new Map(elements.filter(({ at }) => at).map(({ at, ...tags }) => [String(at), tags]));
  const nodes = [...new Set([...ways.flatMap(({ corners }) => corners.map(String)), ...tagged.keys()])];
  const places = nodes.map((node) => onPlan(node.split(',').map(Number)));
  const strings = [''];
  const pairsOf = (tags = {}) =>
    Object.entries(tags)
      .filter(([, value]) => value !== null)
      .map((pair) => pair.map((text) => strings.push(text) - 1));
  const dense = message((pbf) => {
    pbf.writePackedSVarint(
      1,
      nodes.map(() => 1),
    );
    pbf.writePackedSVarint(8, deltas(places.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(places.map(({ lng }) => Math.round(lng * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap((node) => [...pairsOf(tagged.get(node)).flat(), 0]),
    );
  });
  const element = (id, tags, writeMembers) =>
    message((pbf) => {
      const pairs = pairsOf(tags);
      pbf.writeVarintField(1, id);
      for (const side of [0, 1])
        pbf.writePackedVarint(
          2 + side,
          pairs.map((pair) => pair[side]),
        );
      writeMembers(pbf);
    });
  const written = ways.map(({ corners, ...tags }, i) =>
    element(i + 1, tags, (pbf) =>
      pbf.writePackedSVarint(8, deltas(corners.map((corner) => nodes.indexOf(String(corner)) + 1))),
    ),
  );
  const relations = areas.map(({ rings, ...tags }, i) =>
    element(i + 1, { type: 'multipolygon', ...tags }, (pbf) => {
      pbf.writePackedVarint(
        8,
        rings.map(() => 0),
      );
      pbf.writePackedSVarint(
        9,
        deltas(rings.map((ring) => ways.findIndex(({ corners }) => corners === ring) + 1)),
      );
      pbf.writePackedVarint(
        10,
        rings.map(() => 1),
      );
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
    if (relations.length > 0)
      pbf.writeBytesField(
        2,
        message((group) => relations.forEach((relation) => group.writeBytesField(4, relation))),
      );
  });
  const header = message((pbf) =>
    ['OsmSchema-V0.6', 'DenseNodes'].forEach((name) => pbf.writeStringField(4, name)),
  );
  writeFileSync(file, Buffer.concat([block('OSMHeader', header), block('OSMData', data)]));
}
