import type { Position } from '@sentier/core/geo/sphere';
import { ANY_ROUTE, type Criteria } from '@sentier/core/search/criteria';
import { countMatches, type FacetCounts } from '@sentier/core/search/facetCounts';
import { relaxationsOf } from '@sentier/core/search/relaxations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearestArea } from '../search/NearestArea';
import { Relaxations } from '../search/Relaxations';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  centre: Position;
  criteria: Criteria;
  census: FacetCounts;
}

export function NoResults({ centre, criteria, census }: Props): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = criteria;
  const ways = <Relaxations ways={relaxationsOf(census, criteria)} />;
  if (countMatches(census, { ...ANY_ROUTE, radiusKm }).total > 0) {
    return (
      <EmptyState icon="options-outline" title={t('search.home.noneMatching')}>
        {ways}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="map-outline"
      title={t('search.home.noneInRange', { km: radiusKm })}
      hint={census.length > 0 ? t('search.home.noneInRangeHint') : undefined}
    >
      {ways}
      <NearestArea centre={centre} />
    </EmptyState>
  );
}
