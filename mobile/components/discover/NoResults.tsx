import type { Position } from '@sentier/core/geo/sphere';
import { ANY_ROUTE, type Criteria } from '@sentier/core/search/criteria';
import { tally, type Census } from '@sentier/core/search/tally';
import { waysOut } from '@sentier/core/search/waysOut';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearestArea } from '../search/NearestArea';
import { WaysOut } from '../search/WaysOut';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  centre: Position;
  criteria: Criteria;
  census: Census;
}

export function NoResults({ centre, criteria, census }: Props): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = criteria;
  const ways = <WaysOut ways={waysOut(census, criteria)} />;
  if (tally(census, { ...ANY_ROUTE, radiusKm }).total > 0) {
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
