import type { LeftOut } from '@sentier/core/activity/leftOut';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceText, durationText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

const ICONS: Record<LeftOut['reason'], IconName> = {
  vehicle: 'car-outline',
  lift: 'trending-up-outline',
  no_signal: 'cellular-outline',
  gps_jump: 'locate-outline',
};

/** What the figures do not count, and why. */
export function LeftOutCard({ leftOut }: { leftOut: LeftOut[] }): ReactElement | null {
  const { t } = useTranslation();
  if (leftOut.length === 0) return null;
  return (
    <Card title={t('activities.leftOut.title')}>
      {leftOut.map(({ reason, sec, distanceM }) => (
        <View key={reason} style={styles.row}>
          <Icon name={ICONS[reason]} tone="muted" />
          <AppText variant="small" style={styles.words}>
            {t(`activities.leftOut.${reason}`, {
              distance: distanceText(distanceM),
              duration: durationText(Math.max(1, sec / 60)),
            })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
