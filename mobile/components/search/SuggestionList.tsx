import type { PlaceKind, SuggestedPlace, SuggestedRoute } from '@sentier/core/api/places';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChosenPlace } from '../../lib/search/store';
import type { Suggestions } from '../../lib/search/useSuggestions';
import { routeDetailText, toChosenPlace } from '../../lib/search/wording';
import { space } from '../../lib/theme';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Menu } from '../ui/Menu';
import { Pending } from '../ui/Pending';
import { SuggestionRow } from './SuggestionRow';

/** So that the first route shows above the keyboard. */
const PLACES_BEFORE_ROUTES = 2;

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  commune: 'location-outline',
  village: 'location-outline',
  summit: 'triangle-outline',
  pass: 'flag-outline',
  lake: 'water-outline',
  hut: 'home-outline',
};

export const openRoute = ({ id }: SuggestedRoute): void => router.push(`/route/${id}`);

function RouteRows({ title, routes }: { title: string; routes: SuggestedRoute[] }): ReactElement | null {
  if (routes.length === 0) return null;
  return (
    <Menu title={title}>
      {routes.map((route) => (
        <SuggestionRow
          key={route.id}
          icon={ACTIVITY_ICONS[route.activity]}
          name={route.title}
          detail={routeDetailText(route)}
          onPress={() => openRoute(route)}
        />
      ))}
    </Menu>
  );
}

interface Props {
  suggestions: Suggestions;
  onPlace(place: ChosenPlace): void;
}

/** Places, then routes. Those of an earlier text are faded until the new ones come. */
export function SuggestionList({ suggestions, onPlace }: Props): ReactElement {
  const { t } = useTranslation();
  const { query, places, routes, stored, isStale } = suggestions;
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && routes.length > 0 && places.length > PLACES_BEFORE_ROUTES + 1;
  const hasAny = places.length + routes.length > 0;

  const placeRow = (place: SuggestedPlace, i: number): ReactElement => {
    const chosen = toChosenPlace(place);
    return (
      <SuggestionRow key={i} {...chosen} icon={PLACE_ICONS[place.kind]} onPress={() => onPlace(chosen)} />
    );
  };

  return (
    <>
      <RouteRows title={t('search.home.downloads')} routes={stored} />
      {hasAny ? (
        <View testID="suggestions" aria-busy={isStale} style={[styles.list, isStale && styles.stale]}>
          {places.length > 0 && (
            <Menu>
              {(isCut ? places.slice(0, PLACES_BEFORE_ROUTES) : places).map(placeRow)}
              {isCut && (
                <Button kind="quiet" label={t('search.place.more')} onPress={() => setShowsAll(true)} />
              )}
            </Menu>
          )}
          <RouteRows title={t('search.place.routes')} routes={routes} />
          <AppText variant="caption" tone="muted" centred>
            {t('search.place.credit')}
          </AppText>
        </View>
      ) : !query.data || isStale ? (
        <Pending query={query} blocks={3} height={56} />
      ) : (
        stored.length === 0 && (
          <EmptyState
            icon="search-outline"
            title={t('search.place.none')}
            hint={t('search.place.noneHint')}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  stale: { opacity: 0.4 },
});
