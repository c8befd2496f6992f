import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuestion } from '../../lib/prompts/ask';
import { space } from '../../lib/theme';
import { pressPause, resumeInterruptedWalk } from '../../lib/walk/controller';
import type { WalkPlan } from '../../lib/walk/plan';
import { askToStop, endOuting } from '../../lib/walk/stopPrompt';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';

export function WalkControls({ plan }: { plan: WalkPlan }): ReactElement | null {
  const { t } = useTranslation();
  const walk = useOpenWalk(({ feed, view }) => ({
    isInterrupted: feed === null,
    isPaused: view.paused,
    hasArrived: view.arrived,
  }));
  const isAsking = useQuestion(Boolean);
  if (!walk) return null;
  const { isInterrupted, isPaused, hasArrived } = walk;
  const isHalted = isInterrupted || isPaused;
  const resume = async (): Promise<void> => {
    await resumeInterruptedWalk();
    pressPause('resume');
  };
  return (
    <DoubleTapGuard resetKey={`${isHalted} ${isAsking}`} style={styles.stack}>
      {hasArrived && (
        <Button icon="flag" label={t('walk.guidance.finish')} onPress={() => endOuting('finish')} />
      )}
      <View style={styles.row}>
        <Button
          kind={hasArrived ? 'plain' : 'main'}
          icon={isHalted ? 'play' : 'pause'}
          label={t(isHalted ? 'walk.guidance.resume' : 'walk.guidance.pause')}
          onPress={() => (isHalted ? resume() : pressPause('pause'))}
          style={styles.fill}
        />
        <Button
          kind="plain"
          icon="stop"
          label={t('walk.guidance.stop')}
          onPress={() => askToStop(plan)}
          style={styles.fill}
        />
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fill: { flexGrow: 1, minWidth: '45%' },
});
