import { Directory, File, Paths } from 'expo-file-system';
import { packSource, prepareGlyphs } from '../localSources';

let mockEdition = 'first';
let mockCopies = 0;
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      hash: mockEdition,
      async downloadAsync() {
        mockCopies++;
        return { localUri: 'file:///mock/cache/asset.pbf' };
      },
    }),
  },
}));

const glyphs = (url, font, range) => new File(url.replace('{fontstack}', font).replace('{range}', range));

test('a pack is given to the native map by its absolute path', () => {
  expect(packSource({ path: 'packs/a.mbtiles' })).toEqual({
    url: 'mbtiles:///mock/document/packs/a.mbtiles',
  });
});

test('every glyph range can be read from a file, and they are laid out once per edition', async () => {
  new File(Paths.cache, 'asset.pbf').write('letters');
  const url = await prepareGlyphs();
  expect(url).toBe('file:///mock/document/glyphs/{fontstack}/{range}.pbf');
  expect(await glyphs(url, 'Inter-Regular', '0-255').text()).toBe('letters');
  expect(await glyphs(url, 'Inter-Italic', '65280-65535').text()).toBe('');
  expect(new Directory(Paths.document, 'glyphs/Inter-SemiBold').list()).toHaveLength(256);

  const copiesOfOneEdition = mockCopies;
  await prepareGlyphs();
  expect(mockCopies).toBe(copiesOfOneEdition);

  mockEdition = 'second';
  new File(Paths.cache, 'asset.pbf').write('new letters');
  await prepareGlyphs();
  expect(await glyphs(url, 'Inter-Regular', '0-255').text()).toBe('new letters');
});
