import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceText, heightText, stopwatchText } from '../../lib/i18n/units';
import type { WalkSnapshot } from '../../lib/walk/store';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { arrivalText, roundedDistanceText } from '../../lib/walk/wording';
import { AppText } from '../ui/AppText';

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

/** Three figures share a row, and the map must keep some room. */
const MAX_VALUE_SCALE = 1.1;
const MAX_LABEL_SCALE = 1.4;

interface FigureProps {
  name: keyof typeof VALUES;
  label: string;
  /** Made once, so that a new value does not render it again. */
  children: ReactElement;
}

/** Each figure follows the walk by itself, so that the stopwatch redraws no other. */
function LiveFigure({ name, label, children }: FigureProps): ReactElement {
  const value = useOpenWalk(VALUES[name]);
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.cell}>
      <AppText variant="figure" centred numberOfLines={1} maxFontSizeMultiplier={MAX_VALUE_SCALE}>
        {value}
      </AppText>
      {children}
    </View>
  );
}

function FigureRow({ names }: { names: (keyof typeof VALUES)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {names.map((name) => (
        <LiveFigure key={name} name={name} label={t(`walk.figures.${name}`)}>
          <AppText variant="caption" tone="muted" centred maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {t(`walk.figures.${name}`)}
          </AppText>
        </LiveFigure>
      ))}
    </View>
  );
}

/** What is done and, while some of a route remains, what is left. */
export const WalkFigures = memo(function WalkFigures(): ReactElement {
  const hasWayLeft = useOpenWalk(({ view }) => view.remainingM !== null && !view.arrived);
  return (
    <>
      {hasWayLeft && <FigureRow names={['remaining', 'remainingGain', 'arrival']} />}
      <FigureRow names={['distance', 'gain', 'time']} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
