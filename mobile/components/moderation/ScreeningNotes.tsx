import type { Screening } from '@sentier/core/api/moderation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** What a moderator judges a route by: its warnings, the gravest first, then where it is and where it comes from. */
export function ScreeningNotes({ screening }: { screening: Screening }): ReactElement {
  const { t } = useTranslation();
  const { warnings, duplicates, nearestPlace, sourceFile, credit } = screening;
  const source = [sourceFile, credit].filter(Boolean).join(' · ');
  return (
    <>
      {warnings.map(({ code, message }) =>
        code === 'difficulty_conflict' ? (
          <Callout
            key={code}
            intent="danger"
            title={t('moderation.warnings.difficulty_conflict')}
            text={t('moderation.conflictHint')}
          />
        ) : (
          <Callout key={message} intent="warning" title={t(`moderation.warnings.${code}`)} text={message} />
        ),
      )}
      {duplicates.length > 0 && (
        <Callout intent="warning" title={t('moderation.warnings.duplicate')}>
          {duplicates.map(({ id, title, status }) => (
            <Button
              key={id}
              kind="quiet"
              label={t(
                status === 'published' ? 'moderation.duplicatePublished' : 'moderation.duplicatePending',
                { title },
              )}
              onPress={() => router.push(`/moderation/${id}`)}
            />
          ))}
        </Callout>
      )}
      <AppText variant="small" tone="muted">
        {nearestPlace && `${t('moderation.near', { place: nearestPlace })}\n`}
        {t('moderation.source', { source: source || t('moderation.member') })}
      </AppText>
    </>
  );
}
