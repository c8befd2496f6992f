import { Command } from 'commander';
import { withDatabase } from './context';

export const promoteCommand = new Command('promote')
  .description('make an account a moderator')
  .argument('<email>', 'address that the account signed up with')
  .action((email: string) =>
    withDatabase(async (db) => {
      const { promote } = await import('../accounts/operator');
      await promote(db, email);
      console.log(`${email} is a moderator`);
    }),
  );
