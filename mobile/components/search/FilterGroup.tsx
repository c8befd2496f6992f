import { isChosen, optionsOf, type Choices, type FilterName } from '@sentier/core/search/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { Heading } from '../ui/Heading';
import { OptionPill } from './OptionPill';

interface Props {
  name: FilterName;
  choices: Choices;
  /** One for each value. */
  counts?: number[];
}

export function FilterGroup({ name, choices, counts }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(name === 'loop' ? 'search.shape' : `search.names.${name}`);
  const options = optionsOf(name);
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Heading>{title}</Heading>
      <View style={styles.grid}>
        {options.map((option, i) => (
          // Fixed columns: a count that changes width must not move the next option from under the finger.
          <View key={option.value} style={styles.cell}>
            <OptionPill {...option} selected={isChosen(choices, option)} count={counts?.[i]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '50%', padding: space.xs },
});
