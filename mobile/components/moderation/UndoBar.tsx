import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { undoLastDecision, type LastDecision } from '../../lib/moderation/decide';
import { useDecision } from '../../lib/moderation/useDecision';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';

/** The last decision, and the way to take it back. With `returnsToRoute`, undoing leads to the route that it was about. */
export function UndoBar({
  last,
  returnsToRoute,
}: {
  last: LastDecision;
  returnsToRoute?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useDecision();
  const undo = (): void =>
    run(async () => {
      await undoLastDecision(last);
      if (returnsToRoute && last.routeId) router.replace(`/moderation/${last.routeId}`);
    });
  return (
    <DoubleTapGuard resetKey={last.id} style={styles.bar}>
      <AppText role="status" variant="small" style={styles.text}>
        {last.text}
      </AppText>
      <Button kind="quiet" label={t('moderation.undo')} busy={busy} onPress={undo} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
