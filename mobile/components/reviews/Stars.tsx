import { MAX_STARS } from '@sentier/core/api/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectionFeedback } from '../../lib/haptics';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

const COUNTS = Array.from({ length: MAX_STARS }, (_, i) => i + 1);

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('reviews.stars', { count: value })} style={styles.row}>
      {COUNTS.map((count) => (
        <Icon key={count} name={count <= value ? 'star' : 'star-outline'} size={16} tone="action" />
      ))}
    </View>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange(stars: number): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reviews.fields.stars')} style={styles.row}>
      {COUNTS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('reviews.stars', { count })}
          onPress={() => {
            selectionFeedback();
            onChange(count);
          }}
          style={styles.choice}
        >
          <Icon name={count <= value ? 'star' : 'star-outline'} size={36} tone="action" />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  choice: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
