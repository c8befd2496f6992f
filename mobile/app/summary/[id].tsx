import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityFigures } from '../../components/activities/ActivityFigures';
import { ActivitySummary } from '../../components/activities/ActivitySummary';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { useHistoryEntry } from '../../lib/activities/history';
import { goBack } from '../../lib/navigation/goBack';
import { useSimulatedActivity } from '../../lib/walk/store';

export default function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const simulated = useSimulatedActivity((activity) => (activity?.id === id ? activity : null));
  const [doneTaps, setDoneTaps] = useState(0);
  function done(): void {
    setDoneTaps(doneTaps + 1);
    goBack();
  }
  const footer = (
    <DoubleTapGuard resetKey={doneTaps}>
      <Button label={t('activities.summary.done')} onPress={done} />
    </DoubleTapGuard>
  );
  return (
    <Page title={t('activities.summary.title')} footer={footer}>
      {simulated ? (
        <>
          <ActivityFigures activity={simulated} isOnPhone={false} />
          <Callout text={t('activities.summary.simulated')} />
        </>
      ) : (
        <SavedActivity id={id} />
      )}
    </Page>
  );
}

function SavedActivity({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { entry, query } = useHistoryEntry(id);
  if (entry === undefined) return <Pending query={query} />;
  if (entry === null) return <EmptyState icon="footsteps-outline" title={t('activities.summary.missing')} />;
  return <ActivitySummary entry={entry} />;
}
