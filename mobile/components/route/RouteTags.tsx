import type { Difficulty, RouteSummary } from '@sentier/core/route/model';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Intent } from '../ui/intents';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';
import { HazardTag } from './HazardWarning';

export const ACTIVITY_ICONS = { hike: 'walk', cycle: 'bicycle' } as const;
export const SHAPE_ICONS = {
  loop: 'sync',
  out_and_back: 'return-down-back',
  one_way: 'arrow-forward',
} as const;

const DIFFICULTY_INTENTS: Record<Difficulty, Intent> = { easy: 'success', medium: 'info', hard: 'danger' };

/** What kind of route this is, followed by any tags of the caller's. */
export function RouteTags({ route, children }: { route: RouteSummary; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Wrap>
      <Tag intent={DIFFICULTY_INTENTS[route.difficulty]} label={t(`route.difficulty.${route.difficulty}`)} />
      <HazardTag route={route} />
      <Tag icon={ACTIVITY_ICONS[route.activity]} label={t(`route.activity.${route.activity}`)} />
      <Tag icon={SHAPE_ICONS[route.shape]} label={t(`route.shape.${route.shape}`)} />
      {route.source === 'professional' && (
        <Tag icon="ribbon-outline" intent="info" label={t('route.professional')} />
      )}
      {route.isSample && <Tag intent="warning" label={t('route.sample')} />}
      {route.status === 'hidden' && (
        <Tag icon="warning-outline" intent="danger" label={t('route.withdrawn')} />
      )}
      {children}
    </Wrap>
  );
}
