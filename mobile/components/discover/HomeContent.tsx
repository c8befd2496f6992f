import type { FoundRoute } from '@sentier/core/api/search';
import { RADIUS_STEP_KM } from '@sentier/core/search/radius';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOnline } from '../../lib/api/online';
import type { SearchState } from '../../lib/search/store';
import { useDownloadsOnHome } from '../../lib/search/useDownloadsOnHome';
import { useHomeMap } from '../../lib/search/useHomeMap';
import { releaseAnchor, type Origin } from '../../lib/search/useOrigin';
import { useResults } from '../../lib/search/useResults';
import { space } from '../../lib/theme';
import { AdviceCarousel } from '../advice/AdviceCarousel';
import { CatalogCard } from '../route/CatalogCard';
import { Pending } from '../ui/Pending';
import { HomeNotice } from './HomeNotice';
import { NoPosition } from './NoPosition';
import { ResultsHeader } from './ResultsHeader';

/** The list may have no end in sight, so the advice comes after this many cards. */
const ADVICE_AFTER = 3;
const CARD_HEIGHT_PT = 240;
const SUMMARY_HEIGHT_PT = 56;
const LEAST_MAP_PT = 160;
/** A list that is scrolled further than this is being read. */
const READING_FROM_PT = 24;
/** A list that nobody is using follows the device after a move of this length: it is plainly of somewhere else. */
const FOLLOW_FROM_M = RADIUS_STEP_KM * 1000;

/**
 * One list for all of Home, so that nothing that happens to the network or the device replaces it. What changes behind a
 * list that is in use is offered in the notice below it.
 */
export function HomeContent({ search, origin }: { search: SearchState; origin: Origin }): ReactElement {
  const { centre, device, movedM } = origin;
  const list = useRef<FlatList<FoundRoute>>(null);
  const [listHeightPt, setListHeightPt] = useState(0);
  const [isScrolled, setScrolled] = useState(false);
  const isOnline = useOnline();
  const searchKey = JSON.stringify([search.place, search.placeChoices, search.criteria, search.sort]);

  const results = useResults(centre, search, isScrolled);
  const { pages, total } = results;
  const map = useHomeMap(centre, search, searchKey);
  const { pin, atPin } = map;
  const downloads = useDownloadsOnHome({
    searchKey,
    hasResults: pages.data !== undefined,
    isBlocked: !isOnline || pages.isError || (!centre && device.status !== 'locating'),
  });
  const routes = useMemo(
    () => results.routes.filter(({ id }) => !downloads.routes.some((route) => route.id === id)),
    [results.routes, downloads.routes],
  );
  const shown = pin ? (atPin.data ?? []) : routes;

  const isIdle = !isScrolled && !map.isUserCamera && !pin && isOnline;
  const follows = movedM > 0 && isIdle && (total === 0 || movedM >= FOLLOW_FROM_M);
  useEffect(() => {
    if (follows) releaseAnchor();
  }, [follows]);

  function scrollToTop(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setScrolled(false);
  }
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  // The list scrolls just enough to show a pin's first card, and always leaves some map.
  const overflowPt = map.heightPt + SUMMARY_HEIGHT_PT + CARD_HEIGHT_PT - listHeightPt;
  const isMapOnTop = downloads.routes.length === 0;
  const coveredPt =
    atPin.data && isMapOnTop ? Math.max(0, Math.min(overflowPt, map.heightPt - LEAST_MAP_PT)) : 0;
  useEffect(() => {
    if (coveredPt > 0) list.current?.scrollToOffset({ offset: coveredPt });
  }, [atPin.data, coveredPt]);

  const hasCards = downloads.routes.length > 0 || shown.length > 0;
  const awaited = pin ? !atPin.data && atPin : (!pages.data || pages.hasNextPage) && pages;

  return (
    <>
      <FlatList
        ref={list}
        testID="home-list"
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
        onEndReached={() => !pin && results.loadMore()}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > READING_FROM_PT)}
        onLayout={({ nativeEvent }) => setListHeightPt(nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ResultsHeader {...{ search, origin, results, map, downloads, coveredPt }} />}
        ListFooterComponent={
          <View style={styles.stack}>
            {!centre && <NoPosition status={device.status} criteria={search.criteria} />}
            {/* Beside cards, the notice says what is wrong. */}
            {centre && awaited && total !== 0 && !(hasCards && (awaited.error || !isOnline)) && (
              <Pending query={awaited} blocks={1} height={CARD_HEIGHT_PT} />
            )}
            {!pin && shown.length < ADVICE_AFTER && !(pages.isLoading && !hasCards) && <AdviceCarousel />}
          </View>
        }
      />
      <HomeNotice {...{ results, downloads, hasCards, scrollToTop }} movedM={follows ? 0 : movedM} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.xs },
  // Padding on each row, because the list does not count its container's gap when it replaces rows with blank space.
  stack: { gap: 12, paddingBottom: 12 },
});
