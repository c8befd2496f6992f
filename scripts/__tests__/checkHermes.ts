// Runs guidance and the activity figures on Hermes, the phone's JavaScript engine, and requires the same events, views
// and totals as on Node. The npm package holds the VM of 2022, which lacks whatever a phone's lacks. `npm run check:hermes`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CASES, draw, walkCase } from '@sentier/core/guidance/__tests__/shapes';
import { simulateWalk, START_MS } from '@sentier/core/guidance/__tests__/walker';
import { buildSync } from 'esbuild';
import type { Walk } from './hermesWalks';
import { ROOT } from '../run.js';

const VM_FOLDERS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
};
const EVENT_TYPES = [
  'cue',
  'off_route',
  'back_on_route',
  'weak_gps',
  'turned_around',
  'skipped',
  'hazard',
  'arrived',
  'moving_while_paused',
];
const GROUND = {
  hazardSections: [{ hazard: 'alpine' as const, fromM: 700, toM: 850 }],
  landmarks: [{ kind: 'water' as const, name: null, atM: 1500, drinkable: true }],
};

function walkOf(name, trace, fixes, activity: Walk['activity'] = 'hike'): Walk {
  const geometry = trace.map((point, i) => ({ ...point, ele: 1000 + 40 * (i % 3) }));
  const inputs = fixes.map(({ type = 'fix', timeMs, lat, lng, accuracyM }) => ({
    type,
    timeMs,
    lat,
    lng,
    accuracyM,
  }));
  return { name, activity, route: { geometry, ...GROUND }, inputs };
}

function walks(): Walk[] {
  const { trace } = CASES.line;
  const plain = walkCase({ trace }, { noiseM: 5, everySec: 3 });
  const atSec = (type, sec) => ({ type, timeMs: START_MS + 1000 * sec });
  const lastMs = plain.at(-1).timeMs;
  return [
    ...Object.entries(CASES).flatMap(([name, shape], seed) => [
      walkOf(name, shape.trace, walkCase(shape, { noiseM: 5, everySec: 5, seed })),
      walkOf(`${name}, riding`, shape.trace, walkCase(shape, { noiseM: 5, speedKmh: 25, seed }), 'cycle'),
    ]),
    walkOf('approach', trace, simulateWalk(draw('-400,-300 0,0 500,0 500,200'), { noiseM: 5, everySec: 3 })),
    walkOf('pause', trace, [
      ...plain.slice(0, 100),
      atSec('pause', 298),
      ...plain.slice(100, 200),
      atSec('resume', 598),
      atSec('tick', 700),
    ]),
    walkOf(
      'clock set back',
      trace,
      plain.map((fix, i) => ({ ...fix, timeMs: fix.timeMs - (i > 300 ? 3_600_000 : 0) })),
    ),
    walkOf('drive home', trace, [
      ...plain,
      ...simulateWalk(draw('1400,600 9000,600'), { speedKmh: 60, startMs: lastMs + 1000 }),
    ]),
  ];
}

/** The engines as one script, transformed as Metro transforms them for a phone. */
function compile(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(import.meta.dirname, 'hermesWalks.ts')],
    bundle: true,
    format: 'iife',
    target: 'es2020',
    write: false,
  });
  const fromApp = createRequire(path.join(ROOT, 'mobile/package.json'));
  const preset = [
    fromApp('@react-native/babel-preset'),
    { disableImportExportTransform: true, enableBabelRuntime: false },
  ];
  const options = {
    presets: [preset],
    filename: 'walks.js',
    babelrc: false,
    configFile: false,
    compact: true,
  };
  return fromApp('@babel/core').transformSync(outputFiles[0].text, options).code;
}

const platform = `${process.platform} ${process.arch}`;
assert(VM_FOLDERS[platform], `hermes-engine-cli has no VM for ${platform}`);
const hermes = path.join(ROOT, 'node_modules/hermes-engine-cli', VM_FOLDERS[platform], 'hermes');
const scratch = mkdtempSync(path.join(tmpdir(), 'sentier-hermes-'));
try {
  const all = walks();
  const script = `var WALKS = JSON.parse(${JSON.stringify(JSON.stringify(all))});\n${compile()}`;
  const linesOf = (program: string, args: string[], prelude: string): string[] => {
    const file = path.join(scratch, 'walks.cjs');
    writeFileSync(file, prelude + script);
    return execFileSync(program, [...args, file], { encoding: 'utf8', maxBuffer: 2 ** 28 }).split('\n');
  };
  const onNode = linesOf(process.execPath, [], 'var print = console.log;\n');
  const onHermes = linesOf(hermes, ['-w'], '');
  for (const type of EVENT_TYPES)
    assert(
      onNode.some((line) => line.includes(`"type":"${type}"`)),
      `No walk gives ${type}`,
    );
  onNode.forEach((line, i) => assert.equal(onHermes[i], line));
  assert.equal(onHermes.length, onNode.length);
  console.log(
    `Hermes and Node agree on ${all.length} walks, in ${onNode.length - 1} events, views and totals.`,
  );
} finally {
  rmSync(scratch, { recursive: true });
}
