import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setFavorite } from '../../lib/favorites/changes';
import type { FavoriteRow } from '../../lib/favorites/useFavoriteRows';
import { withAccount } from '../../lib/session/withAccount';
import { corner, palette, space } from '../../lib/theme';
import { CatalogCard } from '../route/CatalogCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** A removed favorite leaves a gap of its own size, so that a second tap cannot land on the next one's heart. */
export function FavoriteCard({ route, isRemoved }: FavoriteRow): ReactElement {
  const { t } = useTranslation();
  const [heightPt, setHeightPt] = useState(0);
  if (!isRemoved) {
    return (
      <View key="card" onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}>
        <CatalogCard route={route} />
      </View>
    );
  }
  return (
    <View role="status" style={[styles.gap, { minHeight: heightPt }]}>
      <AppText tone="muted" centred>
        {t('favorites.removed', { title: route.title })}
      </AppText>
      <Button
        kind="plain"
        icon="arrow-undo"
        label={t('favorites.undo')}
        onPress={() => withAccount((user) => setFavorite(user.id, route, true))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.edge,
  },
});
