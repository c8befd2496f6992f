import { deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { fileStore } from '../files/fileStore';

/** Each open pack is held whole in memory. */
const OPEN_PACKS = 2;
/** The least recently used first. */
const openPacks = new Map<string, Promise<SQLiteDatabase>>();

async function loadPack(path: string): Promise<SQLiteDatabase> {
  try {
    const file = await fetch(await fileStore.uriOf(path));
    return await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  } catch (error) {
    openPacks.delete(path);
    throw error;
  }
}

export async function queryPack<Row>(path: string, sql: string, params: number[] = []): Promise<Row[]> {
  const pack = openPacks.get(path) ?? loadPack(path);
  openPacks.delete(path);
  openPacks.set(path, pack);
  if (openPacks.size > OPEN_PACKS) {
    const [[oldestPath, oldest]] = openPacks;
    openPacks.delete(oldestPath);
    oldest.then((database) => database.closeAsync()).catch(() => undefined);
  }
  return (await pack).getAllAsync<Row>(sql, params);
}
