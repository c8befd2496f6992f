import type { FilterOption } from '@sentier/core/search/filters';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toggleOption } from '../../lib/search/store';
import { optionText } from '../../lib/search/wording';
import { space } from '../../lib/theme';
import { Pill } from '../ui/Pill';

type Props = FilterOption & {
  selected: boolean;
  /** The routes that have this value and pass the other filters, once that is known. */
  count?: number;
};

export const OptionPill = memo(function OptionPill({ selected, count, ...option }: Props): ReactElement {
  const { t } = useTranslation();
  const routes = count === undefined ? undefined : t('search.routes', { count });
  return (
    <Pill
      role="checkbox"
      label={optionText(option, 'shortBand')}
      aria-label={routes ? `${optionText(option)}, ${routes}` : optionText(option)}
      note={routes}
      selected={selected}
      dimmed={count === 0}
      style={styles.pill}
      onPress={() => toggleOption(option)}
    />
  );
});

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
