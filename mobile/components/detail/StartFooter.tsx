import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PageFooter } from '../ui/Page';

export function StartFooter({ routeId, isBlocked }: { routeId: string; isBlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFooter>
      {isBlocked && (
        <AppText variant="small" tone="danger" centred>
          {t('detail.startBlocked')}
        </AppText>
      )}
      <Button
        icon="play"
        label={t('detail.start')}
        disabled={isBlocked}
        onPress={() => router.push(`/prestart/${routeId}`)}
      />
    </PageFooter>
  );
}
