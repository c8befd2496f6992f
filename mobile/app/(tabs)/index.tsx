import type { ReactElement } from 'react';
import { NoPosition } from '../../components/discover/NoPosition';
import { ResultList } from '../../components/discover/ResultList';
import { SearchHeader } from '../../components/discover/SearchHeader';
import { useOrigin } from '../../lib/search/useOrigin';
import { useSearchWhileInFront } from '../../lib/search/useResults';

export default function Discover(): ReactElement {
  const { place, criteria } = useSearchWhileInFront();
  const { centre, device } = useOrigin(place);
  return (
    <>
      <SearchHeader place={place} device={device} criteria={criteria} hasPills={centre !== null} />
      {centre ? (
        <ResultList centre={centre} criteria={criteria} device={device} />
      ) : (
        <NoPosition status={device.status} />
      )}
    </>
  );
}
