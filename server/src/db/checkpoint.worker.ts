// Copies SQLite's write-ahead log into the database, and starts the log anew. Exits with 2 if a reader was in the way.
import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

/** Writers wait for as long as this does, so it soon gives up. */
const BUSY_MS = 30;
/** Each copies what was written during the last and holds up nobody, so little is left for the one that holds up writers. */
const PASSIVE_PASSES = 4;

const { file, mode, keptBytes } = workerData as { file: string; mode: string; keptBytes: number };
const sqlite = new Sqlite(file, { fileMustExist: true, timeout: BUSY_MS });
try {
  sqlite.exec(`pragma synchronous = FULL; pragma journal_size_limit = ${keptBytes}`);
  for (let pass = 0; pass < PASSIVE_PASSES; pass++) sqlite.pragma('wal_checkpoint(passive)');
  if (sqlite.pragma(`wal_checkpoint(${mode})`, { simple: true })) process.exitCode = 2;
  // The first write to a new log syncs its header. Better here than on the event loop.
  else sqlite.pragma('user_version = 0');
} finally {
  sqlite.close();
}
