import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../../lib/api/usePages';
import { explain } from '../../lib/api/explain';
import { Button } from './Button';
import { Callout } from './Callout';
import { Pending } from './Pending';

/** The foot of a paged list: what stands in for its first page, why it is out of date, or the way to its next page. */
export function PagesFooter({ pages, height }: { pages: Pages<unknown>; height?: number }): ReactElement {
  const { t } = useTranslation();
  const { query, items, loadMore } = pages;
  if (!items) return <Pending query={query} height={height} />;
  return (
    <>
      {query.error && <Callout intent="warning" text={explain(query.error)} />}
      {query.hasNextPage && (
        <Button kind="quiet" label={t('common.more')} busy={query.isFetching} onPress={loadMore} />
      )}
    </>
  );
}
