import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteCard } from '../../components/discover/FavoriteCard';
import { NoFavorites } from '../../components/favorites/NoFavorites';
import { ListPage } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { useFavoriteRoutes } from '../../lib/favorites/useFavoriteRoutes';
import { useFavoriteRows } from '../../lib/favorites/useFavoriteRows';
import { useRefetchOnFocus } from '../../lib/navigation/useRefetchOnFocus';
import { useOnline } from '../../lib/api/online';

export default function Favorites(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { routes, sync } = useFavoriteRoutes();
  const rows = useFavoriteRows(routes);
  useRefetchOnFocus(sync.refetch, sync.isEnabled);
  const mayHaveMore = online && sync.isEnabled && sync.data === undefined;
  return (
    <ListPage
      tab
      title={t('common.tabs.favorites')}
      data={rows}
      keyExtractor={({ route }) => route.id}
      renderItem={({ item }) => <FavoriteCard {...item} />}
      ListFooterComponent={
        routes.length > 0 ? null : mayHaveMore ? <Pending query={sync} height={230} /> : <NoFavorites />
      }
    />
  );
}
