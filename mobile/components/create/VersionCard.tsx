import type { VersionSummary } from '@sentier/core/api/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteCard } from '../route/RouteCard';
import { Callout } from '../ui/Callout';
import { Tag } from '../ui/Tag';

const STATUS_MOODS = { pending: 'warning', published: 'success', rejected: 'danger' } as const;

export const isEdit = ({ status, liveStatus }: VersionSummary): boolean =>
  liveStatus !== null && status !== liveStatus;

/** A hidden route has no tag here: it is marked as withdrawn wherever it shows. */
export function StatusTags({ version }: { version: VersionSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { status } = version;
  if (status === 'hidden' || status === 'draft') return null;
  return (
    <>
      <Tag intent={STATUS_MOODS[status]} label={t(`create.status.${status}`)} />
      {isEdit(version) && <Tag intent="info" label={t('create.version.edit')} />}
    </>
  );
}

export function RejectReason({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  return <Callout intent="warning" title={t('create.version.reason')} text={reason} />;
}

/** A route as its author or a moderator lists it. */
export function VersionCard({
  version,
  onPress,
}: {
  version: VersionSummary;
  onPress(): void;
}): ReactElement {
  return (
    <RouteCard
      route={{ ...version, description: '' }}
      tags={<StatusTags version={version} />}
      onPress={onPress}
    >
      {version.rejectReason && <RejectReason reason={version.rejectReason} />}
    </RouteCard>
  );
}
