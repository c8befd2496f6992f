import type { RouteSummary } from '@sentier/core/route/model';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { packOf, useDownload } from '../../lib/downloads/store';
import { Heart } from '../favorites/Heart';
import { Tag } from '../ui/Tag';
import { RouteCard } from './RouteCard';

interface Props {
  route: RouteSummary;
  awayM?: number;
}

/** A route as Discover and Favorites list it: with its heart, and with what of it is on the phone. */
export const CatalogCard = memo(function CatalogCard({ route, awayM }: Props): ReactElement {
  const { t } = useTranslation();
  const stored = useDownload(route.id);
  const badge = packOf(stored) ? (
    <Tag icon="checkmark-circle" intent="success" label={t('route.downloaded')} />
  ) : (
    stored && <Tag icon="checkmark-circle-outline" label={t('route.downloadedWithoutMap')} />
  );
  return <RouteCard route={route} awayM={awayM} tags={badge} corner={<Heart route={route} />} />;
});
