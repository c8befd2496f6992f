import type { VersionDetail } from '@sentier/core/api/submissions';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import { refreshMyRoutes } from '../../lib/drafts/myRoutes';
import { withdrawToDraft } from '../../lib/drafts/withdraw';
import { confirmLoss } from '../../lib/prompts/ask';
import { showToast } from '../../lib/prompts/toast';
import { Button } from '../ui/Button';

export function WithdrawButton({
  userId,
  version,
}: {
  userId: string;
  version: VersionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => withdrawToDraft(userId, version),
    onSuccess() {
      showToast({ text: t('create.withdraw.done') });
      router.dismissTo('/my-routes');
    },
    onError(error) {
      showToast({ text: explain(error), danger: true });
      refreshMyRoutes();
    },
  });

  async function confirm(): Promise<void> {
    const hint = t(version.photoIds.length > 0 ? 'create.withdraw.hintWithPhotos' : 'create.withdraw.hint');
    if (await confirmLoss({ title: t('create.withdraw.title'), hint, label: t('create.withdraw.confirm') }))
      mutate();
  }

  return (
    <Button
      kind="plain"
      icon="arrow-undo"
      label={t('create.withdraw.label')}
      busy={isPending}
      onPress={confirm}
    />
  );
}
