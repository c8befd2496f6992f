// Runs the server's tests on a PostgreSQL of their own: `npm run test:postgres`.
import assert from 'node:assert/strict';
import { findPostgres, startPostgres } from './postgres';
import { run } from './run.js';

const programs = findPostgres();
assert(programs, "Install Debian's postgresql package, or set DATABASE_URL and run `npx vitest run server`");
const postgres = startPostgres(programs, ['max_connections=300']);
process.on('exit', postgres.remove);
run('vitest', ['run', 'server'], { env: { DATABASE_URL: postgres.url }, stdout: 1 });
