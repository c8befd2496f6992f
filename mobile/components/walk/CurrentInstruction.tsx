import { FAR_CUE_M } from '@sentier/core/guidance/spec';
import type { Maneuver } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalkSnapshot } from '../../lib/walk/store';
import { compassText, roundedDistanceText } from '../../lib/walk/wording';
import { Icon, type IconName } from '../ui/Icon';
import { ManeuverArrow } from './ManeuverArrow';
import { CompassRose } from './CompassRose';
import { BANNER_ICON_PT, InstructionBanner } from './InstructionBanner';

const iconSign = (name: IconName): ReactElement => <Icon name={name} size={44} tone="surface" />;

/** The one thing that the walker most needs to know now. */
export function CurrentInstruction({ walk: { view, feed } }: { walk: WalkSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { next, wayBack } = view;
  const thenFoot = (maneuver: Maneuver): { footSign: ReactElement; foot: string } => ({
    footSign: <ManeuverArrow maneuver={maneuver} size={26} />,
    foot: t('walk.guidance.then', { order: t(`walk.maneuver.${maneuver}`).toLowerCase() }),
  });
  if (feed === null)
    return (
      <InstructionBanner
        sign={iconSign('refresh')}
        headline={t('walk.interrupted.title')}
        foot={t('walk.interrupted.hint')}
      />
    );
  if (view.paused)
    return (
      <InstructionBanner
        sign={iconSign('pause')}
        headline={t('walk.guidance.paused')}
        foot={t('walk.guidance.pausedHint')}
      />
    );
  if (!view.position)
    return (
      <InstructionBanner
        sign={iconSign('locate')}
        headline={t('walk.guidance.locating')}
        foot={t('walk.guidance.locatingHint')}
      />
    );
  if (wayBack) {
    return (
      <InstructionBanner
        isAlert={view.offRoute}
        background={view.offRoute ? 'danger' : 'link'}
        sign={<CompassRose size={BANNER_ICON_PT} bearingDeg={Math.round(wayBack.bearingDeg)} />}
        figure={roundedDistanceText(wayBack.distanceM)}
        headline={t(view.offRoute ? 'walk.guidance.offRoute' : 'walk.guidance.joinRoute')}
        foot={t('walk.guidance.routeLies', { direction: compassText(wayBack.bearingDeg) })}
      />
    );
  }
  if (view.arrived)
    return (
      <InstructionBanner
        isAlert
        background="success"
        sign={<ManeuverArrow maneuver="arrive" size={BANNER_ICON_PT} />}
        headline={t('walk.guidance.arrived')}
        // Someone who joined a loop halfway walks on through its finish.
        {...(next && next.maneuver !== 'arrive' && next.inM <= FAR_CUE_M && thenFoot(next.maneuver))}
      />
    );
  if (!next) return <InstructionBanner sign={iconSign('radio-button-on')} headline={t('walk.recording')} />;
  return (
    <InstructionBanner
      sign={<ManeuverArrow maneuver={next.maneuver} size={BANNER_ICON_PT} />}
      figure={roundedDistanceText(next.inM)}
      headline={t(`walk.maneuver.${next.maneuver}`)}
      {...(next.then && thenFoot(next.then))}
    />
  );
}
