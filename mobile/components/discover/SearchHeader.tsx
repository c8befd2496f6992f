import { chosenOptions } from '@sentier/core/search/criteria';
import { optionsOf, type FilterName, type FilterOption } from '@sentier/core/search/filters';
import { DEFAULT_RADIUS_KM } from '@sentier/core/search/radius';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../lib/api/online';
import { changeCriteria, resetCriteria, toggleOption, type SearchState } from '../../lib/search/store';
import type { Origin } from '../../lib/search/useOrigin';
import { optionText } from '../../lib/search/wording';
import { corner, palette, space } from '../../lib/theme';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { PlaceBar } from '../search/PlaceBar';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';

/** The filters that most people want, one tap away. */
const SHORTCUTS: FilterOption[] = [
  ...optionsOf('activity'),
  { name: 'difficulty', value: 'easy' },
  ...optionsOf('loop'),
];

const ICONS: Partial<Record<FilterName, IconName>> = {
  loop: 'sync',
  length: 'swap-horizontal',
  duration: 'time-outline',
  gain: 'trending-up',
};
/** On a shorter screen the title is left to screen readers, so that the first card is in view. */
const TITLE_FROM_HEIGHT_PT = 760;

const optionIcon = (option: FilterOption): IconName | undefined =>
  option.name === 'activity' ? ACTIVITY_ICONS[option.value] : ICONS[option.name];

interface Props {
  search: SearchState;
  origin: Origin;
}

/** The top of Home: the place, the way to the filters, and the active ones as removable pills. */
export function SearchHeader({
  search: { place, criteria },
  origin: { centre, device },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const hasPills = useOnline() && centre !== null;
  const chosen = chosenOptions(criteria);
  const hasOwnRadius = criteria.radiusKm !== DEFAULT_RADIUS_KM;
  const count = chosen.length + Number(hasOwnRadius);

  const removable = (label: string, icon: IconName | undefined, remove: () => void): ReactElement => (
    <Pill
      key={label}
      selected
      label={label}
      icon={icon}
      trailingIcon="close"
      aria-label={t('search.remove', { filter: label })}
      onPress={remove}
    />
  );

  return (
    <View style={[styles.header, { paddingTop: top + space.sm }]}>
      <Heading level={1} style={height >= TITLE_FROM_HEIGHT_PT ? styles.title : styles.unseen}>
        {t('common.tabs.discover')}
      </Heading>
      <View style={styles.row}>
        <View style={styles.fill}>
          <PlaceBar place={place} device={device} onPress={() => router.push('/search?only=place')} />
        </View>
        <View>
          <RoundButton
            icon="options-outline"
            label={count ? t('search.filtersActive', { count }) : t('search.filters')}
            style={styles.filters}
            onPress={() => router.push('/search')}
          />
          {count > 0 && (
            <AppText aria-hidden variant="caption" strong centred tone="surface" style={styles.badge}>
              {count}
            </AppText>
          )}
        </View>
      </View>
      {hasPills && (
        <ScrollView
          key={count}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.pills}
        >
          {count > 0 && <Pill label={t('search.reset')} onPress={resetCriteria} />}
          {hasOwnRadius &&
            removable(t('search.radius.within', { km: criteria.radiusKm }), undefined, () =>
              changeCriteria((now) => ({ ...now, radiusKm: DEFAULT_RADIUS_KM })),
            )}
          {chosen.map((option) =>
            removable(optionText(option), optionIcon(option), () => toggleOption(option)),
          )}
          {SHORTCUTS.filter(({ name }) => criteria[name].length === 0).map((option) => (
            <Pill
              key={option.value}
              label={optionText(option)}
              icon={optionIcon(option)}
              onPress={() => toggleOption(option)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  fill: { flex: 1 },
  filters: { width: 52, height: 52, borderWidth: 1, borderColor: palette.line },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    padding: 2,
    borderRadius: corner.round,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: palette.action,
  },
  title: { paddingTop: space.sm, paddingHorizontal: space.md },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  pills: { gap: space.sm, paddingHorizontal: space.md },
});
