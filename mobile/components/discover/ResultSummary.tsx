import type { Sort } from '@sentier/core/search/sort';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { SortControl } from './SortControl';

interface CountProps {
  total: number;
  radiusKm: number;
  sort: Sort;
  isSample: boolean;
}

export function ResultCount({ total, radiusKm, sort, isSample }: CountProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.count}>
        <View>
          <Heading aria-live="polite">{t('search.routes', { count: total })}</Heading>
          <AppText variant="caption" tone="muted">
            {t('search.home.order', { km: radiusKm })}
          </AppText>
        </View>
        <SortControl sort={sort} />
      </View>
      {isSample && (
        <View style={styles.sample}>
          <Icon name="flask-outline" size={16} tone="action" />
          <AppText variant="caption" strong tone="action" style={styles.fill}>
            {t('search.home.sample')}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Heads the cards of a pin that was tapped. */
export function PinCount({ count, onShowAll }: { count?: number; onShowAll(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pin}>
      <Heading aria-live="polite" style={styles.fill}>
        {count === undefined ? t('common.loading') : t('search.home.startingHere', { count })}
      </Heading>
      <Button kind="quiet" label={t('search.home.showAll')} onPress={() => onShowAll()} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, marginTop: -space.xs },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  sample: { flexDirection: 'row', gap: space.xs },
  pin: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm, marginRight: -space.md },
  fill: { flex: 1 },
});
