import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** The description, never folded away since it may hold safety advice, and who is behind the route. */
export function RouteDescription({
  route: { description, authorName, credit },
}: {
  route: RouteDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const origins = [
    authorName && t('detail.author', { name: authorName }),
    credit && t('detail.credit', { credit }),
  ];
  const origin = origins.filter(Boolean).join('\n');
  if (!description && !origin) return null;
  return (
    <Card title={t('detail.about')}>
      {description ? <AppText selectable>{description}</AppText> : null}
      {origin ? (
        <AppText variant="small" tone="muted">
          {origin}
        </AppText>
      ) : null}
    </Card>
  );
}
