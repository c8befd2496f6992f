import type { TileSource } from '@sentier/core/map/style/outdoor';
import { MAP_FONTS } from '@sentier/core/map/style/parts';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { GLYPH_ASSETS } from '../../assets/glyphs';
import type { StoredPack } from '../downloads/storedRoute';

const GLYPHS_PER_RANGE = 256;
const LAST_GLYPH = 0xffff;

/** MapLibre Native opens the file itself, from an absolute path that it percent-decodes. */
export function packSource({ path }: StoredPack): TileSource {
  return { url: new File(Paths.document, path).uri.replace(/^file:\/+/, 'mbtiles:///') };
}

/**
 * Lays the bundled glyphs out as `{fontstack}/{range}.pbf`, once per edition of them. The map cannot read them
 * in place: a release build on Android holds them as flat, renamed resources.
 */
export async function prepareGlyphs(): Promise<string> {
  const folder = new Directory(Paths.document, 'glyphs');
  // On a full disk the trace and the position still show, and the next start tries again.
  await layOutGlyphs(folder).catch(() => undefined);
  return `${folder.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

async function layOutGlyphs(folder: Directory): Promise<void> {
  const stamp = new File(folder, 'edition');
  const edition = Object.values(GLYPH_ASSETS)
    .map((module) => Asset.fromModule(module).hash)
    .join();
  if (stamp.exists && (await stamp.text()) === edition) return;
  // The folder itself stays, since it carries the flag that keeps it out of iOS backups.
  if (folder.exists) for (const entry of folder.list()) entry.delete();
  for (const font of Object.values(MAP_FONTS)) await layOutFont(folder, font);
  stamp.write(edition);
}

async function layOutFont(folder: Directory, font: string): Promise<void> {
  new Directory(folder, font).create({ intermediates: true });
  for (let first = 0; first < LAST_GLYPH; first += GLYPHS_PER_RANGE) {
    const name = `${font}/${first}-${first + GLYPHS_PER_RANGE - 1}`;
    const target = new File(folder, `${name}.pbf`);
    if (name in GLYPH_ASSETS) {
      const { localUri, uri } = await Asset.fromModule(GLYPH_ASSETS[name]).downloadAsync();
      await new File(localUri ?? uri).copy(target);
    } else {
      // A tile fails when one of its labels needs a range that cannot be read. An empty range only drops the letter.
      target.create();
    }
  }
}
