import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchState } from '../../lib/search/store';
import type { DownloadsOnHome } from '../../lib/search/useDownloadsOnHome';
import type { HomeMap } from '../../lib/search/useHomeMap';
import type { Origin } from '../../lib/search/useOrigin';
import type { Results } from '../../lib/search/useResults';
import { CatalogCard } from '../route/CatalogCard';
import { Heading } from '../ui/Heading';
import { Pending } from '../ui/Pending';
import { NoResults } from './NoResults';
import { ResultMap } from './ResultMap';
import { PinCount, ResultCount } from './ResultSummary';

interface Props {
  search: SearchState;
  origin: Origin;
  results: Results;
  map: HomeMap;
  downloads: DownloadsOnHome;
  /** How much of the map's top is scrolled out of view. */
  coveredPt: number;
}

/** All that stands above the cards. Each part has one place, so the map keeps its view whatever comes and goes. */
export function ResultsHeader({ search, origin, results, map, downloads, coveredPt }: Props): ReactElement {
  const { t } = useTranslation();
  const { criteria, sort } = search;
  const { centre, device } = origin;
  const { pages, routes, total, pins, facetCounts } = results;

  // The map has its place while results may come, and keeps it once it has shown any.
  const [hasHadPins, setHadPins] = useState(false);
  if (pins?.length && !hasHadPins) setHadPins(true);
  const mayHavePins = pages.data ? facetCounts.data?.length !== 0 : !pages.isError && !downloads.cameFirst;

  const downloaded = downloads.routes.length > 0 && (
    <View key="downloads" style={styles.stack}>
      <Heading>{t('search.home.downloads')}</Heading>
      {downloads.routes.map((route) => (
        <CatalogCard key={route.id} route={route} />
      ))}
    </View>
  );
  const noResults = centre && total === 0 && !map.pin && (
    <View key="none">
      {facetCounts.data ? (
        <NoResults centre={centre} criteria={criteria} facetCounts={facetCounts.data} />
      ) : (
        <Pending query={facetCounts} blocks={1} />
      )}
    </View>
  );
  const resultMap = centre && (hasHadPins || mayHavePins) && (
    <ResultMap
      key="map"
      {...{ centre, pins, map, coveredPt }}
      radiusKm={criteria.radiusKm}
      position={device.position}
    />
  );
  // The ways out of an empty search come first, to be in view on a small phone, unless that would move a map in use.
  const found = map.isUserCamera ? [resultMap, noResults] : [noResults, resultMap];

  return (
    <View style={[styles.stack, styles.header]}>
      {downloads.cameFirst ? [downloaded, ...found] : [...found, downloaded]}
      {map.pin ? (
        <PinCount count={map.atPin.data?.length} onShowAll={() => map.choosePin(null)} />
      ) : total && (pages.data || !pages.isError) ? (
        <ResultCount
          {...{ total, sort }}
          radiusKm={criteria.radiusKm}
          isSample={routes.some((one) => one.isSample)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  header: { paddingBottom: 8 },
});
