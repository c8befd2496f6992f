import type { ReactElement } from 'react';
import { HomeContent } from '../../components/discover/HomeContent';
import { SearchHeader } from '../../components/discover/SearchHeader';
import { useOrigin } from '../../lib/search/useOrigin';
import { useSearchWhileFocused } from '../../lib/search/useResults';

export default function Discover(): ReactElement {
  const search = useSearchWhileFocused();
  const origin = useOrigin(search.place);
  return (
    <>
      <SearchHeader search={search} origin={origin} />
      <HomeContent search={search} origin={origin} />
    </>
  );
}
