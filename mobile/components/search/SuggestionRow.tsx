import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChosenPlace } from '../../lib/search/store';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { IconBubble, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface Props extends Pick<ChosenPlace, 'name' | 'detail' | 'approximate'> {
  icon: IconName;
  onPress(): void;
}

export function SuggestionRow({ icon, name, detail, approximate, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const notes = [detail, approximate && t('search.place.approximate')].filter(
    (note) => typeof note === 'string',
  );
  return (
    <Tappable aria-label={[name, ...notes].join(', ')} style={styles.row} onPress={() => onPress()}>
      <IconBubble name={icon} size={36} />
      <View style={styles.words}>
        <AppText strong>{name}</AppText>
        {notes.map((note) => (
          <AppText key={note} variant={note === detail ? 'small' : 'caption'} tone="muted">
            {note}
          </AppText>
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
