import { withToggled } from '@sentier/core/search/criteria';
import type { FilterOption } from '@sentier/core/search/filters';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countText } from '../../lib/i18n/units';
import { changeCriteria } from '../../lib/search/store';
import { optionText } from '../../lib/search/wording';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export function optionIcon(option: FilterOption): IconName | undefined {
  if (option.name === 'activity') return ACTIVITY_ICONS[option.value];
  return option.name === 'loop' ? 'sync' : undefined;
}

export const toggleOption = (option: FilterOption): void =>
  changeCriteria((criteria) => withToggled(criteria, option));

type Props = FilterOption & {
  selected: boolean;
  /** The routes that have this value and pass the other filters, once that is known. */
  count?: number;
};

export const OptionPill = memo(function OptionPill({ selected, count, ...option }: Props): ReactElement {
  const { t } = useTranslation();
  const label = optionText(option);
  return (
    <Pill
      role="checkbox"
      label={label}
      aria-label={count === undefined ? label : `${label}, ${t('search.routes', { count })}`}
      icon={optionIcon(option)}
      note={count === undefined ? undefined : countText(count)}
      selected={selected}
      dimmed={count === 0}
      onPress={() => toggleOption(option)}
    />
  );
});
