import { router } from 'expo-router';
import { i18n } from '../i18n';
import { ask } from '../prompts/ask';
import { showToast } from '../prompts/toast';
import type { WalkPlan } from './plan';
import { discardWalk, finishWalk } from './controller';
import { useWalk } from './store';

async function finish(): Promise<void> {
  const activity = await finishWalk();
  if (!activity) return;
  if (activity.routeId) router.replace({ pathname: '/summary/[id]', params: { id: activity.id } });
  else router.replace({ pathname: '/create/recorded', params: { activityId: activity.id } });
}

async function discard(): Promise<void> {
  await discardWalk();
  router.dismissTo('/');
}

async function askHowToEnd({ simulated }: WalkPlan): Promise<'finish' | 'discard' | null> {
  const title = i18n.t('walk.stopping.title');
  const dismissLabel = i18n.t('walk.stopping.keepGoing');
  const save = {
    value: 'finish',
    label: i18n.t(simulated ? 'walk.stopping.endSimulation' : 'walk.stopping.save'),
  } as const;
  const drop = { value: 'discard', label: i18n.t('walk.stopping.discard') } as const;
  const answer = await ask<'finish' | 'discard'>({
    title,
    answers: simulated ? [save] : [save, drop],
    dismissLabel,
  });
  if (answer !== 'discard') return answer;
  // The answers change places, so that a double tap on Discard loses nothing.
  return ask<'finish' | 'discard'>({
    title: i18n.t('walk.stopping.discardTitle'),
    hint: i18n.t('walk.stopping.discardHint'),
    answers: [{ ...drop, danger: true }, save],
    dismissLabel,
  });
}

/** What Stop does: asks, then ends the walk and leaves the guidance screen. */
export async function askToStop(plan: WalkPlan): Promise<void> {
  const answer = await askHowToEnd(plan);
  try {
    if (answer === 'finish') await finish();
    if (answer === 'discard') await discard();
  } catch {
    showToast({ text: i18n.t(answer === 'finish' ? 'walk.stopping.failed' : 'common.failed'), danger: true });
  }
}

/** Back closes the screen and not the walk, and says so. */
export function showWalkContinuesToast(): void {
  if (useWalk.getState().walk?.feed) showToast({ text: i18n.t('walk.guidance.continues') });
}
