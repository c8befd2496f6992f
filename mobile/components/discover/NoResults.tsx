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
  facetCounts: FacetCounts;
}

export function NoResults({ centre, criteria, facetCounts }: Props): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = criteria;
  const relaxations = <Relaxations relaxations={relaxationsOf(facetCounts, criteria)} />;
  if (countMatches(facetCounts, { ...ANY_ROUTE, radiusKm }).total > 0) {
    return (
      <EmptyState icon="options-outline" title={t('search.home.noneMatching')}>
        {relaxations}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="map-outline"
      title={t('search.home.noneInRange', { km: radiusKm })}
      hint={facetCounts.length > 0 ? t('search.home.noneInRangeHint') : undefined}
    >
      {relaxations}
      <NearestArea centre={centre} criteria={criteria} />
    </EmptyState>
  );
}
