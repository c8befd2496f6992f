import { FAR_CUE_M, NEAR_CUE_M } from '@sentier/core/guidance/spec';
import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { packOf, useDownload } from '../../lib/downloads/store';
import { distanceText, durationText, heightText } from '../../lib/i18n/units';
import { DownloadControl } from '../downloads/DownloadControl';
import { HazardWarning } from '../route/HazardWarning';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Figures } from '../ui/Figures';
import { Page } from '../ui/Page';
import { GoButtons } from './GoButtons';
import { LocationRefused } from './LocationRefused';
import { LocationReadiness, ReadinessRow } from './Readiness';

export function Prestart({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  const hasMap = packOf(useDownload(route.id)) !== null;
  return (
    <Page
      title={t('walk.prestart.title')}
      footer={<GoButtons outing={{ activity: route.activity, route }} />}
    >
      {route.status === 'hidden' && (
        <Callout
          intent="danger"
          title={t('walk.prestart.withdrawn')}
          text={t('walk.prestart.withdrawnHint')}
        />
      )}
      <LocationRefused />
      <HazardWarning route={route} />
      <Card title={route.title}>
        <Figures
          figures={[
            { label: t('route.distance'), value: distanceText(route.distanceM) },
            { label: t('route.duration'), value: durationText(route.durationMin) },
            { label: t('route.gain'), value: heightText(route.gainM) },
          ]}
        />
        {!hasMap && (
          <AppText variant="small" tone="muted">
            {t('walk.prestart.mapHint')}
          </AppText>
        )}
        <DownloadControl route={route} />
      </Card>
      <Card>
        <LocationReadiness />
        <ReadinessRow
          icon="volume-high-outline"
          state="open"
          title={t('walk.prestart.voice')}
          text={t('walk.prestart.voiceHint', { far: FAR_CUE_M, near: NEAR_CUE_M })}
        />
      </Card>
    </Page>
  );
}
