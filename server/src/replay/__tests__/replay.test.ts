import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { draw } from '@sentier/core/guidance/__tests__/shapes';
import { offset, simulateWalk, START_MS } from '@sentier/core/guidance/__tests__/walker';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { packageFile } from '../../packageFile';
import { readRecording } from '../recording';

const TRACE = draw('0,0 500,0 500,5500');
const FIX = '{"timeMs":1,"lat":45,"lng":6,"accuracyM":5}';
let sandbox;
let route;

function write(name, content) {
  const file = path.join(sandbox.dir, name);
  writeFileSync(file, content);
  return file;
}
const jsonLines = (fixes) => write('walk.jsonl', fixes.map((fix) => `${JSON.stringify(fix)}\n`).join(''));
const gpx = (...segments) =>
  write(
    'walk.gpx',
    `<gpx><trk>${segments.map((points) => `<trkseg>${points.join('')}</trkseg>`).join('')}</trk></gpx>`,
  );
const trkpt = ({ lat, lng, timeMs }) =>
  `<trkpt lat="${lat}" lon="${lng}">${timeMs ? `<time>${new Date(timeMs).toISOString()}</time>` : ''}</trkpt>`;
async function replay(...args) {
  const { code, stdout, stderr } = await sandbox.sentier('replay', route, ...args);
  expect(code, stderr).toBe(0);
  return { stderr, lines: stdout.trimEnd().split('\n') };
}

beforeAll(async () => {
  sandbox = await createSandbox({ REGION_DIR: '' });
  const geometry = { type: 'LineString', coordinates: TRACE.map(({ lat, lng }) => [lng, lat]) };
  route = write('route.geojson', JSON.stringify({ type: 'Feature', properties: {}, geometry }));
});
afterAll(() => sandbox.close());

test('prints a line for each fix, then the summary, and leaves nothing behind', async () => {
  const { lines, stderr } = await replay(jsonLines(simulateWalk(TRACE, { everySec: 2 })));
  expect(lines).toHaveLength(2702);
  expect(lines[0]).toBe('{"timeMs":1800000000000,"alongM":0,"offRoute":false,"events":[]}');
  expect(lines.find((line) => line.includes('cue'))).toMatch(
    /^\{"timeMs":\d+,"alongM":40[02],"offRoute":false,"events":\[\{"type":"cue","maneuver":"left","inM":100,"atM":500\}\]\}$/,
  );
  expect(lines.at(-1)).toMatch(
    /^\{"summary":\{"movingSec":5400,"distanceM":(599\d|6000),"gainM":0,"points":150\}\}$/,
  );
  expect(stderr).toBe('');
  expect(existsSync(sandbox.env.DATA_DIR)).toBe(false);
});

test('--activity decides whether 20 km/h earns points', async () => {
  const walk = gpx(simulateWalk(TRACE, { speedKmh: 20 }).map(trkpt));
  expect((await replay(walk)).lines.at(-1)).toContain('"points":0');
  expect((await replay(walk, '--activity', 'cycle')).lines.at(-1)).toContain('"points":30');
});

test('tells of a gap on the fix that ends it, and of late fixes apart', async () => {
  const fixes = [
    [0, -100],
    [30, 0],
    [61, 0],
    [61, 0],
  ].map(([sec, northM]) => ({
    timeMs: START_MS + sec * 1000,
    ...offset(100, northM / 2),
    accuracyM: 5,
  }));
  const { lines, stderr } = await replay(jsonLines(fixes));
  expect(lines.slice(0, -1).map((line) => JSON.parse(line))).toMatchObject([
    { alongM: null, events: [] },
    { alongM: 100, events: [] },
    { events: [{ type: 'weak_gps' }] },
    { timeMs: START_MS + 61_000, events: [] },
  ]);
  expect(stderr).toContain('1 of 4 fixes are older');
});

test("warns of the region's hazards", async () => {
  const { features } = JSON.parse(readFileSync(packageFile('sample/routes/val-imaginaire.geojson'), 'utf8'));
  const ridge = features.find(({ properties }) => properties.name === 'Dent de la Licorne');
  const trace = ridge.geometry.coordinates.map(([lng, lat]) => ({ lat, lng }));
  const walk = jsonLines(simulateWalk(trace, { everySec: 5 }));
  const valley = await createSandbox({ REGION_DIR: '' });
  const { stdout } = await valley
    .sentier('replay', write('ridge.geojson', JSON.stringify(ridge)), walk)
    .finally(valley.close);
  expect(stdout).toMatch(/\{"type":"hazard","hazard":"alpine","inM":\d+,"atM":\d+,"lengthM":\d+\}/);
});

test('names the file that it cannot read, and prints nothing else', async () => {
  expect(await sandbox.sentier('replay', route, 'missing.jsonl')).toEqual({
    code: 1,
    stdout: '',
    stderr: 'sentier: missing.jsonl: no such file\n',
  });
});

test.each([
  ['Windows line ends and a byte order mark', `\uFEFF${FIX}\r\n\r\n${FIX}\r\n`],
  ['old Mac line ends', `${FIX}\r${FIX}\r`],
  ['UTF-16, as PowerShell writes it', Buffer.from(`\uFEFF${FIX}\r\n${FIX}`, 'utf16le')],
  ['a null height and other fields', `${FIX}\n${FIX.replace('}', ',"ele":null,"speed":1}')}`],
])('reads JSON Lines with %s', async (_, content) => {
  expect(await readRecording(write('walk.jsonl', content))).toEqual([JSON.parse(FIX), JSON.parse(FIX)]);
});

test.each([
  ['', 'there is no fix'],
  [`${FIX}\n\n{"timeMs":`, 'Line 3: not JSON'],
  [FIX.replace('45', '95'), 'Line 1: "lat"'],
  [FIX.replace(',"accuracyM":5', ''), 'Line 1: "accuracyM"'],
  [[1800000000, 1800000005].map((sec) => FIX.replace(':1,', `:${sec},`)).join('\n'), 'looks like seconds'],
  [`[${FIX}]`, 'Line 1: expected one {'],
  ['x'.repeat(200_000), 'Line 1: over 10000 characters'],
  [`${FIX}\n`.repeat(200_001), 'at most 200000 fixes'],
])('refuses bad JSON Lines by cause (%#)', async (content, message) => {
  await expect(readRecording(write('walk.jsonl', content))).rejects.toThrow(message);
});

test("puts a GPX file's segments in time order, and refuses one with no times", async () => {
  const [a, b] = [1000, 2000].map((timeMs) => ({ timeMs, lat: 45, lng: 6, accuracyM: 10 }));
  expect(await readRecording(gpx([trkpt(b)], [trkpt(a)]))).toEqual([a, b]);
  await expect(readRecording(gpx(TRACE.map(trkpt)))).rejects.toThrow('no point has a <time>');
});
