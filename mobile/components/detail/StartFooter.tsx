import type { RouteDetail } from '@sentier/core/route/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CAN_SIMULATE } from '../../lib/location/simulation';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PageFooter } from '../ui/Page';
import { useStartOuting } from '../walk/useStartOuting';

/** With location denied, Pre-start is out of reach, so the simulation, which needs none, is offered here. */
export function StartFooter({ route, isBlocked }: { route: RouteDetail; isBlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const isWalking = Boolean(useOpenWalk((walk) => walk.plan));
  const { mutate, isPending } = useStartOuting({ activity: route.activity, route });
  return (
    <PageFooter>
      {isBlocked && (
        <AppText variant="small" tone="danger" centred>
          {t('detail.startBlocked')}
        </AppText>
      )}
      <Button
        icon="play"
        label={t('detail.start')}
        disabled={isBlocked}
        onPress={() => router.navigate(`/prestart/${route.id}`)}
      />
      {isBlocked && CAN_SIMULATE && !isWalking && (
        <Button
          kind="quiet"
          label={t('walk.prestart.simulate')}
          disabled={isPending}
          onPress={() => mutate({ simulated: true })}
        />
      )}
    </PageFooter>
  );
}
