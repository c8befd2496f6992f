import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChosenPlace } from '../../lib/search/store';
import type { Origin } from '../../lib/search/useOrigin';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** The bar never scrolls away, so larger text would cut the name short and crowd the list out. */
const MAX_TEXT_SCALE = 1.4;

interface Props {
  place: ChosenPlace | null;
  device: Origin['device'];
  onPress(): void;
}

/** Says where the search is centred, and opens place search. */
export function PlaceBar({ place, device, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isNearMe = device.status === 'found' || device.status === 'locating';
  const name = place?.name ?? (isNearMe ? t('search.place.nearMe') : null);
  const detail = place?.approximate ? t('search.place.approximate') : place?.detail;
  return (
    <Tappable testID="place-bar" style={styles.bar} onPress={() => onPress()}>
      <Icon name="search" tone="action" />
      <View style={styles.words}>
        <AppText strong numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {name ?? t('search.place.ask')}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {detail ?? t('search.place.prompt')}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  words: { flex: 1 },
});
