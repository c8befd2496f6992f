// Draws the app's icon, splash and favicon: `npx tsx scripts/icons.ts`.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ACTION = '#BF400B';
const CANVAS = '#F4F0E8';
const folder = path.join(import.meta.dirname, '../mobile/assets/images');

/** Two peaks with a path winding up them, on a 1024 grid. */
function mark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <mask id="path"><rect width="1024" height="1024" fill="#fff"/>
      <path d="M470 790C470 690 640 700 610 625C590 575 400 590 395 520C392 480 450 470 452 430"
        fill="none" stroke="#000" stroke-width="44" stroke-linecap="round"/></mask>
    <path d="M150 750L440 270L610 530L690 430L874 750Z" fill="${CANVAS}" stroke="${CANVAS}" stroke-width="36"
      stroke-linejoin="round" mask="url(#path)"/>
    <circle cx="735" cy="275" r="52" fill="${CANVAS}"/></g>`;
}

const tile = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${ACTION}"/>`;

const images: [name: string, sizePx: number, drawing: string][] = [
  ['icon', 1024, tile(0) + mark(0.95)],
  ['icon-foreground', 1024, mark(0.62)],
  ['splash', 512, tile(512) + mark(0.8)],
  ['favicon', 64, tile(220) + mark(1)],
];

mkdirSync(folder, { recursive: true });
for (const [name, sizePx, drawing] of images) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(sizePx)
    .png({ palette: true })
    .toFile(path.join(folder, `${name}.png`));
}
