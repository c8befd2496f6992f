import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setFavorite } from '../../lib/favorites/changes';
import { useFavoriteRoutes } from '../../lib/favorites/useFavoriteRoutes';
import { selectionFeedback } from '../../lib/haptics';
import { withAccount } from '../../lib/session/withAccount';
import { RoundButton } from '../ui/RoundButton';

export function Heart({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const isFavorite = useFavoriteRoutes(route.id).routes.some(({ id }) => id === route.id);
  return (
    <RoundButton
      floating
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'action' : 'ink'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={() => {
        selectionFeedback();
        withAccount((user) => setFavorite(user.id, route, !isFavorite));
      }}
    />
  );
}
