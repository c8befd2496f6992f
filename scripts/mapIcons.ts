// Draws the map's icons into mobile/assets/map: npx tsx scripts/mapIcons.ts
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ICON_PIXEL_RATIO, MAP_ICONS, type MapIcon } from '@sentier/core/map/style/icons';
import { MAP_COLORS } from '@sentier/core/map/style/parts';
import sharp from 'sharp';
import { palette } from '../mobile/lib/theme';
import { ROOT } from './run.js';

const { hut, waterText, peakText, mutedText, track } = MAP_COLORS;

/** A shape with a white edge, which lifts it off the contours. */
const edged = (d: string, color: string): string =>
  `<path d="${d}" stroke="#fff" stroke-width="2.6" fill="#fff"/><path d="${d}" fill="${color}" fill-rule="evenodd"/>`;
const stroked = (d: string, color: string, width: number): string =>
  `<g fill="none"><path d="${d}" stroke="#fff" stroke-width="${width + 2.4}"/>
    <path d="${d}" stroke="${color}" stroke-width="${width}"/></g>`;
const disc = (radius: number): string =>
  `M${10 - radius} 10a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

/** On a square of 20 units. */
const DRAWINGS: Record<MapIcon, string> = {
  summit: edged('M10 5L15.5 14H4.5Z', peakText),
  pass: stroked('M5.5 5.5Q10 10.5 14.5 5.5M5.5 14.5Q10 9.5 14.5 14.5', peakText, 1.6),
  hut: edged('M10 2L18.5 10H16V17.5H11.7V12H8.3V17.5H4V10H1.5Z', hut),
  shelter: stroked('M3.5 10L10 4L16.5 10M5.8 8.5V16M14.2 8.5V16', hut, 1.8),
  drinking_water: `${edged(disc(7.5), waterText)}<path d="M6.3 6H13.7L12.6 14.6H7.4Z" fill="#fff"/>
    <path d="M7.7 7.2H12.3L12.1 9H7.9Z" fill="${waterText}"/>`,
  spring: `<path d="M10 3.5C12 7 14.3 9.3 14.3 12A4.3 4.3 0 0 1 5.7 12C5.7 9.3 8 7 10 3.5Z"
    fill="#fff" stroke="${waterText}" stroke-width="1.6"/>`,
  parking: `${edged('M5 3.5H15L16.5 5V15L15 16.5H5L3.5 15V5Z', mutedText)}
    <path d="M8 14V6.3H10.6A2.3 2.3 0 0 1 10.6 10.9H8" fill="none" stroke="#fff" stroke-width="1.7"/>`,
  guidepost: edged('M8.2 3.5H9.8V5H14L16 7.2L14 9.4H9.8V16.5H8.2V9.4H5.5V5H8.2Z', track),
  viewpoint:
    edged(disc(1.8), mutedText) +
    stroked('M10 6V3.5M6.8 7.4L4.8 5.6M13.2 7.4L15.2 5.6M6 11H3.5M14 11H16.5', mutedText, 1.4),
  camp_site: edged('M10 3.5L17.5 16H12.5L10 11L7.5 16H2.5Z', hut),
  spot: edged(disc(3), mutedText),
  hazard: `${edged('M10 2L18.6 17.2H1.4Z', palette.danger)}
    <path d="M10 8V11.6M10 14.6V14.7" stroke="#fff" stroke-width="2"/>`,
  facing: `<radialGradient id="fade" cx="10" cy="10" r="10" gradientUnits="userSpaceOnUse">
      <stop offset=".3" stop-color="${palette.link}" stop-opacity=".85"/>
      <stop offset="1" stop-color="${palette.link}" stop-opacity=".12"/></radialGradient>
    <path d="M10 10L5 1.34A10 10 0 0 1 15 1.34Z" fill="url(#fade)"/>`,
};
const SIZES_PT: Partial<Record<MapIcon, number>> = { hazard: 26, facing: 84 };
const USUAL_SIZE_PT = 20;

const folder = path.join(ROOT, 'mobile/assets/map');
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
for (const name of MAP_ICONS) {
  const sizePx = (SIZES_PT[name] ?? USUAL_SIZE_PT) * ICON_PIXEL_RATIO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 20 20"
    stroke-linejoin="round" stroke-linecap="round">${DRAWINGS[name]}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(folder, `map_${name}.png`));
}
writeFileSync(
  path.join(folder, 'index.ts'),
  `// Written by scripts/mapIcons.ts.
import type { MapIcon } from '@sentier/core/map/style/icons';

export const ICON_ASSETS: Record<MapIcon, number> = {
${MAP_ICONS.map((name) => `  ${name}: require('./map_${name}.png'),\n`).join('')}};
`,
);
