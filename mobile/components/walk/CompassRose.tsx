import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../lib/theme';

const RING = 'M22 9.9A28 28 0 1 0 42 9.9';
const LETTER_N = 'M27.5 13V2L36.5 13V2';
const NEEDLE = 'M32 16L45 51L32 43L19 51Z';

/** A bearing, north up like the map. A bare arrow would be read as "straight on" by someone facing south. */
export function CompassRose({ bearingDeg, size }: { bearingDeg: number; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 66">
      <Path
        d={RING + LETTER_N}
        fill="none"
        stroke={palette.surface}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={NEEDLE} transform={`rotate(${bearingDeg} 32 36)`} fill={palette.surface} />
    </Svg>
  );
}
