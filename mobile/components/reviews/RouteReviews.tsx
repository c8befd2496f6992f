import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../lib/api/online';
import { useOwnReview } from '../../lib/reviews/useOwnReview';
import { useReviewPages } from '../../lib/reviews/useReviewPages';
import { useUser } from '../../lib/session/store';
import { Rating } from '../route/Rating';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { OutageCallout } from '../ui/OutageCallout';
import { PagesFooter } from '../ui/PagesFooter';
import { FlagControl } from './FlagControl';
import { OwnReview } from './OwnReview';
import { ReviewEntry } from './ReviewEntry';

function ReviewsCard({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const userId = useUser()?.id;
  const { queued, published } = useOwnReview(route.id);
  const pages = useReviewPages(route.id);
  const { ratingAvg, ratingCount } = pages.query.data?.pages[0] ?? route;
  const others = pages.items?.filter(({ authorId }) => authorId !== userId);

  return (
    <Card title={t('reviews.title')}>
      <Rating ratingAvg={ratingAvg} ratingCount={ratingCount} />
      {others && ratingCount === 0 && !queued && !published && (
        <AppText tone="muted">{t('reviews.none')}</AppText>
      )}
      <OwnReview routeId={route.id} />
      {others?.map((review) => (
        <ReviewEntry
          key={review.id}
          {...review}
          photos={review.photoIds.map((id) => ({ id }))}
          control={<FlagControl review={review} />}
        />
      ))}
      {online ? <PagesFooter pages={pages} height={64} /> : <OutageCallout />}
    </Card>
  );
}

export function RouteReviews({ route }: { route: RouteSummary }): ReactElement | null {
  return route.status === 'published' ? <ReviewsCard route={route} /> : null;
}
