import type { FoundRoute } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import type { Criteria } from '@sentier/core/search/criteria';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRoutesAtPin } from '../../lib/search/requests';
import type { Origin } from '../../lib/search/useOrigin';
import { useResults } from '../../lib/search/useResults';
import { space } from '../../lib/theme';
import { AdviceShelf } from '../advice/AdviceShelf';
import { Heart } from '../favorites/Heart';
import { RouteCard } from '../route/RouteCard';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { Pending } from '../ui/Pending';
import { NoResults } from './NoResults';

/** The list may have no end, so the advice comes after this many cards. */
const ADVICE_AFTER = 3;
const CARD_HEIGHT_PT = 240;

const FoundCard = memo(function FoundCard({ route }: { route: FoundRoute }): ReactElement {
  return <RouteCard route={route} awayM={route.awayM} corner={<Heart route={route} />} />;
});

interface Props {
  centre: Position;
  criteria: Criteria;
  device: Origin['device'];
}

/** The map and the cards of one search. A tap on a pin narrows the cards to the routes that start there. */
export function ResultList({ centre, criteria }: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<FoundRoute>>(null);
  const { pages, routes, total, census } = useResults(centre, criteria);
  const [pin] = useState<Position | null>(null);
  const atPin = useRoutesAtPin(pin, centre, criteria);
  const shown = pin ? (atPin.data ?? []) : routes;
  const hasAdviceWithin = !pin && shown.length > ADVICE_AFTER;

  const header = (
    <View style={styles.stack}>
      {total !== 0 && (
        <View style={styles.count}>
          <Heading aria-live="polite">
            {total === undefined ? ' ' : t('search.routes', { count: total })}
          </Heading>
          <AppText variant="small" tone="muted">
            {t('search.home.order', { km: criteria.radiusKm })}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={shown}
      renderItem={({ item, index }) => (
        <View style={styles.stack}>
          <FoundCard route={item} />
          {hasAdviceWithin && index === ADVICE_AFTER - 1 && <AdviceShelf />}
        </View>
      )}
      onEndReached={() => !pin && pages.hasNextPage && !pages.isFetching && pages.fetchNextPage()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        total === 0 && census ? (
          <NoResults centre={centre} criteria={criteria} census={census} />
        ) : (
          <Pending query={pages} height={CARD_HEIGHT_PT} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
  stack: { gap: space.md },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
