import { differsFromDefault } from '@sentier/core/search/criteria';
import type { FilterName } from '@sentier/core/search/filters';
import { countMatches, totalsByRadius } from '@sentier/core/search/facetCounts';
import { relaxationsOf } from '@sentier/core/search/relaxations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import { useOnline } from '../../lib/api/online';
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
import { ShowButton } from './ShowButton';
import { Relaxations } from './Relaxations';

/** "Loop only" is one of the shapes. */
const GROUPS: FilterName[] = ['activity', 'difficulty', 'shape', 'length', 'duration', 'gain'];

/** Every count here is worked out while rendering, from the place's facet counts: no tap waits for the server. */
export function FilterForm({ origin, onEditPlace }: { origin: Origin; onEditPlace(): void }): ReactElement {
  const { t } = useTranslation();
  const { place, criteria } = useSearchStore();
  const { centre, device } = origin;
  const isOnline = useOnline();
  const { data: facetCounts, error, refetch } = useFacetCounts(centre);
  const counts = facetCounts && countMatches(facetCounts, criteria);

  const footer =
    !centre && device.status !== 'locating' ? (
      <Button label={t('search.place.choose')} onPress={() => onEditPlace()} />
    ) : facetCounts?.length === 0 ? (
      <NearestArea centre={centre} criteria={criteria} />
    ) : (
      <>
        {facetCounts && counts?.total === 0 && (
          <Relaxations relaxations={relaxationsOf(facetCounts, criteria)} />
        )}
        <ShowButton total={counts?.total} />
      </>
    );

  return (
    <Page
      title={t('search.title')}
      action={
        differsFromDefault(criteria) && (
          <Button kind="quiet" label={t('search.reset')} onPress={resetCriteria} />
        )
      }
      footer={footer}
    >
      <PlaceBar place={place} device={device} onPress={onEditPlace} />
      <OutageCallout />
      {isOnline && error && !facetCounts && (
        <Callout intent="danger" text={explain(error)}>
          <Button kind="plain" label={t('common.retry')} onPress={() => refetch()} />
        </Callout>
      )}
      <RadiusControl
        radiusKm={criteria.radiusKm}
        totals={facetCounts && totalsByRadius(facetCounts, criteria)}
      />
      {GROUPS.map((name) => (
        <FilterGroup key={name} name={name} choices={criteria} counts={counts?.options[name]} />
      ))}
    </Page>
  );
}
