import { RAD_PER_DEG } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import { decodeOutline } from '@sentier/core/route/outline';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { palette } from '../../lib/theme';

const WIDTH = 320;
const HEIGHT = 120;
const MARGIN = 16;
const GROUND = '#E3E9D8';
const RIPPLE = '#CFD9C0';

/** Wavy lines that hint at a map without claiming to be one. */
const RIPPLES = [-10, 16, 40, 68, 92, 122]
  .map((y) => `M-200 ${y}q65 34 130 6t130 4t130 -10t130 8t130 -6t130 4`)
  .join('');

/** The picture of a route that has no photo: its own trace, north up, with a dot at the start. */
export const TraceThumbnail = memo(function TraceThumbnail({ outline }: { outline: string }): ReactElement {
  const points = decodeOutline(outline);
  const [west, south, east, north] = extentOf(points);
  const narrowing = Math.cos(north * RAD_PER_DEG);
  const scale = Math.min(
    (WIDTH - 6 * MARGIN) / ((east - west) * narrowing),
    (HEIGHT - 2 * MARGIN) / (north - south),
    1e6,
  );
  const drawn = points.map(({ lat, lng }) => [
    Math.round((WIDTH / 2 + (lng - (west + east) / 2) * narrowing * scale) * 10) / 10,
    Math.round((HEIGHT / 2 - (lat - (south + north) / 2) * scale) * 10) / 10,
  ]);
  const line = {
    points: drawn.join(' '),
    fill: 'none',
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={RIPPLES} fill="none" stroke={RIPPLE} />
        <Polyline {...line} stroke={palette.surface} strokeWidth={7} />
        <Polyline {...line} stroke={palette.action} strokeWidth={3} />
        {drawn.length > 0 && (
          <Circle
            cx={drawn[0][0]}
            cy={drawn[0][1]}
            r={5.5}
            fill={palette.ink}
            stroke={palette.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: GROUND },
});
