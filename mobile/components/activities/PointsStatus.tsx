import { judgedEffort } from '@sentier/core/activity/points';
import * as rules from '@sentier/core/activity/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AwardedActivity } from '../../lib/activities/awards';
import { countText, decimalText } from '../../lib/i18n/units';
import { useUser } from '../../lib/session/store';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';

/** Where an activity's points stand. With `hasCount`, how many they are too. */
export function PointsTag({
  activity,
  hasCount,
}: {
  activity: AwardedActivity;
  hasCount?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const isSignedIn = useUser() !== null;
  const { points, pointsStatus } = activity.award;
  if (points === 0) return null;
  const isCredited = pointsStatus === 'credited';
  const waitsFor = activity.isOnServer ? 'provider' : isSignedIn ? 'network' : 'signIn';
  const status = isCredited ? t('activities.credited') : t(`activities.waiting.${waitsFor}`);
  return (
    <Tag
      intent={isCredited ? 'success' : 'info'}
      icon={isCredited ? 'checkmark-circle' : 'time-outline'}
      label={hasCount ? `${t('activities.points', { count: points })} · ${status}` : status}
    />
  );
}

/** Why an activity earns nothing, or less than its time is worth. */
export function PointsReason({
  activity,
  isSmall,
}: {
  activity: AwardedActivity;
  isSmall?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { pointsReason } = activity.award;
  if (!pointsReason) return null;
  const { distanceM, movingSec } = judgedEffort(activity);
  const limits = {
    minutes: rules.MIN_EARNING_SEC / 60,
    kmh: decimalText(Math.ceil((distanceM * 36) / Math.max(1, movingSec)) / 10),
    maxKmh: rules.MAX_PLAUSIBLE_KMH[activity.activity],
    days: rules.MAX_EARNING_AGE_DAYS,
    cap: countText(rules.MAX_POINTS_PER_DAY),
  };
  const isGuests = pointsReason === 'not_linked' && activity.userId === null;
  return (
    <AppText variant={isSmall ? 'small' : undefined} tone="muted">
      {isGuests ? t('activities.guest.noPoints') : t(`activities.reasons.${pointsReason}`, limits)}
    </AppText>
  );
}
