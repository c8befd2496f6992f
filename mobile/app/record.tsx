import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../components/route/RouteTags';
import { Card } from '../components/ui/Card';
import { Page } from '../components/ui/Page';
import { GoButtons } from '../components/walk/GoButtons';
import { LocationRefused } from '../components/walk/LocationRefused';
import { LocationReadiness, ReadinessRow } from '../components/walk/Readiness';

/** Pre-start for a walk with no route. */
export default function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const activity = useLocalSearchParams().activity === 'cycle' ? 'cycle' : 'hike';
  return (
    <Page title={t('walk.prestart.recordTitle')} footer={<GoButtons outing={{ activity, route: null }} />}>
      <LocationRefused />
      <Card>
        <ReadinessRow
          icon={ACTIVITY_ICONS[activity]}
          state="open"
          title={t(`route.activity.${activity}`)}
          text={t('walk.prestart.recordHint')}
        />
        <LocationReadiness />
      </Card>
    </Page>
  );
}
