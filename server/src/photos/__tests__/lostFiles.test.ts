import { readFileSync, rmSync, truncateSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { photoFiles } from '../files';
import { picture, sendFile } from './upload';

const server = await startTestServer();
afterAll(() => server.close());

async function stored() {
  const member = await server.member();
  const bytes = await picture(900, 600).jpeg().toBuffer();
  const upload = async () => (await sendFile(member, bytes)).body;
  const { id } = await upload();
  const files = photoFiles(server.config, `${id.slice(0, 2)}/${id}`);
  return { id, files, upload, get: (size) => member.get(`/api/photos/${id}?size=${size}`) };
}

const DAMAGES = [
  ['removed', (file) => rmSync(file)],
  ['cut short', (file) => truncateSync(file, 500)],
];

test.each(DAMAGES)('a card that is %s is made again', async (_, damage) => {
  const { files, get } = await stored();
  const before = readFileSync(files.card);
  damage(files.card);
  expect([(await get('card')).raw, readFileSync(files.card)]).toEqual([before, before]);
});

test.each(DAMAGES)('a photo that is %s is reported, and mended when it is sent again', async (_, damage) => {
  const { id, files, upload, get } = await stored();
  const before = readFileSync(files.full);
  damage(files.full);
  expect(await get('full')).toMatchObject({ status: 404, body: { code: 'photo_lost' } });
  expect(server.reports.at(-1)).toContain(files.full);
  expect(await upload()).toEqual({ id, width: 900, height: 600 });
  expect((await get('full')).raw).toEqual(before);
});
