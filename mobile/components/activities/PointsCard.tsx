import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AwardedActivity } from '../../lib/activities/awards';
import { adoptActivities } from '../../lib/activities/guestActivities';
import { problemText } from '../../lib/api/explain';
import { useUser } from '../../lib/session/store';
import { withAccount } from '../../lib/session/withAccount';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { PointsReason, PointsTag } from './PointsStatus';

const ACTIONS = {
  signIn: { icon: 'log-in-outline', label: 'activities.signIn', run: () => router.navigate('/sign-in') },
  adopt: {
    icon: 'person-add-outline',
    label: 'activities.guest.adopt',
    run: (id: string) => withAccount((user) => adoptActivities(user.id, [id])),
  },
  link: {
    icon: 'gift-outline',
    label: 'loyalty.link',
    run: () => withAccount(() => router.navigate('/loyalty')),
  },
} as const;

/** The points of one activity or why there are none, and what the user can do about it. */
export function PointsCard({ activity }: { activity: AwardedActivity }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { id, userId, refusal, award, isOnServer } = activity;
  if (refusal?.code === 'not_found') return <Callout text={t('activities.notOnServer')} />;
  if (refusal)
    return <Callout intent="danger" text={t('activities.refused', { reason: problemText(refusal) })} />;

  function actionName(): keyof typeof ACTIONS | null {
    if (user && userId === null) return 'adopt';
    if (!user && !isOnServer && award.points > 0) return 'signIn';
    return award.pointsReason === 'not_linked' && !user?.loyaltyMemberId ? 'link' : null;
  }
  const name = actionName();
  const action = name && ACTIONS[name];
  return (
    <Card
      title={award.points > 0 ? t('activities.points', { count: award.points }) : t('activities.noPoints')}
    >
      <PointsTag activity={activity} />
      <PointsReason activity={activity} />
      {action && (
        <DoubleTapGuard resetKey={name}>
          <Button kind="plain" icon={action.icon} label={t(action.label)} onPress={() => action.run(id)} />
        </DoubleTapGuard>
      )}
    </Card>
  );
}
