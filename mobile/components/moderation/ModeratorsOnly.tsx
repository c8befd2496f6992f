import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsModerator } from '../../lib/moderation/queues';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

export function ModeratorsOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useIsModerator()) return children;
  return (
    <Page title={t('moderation.title')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('moderation.closed')}
        hint={t('moderation.closedHint')}
      />
    </Page>
  );
}
