import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceText, heightText, stopwatchText } from '../../lib/i18n/units';
import type { WalkSnapshot } from '../../lib/walk/store';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { arrivalText, roundedDistanceText } from '../../lib/walk/wording';
import { Figures } from '../ui/Figures';

const textOr = (value: number | null, text: (value: number) => string): string =>
  value === null ? '–' : text(value);

const VALUES = {
  time: ({ elapsedSec }) => stopwatchText(elapsedSec),
  distance: ({ view }) => distanceText(view.totals.distanceM),
  gain: ({ view }) => heightText(view.totals.gainM),
  remaining: ({ view }) => textOr(view.remainingM, roundedDistanceText),
  remainingGain: ({ view }) => textOr(view.remainingGainM, heightText),
  arrival: ({ view }) => textOr(view.remainingSec, arrivalText),
} satisfies Record<string, (walk: WalkSnapshot) => string>;

/** Each figure follows the walk by itself, so that the stopwatch redraws no other. */
function LiveFigure({ name }: { name: keyof typeof VALUES }): ReactElement {
  const { t } = useTranslation();
  const value = useOpenWalk(VALUES[name]) ?? '';
  return (
    <View style={styles.cell}>
      <Figures figures={[{ label: t(`walk.figures.${name}`), value }]} />
    </View>
  );
}

/** What is done and, while some of a route remains, what is left. */
export const WalkFigures = memo(function WalkFigures(): ReactElement {
  const hasWayLeft = useOpenWalk(({ view }) => view.remainingM !== null && !view.arrived);
  return (
    <>
      {hasWayLeft && (
        <View style={styles.row}>
          <LiveFigure name="remaining" />
          <LiveFigure name="remainingGain" />
          <LiveFigure name="arrival" />
        </View>
      )}
      <View style={styles.row}>
        <LiveFigure name="distance" />
        <LiveFigure name="gain" />
        <LiveFigure name="time" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
