// Reads OpenStreetMap's PBF format (wiki.openstreetmap.org/wiki/PBF_Format), so that serving needs no osmium.
import { closeSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';

export type Tags = Record<string, string | undefined>;

/** Kinds of element that have no function here are not decoded. */
export interface OsmVisitor {
  /** `tags` is null for most nodes, which only give a way its shape. */
  node?(id: number, lat: number, lng: number, tags: Tags | null): void;
  way?(id: number, tags: Tags, nodeIds: number[]): void;
  relation?(tags: Tags, wayIds: number[]): void;
}

const LENGTH_BYTES = 4;
/** The format's own limit. */
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const DEFAULT_GRANULARITY = 100;
const NANODEG_PER_DEG = 1e9;
const WAY_MEMBER = 1;
const NO_BYTES = new Uint8Array();

/** A message's fields by number. Numbers are read, and all else is left as bytes. */
function fieldsOf(bytes: Uint8Array): { numbers: number[]; bytes: Uint8Array[][] } {
  const fields = { numbers: [] as number[], bytes: [] as Uint8Array[][] };
  return new PbfReader(bytes).readFields((field, _, pbf) => {
    if (pbf.type === 0) fields.numbers[field] = pbf.readVarint(true);
    else (fields.bytes[field] ??= []).push(pbf.readBytes());
  }, fields);
}

function packed([bytes = NO_BYTES]: Uint8Array[] = [], isDelta = false): number[] {
  const pbf = new PbfReader(bytes);
  const values: number[] = [];
  for (let sum = 0; pbf.pos < pbf.length;)
    values.push(isDelta ? (sum += pbf.readSVarint()) : pbf.readVarint());
  return values;
}

const fromZigzag = (value: number): number => (value % 2 ? -(value + 1) / 2 : value / 2);

function visitBlock(data: Uint8Array, { node, way, relation }: OsmVisitor): void {
  const block = fieldsOf(data);
  const utf8 = new TextDecoder();
  const table = fieldsOf(block.bytes[1][0]).bytes[1] ?? [];
  const decoded: string[] = [];
  const text = (index: number): string => (decoded[index] ??= utf8.decode(table[index]));
  const degrees = (units: number, offsetField: 19 | 20): number =>
    ((block.numbers[offsetField] ?? 0) + units * (block.numbers[17] ?? DEFAULT_GRANULARITY)) /
    NANODEG_PER_DEG;

  function tagsOf(bytes: Uint8Array[][]): Tags {
    const values = packed(bytes[3]);
    return Object.fromEntries(packed(bytes[2]).map((key, i) => [text(key), text(values[i])]));
  }

  for (const group of block.bytes[2] ?? []) {
    const [, nodes = [], denseNodes = [], ways = [], relations = []] = fieldsOf(group).bytes;
    for (const { numbers, bytes } of node ? nodes.map(fieldsOf) : []) {
      const [id, lat, lng] = [1, 8, 9].map((field) => fromZigzag(numbers[field]));
      node?.(id, degrees(lat, 19), degrees(lng, 20), tagsOf(bytes));
    }
    for (const { bytes } of node ? denseNodes.map(fieldsOf) : []) {
      const [ids, lats, lngs] = [1, 8, 9].map((field) => packed(bytes[field], true));
      // Each node's keys and values, then a 0.
      const pairs = packed(bytes[10]);
      for (let i = 0, at = 0; i < ids.length; i++, at++) {
        let tags: Tags | null = null;
        for (; pairs[at]; at += 2) (tags ??= {} as Tags)[text(pairs[at])] = text(pairs[at + 1]);
        node?.(ids[i], degrees(lats[i], 19), degrees(lngs[i], 20), tags);
      }
    }
    for (const { numbers, bytes } of way ? ways.map(fieldsOf) : []) {
      way?.(numbers[1], tagsOf(bytes), packed(bytes[8], true));
    }
    for (const { bytes } of relation ? relations.map(fieldsOf) : []) {
      const types = packed(bytes[10]);
      const wayIds = packed(bytes[9], true).filter((_, i) => types[i] === WAY_MEMBER);
      relation?.(tagsOf(bytes), wayIds);
    }
  }
}

/** Visits a file's elements in their order, one block in memory at a time. It blocks its thread. */
export function readOsmPbf(file: string, visitor: OsmVisitor): void {
  const fd = openSync(file, 'r');
  function read(length: number): Buffer {
    if (!(length <= MAX_BLOB_BYTES)) throw new Error('it is not an OpenStreetMap PBF file');
    const bytes = Buffer.allocUnsafe(length);
    if (readSync(fd, bytes) < length) throw new Error('it is cut short');
    return bytes;
  }

  try {
    for (const length = Buffer.alloc(LENGTH_BYTES); readSync(fd, length) > 0;) {
      const header = fieldsOf(read(length.readUInt32BE()));
      const [, raw, , zlib] = fieldsOf(read(header.numbers[3])).bytes;
      if (Buffer.from(header.bytes[1][0]).toString() !== 'OSMData') continue;
      if (!raw && !zlib) throw new Error('its blocks are compressed with something other than zlib');
      visitBlock(raw?.[0] ?? inflateSync(zlib[0], { maxOutputLength: MAX_BLOB_BYTES }), visitor);
    }
  } finally {
    closeSync(fd);
  }
}
