import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutage } from '../../lib/api/online';
import { Callout } from './Callout';

/** Says why the server cannot be reached, for as long as that lasts. */
export function OutageCallout(): ReactElement | null {
  const { t } = useTranslation();
  const outage = useOutage();
  if (!outage) return null;
  const { title, hint } = t(`common.outage.${outage}`, { returnObjects: true });
  return <Callout icon="cloud-offline-outline" title={title} text={hint} />;
}
