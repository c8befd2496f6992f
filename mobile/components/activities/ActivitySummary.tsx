import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../lib/activities/history';
import { removeActivity } from '../../lib/activities/removeActivity';
import { explain } from '../../lib/api/explain';
import { goBack } from '../../lib/navigation/goBack';
import { confirmLoss } from '../../lib/prompts/ask';
import { showToast } from '../../lib/prompts/toast';
import { useUser } from '../../lib/session/store';
import { Button } from '../ui/Button';
import { ActivityFigures } from './ActivityFigures';
import { LeftOutCard } from './LeftOutCard';
import { PointsCard } from './PointsCard';

export function ActivitySummary({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { id, routeId, award, isOnPhone } = entry;
  const removal = useMutation({
    async mutationFn() {
      const effect = award.points === 0 ? 'none' : award.pointsStatus === 'credited' ? 'credited' : 'pending';
      const hint = t(`activities.delete.${effect}`, {
        points: t('activities.points', { count: award.points }),
      });
      if (
        !(await confirmLoss({
          title: t('activities.delete.question'),
          hint,
          label: t('activities.delete.confirm'),
        }))
      )
        return;
      await removeActivity(entry, isOnPhone);
      showToast({ text: t('activities.delete.done') });
      goBack();
    },
    onError: (error) => showToast({ text: explain(error), danger: true }),
  });
  return (
    <>
      <ActivityFigures activity={entry} isOnPhone={isOnPhone} />
      <PointsCard activity={entry} />
      <LeftOutCard leftOut={entry.leftOut} />
      {routeId !== null && (
        <>
          <Button
            kind="plain"
            icon="star-outline"
            label={t('activities.summary.review')}
            onPress={() => router.navigate({ pathname: '/review/[routeId]', params: { routeId } })}
          />
          <Button
            kind="plain"
            icon="map-outline"
            label={t('activities.summary.route')}
            onPress={() => router.navigate(`/route/${routeId}`)}
          />
        </>
      )}
      {routeId === null && entry.outline !== '' && (
        <Button
          kind="plain"
          icon="create-outline"
          label={t('activities.summary.makeRoute')}
          onPress={() => router.navigate({ pathname: '/create/recorded', params: { activityId: id } })}
        />
      )}
      {(user !== null || entry.userId === null) && (
        <Button
          kind="quiet"
          icon="trash-outline"
          label={t('activities.delete.label')}
          disabled={removal.isPending}
          onPress={() => removal.mutate()}
        />
      )}
    </>
  );
}
