import type { RouteToModerate } from '@sentier/core/api/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastDecision } from '../../lib/moderation/decide';
import { useRouteToModerate } from '../../lib/moderation/queues';
import { useRouteDecisions } from '../../lib/moderation/useRouteDecisions';
import { useLeaveGuard } from '../../lib/navigation/useLeaveGuard';
import { VersionView } from '../create/VersionView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Menu, MenuRow } from '../ui/Menu';
import { Page } from '../ui/Page';
import { Pending } from '../ui/Pending';
import { RoundButton } from '../ui/RoundButton';
import { CorrectionSheet } from './CorrectionSheet';
import { DecisionButtons } from './DecisionButtons';
import { RejectSheet, useRejectionForm } from './RejectSheet';
import { ScreeningNotes } from './ScreeningNotes';
import { UndoBar } from './UndoBar';

export function RouteUnderReview({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRouteToModerate(id);
  if (query.data) return <Loaded version={query.data} reload={query.refetch} />;
  return (
    <Page title={t('moderation.title')}>
      <Pending query={query} />
    </Page>
  );
}

function Loaded({ version, reload }: { version: RouteToModerate; reload(): Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'reject' | 'correct' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const rejection = useRejectionForm();
  const decisions = useRouteDecisions(version, () => reload().then(closeSheet));
  const last = useLastDecision();
  const { busy } = decisions;
  const { status, liveStatus } = version;
  useLeaveGuard(rejection.formState.isDirty && status === 'pending' && !decisions.concluded);
  const isHidden = liveStatus === 'hidden';
  const professional = version.source === 'professional';

  const footer = status === 'pending' && (
    <>
      {last && last.routeId !== version.id && <UndoBar last={last} returnsToRoute />}
      <DecisionButtons
        reject={{ label: t('moderation.reject'), disabled: busy, onPress: () => setSheet('reject') }}
        approve={{ label: t('moderation.approve'), disabled: busy, onPress: () => decisions.decide(null) }}
      />
    </>
  );
  return (
    <Page
      title={t('moderation.title')}
      action={
        <RoundButton
          icon="create-outline"
          label={t('moderation.correct')}
          onPress={() => setSheet('correct')}
        />
      }
      footer={
        footer ||
        (status === 'rejected' && (
          <Button label={t('moderation.reopen')} disabled={busy} onPress={decisions.reopen} />
        ))
      }
    >
      <ScreeningNotes screening={version} />
      <VersionView key={version.versionId} version={version} />
      <Menu>
        <MenuRow
          icon="ribbon-outline"
          label={t('moderation.professional')}
          on={professional}
          onPress={() => decisions.setProfessional(!professional)}
        />
      </Menu>
      {version.authorId && (
        <AppText variant="small" tone="muted">
          {t('moderation.professionalHint')}
        </AppText>
      )}
      {liveStatus && (
        <Button
          kind="plain"
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(isHidden ? 'moderation.restore' : 'moderation.hide')}
          disabled={busy}
          onPress={() => decisions.setHidden(!isHidden)}
        />
      )}
      {sheet === 'reject' && (
        <RejectSheet
          count={1}
          form={rejection}
          decision={decisions}
          onReject={decisions.decide}
          onClose={closeSheet}
        />
      )}
      {sheet === 'correct' && (
        <CorrectionSheet current={version} decisions={decisions} onClose={closeSheet} />
      )}
    </Page>
  );
}
