import { optionsOf, type FilterName } from '@sentier/core/search/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../lib/theme';
import { Heading } from '../ui/Heading';
import { OptionPill } from './OptionPill';

/** What the longest label needs at the usual text size. */
const MIN_COLUMN_PT = 104;
const MAX_COLUMNS = 3;

export function FilterGroup({ name }: { name: FilterName }): ReactElement {
  const { t } = useTranslation();
  const title = t(`search.names.${name}`);
  const options = optionsOf(name);
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor((width - space.lg) / (MIN_COLUMN_PT * fontScale));
  // Fixed columns: a count that changes width must not move the next option from under the finger.
  const columns = Math.max(1, Math.min(options.length, MAX_COLUMNS, fitting));
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Heading>{title}</Heading>
      <View style={styles.grid}>
        {options.map((option, i) => (
          <View key={option.value} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
            <OptionPill option={option} index={i} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs, marginTop: 0 },
  cell: { padding: space.xs },
});
