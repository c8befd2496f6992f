import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Page } from '../components/ui/Page';
import { EmergencyPosition } from '../components/walk/EmergencyPosition';
import { callEmergency, EMERGENCY_NUMBER, textPosition, useEmergencyFix } from '../lib/walk/emergency';

export default function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const fix = useEmergencyFix();
  const buttons = (
    <>
      <Button
        kind="danger"
        icon="call"
        label={t('walk.emergency.call', { number: EMERGENCY_NUMBER })}
        onPress={callEmergency}
      />
      <Button
        kind="plain"
        icon="chatbubble-outline"
        label={t('walk.emergency.text')}
        disabled={!fix}
        onPress={() => fix && textPosition(fix)}
      />
    </>
  );
  return (
    <Page title={t('walk.emergency.title')} footer={buttons}>
      <EmergencyPosition fix={fix} />
      <Card>
        <AppText variant="small">{t('walk.emergency.advice')}</AppText>
      </Card>
    </Page>
  );
}
