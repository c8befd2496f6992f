import { FAR_CUE_M } from '@sentier/core/guidance/events';
import type { Maneuver } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalkSnapshot } from '../../lib/walk/store';
import { compassText, glanceDistanceText } from '../../lib/walk/wording';
import { Icon, type IconName } from '../ui/Icon';
import { Arrow } from './Arrow';
import { CompassRose } from './CompassRose';
import { SIGN_PT, Signboard } from './Signboard';

const iconSign = (name: IconName): ReactElement => <Icon name={name} size={44} tone="surface" />;

/** The one thing that the walker most needs to know now. */
export function NextStep({ walk: { view, feed } }: { walk: WalkSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { next, wayBack } = view;
  const thenFoot = (maneuver: Maneuver): { footSign: ReactElement; foot: string } => ({
    footSign: <Arrow maneuver={maneuver} size={26} />,
    foot: t('walk.guidance.then', { order: t(`walk.maneuver.${maneuver}`).toLowerCase() }),
  });
  if (feed === null)
    return (
      <Signboard
        sign={iconSign('refresh')}
        headline={t('walk.interrupted.title')}
        foot={t('walk.interrupted.hint')}
      />
    );
  if (view.paused)
    return (
      <Signboard
        sign={iconSign('pause')}
        headline={t('walk.guidance.paused')}
        foot={t('walk.guidance.pausedHint')}
      />
    );
  if (!view.position)
    return (
      <Signboard
        sign={iconSign('locate')}
        headline={t('walk.guidance.locating')}
        foot={t('walk.guidance.locatingHint')}
      />
    );
  if (wayBack) {
    return (
      <Signboard
        isAlert={view.offRoute}
        ground={view.offRoute ? 'danger' : 'link'}
        sign={<CompassRose size={SIGN_PT} bearingDeg={Math.round(wayBack.bearingDeg)} />}
        figure={glanceDistanceText(wayBack.distanceM)}
        headline={t(view.offRoute ? 'walk.guidance.offRoute' : 'walk.guidance.joinRoute')}
        foot={t('walk.guidance.routeLies', { direction: compassText(wayBack.bearingDeg) })}
      />
    );
  }
  if (view.arrived)
    return (
      <Signboard
        isAlert
        ground="success"
        sign={<Arrow maneuver="arrive" size={SIGN_PT} />}
        headline={t('walk.guidance.arrived')}
        // Someone who joined a loop halfway walks on through its finish.
        {...(next && next.maneuver !== 'arrive' && next.inM <= FAR_CUE_M && thenFoot(next.maneuver))}
      />
    );
  if (!next) return <Signboard sign={iconSign('radio-button-on')} headline={t('walk.recording')} />;
  return (
    <Signboard
      sign={<Arrow maneuver={next.maneuver} size={SIGN_PT} />}
      figure={glanceDistanceText(next.inM)}
      headline={t(`walk.maneuver.${next.maneuver}`)}
      {...(next.then && thenFoot(next.then))}
    />
  );
}
