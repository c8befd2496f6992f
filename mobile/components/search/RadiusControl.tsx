import Slider from '@react-native-community/slider';
import { totalsByRadius } from '@sentier/core/search/facetCounts';
import {
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  RADIUS_STEP_KM,
  RING_COUNT,
  ringOf,
} from '@sentier/core/search/radius';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { selectionFeedback } from '../../lib/haptics';
import { useLiveCounts } from '../../lib/search/liveCounts';
import { changeCriteria, useSearchStore } from '../../lib/search/store';
import { palette, space, TOUCH_PT } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { RoundButton } from '../ui/RoundButton';

const BARS_HEIGHT_PT = 32;
const MIN_BAR_PT = 3;
/** As a share of a step. */
const BAR_WIDTH = 0.82;

/** How many more routes each step of the slider brings. */
function RadiusBars(): ReactElement {
  const { criteria, facetCounts } = useLiveCounts();
  const totals = facetCounts ? totalsByRadius(facetCounts, criteria) : [];
  const added = totals.map((total, ring) => total - (totals[ring - 1] ?? 0));
  const most = Math.max(1, ...added);
  const barOf = (count: number, ring: number): string => {
    const heightPt = count && Math.max(MIN_BAR_PT, (count / most) * BARS_HEIGHT_PT);
    return `M${ring} ${BARS_HEIGHT_PT}v${-heightPt}h${BAR_WIDTH}v${heightPt}z`;
  };
  const bars = added.map(barOf);
  const reached = ringOf(criteria.radiusKm) + 1;
  return (
    <View aria-hidden style={styles.bars}>
      <Svg
        width="100%"
        height={BARS_HEIGHT_PT}
        viewBox={`0 0 ${RING_COUNT} ${BARS_HEIGHT_PT}`}
        preserveAspectRatio="none"
      >
        <Path d={bars.slice(0, reached).join('')} fill={palette.action} opacity={0.45} />
        <Path d={bars.slice(reached).join('')} fill={palette.edge} opacity={0.35} />
      </Svg>
    </View>
  );
}

/** A slider under a bar for each step. */
export function RadiusControl(): ReactElement {
  const { t } = useTranslation();
  const radiusKm = useSearchStore(({ criteria }) => criteria.radiusKm);
  const within = t('search.radius.within', { km: radiusKm });

  function setRadius(km: number): void {
    if (km === radiusKm) return;
    selectionFeedback();
    changeCriteria((criteria) => ({ ...criteria, radiusKm: km }));
  }

  return (
    <View>
      <View style={styles.title}>
        <Heading>{t('search.radius.title')}</Heading>
        <AppText strong tone="action">
          {within}
        </AppText>
      </View>
      <View style={styles.controls}>
        <RoundButton
          icon="remove"
          label={t('search.radius.less')}
          disabled={radiusKm <= MIN_RADIUS_KM}
          onPress={() => setRadius(radiusKm - RADIUS_STEP_KM)}
        />
        <View style={styles.track}>
          <RadiusBars />
          <Slider
            aria-label={t('search.radius.title')}
            aria-valuemin={MIN_RADIUS_KM}
            aria-valuemax={MAX_RADIUS_KM}
            aria-valuenow={radiusKm}
            aria-valuetext={within}
            minimumValue={MIN_RADIUS_KM}
            maximumValue={MAX_RADIUS_KM}
            step={RADIUS_STEP_KM}
            value={radiusKm}
            tapToSeek
            onValueChange={setRadius}
            minimumTrackTintColor={palette.action}
            maximumTrackTintColor={palette.edge}
            thumbTintColor={palette.action}
            style={styles.slider}
          />
        </View>
        <RoundButton
          icon="add"
          label={t('search.radius.more')}
          disabled={radiusKm >= MAX_RADIUS_KM}
          onPress={() => setRadius(radiusKm + RADIUS_STEP_KM)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginTop: space.sm },
  track: { flex: 1 },
  // The bars stand on the slider's line, which runs through the middle of its touch area.
  bars: { marginHorizontal: 6, marginBottom: 4 - TOUCH_PT / 2 },
  slider: { height: TOUCH_PT },
});
