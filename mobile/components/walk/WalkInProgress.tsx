import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../lib/prompts/toast';
import { palette, space } from '../../lib/theme';
import { resumeInterruptedWalk } from '../../lib/walk/controller';
import { useWalk } from '../../lib/walk/store';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { interruptionText, walkTitle } from '../../lib/walk/wording';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** The way back to a walk that is running behind the tabs, and the offer to resume one that was interrupted. */
export function WalkInProgress(): ReactElement | null {
  const { t } = useTranslation();
  const plan = useOpenWalk((walk) => walk.plan);
  const status = useOpenWalk(({ feed, view }) =>
    feed === null ? 'interrupted' : view.paused ? 'paused' : view.arrived ? 'arrived' : 'running',
  );
  const resumesAtOnce = useOpenWalk(({ interruption }) => interruption?.isBrief);
  if (!plan || !status) return null;
  const action = t(resumesAtOnce ? 'walk.guidance.resume' : 'walk.bar.open');

  async function open(): Promise<void> {
    router.navigate('/guidance');
    const interruption = useWalk.getState().walk?.interruption;
    if (resumesAtOnce && interruption && (await resumeInterruptedWalk()))
      showToast({ text: interruptionText(interruption) });
  }

  return (
    <Tappable
      aria-label={`${t(`walk.bar.${status}`)}, ${walkTitle(plan)}, ${action}`}
      style={styles.bar}
      onPress={open}
    >
      <Icon name="navigate" size={24} tone="surface" />
      <View style={styles.words}>
        <AppText variant="caption" tone="surface">
          {t(`walk.bar.${status}`)}
        </AppText>
        <AppText strong tone="surface" numberOfLines={1}>
          {walkTitle(plan)}
        </AppText>
      </View>
      <AppText strong tone="surface">
        {action}
      </AppText>
      <Icon name="chevron-forward" tone="surface" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.ink,
  },
  words: { flex: 1 },
});
