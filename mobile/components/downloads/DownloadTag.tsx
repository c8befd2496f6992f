import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mapStateOf, useDownload } from '../../lib/downloads/store';
import { Tag } from '../ui/Tag';

/** What of a route is on the phone. It is green only with a map under the whole route, as it is now. */
export function DownloadTag({ routeId }: { routeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const stored = useDownload(routeId);
  if (!stored) return null;
  const state = mapStateOf(stored);
  return (
    <Tag
      icon={state === 'whole' ? 'checkmark-circle' : 'alert-circle-outline'}
      intent={state === 'whole' ? 'success' : 'neutral'}
      label={t(`downloads.tag.${state}`)}
    />
  );
}
