import { isChosen, optionsOf, type Choices, type FilterName } from '@sentier/core/search/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../lib/theme';
import { Heading } from '../ui/Heading';
import { OptionPill } from './OptionPill';

const LARGE_TEXT_SCALE = 1.2;

interface Props {
  name: FilterName;
  choices: Choices;
  /** One for each value. */
  counts?: number[];
}

export function FilterGroup({ name, choices, counts }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`search.names.${name}`);
  const options = optionsOf(name);
  // Fixed columns: a count that changes width must not move the next option from under the finger.
  const columns = Math.min(options.length, useWindowDimensions().fontScale > LARGE_TEXT_SCALE ? 2 : 3);
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Heading>{title}</Heading>
      <View style={styles.grid}>
        {options.map((option, i) => (
          <View key={option.value} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
            <OptionPill {...option} selected={isChosen(choices, option)} count={counts?.[i]} />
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
