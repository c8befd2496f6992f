import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDownloads } from '../../lib/downloads/store';
import { space } from '../../lib/theme';
import { AdviceCarousel } from '../advice/AdviceCarousel';
import { CatalogCard } from '../route/CatalogCard';
import { Heading } from '../ui/Heading';

/** Home when there is no search to show: why not, then every downloaded route, whatever the place and the filters. */
export function DownloadedRoutes({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const downloads = useDownloads();
  return (
    <FlatList
      tabIndex={0}
      data={downloads}
      keyExtractor={({ summary }) => summary.id}
      renderItem={({ item }) => <CatalogCard route={item.summary} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {downloads.length > 0 && <Heading>{t('search.home.downloads')}</Heading>}
        </View>
      }
      ListFooterComponent={<AdviceCarousel />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md, paddingTop: 0 },
  header: { gap: space.md },
});
