import { zodResolver } from '@hookform/resolvers/zod';
import { rejectionSchema } from '@sentier/core/api/moderation';
import type { VersionDetail } from '@sentier/core/api/submissions';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteToModerate } from '../../lib/moderation/queues';
import { useRouteDecisions } from '../../lib/moderation/useRouteDecisions';
import { useLeaveGuard } from '../../lib/navigation/useLeaveGuard';
import { space } from '../../lib/theme';
import { VersionView } from '../create/VersionView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Menu, MenuRow } from '../ui/Menu';
import { Page } from '../ui/Page';
import { Pending } from '../ui/Pending';
import { RejectSheet } from './RejectSheet';

export function RouteUnderReview({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRouteToModerate(id);
  if (query.data) return <Loaded version={query.data} reload={() => void query.refetch()} />;
  return (
    <Page title={t('moderation.title')}>
      <Pending query={query} />
    </Page>
  );
}

function Loaded({ version, reload }: { version: VersionDetail; reload(): void }): ReactElement {
  const { t } = useTranslation();
  const [rejecting, setRejecting] = useState(false);
  const rejection = useForm({ defaultValues: { reason: '' }, resolver: zodResolver(rejectionSchema) });
  const decisions = useRouteDecisions(version, () => {
    setRejecting(false);
    reload();
  });
  const { busy, professional } = decisions;
  useLeaveGuard(rejection.formState.isDirty && version.status === 'pending' && !decisions.concluded);
  const isHidden = version.liveStatus === 'hidden';

  const footer = version.status === 'pending' && (
    <View style={styles.decisions}>
      <Button
        kind="plain"
        label={t('moderation.reject')}
        disabled={busy}
        onPress={() => setRejecting(true)}
        style={styles.decision}
      />
      <Button
        label={t('moderation.approve')}
        disabled={busy}
        onPress={decisions.approve}
        style={styles.decision}
      />
    </View>
  );
  return (
    <Page title={t('moderation.title')} footer={footer}>
      <VersionView
        key={version.versionId}
        version={{ ...version, source: professional ? 'professional' : 'community' }}
      />
      <Menu>
        <MenuRow
          icon="ribbon-outline"
          label={t('moderation.professional')}
          on={professional}
          onPress={() => busy || decisions.setProfessional(!professional)}
        />
      </Menu>
      {version.authorId && (
        <AppText variant="small" tone="muted">
          {t('moderation.professionalHint')}
        </AppText>
      )}
      {version.liveStatus && (
        <Button
          kind="plain"
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(isHidden ? 'moderation.restore' : 'moderation.hide')}
          disabled={busy}
          onPress={() => decisions.setHidden(!isHidden)}
        />
      )}
      {rejecting && (
        <RejectSheet form={rejection} decisions={decisions} onClose={() => setRejecting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', gap: space.sm },
  decision: { flex: 1 },
});
