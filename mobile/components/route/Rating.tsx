import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countText, decimalText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function Rating({
  ratingAvg,
  ratingCount,
}: Pick<RouteSummary, 'ratingAvg' | 'ratingCount'>): ReactElement | null {
  const { t } = useTranslation();
  if (ratingCount === 0) return null;
  const stars = decimalText(ratingAvg);
  return (
    <View
      accessible
      role="img"
      aria-label={t('route.rating', { stars, count: ratingCount })}
      style={styles.row}
    >
      <Icon name="star" size={14} tone="action" />
      <AppText variant="small">{`${stars} (${countText(ratingCount)})`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
