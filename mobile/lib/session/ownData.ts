import { Image } from 'expo-image';
import { fileStore } from '../files/fileStore';
import { inTransaction, withDb, type PhoneDb } from '../storage/database';
import { removeValues } from '../storage/keyValueStore';

// A user's data on the phone is in rows with a `userId` column, under `ownKey`, or in `ownFolder`.

/** A key for `storeValue`. */
export const ownKey = (userId: string, name: string): string => `user/${userId}/${name}`;
/** A folder of the file store. */
export const ownFolder = (userId: string): string => `user-${userId}`;

const TABLES_WITH_USERS = `select tables.name from sqlite_master tables, pragma_table_info(tables.name) columns
  where tables.type = 'table' and columns.name = 'userId'`;
const USERS_IN_KEYS = `select substr(key, 6, instr(substr(key, 6), '/') - 1) as userId from kept where key like 'user/%/%'`;

const erasureListeners = new Set<(userId: string) => void>();

/** For whatever holds a user's data in memory. It is called once that data has left the phone's database. */
export const onErasure = (listener: (userId: string) => void): void => void erasureListeners.add(listener);

const tablesWithUsers = async (db: PhoneDb): Promise<string[]> =>
  (await db.getAllAsync<{ name: string }>(TABLES_WITH_USERS)).map(({ name }) => name);

/** Everyone of whom this phone holds something, signed in or not. */
export function listDataOwners(): Promise<string[]> {
  return withDb(async (db) => {
    const inRows = (await tablesWithUsers(db)).map(
      (name) => `select userId from "${name}" where userId is not null`,
    );
    const rows = await db.getAllAsync<{ userId: string }>([...inRows, USERS_IN_KEYS].join(' union '));
    return rows.map(({ userId }) => userId);
  });
}

/** Call it only on the server's record that the account was deleted. */
export async function eraseOwnData(userId: string): Promise<void> {
  // The rows go last: while any is left, `listDataOwners` leads here again.
  for (const path of await fileStore.list(ownFolder(userId))) await fileStore.remove(path);
  // It may hold the user's published photos, and cannot be searched.
  await Image.clearDiskCache();
  await inTransaction(async (db) => {
    for (const name of await tablesWithUsers(db))
      await db.runAsync(`delete from "${name}" where userId = ?`, userId);
  });
  await removeValues(ownKey(userId, ''));
  for (const listener of erasureListeners) listener(userId);
}
