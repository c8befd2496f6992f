import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

/**
 * Runs a program of the machine or of `node_modules`, and ends this process if it fails.
 * Its output goes to standard error, so that a build never mixes with what `sentier` prints.
 * @param {string} program
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string>, stdout?: 1 | 2 }} [options]
 */
export function run(program, args, { cwd = '.', env = {}, stdout = 2 } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: path.resolve(ROOT, cwd),
    stdio: ['ignore', stdout, 2],
    env: {
      ...process.env,
      PATH: path.join(ROOT, 'node_modules/.bin') + path.delimiter + process.env.PATH,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  });
  if (status === 0) return;
  console.error(`Failed: ${program} ${args.join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}
