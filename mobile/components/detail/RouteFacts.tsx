import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoStrip } from '../photos/PhotoStrip';
import { ElevationChart } from '../route/ElevationChart';
import { Card } from '../ui/Card';
import { GroundCard } from './GroundCard';
import { LandmarkCard } from './LandmarkCard';
import { PracticalCard } from './PracticalCard';
import { RouteDescription } from './RouteDescription';

/** All that is known of a route beyond its figures, for walkers, its author and moderators alike. */
export function RouteFacts({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroundCard route={route} />
      <Card title={t('detail.profile.title')}>
        <ElevationChart route={route} />
      </Card>
      <LandmarkCard landmarks={route.landmarks} />
      <RouteDescription route={route} />
      <PracticalCard route={route} />
      {route.photoIds.length > 0 && (
        <Card title={t('detail.photos')}>
          <PhotoStrip photos={route.photoIds.map((id) => ({ id }))} />
        </Card>
      )}
    </>
  );
}
