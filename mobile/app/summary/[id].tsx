import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { ActivitySummary } from '../../components/walk/ActivitySummary';
import { goBack } from '../../lib/navigation/goBack';
import { useActivity } from '../../lib/walk/activities';
import { useSimulatedActivity } from '../../lib/walk/store';

export default function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useActivity(id);
  const simulated = useSimulatedActivity((activity) => (activity?.id === id ? activity : null));
  const activity = simulated ?? saved.data;
  return (
    <Page title={t('walk.summary.title')} footer={<Button label={t('walk.summary.done')} onPress={goBack} />}>
      {activity === undefined && <Pending query={saved} />}
      {activity === null && <EmptyState icon="footsteps-outline" title={t('walk.summary.missing')} />}
      {activity && <ActivitySummary activity={activity} simulated={simulated !== null} />}
    </Page>
  );
}
