import { isChosen, type FilterOption } from '@sentier/core/search/filters';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../../lib/i18n';
import { useLiveCounts } from '../../lib/search/liveCounts';
import { toggleOption } from '../../lib/search/store';
import { optionText } from '../../lib/search/wording';
import { space } from '../../lib/theme';
import { Pill } from '../ui/Pill';

interface Props {
  option: FilterOption;
  selected: boolean;
  /** The routes that have this value and pass the other filters, once that is known. */
  count?: number;
}

const CountedPill = memo(function CountedPill({ option, selected, count }: Props): ReactElement {
  const [label, fullLabel] = useMemo(() => [optionText(option, 'shortBand'), optionText(option)], [option]);
  const routes = count === undefined ? undefined : i18n.t('search.routes', { count });
  return (
    <Pill
      role="checkbox"
      label={label}
      aria-label={routes ? `${fullLabel}, ${routes}` : fullLabel}
      note={routes}
      selected={selected}
      dimmed={count === 0}
      style={styles.pill}
      onPress={() => toggleOption(option)}
    />
  );
});

/** One value of a filter, with its live count. `index` is its place among the filter's values. */
export function OptionPill({ option, index }: { option: FilterOption; index: number }): ReactElement {
  const { criteria, counts } = useLiveCounts();
  return (
    <CountedPill
      option={option}
      selected={isChosen(criteria, option)}
      count={counts?.options[option.name][index]}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderRadius: 26,
  },
});
