import type { FoundRoute } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import type { Criteria } from '@sentier/core/search/criteria';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LivePosition } from '../../lib/map/types';
import { useRoutesAtPin } from '../../lib/search/requests';
import type { Results } from '../../lib/search/useResults';
import { space } from '../../lib/theme';
import { AdviceCarousel } from '../advice/AdviceCarousel';
import { CatalogCard } from '../route/CatalogCard';
import { Pending } from '../ui/Pending';
import { NoResults } from './NoResults';
import { ResultMap } from './ResultMap';
import { PinCount, ResultCount } from './ResultSummary';

/** The list may have no end in sight, so the advice comes after this many cards. */
const ADVICE_AFTER = 3;
const CARD_HEIGHT_PT = 240;
const SUMMARY_HEIGHT_PT = 56;
const LEAST_MAP_PT = 160;
const MAP_SHARE = { small: 0.27, large: 0.62 };

interface Props {
  centre: Position;
  criteria: Criteria;
  results: Results;
  position: LivePosition | null;
  /** Changes when the walker asks for something else, but not when the device moves. */
  searchKey: string;
}

/** The map and the cards of a search. A tap on a pin narrows the cards to the routes that start there. */
export function ResultList({ centre, criteria, results, position, searchKey }: Props): ReactElement {
  const { pages, routes, total, pins, facetCounts } = results;
  const list = useRef<FlatList<FoundRoute>>(null);
  const [listHeightPt, setListHeightPt] = useState(0);
  const [isLarge, setLarge] = useState(false);
  const mapHeightPt = Math.round(useWindowDimensions().height * MAP_SHARE[isLarge ? 'large' : 'small']);

  const [tapped, setTapped] = useState<{ pin: Position | null; searchKey: string } | null>(null);
  if (tapped && tapped.searchKey !== searchKey) setTapped(null);
  const pin = tapped?.searchKey === searchKey ? tapped.pin : null;
  const onPin = useCallback((at: Position | null) => setTapped({ pin: at, searchKey }), [searchKey]);
  const atPin = useRoutesAtPin(pin, centre, criteria);
  const shown = pin ? (atPin.data ?? []) : routes;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);
  // The list scrolls just enough to show a pin's first card, and always leaves some map.
  const overflowPt = mapHeightPt + SUMMARY_HEIGHT_PT + CARD_HEIGHT_PT - listHeightPt;
  const coveredPt = atPin.data ? Math.max(0, Math.min(overflowPt, mapHeightPt - LEAST_MAP_PT)) : 0;
  useEffect(() => {
    if (coveredPt > 0) list.current?.scrollToOffset({ offset: coveredPt });
  }, [atPin.data, coveredPt]);

  const map = (
    <ResultMap
      {...{ centre, pins, position, coveredPt, isLarge, onPin }}
      hasPin={pin !== null}
      radiusKm={criteria.radiusKm}
      picked={atPin.data}
      heightPt={mapHeightPt}
      onResize={() => setLarge(!isLarge)}
    />
  );
  const isEmpty = total === 0 && !pin;
  const header = (
    <View style={styles.stack}>
      {/* Above the map, so that the ways out are in view on a small phone. */}
      {isEmpty && facetCounts.data && (
        <NoResults centre={centre} criteria={criteria} facetCounts={facetCounts.data} />
      )}
      {isEmpty && !facetCounts.data && <Pending query={facetCounts} blocks={1} />}
      {facetCounts.data?.length !== 0 && map}
      {pin ? (
        <PinCount count={atPin.data?.length} onShowAll={() => onPin(null)} />
      ) : total ? (
        <ResultCount
          total={total}
          radiusKm={criteria.radiusKm}
          isSample={routes.some((route) => route.isSample)}
        />
      ) : null}
    </View>
  );
  const isLoading = pin ? !atPin.data : !isEmpty && (!pages.data || pages.hasNextPage);

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={shown}
      renderItem={({ item, index }) => (
        <View style={styles.stack}>
          <CatalogCard route={item} awayM={item.awayM} />
          {index === ADVICE_AFTER - 1 && !pin && <AdviceCarousel />}
        </View>
      )}
      initialNumToRender={4}
      // On Android a clipped map would be torn down each time that it scrolls out of view.
      removeClippedSubviews={false}
      onEndReachedThreshold={3}
      onEndReached={() => {
        if (!pin && pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage();
      }}
      onLayout={({ nativeEvent }) => setListHeightPt(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        isLoading ? (
          <Pending
            query={pin ? atPin : { error: pages.error, refetch: pages.fetchNextPage }}
            blocks={1}
            height={CARD_HEIGHT_PT}
          />
        ) : !pin && shown.length < ADVICE_AFTER ? (
          <AdviceCarousel />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.xs },
  // Padding on each row, because the list does not count its container's gap when it replaces rows with blank space.
  stack: { gap: 12, paddingBottom: 12 },
});
