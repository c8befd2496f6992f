import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { recordDeletion } from '../accounts/deletions';
import { resumeErasures } from '../accounts/erase';
import { sha256 } from '../accounts/passwords';
import type { Config } from '../config';
import { photoFolder, syncToDisk } from '../db/folders';
import { connectToFile, databasePlace, migrate, openDatabase, sqliteFileIn } from '../db/open';
import { sqliteFiles } from '../db/sqlite';
import { writeDurably } from '../photos/files';
import { backUp } from './backUp';
import { checksumOf, copiesIn, manifestIn, photoIn, readManifest, verifyCopy, type Manifest } from './copies';
import { loadPostgres } from './postgresRows';
import { hasDatabase, isInUse, withPostgres, withSqlite } from './snapshot';

type Report = (line: string) => void;

async function chooseCopy(folder: string): Promise<{ copy: string; manifest: Manifest }> {
  const [copy, earlier] = existsSync(manifestIn(folder)) ? [folder] : copiesIn(folder);
  if (!copy)
    throw new Error(`${folder} holds no backup. Name a folder that \`sentier backup\` has written to.`);
  const manifest = await verifyCopy(copy).catch((error: Error) => {
    const advice = earlier ? ` To restore the copy before it, name its folder: ${earlier}` : '';
    throw new Error(`${error.message}, so nothing was restored.${advice}`);
  });
  return { copy, manifest };
}

/** Backs up what is about to be replaced, and gives that copy. A SQLite file that cannot be read is moved aside. */
async function setAside(config: Config, report: Report): Promise<string | null> {
  if (!(await hasDatabase(config))) return null;
  const folder = path.join(config.DATA_DIR, 'replaced');
  try {
    const { copy } = await backUp(config, folder);
    report(
      `What was there before is in ${copy}. Restore that to undo this, and delete it once you are sure.`,
    );
    return copy;
  } catch (error) {
    if (config.DATABASE_URL) throw error;
    const aside = await mkdtemp(path.join(folder, 'unreadable-'));
    for (const file of sqliteFiles(sqliteFileIn(config.DATA_DIR)).filter(existsSync))
      await rename(file, path.join(aside, path.basename(file)));
    report(`The database could not be copied (${(error as Error).message}). Its files are in ${aside}.`);
    return null;
  }
}

function deletionsIn(copy: string): Set<string> {
  return withSqlite(sqliteFileIn(copy), (sqlite) => {
    const hasRecords = sqlite.prepare("select 1 from sqlite_master where name = 'deletedAccounts'").get();
    return new Set(
      hasRecords ? sqlite.prepare<[], string>('select "idHash" from "deletedAccounts"').pluck().all() : [],
    );
  });
}

/** Sessions that were ended since the backup, and accounts that were deleted since, must not come back. */
async function endSessionsAndDeleted(file: string, deletions: Set<string>): Promise<void> {
  const db = connectToFile(file);
  await db
    .transaction()
    .execute(async (trx) => {
      await trx.deleteFrom('sessions').execute();
      for (const idHash of deletions)
        await trx
          .insertInto('deletedAccounts')
          .values({ idHash })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      for (const { id } of await trx.selectFrom('users').select('id').execute())
        if (deletions.has(sha256(id))) await recordDeletion(trx, id);
    })
    .finally(() => db.destroy());
}

async function replaceDatabase(config: Config, staged: string): Promise<void> {
  if (config.DATABASE_URL)
    return withPostgres(config, (postgres) => migrate(postgres).then(() => loadPostgres(postgres, staged)));
  const [file, ...beside] = sqliteFiles(sqliteFileIn(config.DATA_DIR));
  // SQLite would apply a log that is left over to the restored file.
  for (const one of beside) await rm(one, { force: true });
  await rename(staged, file);
  await syncToDisk(config.DATA_DIR);
}

/** Puts back the latest copy in `folder`, or `folder` itself if it is one, and gives that copy. */
export async function restore(config: Config, folder: string, report: Report): Promise<string> {
  const { copy, manifest } = await chooseCopy(folder);
  const refuseIfInUse = async (): Promise<void> => {
    if (await isInUse(config))
      throw new Error(
        `The database ${databasePlace(config)} is in use, so nothing was restored. Stop the server first.`,
      );
  };
  await refuseIfInUse();
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(path.join(config.DATA_DIR, 'restoring-'));
  try {
    const staged = sqliteFileIn(staging);
    await copyFile(sqliteFileIn(copy), staged);
    await syncToDisk(staged);
    const stagedDb = connectToFile(staged);
    await migrate(stagedDb).finally(() => stagedDb.destroy());
    const replaced = await setAside(config, report);
    await endSessionsAndDeleted(staged, replaced ? deletionsIn(replaced) : new Set());

    const live = (name: string): string => path.join(photoFolder(config), name);
    for (const [name, checksum] of Object.entries(manifest.photos)) {
      if ((await checksumOf(live(name))) !== checksum)
        await writeDurably(live(name), await readFile(photoIn(copy, name)));
    }
    await refuseIfInUse();
    await replaceDatabase(config, staged);
    const replacedPhotos = Object.keys((replaced && (await readManifest(replaced))?.photos) || {});
    for (const name of replacedPhotos) if (!manifest.photos[name]) await rm(live(name), { force: true });
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
  const db = await openDatabase(config);
  await resumeErasures({ db, config }).finally(() => db.destroy());
  return copy;
}
