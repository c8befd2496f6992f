import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedCount } from '../../lib/outbox/outbox';
import { useEndedAccount } from '../../lib/session/endedSessions';
import { useUser } from '../../lib/session/store';
import { Callout } from '../ui/Callout';

/** Says what the queue waits for: the network, or a sign-in. */
export function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [user, ended] = [useUser(), useEndedAccount()];
  const count = useQueuedCount((user ?? ended)?.id);
  if (count === 0) return null;
  if (user) return <Callout icon="cloud-upload-outline" text={t('account.waiting', { count })} />;
  const text = ended
    ? t('account.waitingForYou', { count, email: ended.email })
    : t('account.waitingForAuthor', { count });
  return <Callout intent="warning" icon="cloud-upload-outline" text={text} />;
}
