import { chosenOptions, differsFromDefault, withToggled, type Criteria } from '@sentier/core/search/criteria';
import { isChosen, optionsOf, type FilterName, type FilterOption } from '@sentier/core/search/filters';
import { DEFAULT_RADIUS_KM } from '@sentier/core/search/radius';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { changeCriteria, resetCriteria, toggleOption } from '../../lib/search/store';
import { optionText } from '../../lib/search/wording';
import { space } from '../../lib/theme';
import { ACTIVITY_ICONS, SHAPE_ICONS } from '../route/RouteTags';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';

const LOOP: FilterOption = { name: 'shape', value: 'loop' };
/** The filters that most people want, one tap away. */
const SHORTCUTS: FilterOption[] = [LOOP, { name: 'difficulty', value: 'easy' }, ...optionsOf('activity')];

const ICONS: Partial<Record<FilterName, IconName>> = {
  length: 'swap-horizontal',
  duration: 'time-outline',
  gain: 'trending-up',
};

function iconOf(option: FilterOption): IconName | undefined {
  if (option.name === 'activity') return ACTIVITY_ICONS[option.value];
  return option.name === 'shape' ? SHAPE_ICONS[option.value] : ICONS[option.name];
}

const keyOf = ({ name, value }: FilterOption): string => `${name} ${value}`;

/**
 * The active filters, then the shortcuts. A pill that is turned off keeps its place until the screen is left, so the row
 * never moves under the finger and a second tap undoes the first.
 */
export function FilterPills({ criteria }: { criteria: Criteria }): ReactElement {
  const { t } = useTranslation();
  const [turnedOff, setTurnedOff] = useState<{ options: FilterOption[]; radiusKm?: number }>({ options: [] });
  useFocusEffect(useCallback(() => () => setTurnedOff({ options: [] }), []));

  const offered = turnedOff.options.reduce(
    (all, one) => (isChosen(all, one) ? all : withToggled(all, one)),
    criteria,
  );
  const others = chosenOptions(offered).filter(
    (one) => !SHORTCUTS.some((other) => keyOf(other) === keyOf(one)),
  );
  const hasOwnRadius = criteria.radiusKm !== DEFAULT_RADIUS_KM;
  const radiusKm = hasOwnRadius ? criteria.radiusKm : turnedOff.radiusKm;
  const hasOtherShape = criteria.shape.some((shape) => shape !== 'loop');

  const pill = (label: string, selected: boolean) => ({
    label,
    selected,
    trailingIcon: selected ? ('close' as const) : undefined,
    'aria-label': selected ? t('search.remove', { filter: label }) : label,
  });

  return (
    <ScrollView
      testID="filter-pills"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {radiusKm && (
        <Pill
          {...pill(t('search.radius.within', { km: radiusKm }), hasOwnRadius)}
          onPress={() => {
            setTurnedOff({ ...turnedOff, radiusKm });
            changeCriteria((now) => ({ ...now, radiusKm: hasOwnRadius ? DEFAULT_RADIUS_KM : radiusKm }));
          }}
        />
      )}
      {[...others, ...SHORTCUTS].map((option) => (
        <Pill
          key={keyOf(option)}
          {...pill(
            option === LOOP && !hasOtherShape ? t('search.names.loop') : optionText(option),
            isChosen(criteria, option),
          )}
          icon={iconOf(option)}
          onPress={() => {
            setTurnedOff({ ...turnedOff, options: [...turnedOff.options, option] });
            toggleOption(option);
          }}
        />
      ))}
      {differsFromDefault(criteria) && (
        <Pill
          label={t('search.reset')}
          onPress={() => {
            setTurnedOff({ options: others, radiusKm });
            resetCriteria();
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.md },
});
