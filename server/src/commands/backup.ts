import path from 'node:path';
import { Command } from 'commander';
import { readConfig } from '../config';
import { report } from './context';

export const backupCommand = new Command('backup')
  .description('add a verified copy of the database and the photos to a folder; safe while the server runs')
  .argument('<dir>', 'folder for the copies, made if need be')
  .action(async (dir: string) => {
    const { backUp } = await import('../backup/backUp');
    const { copy, photoCount, lostFiles } = await backUp(readConfig(process.env), path.resolve(dir));
    console.log(
      `Backed up the database and ${photoCount - lostFiles.length} of ${photoCount} photos to ${copy}`,
    );
    for (const file of lostFiles)
      report(`The photo ${file} is missing or damaged, and no copy of it was made.`);
    if (lostFiles.length > 0) process.exitCode = 1;
  });

export const restoreCommand = new Command('restore')
  .description('put back the latest copy in a folder, and end all sessions; stop the server first')
  .argument('<dir>', 'folder that `sentier backup` has written to, or one copy in it')
  .action(async (dir: string) => {
    const { restore } = await import('../backup/restore');
    const copy = await restore(readConfig(process.env), path.resolve(dir), report);
    console.log(`Restored ${copy}. Every user has to sign in again.`);
  });
