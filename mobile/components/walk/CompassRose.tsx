import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { palette } from '../../lib/theme';

const RING = 'M22 9.9A28 28 0 1 0 42 9.9';
const LETTER_N = 'M27.5 13V2L36.5 13V2';
const NEEDLE = 'M32 16L45 51L32 43L19 51Z';

interface Props {
  bearingDeg: number;
  upDeg: number;
  size: number;
}

/** A bearing, turned like the map. A bare arrow would be read as "straight on" by someone facing south. */
export function CompassRose({ bearingDeg, upDeg, size }: Props): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-4 0 72 72">
      <G transform={`rotate(${-upDeg} 32 36)`}>
        <Path
          d={RING + LETTER_N}
          fill="none"
          stroke={palette.surface}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={NEEDLE} transform={`rotate(${bearingDeg} 32 36)`} fill={palette.surface} />
      </G>
    </Svg>
  );
}
