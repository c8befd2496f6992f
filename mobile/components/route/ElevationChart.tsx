import type { Trace } from '@sentier/core/geo/trace';
import type { HazardSection, Landmark } from '@sentier/core/route/ground';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import {
  elevationProfileOf,
  heightAt,
  spacedLandmarks,
  type ElevationProfile,
} from '../../lib/detail/elevationProfile';
import { LANDMARK_ICONS } from '../../lib/detail/groundText';
import { distanceText, heightText } from '../../lib/i18n/units';
import { palette, space, typeface } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface Props {
  route: { geometry: Trace; hazardSections?: readonly HazardSection[]; landmarks?: readonly Landmark[] };
  /** Where to draw the walker, from the start of the trace as drawn. */
  walkerAtM?: number | null;
  /** Draws the route from its end to its start. */
  reversed?: boolean;
  heightPt?: number;
}

/** Where distances along the trace as drawn, and heights, fall on the chart. */
interface Scale {
  widthPt: number;
  heightPt: number;
  reversed: boolean;
  x(atM: number): number;
  y(eleM: number): number;
}

const ICON_PT = 13;
const DOT_PT = 14;
/** The room around the plot, for the landmarks above it and the labels of its axes. */
const EDGE = { top: ICON_PT + 8, right: 14, bottom: 22, left: 52 };
/** A ladder would otherwise be too thin to see. */
const MIN_BAND_PT = 3;
const LABEL = { fill: palette.muted, fontSize: 11, fontFamily: typeface.regular };

function scaleOf(
  { lengthM, heightTicksM }: ElevationProfile,
  widthPt: number,
  heightPt: number,
  reversed: boolean,
): Scale {
  const [footM, topM] = [heightTicksM[0], heightTicksM[heightTicksM.length - 1]];
  return {
    widthPt,
    heightPt,
    reversed,
    x: (atM) => EDGE.left + ((reversed ? lengthM - atM : atM) / lengthM) * (widthPt - EDGE.left - EDGE.right),
    y: (eleM) =>
      heightPt - EDGE.bottom - ((eleM - footM) / (topM - footM)) * (heightPt - EDGE.top - EDGE.bottom),
  };
}

/** The heights along a route with its hazards and landmarks, or a line that says that it has no heights. */
export function ElevationChart({ route, walkerAtM, reversed = false, heightPt = 164 }: Props): ReactElement {
  const { t } = useTranslation();
  const [widthPt, setWidthPt] = useState(0);
  const profile = useMemo(() => elevationProfileOf(route.geometry), [route.geometry]);
  const scale = useMemo(
    () => (profile && widthPt > 0 ? scaleOf(profile, widthPt, heightPt, reversed) : null),
    [profile, widthPt, heightPt, reversed],
  );
  if (!profile) return <AppText tone="muted">{t('detail.profile.none')}</AppText>;

  const range = { lowest: heightText(profile.lowestM), highest: heightText(profile.highestM) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.profile.label', { ...range, distance: distanceText(profile.lengthM) })}
      style={styles.chart}
    >
      <View style={{ height: heightPt }} onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}>
        {scale && (
          <Plot profile={profile} scale={scale} sections={route.hazardSections} landmarks={route.landmarks} />
        )}
        {scale && typeof walkerAtM === 'number' && (
          <View
            testID="chart-walker"
            style={[styles.walker, { left: scale.x(walkerAtM), top: scale.y(heightAt(profile, walkerAtM)) }]}
          />
        )}
      </View>
      <AppText variant="small" tone="muted">
        {t('detail.profile.range', range)}
      </AppText>
    </View>
  );
}

interface PlotProps {
  profile: ElevationProfile;
  scale: Scale;
  sections?: readonly HazardSection[];
  landmarks?: readonly Landmark[];
}

const Plot = memo(function Plot({ profile, scale, sections = [], landmarks = [] }: PlotProps): ReactElement {
  const { points, lengthM, heightTicksM, distanceTicksM } = profile;
  const { x, y, widthPt, heightPt, reversed } = scale;
  const footPt = y(heightTicksM[0]);
  const ridge = `M${points.map(({ atM, eleM }) => `${x(atM).toFixed(1)} ${y(eleM).toFixed(1)}`).join('L')}`;
  const marked = spacedLandmarks(landmarks, ((ICON_PT + 2) * lengthM) / Math.abs(x(lengthM) - x(0)));

  return (
    <>
      <Svg width={widthPt} height={heightPt}>
        <Path d={`${ridge}V${footPt}H${x(0)}Z`} fill={palette.action} fillOpacity={0.1} />
        {heightTicksM.map((eleM) => (
          <G key={eleM}>
            <Line x1={x(0)} x2={x(lengthM)} y1={y(eleM)} y2={y(eleM)} stroke={palette.line} />
            <Text {...LABEL} x={EDGE.left - 6} y={y(eleM) + 4} textAnchor="end">
              {heightText(eleM)}
            </Text>
          </G>
        ))}
        {distanceTicksM.map((doneM) => (
          <Text
            key={doneM}
            {...LABEL}
            x={Math.min(x(reversed ? lengthM - doneM : doneM), widthPt - 20)}
            y={heightPt - 4}
            textAnchor="middle"
          >
            {doneM === 0 ? '0' : distanceText(doneM)}
          </Text>
        ))}
        {sections.map(({ fromM, toM }, i) => {
          const bandPt = Math.max(MIN_BAND_PT, Math.abs(x(toM) - x(fromM)));
          const band = { x: x((fromM + toM) / 2) - bandPt / 2, width: bandPt, fill: palette.danger };
          return (
            <G key={i}>
              <Rect {...band} y={EDGE.top} height={footPt - EDGE.top} fillOpacity={0.2} />
              <Rect {...band} y={footPt} height={4} />
            </G>
          );
        })}
        {marked.map(({ atM }) => (
          <Line
            key={atM}
            x1={x(atM)}
            x2={x(atM)}
            y1={ICON_PT + 2}
            y2={y(heightAt(profile, atM))}
            stroke={palette.edge}
            strokeDasharray="2 3"
          />
        ))}
        <Path d={ridge} fill="none" stroke={palette.action} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      {marked.map(({ kind, atM }) => (
        <View key={atM} style={[styles.landmark, { left: x(atM) }]}>
          <Icon name={LANDMARK_ICONS[kind]} size={ICON_PT} tone="muted" />
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  landmark: { position: 'absolute', top: 0, marginLeft: -ICON_PT / 2 },
  walker: {
    position: 'absolute',
    width: DOT_PT,
    height: DOT_PT,
    margin: -DOT_PT / 2,
    borderRadius: DOT_PT / 2,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.link,
  },
});
