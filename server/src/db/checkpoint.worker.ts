// Copies SQLite's write-ahead log into the database, and starts the log anew. Exits with 2 if a reader was in the way.
import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

/** Writers wait for as long as this does, so it soon gives up. */
const BUSY_MS = 30;

const { file, mode, keptBytes } = workerData as { file: string; mode: string; keptBytes: number };
const sqlite = new Sqlite(file, { fileMustExist: true, timeout: BUSY_MS });
try {
  sqlite.exec(`pragma synchronous = FULL; pragma journal_size_limit = ${keptBytes}`);
  // The first pass holds up nobody, and leaves little for the second, which holds up writers.
  sqlite.pragma('wal_checkpoint(passive)');
  if (sqlite.pragma(`wal_checkpoint(${mode})`, { simple: true })) process.exitCode = 2;
  // The first write to a new log syncs its header. Better here than on the event loop.
  else sqlite.pragma('user_version = 0');
} finally {
  sqlite.close();
}
