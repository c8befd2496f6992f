// The `sentier` command in a checkout. It stays one process, so that stopping npm stops the server.
import { setUp } from './setup.js';

await setUp({ web: process.argv.slice(2).join(' ') === 'serve' });
await import(new URL('../dist/server/cli.js', import.meta.url).href);
