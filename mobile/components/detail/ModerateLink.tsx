import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsModerator } from '../../lib/moderation/queues';
import { Button } from '../ui/Button';

/** A moderator's way from a published route to hiding it or setting its badge. */
export function ModerateLink({ routeId }: { routeId: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsModerator()) return null;
  return (
    <Button
      kind="plain"
      icon="shield-checkmark-outline"
      label={t('moderation.open')}
      onPress={() => router.push(`/moderation/${routeId}`)}
    />
  );
}
