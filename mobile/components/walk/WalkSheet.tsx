import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { distanceText, heightText, stopwatchText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { askToStop } from '../../lib/walk/stopPrompt';
import { pressPause, resumeInterruptedWalk } from '../../lib/walk/controller';
import type { WalkSnapshot } from '../../lib/walk/store';
import { walkTitle } from '../../lib/walk/wording';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Figures } from '../ui/Figures';
import { SheetPanel } from '../ui/Sheet';
import { SimulationControls } from './SimulationControls';

interface Props extends Pick<ViewProps, 'onLayout'> {
  walk: WalkSnapshot;
}

export function WalkSheet({ walk: { plan, view, feed, elapsedSec }, onLayout }: Props): ReactElement {
  const { t } = useTranslation();
  const isHalted = feed === null || view.paused;
  return (
    <SheetPanel onLayout={onLayout}>
      <View style={styles.row}>
        <AppText role="heading" variant="small" tone="muted" numberOfLines={1} style={styles.fill}>
          {walkTitle(plan)}
        </AppText>
        {view.remainingM !== null && !view.arrived && (
          <AppText variant="small" strong>
            {t('walk.guidance.remaining', { distance: distanceText(view.remainingM) })}
          </AppText>
        )}
      </View>
      <Figures
        figures={[
          { label: t('walk.figures.time'), value: stopwatchText(elapsedSec) },
          { label: t('route.distance'), value: distanceText(view.totals.distanceM) },
          { label: t('walk.figures.gain'), value: heightText(view.totals.gainM) },
        ]}
      />
      {plan.simulated && <SimulationControls />}
      <View style={styles.row}>
        <Button
          kind={view.arrived ? 'plain' : 'main'}
          icon={isHalted ? 'play' : 'pause'}
          label={t(isHalted ? 'walk.guidance.resume' : 'walk.guidance.pause')}
          onPress={() =>
            feed === null ? resumeInterruptedWalk() : pressPause(view.paused ? 'resume' : 'pause')
          }
          style={styles.fill}
        />
        <Button
          kind={view.arrived ? 'main' : 'plain'}
          icon={view.arrived ? 'flag' : 'stop'}
          label={t(view.arrived ? 'walk.guidance.finish' : 'walk.guidance.stop')}
          onPress={() => askToStop(plan)}
          style={styles.fill}
        />
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
