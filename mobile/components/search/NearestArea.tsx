import type { Position } from '@sentier/core/geo/sphere';
import { withoutFilters, type Criteria } from '@sentier/core/search/criteria';
import { FILTER_NAMES } from '@sentier/core/search/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceText } from '../../lib/i18n/units';
import { useNearestArea } from '../../lib/search/requests';
import { changeCriteria, choosePlace } from '../../lib/search/store';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Pending } from '../ui/Pending';

/**
 * Offers the area of the nearest match or, with no position, the one that has the most. Where no route anywhere passes
 * the filters, it drops them, so that it never leads to another empty search.
 */
export function NearestArea({
  centre,
  criteria,
}: {
  centre: Position | null;
  criteria: Criteria;
}): ReactElement {
  const { t } = useTranslation();
  const query = useNearestArea(centre, criteria);
  const area = query.data;
  if (area === undefined) return <Pending query={query} blocks={1} height={52} />;
  if (area === null) {
    return (
      <AppText variant="small" tone="muted" centred>
        {t('search.area.none')}
      </AppText>
    );
  }
  const { name, lat, lng, awayM, isMatch } = area;
  const notes = [
    awayM !== null && t('search.area.away', { distance: distanceText(awayM) }),
    !isMatch && t('search.area.dropsFilters'),
  ].filter(Boolean);
  return (
    <>
      <Button
        icon="trail-sign-outline"
        label={name ? t('search.area.go', { name }) : t('search.area.sample')}
        onPress={() => {
          if (!isMatch) changeCriteria((now) => withoutFilters(now, FILTER_NAMES));
          choosePlace({ name: name ?? t('search.place.sample'), lat, lng });
        }}
      />
      {notes.length > 0 && (
        <AppText variant="small" tone="muted" centred>
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
}
