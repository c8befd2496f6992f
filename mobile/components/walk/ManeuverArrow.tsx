import type { Maneuver } from '@sentier/core/route/model';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { palette, type Tone } from '../../lib/theme';

const RIGHT = 'M14 58V32q0 -10 10 -10H54M40 8L54 22L40 36';
const SLIGHT_RIGHT = 'M20 58V42q0 -5 4 -9L47 10M27 9H48V30';
const MIRRORED = 'translate(64 0) scale(-1 1)';

const SHAPES: Record<Maneuver, { d: string; transform?: string }> = {
  right: { d: RIGHT },
  left: { d: RIGHT, transform: MIRRORED },
  slight_right: { d: SLIGHT_RIGHT },
  slight_left: { d: SLIGHT_RIGHT, transform: MIRRORED },
  straight: { d: 'M32 57V8M15 24L32 7L49 24' },
  uturn: { d: 'M52 58V24a16 16 0 0 0 -32 0V50M7 39L20 52L33 39' },
  arrive: { d: 'M14 58V8H52L43 21L52 34H14' },
};

/** A turn, drawn with a stroke thick enough for sunlight. Decoration only: the words beside it say the same. */
export const ManeuverArrow = memo(function Arrow({
  maneuver,
  size,
  tone = 'surface',
}: {
  maneuver: Maneuver;
  size: number;
  tone?: Tone;
}): ReactElement {
  const { d, transform } = SHAPES[maneuver];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d={d}
        transform={transform}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
