import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoFavorites } from '../../components/favorites/NoFavorites';
import { CatalogCard } from '../../components/route/CatalogCard';
import { ListPage } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { useFavoriteRoutes } from '../../lib/favorites/useFavoriteRoutes';
import { useRefetchOnFocus } from '../../lib/navigation/useRefetchOnFocus';
import { useOnline } from '../../lib/api/online';

export default function Favorites(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { routes, sync } = useFavoriteRoutes();
  useRefetchOnFocus(sync.refetch, sync.isEnabled);
  const mayHaveMore = online && sync.isEnabled && sync.data === undefined;
  return (
    <ListPage
      tab
      title={t('common.tabs.favorites')}
      data={routes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CatalogCard route={item} />}
      ListEmptyComponent={mayHaveMore ? <Pending query={sync} height={230} /> : <NoFavorites />}
    />
  );
}
