import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { locationProblem, useLocationAccess } from '../../lib/location/access';
import { CAN_SIMULATE } from '../../lib/location/simulation';
import { space } from '../../lib/theme';
import type { Outing } from '../../lib/walk/startOuting';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { walkTitle } from '../../lib/walk/wording';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { useStartOuting } from './useStartOuting';

/** The footer of a screen that starts a walk. While another is open, it leads back to that one. */
export function GoButtons({ outing }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();
  const isBlocked = locationProblem(useLocationAccess()) !== null;
  const openPlan = useOpenWalk((walk) => walk.plan);
  const { mutate, isPending, variables } = useStartOuting(outing);

  if (openPlan && !isPending) {
    return (
      <>
        <Callout
          title={t('walk.prestart.otherWalk')}
          text={t('walk.prestart.otherWalkHint', { title: walkTitle(openPlan) })}
        />
        <DoubleTapGuard>
          <Button label={t('walk.prestart.backToWalk')} onPress={() => router.replace('/guidance')} />
        </DoubleTapGuard>
      </>
    );
  }
  return (
    <DoubleTapGuard style={styles.stack}>
      <Button
        icon="navigate"
        label={t('walk.prestart.go')}
        busy={isPending && !variables.simulated}
        disabled={isBlocked || isPending}
        onPress={() => mutate({ simulated: false })}
      />
      {CAN_SIMULATE && outing.route && (
        <Button
          kind="quiet"
          label={t('walk.prestart.simulate')}
          disabled={isPending}
          onPress={() => mutate({ simulated: true })}
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
