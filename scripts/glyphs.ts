// Draws the map's glyphs from the Inter font into mobile/assets/glyphs: npx tsx scripts/glyphs.ts
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { MAP_FONTS } from '@sentier/core/map/style/parts';
import { ROOT } from './run.js';

const require = createRequire(import.meta.url);
const drawRange: (options: { font: Buffer; start: number; end: number }) => Promise<Buffer> = promisify(
  require('fontnik').range,
);

const RANGE_SIZE = 256;
/** Latin-1, Latin Extended (œ) and punctuation (’ –). */
const LETTERS = [0, 256, 8192];
const FACES = [
  { stack: MAP_FONTS.regular, face: '400Regular' },
  { stack: MAP_FONTS.bold, face: '600SemiBold' },
  { stack: MAP_FONTS.italic, face: '400Regular_Italic' },
];

const inter = path.join(ROOT, 'node_modules/@expo-google-fonts/inter');
const folder = path.join(ROOT, 'mobile/assets/glyphs');
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });

const entries = [];
for (const { stack, face } of FACES) {
  const font = readFileSync(path.join(inter, face, `Inter_${face}.ttf`));
  for (const start of LETTERS) {
    const end = start + RANGE_SIZE - 1;
    const file = `${stack.toLowerCase().replace('-', '_')}_${start}.pbf`;
    writeFileSync(path.join(folder, file), await drawRange({ font, start, end }));
    entries.push(`  '${stack}/${start}-${end}': require('./${file}'),\n`);
  }
}
cpSync(path.join(inter, 'LICENSE_FONT'), path.join(folder, 'OFL.txt'));
writeFileSync(
  path.join(folder, 'index.ts'),
  `// Written by scripts/glyphs.ts.

/** The asset of each \`{fontstack}/{range}\` that the map's style can draw. */
export const GLYPH_ASSETS: Record<string, number> = {
${entries.join('')}};
`,
);
