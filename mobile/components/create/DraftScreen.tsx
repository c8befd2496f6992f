import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../lib/drafts/draft';
import { useOpenDrafts } from '../../lib/drafts/store';
import { useDraft } from '../../lib/drafts/useDraft';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Pending } from '../ui/Pending';
import { MemberScreen } from './MemberScreen';

interface Props {
  title: string;
  children(draft: Draft): ReactNode;
}

/** A screen that works on the draft named in its address. */
export function DraftScreen(props: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <MemberScreen title={props.title}>
      {(userId) => <Opened key={id} {...props} userId={userId} id={id} />}
    </MemberScreen>
  );
}

function Opened({ title, children, userId, id }: Props & { userId: string; id: string }): ReactNode {
  const { draft, opening } = useDraft(userId, id);
  return draft ? children(draft) : <NoDraft title={title} query={opening} />;
}

/** Stands in while a draft is looked for, and once the search has given false. */
export function NoDraft({
  title,
  query,
}: {
  title: string;
  query: { data?: boolean; error: unknown; refetch(): unknown };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      {query.data === false ? (
        <EmptyState icon="document-outline" title={t('create.gone')}>
          <Button label={t('create.mine.title')} onPress={() => router.dismissTo('/my-routes')} />
        </EmptyState>
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}

export function UnsavedWarning({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const unsaved = useOpenDrafts((drafts) => drafts[draftId]?.unsaved);
  return unsaved ? <Callout intent="danger" text={t('create.form.notSaved')} /> : null;
}
