import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

let pictures = 0;

/** A plain picture, unlike any made before it. */
export function picture(width = 40 + pictures++, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: '#3a7' } });
}

export function sendFile(client, bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return client.post('/api/photos', form);
}

/** Uploads a new picture, and gives its ID. */
export async function uploadPicture(client) {
  return (await sendFile(client, await picture().jpeg().toBuffer())).body.id;
}

/** The names of all the files in a test server's photo folder. */
export function storedFiles({ config }) {
  const folder = config.PHOTO_DIR ?? path.join(config.DATA_DIR, 'photos');
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}
