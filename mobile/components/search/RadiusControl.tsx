import Slider from '@react-native-community/slider';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, RADIUS_STEP_KM, radiusKmOf } from '@sentier/core/search/radius';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectionFeedback } from '../../lib/haptics';
import { changeCriteria } from '../../lib/search/store';
import { palette, space, TOUCH_PT } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { RoundButton } from '../ui/RoundButton';

const BARS_HEIGHT_PT = 32;

interface Props {
  radiusKm: number;
  /** The number of matches at each step. */
  totals?: number[];
}

/** A slider under a bar for each step, which shows how many more routes that step brings. */
export function RadiusControl({ radiusKm, totals = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const added = totals.map((total, ring) => total - (totals[ring - 1] ?? 0));
  const most = Math.max(1, ...added);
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
          <View aria-hidden style={styles.bars}>
            {added.map((count, ring) => (
              <View
                key={ring}
                style={[
                  styles.bar,
                  radiusKmOf(ring) <= radiusKm && styles.reached,
                  { height: count && Math.max(3, (count / most) * BARS_HEIGHT_PT) },
                ]}
              />
            ))}
          </View>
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
  bars: {
    height: BARS_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginHorizontal: 6,
    marginBottom: 4 - TOUCH_PT / 2,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: palette.edge,
    opacity: 0.35,
  },
  reached: { backgroundColor: palette.action, opacity: 0.45 },
  slider: { height: TOUCH_PT },
});
