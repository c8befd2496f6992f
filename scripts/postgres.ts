import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const VERSIONS = '/usr/lib/postgresql';

export interface PrivatePostgres {
  url: string;
  start(): void;
  /** With no clean shutdown, as in a crash. */
  halt(): void;
  remove(): void;
}

/** The folder of Debian's PostgreSQL programs, in a version that has this extension if one is named. */
export function findPostgres(extension = 'plpgsql'): string | undefined {
  const version = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : []).find((one) =>
    existsSync(`/usr/share/postgresql/${one}/extension/${extension}.control`),
  );
  return version && path.join(VERSIONS, version, 'bin');
}

/** Starts a throwaway PostgreSQL on a Unix socket, for tests and benchmarks. */
export function startPostgres(programs: string, settings: string[] = []): PrivatePostgres {
  const dir = mkdtempSync(path.join(tmpdir(), 'sentier-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (user) chownSync(dir, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(path.join(programs, program), ['-D', 'data', ...args], {
      cwd: dir,
      stdio: 'ignore',
      ...user,
    });

  const options = [`-k ${dir}`, ...['listen_addresses=', ...settings].map((setting) => `-c ${setting}`)].join(
    ' ',
  );
  const start = (): void => run('pg_ctl', 'start', '--wait', '--timeout=300', '-l', 'log', '-o', options);
  const halt = (): void => run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  run('initdb', '--auth=trust', '--username=sentier', '--no-sync', '--encoding=UTF8', '--no-locale');
  start();
  return {
    url: `postgres://sentier@localhost/postgres?host=${dir}`,
    start,
    halt,
    remove() {
      if (existsSync(path.join(dir, 'data/postmaster.pid'))) halt();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
