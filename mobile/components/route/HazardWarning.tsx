import { bySeverity, minDifficultyFor, type Hazard } from '@sentier/core/route/ground';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HAZARD_ICON, hazardName } from '../../lib/detail/groundText';
import { Callout } from '../ui/Callout';
import type { Intent } from '../ui/intents';
import { Tag } from '../ui/Tag';

interface Props {
  route: { hazards: readonly Hazard[] };
}

export const hazardIntent = (hazards: readonly Hazard[]): Intent =>
  minDifficultyFor(hazards) === 'hard' ? 'danger' : 'warning';

/** The gravest hazard, and how many other kinds there are. */
export function HazardTag({ route: { hazards } }: Props): ReactElement | null {
  const [gravest, ...others] = bySeverity(hazards);
  if (!gravest) return null;
  const label = hazardName(gravest) + (others.length > 0 ? ` +${others.length}` : '');
  return <Tag icon={HAZARD_ICON} intent={hazardIntent(hazards)} label={label} />;
}

/** Every kind of hazard, and what the gravest asks of a walker. */
export function HazardWarning({ route: { hazards } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const sorted = bySeverity(hazards);
  if (sorted.length === 0) return null;
  return (
    <Callout
      icon={HAZARD_ICON}
      intent={hazardIntent(hazards)}
      title={t('route.warning', { hazards: sorted.map(hazardName).join(' · ') })}
      text={t(`route.hazardHint.${sorted[0]}`)}
    />
  );
}
