import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { GuidanceScreen } from '../../components/walk/GuidanceScreen';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { showWalkContinuesToast } from '../../lib/walk/stopPrompt';

export default function GuidancePage(): ReactElement | null {
  const { t } = useTranslation();
  const plan = useOpenWalk((walk) => walk.plan);
  useEffect(() => showWalkContinuesToast, []);
  if (plan === undefined) return null;
  if (plan === null) {
    return (
      <Page title={t('walk.guidance.title')}>
        <EmptyState
          icon="footsteps-outline"
          title={t('walk.guidance.none')}
          hint={t('walk.guidance.noneHint')}
        />
      </Page>
    );
  }
  return (
    <>
      <Stack.Screen options={NO_SWIPE} />
      <GuidanceScreen plan={plan} />
    </>
  );
}

/** A pan that starts at the map's edge must not close the screen. */
const NO_SWIPE = { gestureEnabled: false };
