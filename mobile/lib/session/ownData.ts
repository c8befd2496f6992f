import { Image } from 'expo-image';
import { fileStore } from '../files/fileStore';
import { inTransaction } from '../storage/database';
import { removeValues } from '../storage/keyValueStore';

// A user's data on the phone is in rows with a `userId` column, under `ownKey`, or in `ownFolder`.

/** A key for `storeValue`. */
export const ownKey = (userId: string, name: string): string => `user/${userId}/${name}`;
/** A folder of the file store. */
export const ownFolder = (userId: string): string => `user-${userId}`;

const TABLES_WITH_USERS = `select tables.name from sqlite_master tables, pragma_table_info(tables.name) columns
  where tables.type = 'table' and columns.name = 'userId'`;

export async function eraseOwnData(userId: string): Promise<void> {
  await inTransaction(async (db) => {
    for (const { name } of await db.getAllAsync<{ name: string }>(TABLES_WITH_USERS)) {
      await db.runAsync(`delete from "${name}" where userId = ?`, userId);
    }
  });
  await removeValues(ownKey(userId, ''));
  for (const path of await fileStore.list(ownFolder(userId))) await fileStore.remove(path);
  // It may hold the user's published photos, and cannot be searched.
  await Image.clearDiskCache();
}
