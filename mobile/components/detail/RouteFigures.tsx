import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceText, durationText, heightText } from '../../lib/i18n/units';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';

/** One row, to leave Download in view on a small phone. Large text wraps it. */
export function RouteFigures({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  const figures = [
    ['distance', t('route.distance'), distanceText(route.distanceM)],
    ['duration', t('route.duration'), durationText(route.durationMin)],
    ['gain', t('detail.up'), heightText(route.gainM)],
    ['loss', t('detail.down'), heightText(route.lossM)],
  ] as const;
  const { statedDurationMin } = route.practicalInfo;
  return (
    <View style={styles.row}>
      {figures.map(([name, caption, value]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`route.${name}`)}: ${value}`}
          style={styles.pill}
        >
          <AppText strong>{value}</AppText>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        </View>
      ))}
      {statedDurationMin !== undefined && (
        <AppText variant="small" tone="muted" style={styles.note}>
          {t('detail.statedTime', { duration: durationText(statedDurationMin) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  note: { width: '100%' },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.surface,
  },
});
