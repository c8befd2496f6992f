import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoDraft } from '../../components/create/DraftScreen';
import { MemberScreen } from '../../components/create/MemberScreen';
import { draftRecording } from '../../lib/drafts/begin';

/** Where a recording ends: it becomes a draft, and its form opens. */
export default function RecordedScreen(): ReactElement {
  const { t } = useTranslation();
  const { activityId = '' } = useLocalSearchParams<{ activityId?: string }>();
  return (
    <MemberScreen title={t('create.form.title')}>
      {(userId) => <ToForm userId={userId} id={activityId} />}
    </MemberScreen>
  );
}

function ToForm({ userId, id }: { userId: string; id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['draftRecording', userId, id],
    queryFn: () => draftRecording(userId, id),
    gcTime: 0,
  });
  return query.data ? (
    <Redirect href={`/create/${id}`} />
  ) : (
    <NoDraft title={t('create.form.title')} query={query} />
  );
}
