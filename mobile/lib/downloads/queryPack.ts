import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

/** Reads rows from a pack's MBTiles file, given by its path in the file store. */
export async function queryPack<Row>(path: string, sql: string, params: number[] = []): Promise<Row[]> {
  const database = await openDatabaseAsync(path, { useNewConnection: true }, Paths.document.uri);
  return database.getAllAsync<Row>(sql, params).finally(() => database.closeAsync());
}
