import type { Position } from '@sentier/core/geo/sphere';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceText } from '../../lib/i18n/units';
import { useNearestArea } from '../../lib/search/requests';
import { choosePlace } from '../../lib/search/store';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Pending } from '../ui/Pending';

/** Offers the area of the nearest route or, with no position, the one that has the most. */
export function NearestArea({ centre }: { centre: Position | null }): ReactElement {
  const { t } = useTranslation();
  const query = useNearestArea(centre);
  const area = query.data;
  if (area === undefined) return <Pending query={query} blocks={1} height={52} />;
  if (area === null) {
    return (
      <AppText variant="small" tone="muted" centred>
        {t('search.area.none')}
      </AppText>
    );
  }
  const { name, lat, lng, awayM } = area;
  return (
    <>
      <Button
        icon="trail-sign-outline"
        label={name ? t('search.area.go', { name }) : t('search.area.sample')}
        onPress={() => choosePlace({ name: name ?? t('search.place.sample'), lat, lng })}
      />
      {awayM !== null && (
        <AppText variant="small" tone="muted" centred>
          {t('search.area.away', { distance: distanceText(awayM) })}
        </AppText>
      )}
    </>
  );
}
