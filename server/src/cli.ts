#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { articlesCommand } from './commands/articles';
import { buildRegionCommand } from './commands/buildRegion';
import { backupCommand, restoreCommand } from './commands/backup';
import { importCommand } from './commands/import';
import { placesCommand } from './commands/places';
import { promoteCommand } from './commands/promote';
import { replayCommand } from './commands/replay';
import { resetPasswordCommand } from './commands/resetPassword';
import { serveCommand } from './commands/serve';

const program = new Command('sentier')
  .description('Hiking and cycling routes in France, with offline guidance')
  .version(version);
for (const command of [
  serveCommand,
  buildRegionCommand,
  importCommand,
  replayCommand,
  placesCommand,
  articlesCommand,
  backupCommand,
  restoreCommand,
  promoteCommand,
  resetPasswordCommand,
]) {
  program.addCommand(command);
}

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`sentier: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
