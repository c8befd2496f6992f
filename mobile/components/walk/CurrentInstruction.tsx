import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bannerContentOf } from '../../lib/walk/bannerContent';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { Icon, type IconName } from '../ui/Icon';
import { CompassRose } from './CompassRose';
import { BANNER_ICON_PT, InstructionBanner } from './InstructionBanner';
import { ManeuverArrow } from './ManeuverArrow';

const iconSign = (name: IconName): ReactElement => <Icon name={name} size={44} tone="surface" />;

/** The banner of the guidance screen. `upDeg` is the bearing at the top of the map. */
export const CurrentInstruction = memo(function CurrentInstruction({
  upDeg,
}: {
  upDeg: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const content = useOpenWalk(bannerContentOf);
  if (!content) return null;
  switch (content.kind) {
    case 'interrupted':
      return (
        <InstructionBanner
          sign={iconSign('refresh')}
          headline={t('walk.interrupted.title')}
          foot={content.hint}
        />
      );
    case 'recording':
      return <InstructionBanner sign={iconSign('radio-button-on')} headline={t('walk.recording')} />;
    case 'paused':
    case 'locating':
      return (
        <InstructionBanner
          sign={iconSign(content.kind === 'paused' ? 'pause' : 'locate')}
          headline={t(`walk.guidance.${content.kind}`)}
          foot={t(`walk.guidance.${content.kind}Hint`)}
        />
      );
    case 'arrived':
      return (
        <InstructionBanner
          isAlert
          background="success"
          sign={<ManeuverArrow maneuver="arrive" size={BANNER_ICON_PT} />}
          headline={t('walk.guidance.arrived')}
        />
      );
    case 'turn':
      return (
        <InstructionBanner
          sign={<ManeuverArrow maneuver={content.maneuver} size={BANNER_ICON_PT} />}
          figure={content.distance}
          headline={t(`walk.maneuver.${content.maneuver}`)}
          {...(content.then && {
            footSign: <ManeuverArrow maneuver={content.then} size={26} />,
            foot: t('walk.guidance.then', { order: t(`walk.maneuver.${content.then}`).toLowerCase() }),
          })}
        />
      );
    default:
      return (
        <InstructionBanner
          isAlert={content.kind === 'offRoute'}
          background={content.kind === 'offRoute' ? 'danger' : 'link'}
          sign={<CompassRose size={BANNER_ICON_PT} bearingDeg={content.bearingDeg} upDeg={upDeg} />}
          figure={content.distance}
          headline={t(`walk.guidance.${content.kind}`)}
          foot={t(content.kind === 'approach' ? 'walk.guidance.startLies' : 'walk.guidance.routeLies', {
            direction: t(`walk.compass.${content.point}`),
          })}
        />
      );
  }
});
