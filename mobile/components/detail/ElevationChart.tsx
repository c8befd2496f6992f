import type { Trace } from '@sentier/core/geo/trace';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { elevationProfileOf, type ElevationProfile } from '../../lib/detail/elevationProfile';
import { distanceText, heightText } from '../../lib/i18n/units';
import { palette, space, typeface } from '../../lib/theme';
import { AppText } from '../ui/AppText';

const HEIGHT = 150;
/** The room around the plot, for the labels of its axes. */
const EDGE = { top: 8, right: 14, bottom: 22, left: 52 };
const LABEL = { fill: palette.muted, fontSize: 11, fontFamily: typeface.regular };

/** The heights along a trace, or a line that says that it has none. */
export function ElevationChart({ trace }: { trace: Trace }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const profile = useMemo(() => elevationProfileOf(trace), [trace]);
  if (!profile) return <AppText tone="muted">{t('detail.profile.none')}</AppText>;

  const range = { lowest: heightText(profile.lowestM), highest: heightText(profile.highestM) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.profile.label', { ...range, distance: distanceText(profile.lengthM) })}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot profile={profile} width={width} />}
      </View>
      <AppText variant="small" tone="muted">
        {t('detail.profile.range', range)}
      </AppText>
    </View>
  );
}

function Plot({ profile, width }: { profile: ElevationProfile; width: number }): ReactElement {
  const { points, lengthM, heightTicksM, distanceTicksM } = profile;
  const footM = heightTicksM[0];
  const spanM = heightTicksM[heightTicksM.length - 1] - footM;
  const x = (atM: number): number => EDGE.left + (atM / lengthM) * (width - EDGE.left - EDGE.right);
  const y = (eleM: number): number =>
    HEIGHT - EDGE.bottom - ((eleM - footM) / spanM) * (HEIGHT - EDGE.top - EDGE.bottom);
  const ridge = `M${points.map(({ atM, eleM }) => `${x(atM).toFixed(1)} ${y(eleM).toFixed(1)}`).join('L')}`;

  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={`${ridge}V${y(footM)}H${x(0)}Z`} fill={palette.action} fillOpacity={0.12} />
      {heightTicksM.map((eleM) => (
        <G key={eleM}>
          <Line x1={x(0)} x2={x(lengthM)} y1={y(eleM)} y2={y(eleM)} stroke={palette.line} />
          <Text {...LABEL} x={EDGE.left - 6} y={y(eleM) + 4} textAnchor="end">
            {heightText(eleM)}
          </Text>
        </G>
      ))}
      {distanceTicksM.map((atM) => (
        <Text key={atM} {...LABEL} x={Math.min(x(atM), width - 20)} y={HEIGHT - 4} textAnchor="middle">
          {atM === 0 ? '0' : distanceText(atM)}
        </Text>
      ))}
      <Path d={ridge} fill="none" stroke={palette.action} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  plot: { height: HEIGHT },
});
