import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../lib/navigation/goBack';
import { palette, space, TOUCH_PT } from '../../lib/theme';
import { Heart } from '../favorites/Heart';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

/** Below the status bar. */
export const DETAIL_BAR_PT = TOUCH_PT + 2 * space.sm;

/** Back and the heart. They float on the hero, and get a solid ground before any text passes under them. */
export function DetailBar({ route, isSolid }: { route: RouteSummary; isSolid: boolean }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.sm }, isSolid && styles.solid]}>
      <RoundButton floating={!isSolid} icon="chevron-back" label={t('common.back')} onPress={goBack} />
      {isSolid && (
        <AppText aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
          {route.title}
        </AppText>
      )}
      <Heart route={route} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  solid: {
    pointerEvents: 'auto',
    backgroundColor: palette.canvas,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.line,
  },
  title: { flex: 1 },
});
