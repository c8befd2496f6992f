import * as rules from '@sentier/core/activity/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAward } from '../../lib/activities/useAward';
import { problemText } from '../../lib/api/explain';
import { countText, decimalText } from '../../lib/i18n/units';
import { useUser } from '../../lib/session/store';
import { withAccount } from '../../lib/session/withAccount';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';

/** The points of one activity, or why there are none. */
export function PointsCard({ activityId }: { activityId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isLinked = Boolean(useUser()?.loyaltyMemberId);
  const found = useAward(activityId);
  if (!found) return null;
  const { activity, award } = found;
  if (activity.refusal)
    return (
      <Callout intent="danger" text={t('activities.refused', { reason: problemText(activity.refusal) })} />
    );

  const { points, pointsStatus, pointsReason } = award;
  const limits = {
    minutes: rules.MIN_EARNING_SEC / 60,
    kmh: decimalText(Math.ceil((activity.distanceM * 36) / Math.max(1, activity.movingSec)) / 10),
    maxKmh: rules.MAX_PLAUSIBLE_KMH[activity.activity],
    days: rules.MAX_EARNING_AGE_DAYS,
    cap: countText(rules.MAX_POINTS_PER_DAY),
  };
  return (
    <Card title={points > 0 ? t('activities.points', { count: points }) : t('activities.noPoints')}>
      {pointsStatus === 'credited' && (
        <Tag intent="success" icon="checkmark-circle" label={t('activities.credited')} />
      )}
      {pointsStatus === 'pending' && (
        <Tag intent="info" icon="time-outline" label={t('activities.pending')} />
      )}
      {pointsReason && <AppText tone="muted">{t(`activities.reasons.${pointsReason}`, limits)}</AppText>}
      {pointsReason === 'not_linked' && !isLinked && (
        <Button
          kind="plain"
          icon="gift-outline"
          label={t('loyalty.link')}
          onPress={() => withAccount(() => router.push('/loyalty'))}
        />
      )}
    </Card>
  );
}
