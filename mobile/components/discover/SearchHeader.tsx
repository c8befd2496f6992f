import { chosenOptions } from '@sentier/core/search/criteria';
import { DEFAULT_RADIUS_KM } from '@sentier/core/search/radius';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SearchState } from '../../lib/search/store';
import type { Origin } from '../../lib/search/useOrigin';
import { corner, palette, space } from '../../lib/theme';
import { PlaceBar } from '../search/PlaceBar';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { RoundButton } from '../ui/RoundButton';
import { FilterPills } from './FilterPills';

/** On a shorter screen the title is left to screen readers, so that the first card is in view. */
const TITLE_FROM_HEIGHT_PT = 760;

interface Props {
  search: SearchState;
  origin: Origin;
}

/** The top of Home: the place, the way to the filters, and their pills. */
export function SearchHeader({ search: { place, criteria }, origin: { device } }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const count = chosenOptions(criteria).length + Number(criteria.radiusKm !== DEFAULT_RADIUS_KM);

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
      <FilterPills criteria={criteria} />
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
});
