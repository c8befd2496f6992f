import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  parseId,
  parseRelation,
  parseWay,
  pbfInput,
  readOpl,
  type OsmRelation,
  type OsmWay,
} from '../../osm/opl';

/** Some relations of an extract, with their ways. They are on disk, since a country's would fill the memory. */
export interface RelationStore {
  count: number;
  relations(): Generator<OsmRelation>;
  /** Undefined where the extract lacks it. */
  way(id: number): OsmWay | undefined;
  close(): void;
}

async function fill(
  db: Sqlite.Database,
  file: string,
  folder: string,
  isWanted: (relation: OsmRelation) => boolean,
) {
  db.exec(`
    pragma journal_mode = off; pragma synchronous = off; begin;
    create table relations (id integer primary key, opl text);
    create table members (id integer primary key);
    create table ways (id integer primary key, opl text);`);
  const addRelation = db.prepare('insert or replace into relations values (?, ?)');
  const addMember = db.prepare('insert or ignore into members values (?)');
  for await (const lines of readOpl(['cat', '--object-type=relation', ...pbfInput(file)])) {
    for (const line of lines) {
      const relation = parseRelation(line);
      if (!isWanted(relation)) continue;
      addRelation.run(relation.id, line);
      for (const { type, id } of relation.members) if (type === 'w') addMember.run(id);
    }
  }

  // `osmium tags-filter` would pick the ways too, but its tables of IDs take a gigabyte for any extract.
  const isMember = db.prepare('select 1 from members where id = ?');
  const addWay = db.prepare('insert or replace into ways values (?, ?)');
  const index = `--index-type=sparse_file_array,${path.join(folder, 'nodes')}`;
  for await (const lines of readOpl([
    'add-locations-to-ways',
    '--ignore-missing-nodes',
    index,
    ...pbfInput(file),
  ])) {
    for (const line of lines)
      if (line[0] === 'w' && isMember.get(parseId(line))) addWay.run(parseId(line), line);
  }
  db.exec('commit');
}

export async function loadRelations(
  file: string,
  isWanted: (relation: OsmRelation) => boolean,
): Promise<RelationStore> {
  const folder = mkdtempSync(path.join(tmpdir(), 'sentier-osm-'));
  const db = new Sqlite(path.join(folder, 'relations.sqlite'));
  // The open file stays readable once the folder is gone, so an import that is killed later leaves nothing behind.
  await fill(db, file, folder, isWanted)
    .catch((error) => {
      db.close();
      throw error;
    })
    .finally(() => rmSync(folder, { recursive: true, force: true }));

  const ids = db.prepare<[], number>('select id from relations').pluck().all();
  const selectRelation = db.prepare<[number], string>('select opl from relations where id = ?').pluck();
  const selectWay = db.prepare<[number], string>('select opl from ways where id = ?').pluck();
  return {
    count: ids.length,
    *relations() {
      for (const id of ids) yield parseRelation(selectRelation.get(id) as string);
    },
    way(id) {
      const line = selectWay.get(id);
      return line === undefined ? undefined : parseWay(line);
    },
    close: () => db.close(),
  };
}
