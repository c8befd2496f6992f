import type { QueueItem } from '@sentier/core/api/moderation';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueCounts, useQueueFilter, useRouteQueue } from '../../lib/moderation/queues';
import { RejectReason, StatusTags } from '../create/VersionCard';
import { RouteCard } from '../route/RouteCard';
import { RoundButton } from '../ui/RoundButton';
import { BulkDecisions } from './BulkDecisions';
import { QueueFilters } from './QueueFilters';
import { QueueList } from './QueueList';
import { ScreeningNotes } from './ScreeningNotes';

/** One queue of routes: its filters, its cards, and the decisions on several at once. */
export function RouteQueueView(): ReactElement {
  const { t } = useTranslation();
  const filter = useQueueFilter();
  const pages = useRouteQueue(filter);
  const counts = useQueueCounts(filter);
  const [ticked, setTicked] = useState<string[]>([]);
  // What a filter hides, or someone else has decided, is no longer selected.
  const selection = ticked.filter((id) => pages.items?.some(({ versionId }) => versionId === id));
  const total = pages.query.data?.pages[0].total;
  const isPending = filter.queue === 'submitted' || filter.queue === 'imported';

  function checkbox({ versionId, title }: QueueItem): ReactElement {
    const checked = selection.includes(versionId);
    return (
      <RoundButton
        floating
        role="checkbox"
        aria-checked={checked}
        icon={checked ? 'checkbox' : 'square-outline'}
        tone={checked ? 'action' : 'ink'}
        label={t('moderation.select', { title })}
        onPress={() =>
          setTicked(checked ? selection.filter((id) => id !== versionId) : [...selection, versionId])
        }
      />
    );
  }

  return (
    <>
      <QueueList
        pages={pages}
        extraData={ticked}
        ListHeaderComponent={<QueueFilters total={total} sources={counts.data?.sources ?? []} />}
        renderItem={({ item }) => (
          <RouteCard
            route={{ ...item, description: '' }}
            tags={<StatusTags version={item} />}
            corner={isPending && checkbox(item)}
            onPress={() => router.push(`/moderation/${item.id}`)}
          >
            <ScreeningNotes screening={item} />
            {item.rejectReason && <RejectReason reason={item.rejectReason} />}
          </RouteCard>
        )}
      />
      <BulkDecisions
        selection={selection}
        total={isPending ? total : 0}
        withoutWarnings={counts.isPlaceholderData ? undefined : counts.data?.withoutWarnings}
        onDecided={() => setTicked([])}
      />
    </>
  );
}
