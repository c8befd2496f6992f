import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { parse, type Options } from 'csv-parse';
import { departmentCodeOf, type BundledTable } from './bundledTable';
import type { PostalTable } from './postalTable';
import { wordsOf } from '@sentier/core/search/text/words';

/** The headings that La Poste has given each column over the years, less case, accents and punctuation. */
const HEADINGS = {
  code: ['codecommuneinsee'],
  name: ['nomdelacommune', 'nomcommune', 'nomcommunepostal'],
  postalCode: ['codepostal'],
  locality: ['ligne5'],
  position: ['geopoint', 'coordonneesgeographiques', 'coordonneesgps'],
  lat: ['latitude'],
  lng: ['longitude'],
};
type Column = keyof typeof HEADINGS;
type Columns = Record<Column, number>;

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_WITHIN_LINES = 20;
/** French Guiana is the widest department. A position further from its department has its numbers swapped or damaged. */
const MAX_FROM_DEPARTMENT_M = 500_000;
const NUMBER = String.raw`([-+]?\d+(?:[.,]\d+)?)`;
const POSITION = new RegExp(String.raw`^${NUMBER}\s*[,;\s]\s*${NUMBER}$`);

function rowsOf(
  file: string,
  options: Options,
): AsyncIterable<{ record: string[]; info: { lines: number } }> {
  const parser = parse({
    bom: true,
    info: true,
    trim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  });
  // A failure to read the file reaches the caller through the parser.
  return pipeline(createReadStream(file), parser, () => undefined);
}

function columnsIn(record: string[]): Columns | null {
  const headings = record.map((heading) => wordsOf(heading).join(''));
  const found = Object.entries(HEADINGS).map(([column, names]) => [
    column,
    headings.findIndex((one) => names.includes(one)),
  ]);
  const columns: Columns = Object.fromEntries(found);
  return Math.min(columns.code, columns.name, columns.postalCode) >= 0 ? columns : null;
}

async function findDelimiter(file: string): Promise<string> {
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to_line: HEADER_WITHIN_LINES, quote: null };
    for await (const { record } of rowsOf(file, options)) if (columnsIn(record)) return delimiter;
  }
  throw new Error(
    'not La Poste’s postal-code table: expected a CSV file with the columns code_commune_insee, nom_de_la_commune and code_postal',
  );
}

/** Spreadsheets drop the zero that begins the codes of the first nine departments. */
function readCode(text: string, pattern: RegExp, what: string): string {
  const code = text
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/^\d{4}$/, '0$&');
  if (!pattern.test(code)) throw new Error(`"${text}" is not ${what}`);
  return code;
}

function readPosition(text: string, inDepartment: Position): Position {
  const [, lat, lng] = (POSITION.exec(text) ?? []).map((number) => Number(number.replace(',', '.')));
  if (lat === undefined)
    throw new Error(`"${text}" is not a position: expected latitude,longitude in degrees`);
  if (Math.abs(lat) > 90 || metresBetween({ lat, lng }, inDepartment) > MAX_FROM_DEPARTMENT_M) {
    throw new Error(
      `"${text}" is far from the commune’s department: expected the latitude first, then the longitude`,
    );
  }
  return { lat, lng };
}

/** Reads La Poste's « Base officielle des codes postaux ». Rows outside the departments are counted and left out. */
export async function readLaPoste(
  file: string,
  bundled: BundledTable,
): Promise<{ table: PostalTable; outside: number }> {
  const inDepartment = new Map<string, Position>();
  for (const { code, position } of bundled.communes)
    if (position) inDepartment.set(departmentCodeOf(code), position);
  const table: PostalTable = {};
  let outside = 0;

  function add(cell: (column: Column) => string): void {
    const code = readCode(cell('code'), /^\d[\dAB]\d{3}$/, 'the INSEE code of a commune');
    const postalCode = readCode(cell('postalCode'), /^\d{5}$/, 'a postal code');
    if (wordsOf(cell('name')).length === 0) throw new Error('the commune has no name in Latin letters');
    const nearby = inDepartment.get(departmentCodeOf(code));
    if (!nearby) return void outside++;
    const commune = (table[code] ??= { name: cell('name'), postalCodes: [], localities: [] });
    if (!commune.postalCodes.includes(postalCode)) commune.postalCodes.push(postalCode);
    if (wordsOf(cell('locality')).length > 0) commune.localities.push({ name: cell('locality'), postalCode });
    const position = cell('position') || `${cell('lat')} ${cell('lng')}`.trim();
    if (position) commune.position = readPosition(position, nearby);
  }

  let columns: Columns | null = null;
  for await (const { record, info } of rowsOf(file, { delimiter: await findDelimiter(file) })) {
    const found: Columns | null = columns;
    // Files that were joined end to end repeat the header.
    if (!found || /^#?code/i.test(record[found.code] ?? '')) {
      columns = columnsIn(record) ?? found;
      continue;
    }
    try {
      add((column) => record[found[column]] ?? '');
    } catch (error) {
      throw new Error(`line ${info.lines}: ${(error as Error).message}`);
    }
  }
  if (Object.keys(table).length === 0) throw new Error('it lists no commune of a French department');
  return { table, outside };
}
