import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteLookup } from '../../lib/detail/useRouteDetail';
import { isGone } from '../../lib/downloads/fetchRoute';
import { explain } from '../../lib/api/explain';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Pending } from '../ui/Pending';

/** Stands in for a route that is loading, out of reach, or gone. */
export function RouteUnavailable({ lookup }: { lookup: RouteLookup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('detail.title')}>
      {isGone(lookup.error) ? (
        <EmptyState icon="trail-sign-outline" title={explain(lookup.error)}>
          <Button label={t('detail.findAnother')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <Pending query={lookup} blocks={3} height={160} />
      )}
    </Page>
  );
}
