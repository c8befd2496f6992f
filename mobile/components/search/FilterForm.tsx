import type { Position } from '@sentier/core/geo/sphere';
import { differsFromDefault } from '@sentier/core/search/criteria';
import type { FilterName } from '@sentier/core/search/filters';
import { relaxationsOf } from '@sentier/core/search/relaxations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import { useOnline } from '../../lib/api/online';
import { LiveCountsProvider, useLiveCounts } from '../../lib/search/liveCounts';
import { useFacetCounts } from '../../lib/search/requests';
import { resetCriteria, useSearchStore } from '../../lib/search/store';
import type { Origin } from '../../lib/search/useOrigin';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { OutageCallout } from '../ui/OutageCallout';
import { Page } from '../ui/Page';
import { FilterGroup } from './FilterGroup';
import { NearestArea } from './NearestArea';
import { PlaceBar } from './PlaceBar';
import { RadiusControl } from './RadiusControl';
import { Relaxations } from './Relaxations';
import { ShowButton } from './ShowButton';

/** "Loop only" is one of the shapes. */
const GROUPS: FilterName[] = ['activity', 'difficulty', 'shape', 'length', 'duration', 'gain'];

function ResetButton(): ReactElement | null {
  const { t } = useTranslation();
  const isChanged = useSearchStore(({ criteria }) => differsFromDefault(criteria));
  return isChanged ? <Button kind="quiet" label={t('search.reset')} onPress={resetCriteria} /> : null;
}

/** The live count or, where it is zero, the ways out. */
function Outcome({ centre }: { centre: Position | null }): ReactElement {
  const { criteria, facetCounts, counts } = useLiveCounts();
  if (facetCounts?.length === 0) return <NearestArea centre={centre} criteria={criteria} />;
  return (
    <>
      {facetCounts && counts?.total === 0 && (
        <Relaxations relaxations={relaxationsOf(facetCounts, criteria)} />
      )}
      <ShowButton total={counts?.total} />
    </>
  );
}

export function FilterForm({ origin, onEditPlace }: { origin: Origin; onEditPlace(): void }): ReactElement {
  const { t } = useTranslation();
  const place = useSearchStore((state) => state.place);
  const { centre, device } = origin;
  const isOnline = useOnline();
  const { data: facetCounts, error, refetch } = useFacetCounts(centre);
  const footer =
    !centre && device.status !== 'locating' ? (
      <Button label={t('search.place.choose')} onPress={() => onEditPlace()} />
    ) : (
      <Outcome centre={centre} />
    );

  return (
    <LiveCountsProvider facetCounts={facetCounts}>
      <Page title={t('search.title')} action={<ResetButton />} footer={footer}>
        <PlaceBar place={place} device={device} onPress={onEditPlace} />
        <OutageCallout />
        {isOnline && error && !facetCounts && (
          <Callout intent="danger" text={explain(error)}>
            <Button kind="plain" label={t('common.retry')} onPress={() => refetch()} />
          </Callout>
        )}
        <RadiusControl />
        {GROUPS.map((name) => (
          <FilterGroup key={name} name={name} />
        ))}
      </Page>
    </LiveCountsProvider>
  );
}
