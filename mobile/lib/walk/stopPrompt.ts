import { router } from 'expo-router';
import { i18n } from '../i18n';
import { ask } from '../prompts/ask';
import { showToast } from '../prompts/toast';
import { currentUser } from '../session/store';
import type { WalkPlan } from './plan';
import { discardWalk, finishWalk, restoreWalk } from './controller';
import { useWalk } from './store';
import { walkTitle } from './wording';

type Ending = 'finish' | 'discard';

async function askHowToEnd({ simulated }: WalkPlan, title: string, hint?: string): Promise<Ending | null> {
  const dismissLabel = i18n.t('walk.stopping.keepGoing');
  const save = {
    value: 'finish',
    label: i18n.t(simulated ? 'walk.stopping.endSimulation' : 'walk.stopping.save'),
  } as const;
  const drop = { value: 'discard', label: i18n.t('walk.stopping.discard') } as const;
  const answer = await ask<Ending>({
    title,
    hint,
    answers: simulated ? [save] : [save, drop],
    dismissLabel,
  });
  if (answer !== 'discard') return answer;
  // The answers change places, so that a double tap on Discard loses nothing.
  return ask<Ending>({
    title: i18n.t('walk.stopping.discardTitle'),
    hint: i18n.t('walk.stopping.discardHint'),
    answers: [{ ...drop, danger: true }, save],
    dismissLabel,
  });
}

function showFailure(ending: Ending): void {
  showToast({ text: i18n.t(ending === 'finish' ? 'walk.stopping.failed' : 'common.failed'), danger: true });
}

/** Ends the walk, and leaves the guidance screen for its summary or the tabs. */
export async function endOuting(ending: Ending): Promise<void> {
  try {
    if (ending === 'discard') return await discardWalk().then(() => router.dismissTo('/'));
    const activity = await finishWalk();
    if (activity) router.replace({ pathname: '/summary/[id]', params: { id: activity.id } });
  } catch {
    showFailure(ending);
  }
}

/** What Stop does. */
export async function askToStop(plan: WalkPlan): Promise<void> {
  const ending = await askHowToEnd(plan, i18n.t('walk.stopping.title'));
  if (ending) await endOuting(ending);
}

/** Has the user finish or discard the outing that they have open, if any. False if it is still open. */
export async function endOutingBeforeSignOut(): Promise<boolean> {
  await restoreWalk();
  const plan = useWalk.getState().walk?.plan;
  if (!plan?.userId || plan.userId !== currentUser()?.id) return true;
  const hint = i18n.t('walk.stopping.signOutHint', { title: walkTitle(plan) });
  const ending = await askHowToEnd(plan, i18n.t('walk.stopping.signOutTitle'), hint);
  if (!ending) return false;
  try {
    await (ending === 'finish' ? finishWalk() : discardWalk());
    return true;
  } catch {
    showFailure(ending);
    return false;
  }
}

/** Back closes the screen and not the walk, and says so. */
export function showWalkContinuesToast(): void {
  if (useWalk.getState().walk?.feed) showToast({ text: i18n.t('walk.guidance.continues') });
}
