import type { RouteQueue } from '@sentier/core/api/moderation';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import type { Pages } from '../../lib/api/usePages';
import { useFlaggedReviews, useRouteQueue } from '../../lib/moderation/queues';
import { localChannel } from '../../lib/notices/pushChannel';
import { VersionCard } from '../create/VersionCard';
import { EmptyState } from '../ui/EmptyState';
import { ListPage } from '../ui/Page';
import { PagesFooter } from '../ui/PagesFooter';
import { Pill, Wrap } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';
import { FlaggedReviewCard } from './FlaggedReviewCard';

const QUEUES = ['submitted', 'imported', 'reviews', 'hidden'] as const;

export function Queues(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('submitted');
  const picker = (
    <Wrap role="radiogroup" aria-label={t('moderation.title')}>
      {QUEUES.map((each) => (
        <Pill
          key={each}
          role="radio"
          label={t(`moderation.queues.${each}`)}
          selected={each === queue}
          onPress={() => setQueue(each)}
        />
      ))}
    </Wrap>
  );
  return queue === 'reviews' ? <ReviewList picker={picker} /> : <RouteList picker={picker} queue={queue} />;
}

function RouteList({ picker, queue }: { picker: ReactElement; queue: RouteQueue }): ReactElement {
  return (
    <QueueList
      picker={picker}
      pages={useRouteQueue(queue)}
      renderItem={({ item }) => (
        <VersionCard version={item} onPress={() => router.push(`/moderation/${item.id}`)} />
      )}
    />
  );
}

function ReviewList({ picker }: { picker: ReactElement }): ReactElement {
  return (
    <QueueList
      picker={picker}
      pages={useFlaggedReviews()}
      renderItem={({ item }) => <FlaggedReviewCard review={item} />}
    />
  );
}

interface ListProps<Item> {
  picker: ReactElement;
  pages: Pages<Item>;
  renderItem: ListRenderItem<Item>;
}

function QueueList<Item extends { id: string }>({
  picker,
  pages,
  renderItem,
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const fireTestNotice = (): void =>
    localChannel.fire({
      id: 'test',
      kind: 'route_rejected',
      routeId: '',
      routeTitle: t('moderation.test.title'),
      reason: t('moderation.test.reason'),
    });
  return (
    <ListPage
      title={t('moderation.title')}
      action={
        <RoundButton
          icon="notifications-outline"
          label={t('moderation.test.fire')}
          onPress={fireTestNotice}
        />
      }
      data={pages.items}
      renderItem={renderItem}
      onEndReached={pages.loadMore}
      ListHeaderComponent={picker}
      ListEmptyComponent={
        pages.items ? <EmptyState icon="checkmark-done" title={t('moderation.empty')} /> : null
      }
      ListFooterComponent={<PagesFooter pages={pages} />}
    />
  );
}
