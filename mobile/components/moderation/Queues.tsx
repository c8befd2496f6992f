import { REVIEW_QUEUES, ROUTE_QUEUES, type ReviewQueue } from '@sentier/core/api/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { countText } from '../../lib/i18n/units';
import { useQueueCounts, useQueueFilter, useReviewQueue } from '../../lib/moderation/queues';
import { localChannel } from '../../lib/notices/pushChannel';
import { space } from '../../lib/theme';
import { PageFrame } from '../ui/Page';
import { Pill } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';
import { FlaggedReviewCard } from './FlaggedReviewCard';
import { QueueList } from './QueueList';
import { RouteQueueView } from './RouteQueueView';

export function Queues(): ReactElement {
  const { t } = useTranslation();
  const filter = useQueueFilter();
  const counts = useQueueCounts(filter).data;
  const [reviewQueue, setReviewQueue] = useState<ReviewQueue | null>(null);
  const choices = [
    ...ROUTE_QUEUES.map((queue) => ({
      name: t(`moderation.queues.${queue}`),
      count: counts?.routes[queue],
      selected: !reviewQueue && queue === filter.queue,
      onPress() {
        setReviewQueue(null);
        useQueueFilter.setState({ queue }, true);
      },
    })),
    ...REVIEW_QUEUES.map((queue) => ({
      name: t(`moderation.reviewQueues.${queue}`),
      count: counts?.reviews[queue],
      selected: queue === reviewQueue,
      onPress: () => setReviewQueue(queue),
    })),
  ];
  const fireTestNotice = (): void =>
    localChannel.fire({
      id: 'test',
      kind: 'route_rejected',
      routeId: '',
      routeTitle: t('moderation.test.title'),
      reason: t('moderation.test.reason'),
    });

  return (
    <PageFrame
      title={t('moderation.title')}
      action={
        <RoundButton
          icon="notifications-outline"
          label={t('moderation.test.fire')}
          onPress={fireTestNotice}
        />
      }
    >
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('moderation.title')}
        showsHorizontalScrollIndicator={false}
        style={styles.picker}
        contentContainerStyle={styles.pills}
      >
        {choices.map(({ name, count, ...choice }) => {
          const note = count === undefined ? undefined : countText(count);
          return (
            <Pill
              key={name}
              role="radio"
              label={name}
              aria-label={note ? `${name}, ${note}` : name}
              note={note}
              {...choice}
            />
          );
        })}
      </ScrollView>
      {reviewQueue ? <ReviewQueueView queue={reviewQueue} /> : <RouteQueueView key={filter.queue} />}
    </PageFrame>
  );
}

function ReviewQueueView({ queue }: { queue: ReviewQueue }): ReactElement {
  return (
    <QueueList
      pages={useReviewQueue(queue)}
      renderItem={({ item, index }) => <FlaggedReviewCard index={index} review={item} queue={queue} />}
    />
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
});
