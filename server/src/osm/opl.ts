// OPL is osmium's text format, with one object a line: https://osmcode.org/opl-file-format/
import path from 'node:path';
import type { Position } from '@sentier/core/geo/sphere';
import { outputLines } from './programs';

export type Tags = Record<string, string | undefined>;

export interface OsmWay {
  tags: Tags;
  /** Null where the file lacks one of its nodes. */
  line: Position[] | null;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  members: { type: 'n' | 'w' | 'r'; id: number; role: string }[];
}

/** Osmium's arguments for a PBF file, whatever it is called. */
export const pbfInput = (file: string): string[] => ['--input-format=pbf', path.resolve(file)];

/** The objects that an osmium command writes, in batches of lines. */
export function readOpl(args: string[]): AsyncGenerator<string[]> {
  return outputLines('osmium', [...args, '--no-progress', '--output-format=opl,add_metadata=false']);
}

const unescaped = (text: string): string =>
  text.replace(/%([\da-f]+)%/g, (_, code) => String.fromCodePoint(parseInt(code, 16)));

/** The entries of a field that is a list. Spaces and commas within values are escaped. */
function listIn(line: string, field: 'T' | 'N' | 'M'): string[] {
  const list = line.split(' ').find((one) => one.startsWith(field)) ?? field;
  return list === field ? [] : list.slice(1).split(',');
}

const tagsIn = (line: string): Tags =>
  Object.fromEntries(listIn(line, 'T').map((tag) => tag.split('=').map(unescaped)));

export const parseId = (line: string): number => parseInt(line.slice(1), 10);

/** The position that ends a node's line ("… x2.5 y42.5") or a way's node ("n1x2.5y42.5"). NaN where there is none. */
export function parsePosition(text: string): Position {
  const [x, y] = [text.lastIndexOf('x'), text.lastIndexOf('y')];
  return { lat: parseFloat(text.slice(y + 1)), lng: parseFloat(text.slice(x + 1, y)) };
}

/** Reads a way as `osmium add-locations-to-ways` writes it. */
export function parseWay(line: string): OsmWay {
  const nodes = listIn(line, 'N').map(parsePosition);
  return { tags: tagsIn(line), line: nodes.some(({ lat }) => Number.isNaN(lat)) ? null : nodes };
}

export function parseRelation(line: string): OsmRelation {
  const members = listIn(line, 'M').map((member) => ({
    type: member[0] as 'n' | 'w' | 'r',
    id: parseId(member),
    role: unescaped(member.slice(member.indexOf('@') + 1)),
  }));
  return { id: parseId(line), tags: tagsIn(line), members };
}
