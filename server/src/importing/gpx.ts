import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import type { TracePoint } from '@sentier/core/geo/trace';
import { DecodeStream } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities';
import { SaxesParser } from 'saxes';

export interface GpxPoint extends TracePoint {
  timeMs?: number;
}

/** A track or a route of a GPX file. Its texts fall back on the file's own, and are empty where there are none. */
export interface GpxLine {
  kind: 'trk' | 'rte';
  name: string;
  description: string;
  type: string;
  credit: string;
  /** None is empty. */
  segments: GpxPoint[][];
}

const MAX_GPX_POINTS = 1_000_000;
const MAX_GPX_LINES = 50_000;
const MAX_GPX_CHARS = 200_000_000;
/** The parser holds one text, comment or tag whole, with all its attributes. */
const MAX_TOKEN_CHARS = 1_000_000;
const MAX_DEPTH = 32;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const ZONELESS_TIME = /^\d{4}-\d\d-\d\d[T ][\d:.]+$/;

type Texts = Record<string, string | undefined>;

/** French locales write a decimal comma, which cannot be mistaken here: GPX has no thousands separator. */
function decimalIn(text = ''): number {
  const plain = text.trim().replace(',', '.');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

/** GPX times are UTC, also where the zone is left out. */
function timeIn(text: string): number {
  return Date.parse(ZONELESS_TIME.test(text) ? `${text}Z` : text);
}

/** Reads GPX 1.0 and 1.1. Throws an Error that names the cause, and the line where there is one. */
export async function readGpx(file: string): Promise<GpxLine[]> {
  const parser = new SaxesParser();
  const open: string[] = [];
  const fileTexts: Texts = {};
  const lines: (Pick<GpxLine, 'kind' | 'segments'> & { texts: Texts })[] = [];
  let line: (typeof lines)[number] | null = null;
  let point: GpxPoint | null = null;
  let points = 0;
  let text = '';
  let tagAt = 0;
  let skippedLines = 0;

  const fail = (reason: string): never => {
    throw new Error(`Line ${skippedLines + parser.line}: ${reason}`);
  };
  const isPoint = (name: string, parent?: string): boolean =>
    name === 'trkpt' ? parent === 'trkseg' || parent === 'trk' : name === 'rtept' && parent === 'rte';
  // Garmin's planners put the way from one point of a route to the next in an extension.
  const isOnTheWay = (name: string, parent?: string): boolean =>
    name === 'rpt' && parent === 'RoutePointExtension';

  parser.on('error', ({ message }) => fail(`not well-formed XML: ${message.replace(/^[\d:]+ /, '')}`));
  parser.on(
    'doctype',
    (doctype) => doctype.includes('<!ENTITY') && fail('entities of its own are not supported'),
  );
  parser.on('text', (more) => (text += decodeHTMLStrict(more)));
  parser.on('cdata', (more) => (text += more.replaceAll('&amp;', '&')));
  parser.on('opentag', ({ name: prefixed, attributes }) => {
    const name = prefixed.slice(prefixed.indexOf(':') + 1);
    const parent = open.at(-1);
    if (!parent && name !== 'gpx') fail(`expected a GPX file, but this XML is a <${name.slice(0, 40)}>`);
    if (open.push(name) > MAX_DEPTH) fail(`elements are nested over ${MAX_DEPTH} deep`);
    if (name === 'desc' || !open.includes('desc')) text = '';
    if (open.length === 2 && (name === 'trk' || name === 'rte')) {
      line = { kind: name, segments: [[]], texts: {} };
      if (lines.push(line) > MAX_GPX_LINES) fail(`over ${MAX_GPX_LINES} tracks; split the file`);
    } else if (line && name === 'trkseg' && line.segments.at(-1)?.length) {
      line.segments.push([]);
    } else if (line && (isPoint(name, parent) || isOnTheWay(name, parent))) {
      point = { lat: decimalIn(attributes.lat), lng: decimalIn(attributes.lon) };
      if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)) {
        fail(`<${name}> needs lat from -90 to 90 and lon from -180 to 180`);
      }
      if (++points > MAX_GPX_POINTS) fail(`over ${MAX_GPX_POINTS} points; split the file`);
      line.segments[line.segments.length - 1].push(point);
    } else if (name === 'copyright' && parent === 'metadata') {
      fileTexts.copyright = decodeHTMLStrict(attributes.author ?? '');
    }
    tagAt = parser.position;
  });
  parser.on('closetag', () => {
    const name = open.pop() ?? '';
    const parent = open.at(-1) ?? '';
    const value = text.trim();
    if (point && isPoint(parent, open.at(-2))) {
      const number = name === 'ele' ? decimalIn(value) : name === 'time' ? timeIn(value) : NaN;
      if (Number.isFinite(number)) point[name === 'ele' ? 'ele' : 'timeMs'] = number;
    } else if (open.length === 1 && name === line?.kind) {
      line = null;
    } else if (value && ['name', 'desc', 'cmt', 'type', 'author', 'license'].includes(name)) {
      if (line && open.length === 2) line.texts[name] = value;
      else if (['gpx', 'metadata', 'copyright'].includes(parent)) fileTexts[name] = value;
      else if (parent === 'author' && name === 'name') fileTexts.author = value;
    }
    if (!open.includes('desc')) text = '';
    tagAt = parser.position;
  });

  const decoder = new DecodeStream({ defaultEncoding: 'utf-8' });
  let chars = 0;
  // An error on either side ends the loop, so the pipeline's own report of it is not needed.
  for await (const chunk of pipeline(
    createReadStream(file),
    decoder,
    () => undefined,
  ) as AsyncIterable<string>) {
    // Many writers leave "&" bare or use HTML's entities, so the parser passes each "&" on for the handlers to read.
    const xml = (chars === 0 ? chunk.trimStart() : chunk).replaceAll('&', '&amp;');
    if (chars === 0)
      skippedLines += chunk.slice(0, chunk.length - chunk.trimStart().length).split('\n').length - 1;
    parser.write(xml);
    chars += xml.length;
    if (chars > MAX_GPX_CHARS) fail(`the file is over ${MAX_GPX_CHARS / 1e6} MB; split it`);
    if (Math.max(chars - tagAt, text.length) > MAX_TOKEN_CHARS)
      fail(`one text or tag is over ${MAX_TOKEN_CHARS / 1e6} MB`);
  }
  parser.close();

  const drawn = lines.filter(({ segments }) => segments[0].length > 0);
  const { name: fileName, desc, copyright, author, license } = fileTexts;
  return drawn.map(({ kind, segments, texts }) => ({
    kind,
    name: texts.name ?? fileName ?? '',
    description: texts.desc ?? texts.cmt ?? desc ?? '',
    type: texts.type ?? '',
    credit: [copyright || author, license].filter(Boolean).join(', '),
    segments: segments.filter((segment) => segment.length > 0),
  }));
}
