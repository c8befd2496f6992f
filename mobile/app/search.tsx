import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterForm } from '../components/search/FilterForm';
import { PlaceFinder } from '../components/search/PlaceFinder';
import { PageFrame } from '../components/ui/Page';
import { goBack } from '../lib/navigation/goBack';
import { useSearchStore } from '../lib/search/store';
import { useOrigin } from '../lib/search/useOrigin';

/** Search and filters. `?only=place` opens on the place field, and goes back once a place is chosen. */
export default function SearchAndFilters(): ReactElement {
  const { t } = useTranslation();
  const isPlaceOnly = useLocalSearchParams<{ only?: string }>().only === 'place';
  const [isFindingPlace, setFindingPlace] = useState(isPlaceOnly);
  const origin = useOrigin(useSearchStore((state) => state.place));

  if (!isFindingPlace) return <FilterForm origin={origin} onEditPlace={() => setFindingPlace(true)} />;
  const leave = isPlaceOnly ? goBack : () => setFindingPlace(false);
  return (
    <PageFrame title={t('search.place.ask')} onBack={leave}>
      <PlaceFinder origin={origin} onDone={leave} />
    </PageFrame>
  );
}
