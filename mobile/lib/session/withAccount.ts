import type { Account } from '@sentier/core/api/accounts';
import { router } from 'expo-router';
import { explain } from '../api/explain';
import { showToast } from '../prompts/toast';
import { currentUser } from './store';

type Action = (user: Account) => unknown;

let waiting: Action | undefined;

async function run(action: Action, user: Account): Promise<void> {
  try {
    await action(user);
  } catch (error) {
    showToast({ text: explain(error), danger: true });
  }
}

/** Runs an action that needs an account, and shows its failure. A guest signs in first, or backs out of it. */
export function withAccount(action: Action): void {
  const user = currentUser();
  if (user) return void run(action, user);
  waiting = action;
  router.navigate('/sign-in');
}

/** Runs the action that a guest asked for, if they have signed in since, and forgets it either way. */
export function resumeAfterSignIn(): void {
  const [action, user] = [waiting, currentUser()];
  waiting = undefined;
  if (action && user) void run(action, user);
}
