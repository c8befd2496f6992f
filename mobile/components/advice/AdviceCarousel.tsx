import { getArticleCover, type ArticleCard } from '@sentier/core/api/advice';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useArticleCards } from '../../lib/advice/articles';
import { urlOf } from '../../lib/api/urlOf';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

function AdviceCard({ id, title, hasCover }: ArticleCard): ReactElement {
  return (
    <Tappable role="link" aria-label={title} style={styles.card} onPress={() => router.push(`/advice/${id}`)}>
      <View aria-hidden style={styles.cover}>
        <Icon name="book-outline" size={32} tone="action" />
        {hasCover && (
          <Image
            source={urlOf(getArticleCover, { id })}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <AppText variant="small" strong numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

/** A row of article cards that runs to the edges of a padded list. */
export function AdviceCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const articles = useArticleCards();
  if (articles.length === 0) return null;
  return (
    <View style={styles.section}>
      <Heading>{t('advice.title')}</Heading>
      <FlatList
        horizontal
        data={articles}
        renderItem={({ item }) => <AdviceCard {...item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingVertical: space.sm },
  bleed: { marginHorizontal: -space.md },
  row: { gap: 12, paddingHorizontal: space.md },
  card: {
    flexGrow: 1,
    width: 200,
    borderRadius: corner.card,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  cover: { height: 106, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.actionTint },
  title: { margin: 12 },
});
