import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { loadArticle } from '../load';
import { loadShippedArticles } from '../shipped';

const server = await startTestServer();
afterAll(() => server.close());

function write(name, content) {
  writeFileSync(path.join(server.sandbox.dir, name), content);
  return path.join(server.sandbox.dir, name);
}
const read = async (id) => (await server.guest.get(`/api/articles/${id}`)).body;

test.each(['fr', 'en'])('four articles ship in %s, each with a picture', async (language) => {
  const { items } = (await server.guest.get(`/api/articles?language=${language}`)).body;
  expect(items.map(({ hasCover }) => hasCover)).toEqual([true, true, true, true]);
  expect((await read(items[0].id)).body[0].dataUrl).toMatch(/^data:image\/webp/);
  expect(
    (await sharp((await server.guest.get(`/api/articles/${items[0].id}/cover`)).raw).metadata()).width,
  ).toBe(480);
});

test('a file saved on Windows loads, and the others still load when one is refused', async () => {
  const good = write(
    'Été frais.fr.md',
    '\ufeff# Lacs &amp; cols\r\n\r\n1. **Boire** [ici](javascript:x)\r\n2. <b>Partir</b>\r\n',
  );
  const { code, stderr } = await server.sandbox.sentier('articles', write('bare.md', '# Title\ntext'), good);
  expect([code, stderr]).toEqual([1, expect.stringContaining('names no language')]);
  expect(await read('ete-frais-fr')).toMatchObject({
    title: 'Lacs & cols',
    body: [
      {
        type: 'item',
        marker: '1.',
        spans: [{ text: 'Boire', strong: true }, { text: ' ' }, { text: 'ici' }],
      },
      { marker: '2.', spans: [{ text: '<b>' }, { text: 'Partir' }, { text: '</b>' }] },
    ],
  });
  expect(JSON.stringify(await read('ete-frais-fr'))).not.toContain('javascript');
});

test('lone carriage returns, a space that ends a line and control characters change nothing', async () => {
  await loadArticle(server.db, write('mac.en.md', '---\rdate: 2027-06-21\r---\r# Lakes\0\r\rOne \rtwo'), {});
  expect(await read('mac-en')).toMatchObject({ title: 'Lakes', body: [{ spans: [{ text: 'One two' }] }] });
});

test('an operator’s article replaces a shipped one of its name for good', async () => {
  await loadArticle(
    server.db,
    write('weather.md', '---\ntitle: 2027\nlanguage: en\ndate: 2027-01-02\n---\nOurs'),
    {},
  );
  await loadShippedArticles(server.db);
  expect(await read('weather-en')).toMatchObject({ title: '2027', publishedAt: '2027-01-02T00:00:00.000Z' });
});

test.each([
  ['just text', 'no title'],
  ['# T\n![](https://example.org/a.png)', 'beside the article'],
  ['# T\n![](absent.png)', 'absent.png'],
  ['# T\n\n| a |\n| - |\n| b |', 'table'],
  ['---\ndate: 01/02/2027\n---\n# T\ntext', 'date'],
  [Buffer.from('# Été\ntext', 'latin1'), 'utf-8'],
])('%j is refused for its cause', async (content, cause) => {
  await expect(loadArticle(server.db, write('bad.en.md', content), {})).rejects.toThrow(cause);
});
