import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Pages } from '../../lib/api/usePages';
import { space } from '../../lib/theme';
import { EmptyState } from '../ui/EmptyState';
import { PagesFooter } from '../ui/PagesFooter';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  pages: Pages<Item>;
}

export function QueueList<Item extends { id: string }>({ pages, ...list }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      data={pages.items}
      onEndReached={pages.loadMore}
      ListEmptyComponent={
        pages.items ? <EmptyState icon="checkmark-done" title={t('moderation.empty')} /> : null
      }
      ListFooterComponent={<PagesFooter pages={pages} />}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
});
