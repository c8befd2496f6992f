import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { packageFile } from '../packageFile';

export const CLI = packageFile('dist/server/cli.js');

async function onPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * A data folder and a database of its own: a new one on PostgreSQL when DATABASE_URL is set.
 * The region is empty unless `settings` names one; `REGION_DIR: ''` gives the sample.
 */
export async function createSandbox(settings = {}) {
  const dir = mkdtempSync(path.join(tmpdir(), 'sentier-test-'));
  mkdirSync(path.join(dir, 'region'));
  const env = {
    PORT: '0',
    DATA_DIR: path.join(dir, 'data'),
    REGION_DIR: path.join(dir, 'region'),
    DATABASE_URL: process.env.DATABASE_URL ?? '',
    SIGN_INS_PER_MINUTE: '100000',
    WRITES_PER_MINUTE: '1000000',
    ...settings,
  };
  const postgres = env.DATABASE_URL;
  const database = `sentier_${randomUUID().replaceAll('-', '')}`;
  if (postgres) {
    await onPostgres(postgres, `create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(postgres), { pathname: database }).href;
  }
  const servers = [];

  return {
    dir,
    env,

    /** Runs the built command to its end. */
    sentier: (...args) =>
      new Promise((resolve) => {
        const options = { env: { ...process.env, ...env }, maxBuffer: 2 ** 30 };
        execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
          resolve({ code: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
        );
      }),

    /** Starts `sentier serve` as a process, and waits until it is ready. */
    async serve(more = {}, command = [process.execPath, CLI]) {
      const child = spawn(command[0], [...command.slice(1), 'serve'], {
        env: { ...process.env, ...env, ...more },
      });
      const exited = once(child, 'exit');
      let log = '';
      const server = {
        pid: child.pid,
        log: () => log,
        async stop(signal = 'SIGTERM') {
          child.kill(signal);
          await exited;
        },
      };
      servers.push(server);
      child.stderr.on('data', (chunk) => (log += chunk));
      const url = await new Promise((resolve, reject) => {
        child.stdout.on('data', (chunk) => {
          log += chunk;
          const [, address] = /Sentier is at (\S+)/.exec(log) ?? [];
          if (address) resolve(address);
        });
        child.on('close', () => reject(new Error(`The server ended: ${log}`)));
      });
      return { ...server, url };
    },

    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      if (postgres) await onPostgres(postgres, `drop database ${database} with (force)`);
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
