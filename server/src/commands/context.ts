import { readConfig } from '../config';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import type { WorkerOptions } from '../workers/pool';

// Loaded on use, so that a command pays only for what it needs.

export function report(line: string): void {
  console.error(line);
}

export async function withServices(
  work: (services: Services) => Promise<void>,
  workerOptions?: WorkerOptions,
): Promise<void> {
  const { openServices } = await import('../services');
  const services = await openServices(readConfig(process.env), report, workerOptions);
  await work(services).finally(() => services.close());
}

export async function withDatabase(work: (db: Db) => Promise<void>): Promise<void> {
  const { openDatabase } = await import('../db/open');
  const db = await openDatabase(readConfig(process.env));
  await work(db).finally(() => db.destroy());
}
