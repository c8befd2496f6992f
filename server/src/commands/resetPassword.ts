import { Command } from 'commander';
import { report, withDatabase } from './context';

export const resetPasswordCommand = new Command('reset-password')
  .description('give an account a new, random password, print it, and end the sessions of the account')
  .argument('<email>', 'address that the account signed up with')
  .action((email: string) =>
    withDatabase(async (db) => {
      const { resetPassword } = await import('../accounts/operator');
      const password = await resetPassword(db, email);
      report(`${email} is signed out everywhere. The new password is:`);
      console.log(password);
    }),
  );
