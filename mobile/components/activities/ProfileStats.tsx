import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStats } from '../../lib/activities/stats';
import { countText, distanceText, durationText, heightText } from '../../lib/i18n/units';
import { useRefetchOnFocus } from '../../lib/navigation/useRefetchOnFocus';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pending } from '../ui/Pending';
import { FigureGrid } from './FigureGrid';

export function ProfileStats(): ReactElement {
  const { t } = useTranslation();
  const { stats, query } = useStats();
  useRefetchOnFocus(query.refetch, true);
  if (!stats) return <Pending query={query} blocks={1} />;
  return (
    <Card title={t('activities.stats')}>
      {stats.activityCount === 0 ? (
        <AppText tone="muted">{t('activities.none')}</AppText>
      ) : (
        <FigureGrid
          figures={[
            { label: t('route.distance'), value: distanceText(stats.distanceM) },
            { label: t('activities.movingTime'), value: durationText(stats.movingSec / 60) },
            { label: t('route.gain'), value: heightText(stats.gainM) },
            { label: t('activities.count'), value: countText(stats.activityCount) },
            { label: t('activities.pointsEarned'), value: countText(stats.points) },
          ]}
        />
      )}
    </Card>
  );
}
