import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyRoutes } from '../../lib/drafts/myRoutes';
import { useDraftList } from '../../lib/drafts/store';
import { space } from '../../lib/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Heading } from '../ui/Heading';
import { Menu } from '../ui/Menu';
import { ListPage } from '../ui/Page';
import { PagesFooter } from '../ui/PagesFooter';
import { Pending } from '../ui/Pending';
import { DraftRow } from './DraftRow';
import { VersionCard } from './VersionCard';

export function MyRoutes({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const draftList = useDraftList(userId);
  const routes = useMyRoutes(userId);
  const drafts = draftList.data ?? [];
  const isEmpty = draftList.data?.length === 0 && routes.items?.length === 0;

  const header = drafts.length > 0 && (
    <View style={styles.header}>
      <Menu title={t('create.mine.drafts')}>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Menu>
      {routes.items?.length ? (
        <Heading variant="overline" tone="muted">
          {t('create.mine.submitted')}
        </Heading>
      ) : null}
    </View>
  );
  return (
    <ListPage
      title={t('create.mine.title')}
      footer={<Button icon="add" label={t('create.title')} onPress={() => router.navigate('/create')} />}
      data={routes.items}
      keyExtractor={(version) => version.versionId}
      renderItem={({ item }) => (
        <VersionCard version={item} onPress={() => router.navigate(`/my-routes/${item.id}`)} />
      )}
      onEndReached={routes.loadMore}
      ListHeaderComponent={draftList.error ? <Pending query={draftList} /> : header || null}
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState icon="map-outline" title={t('create.mine.empty')} hint={t('create.mine.emptyHint')} />
        ) : null
      }
      ListFooterComponent={<PagesFooter pages={routes} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
});
