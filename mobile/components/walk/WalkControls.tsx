import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useQuestion } from '../../lib/prompts/ask';
import { space } from '../../lib/theme';
import { pressPause, resumeInterruptedWalk } from '../../lib/walk/controller';
import type { WalkPlan } from '../../lib/walk/plan';
import { askToStop, endOuting } from '../../lib/walk/stopPrompt';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import type { IconName } from '../ui/Icon';

/** With larger text than this, two buttons share a row only without their icons. */
const MAX_SCALE_WITH_ICONS = 1.3;

export function WalkControls({ plan }: { plan: WalkPlan }): ReactElement | null {
  const { t } = useTranslation();
  const walk = useOpenWalk(({ feed, view }) => ({
    isInterrupted: feed === null,
    isPaused: view.paused,
    hasArrived: view.arrived,
  }));
  const hasIcons = useWindowDimensions().fontScale <= MAX_SCALE_WITH_ICONS;
  const isAsking = useQuestion(Boolean);
  if (!walk) return null;
  const { isInterrupted, isPaused, hasArrived } = walk;
  const isHalted = isInterrupted || isPaused;
  const iconOf = (name: IconName): IconName | undefined => (hasIcons ? name : undefined);
  const resume = async (): Promise<void> => {
    await resumeInterruptedWalk();
    pressPause('resume');
  };
  return (
    <DoubleTapGuard resetKey={`${isHalted} ${isAsking}`} style={styles.stack}>
      {hasArrived && (
        <Button icon={iconOf('flag')} label={t('walk.guidance.finish')} onPress={() => endOuting('finish')} />
      )}
      <View style={styles.row}>
        <Button
          kind={hasArrived ? 'plain' : 'main'}
          icon={iconOf(isHalted ? 'play' : 'pause')}
          label={t(isHalted ? 'walk.guidance.resume' : 'walk.guidance.pause')}
          onPress={() => (isHalted ? resume() : pressPause('pause'))}
          style={styles.fill}
        />
        <Button
          kind="plain"
          icon={iconOf('stop')}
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
