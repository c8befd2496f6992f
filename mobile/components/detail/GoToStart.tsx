import type { Position } from '@sentier/core/geo/sphere';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeApp, openDirections } from '../../lib/detail/directions';
import { coordinatesOf } from '../../lib/detail/navigationApps';
import { useSingleTap } from '../../lib/navigation/useSingleTap';
import { showToast } from '../../lib/prompts/toast';
import { Button } from '../ui/Button';

export function GoToStart({ start }: { start: Position }): ReactElement {
  const { t } = useTranslation();
  const { data: canChange, refetch } = useQuery({ queryKey: ['navigation-app'], queryFn: canChangeApp });
  const once = useSingleTap();

  async function go(askAgain: boolean): Promise<void> {
    await openDirections(start, { askAgain }).catch(() =>
      showToast({ text: t('detail.directions.failed', { coordinates: coordinatesOf(start) }), danger: true }),
    );
    await refetch();
  }

  return (
    <>
      <Button
        kind="plain"
        icon="navigate-outline"
        label={t('detail.directions.open')}
        onPress={() => once(() => go(false))}
      />
      {canChange && <Button kind="quiet" label={t('detail.directions.change')} onPress={() => go(true)} />}
    </>
  );
}
