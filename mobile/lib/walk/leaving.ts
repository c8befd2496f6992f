import { router } from 'expo-router';
import { i18n } from '../i18n';
import { ask, confirmLoss } from '../prompts/ask';
import { showToast } from '../prompts/toast';
import type { WalkPlan } from './plan';
import { discardWalk, finishWalk } from './session';
import { useWalk } from './store';

async function finish(): Promise<void> {
  const activity = await finishWalk();
  if (!activity) return;
  if (activity.routeId) router.replace({ pathname: '/summary/[id]', params: { id: activity.id } });
  else router.replace({ pathname: '/create/recorded', params: { activityId: activity.id } });
}

async function discard(): Promise<void> {
  const confirmed = await confirmLoss({
    title: i18n.t('walk.stopping.discardTitle'),
    hint: i18n.t('walk.stopping.discardHint'),
    label: i18n.t('walk.stopping.discard'),
  });
  if (!confirmed) return;
  await discardWalk();
  router.dismissTo('/');
}

/** What Stop does: asks, then ends the walk and leaves the guidance screen. */
export async function askToStop({ simulated }: WalkPlan): Promise<void> {
  const answer = await ask({
    title: i18n.t('walk.stopping.title'),
    answers: simulated
      ? [{ value: 'finish', label: i18n.t('walk.stopping.endSimulation') }]
      : [
          { value: 'finish', label: i18n.t('walk.stopping.save') },
          { value: 'discard', label: i18n.t('walk.stopping.discard') },
        ],
    dismissLabel: i18n.t('walk.stopping.keepGoing'),
  });
  try {
    if (answer === 'finish') await finish();
    if (answer === 'discard') await discard();
  } catch {
    showToast({ text: i18n.t(answer === 'finish' ? 'walk.stopping.failed' : 'common.failed'), danger: true });
  }
}

/** Back closes the screen and not the walk, and says so. */
export function sayWalkGoesOn(): void {
  if (useWalk.getState().walk?.feed) showToast({ text: i18n.t('walk.guidance.continues') });
}
