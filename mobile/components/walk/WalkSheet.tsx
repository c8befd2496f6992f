import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { goBack } from '../../lib/navigation/goBack';
import { corner, palette, space } from '../../lib/theme';
import type { WalkPlan } from '../../lib/walk/plan';
import { walkTitle } from '../../lib/walk/wording';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { SheetHandle, SheetPanel } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { SimulationControls } from './SimulationControls';
import { WalkControls } from './WalkControls';
import { WalkDetails } from './WalkDetails';
import { WalkFigures } from './WalkFigures';

/** A finger that moves this far is pulling, not tapping. */
const PULL_PT = 12;

interface Props extends Pick<ViewProps, 'onLayout'> {
  plan: WalkPlan;
  isUp: boolean;
  onChange: (isUp: boolean) => void;
}

function SheetHeader({ plan, isUp, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const pull = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => {
          if (Math.abs(dy) > PULL_PT) onChange(dy < 0);
          return Math.abs(dy) > PULL_PT;
        },
      }),
    [onChange],
  );
  const small = { maxFontSizeMultiplier: 1.25, numberOfLines: 1 };
  return (
    <View {...pull.panHandlers} style={styles.header}>
      <RoundButton
        icon="chevron-back"
        label={t('walk.guidance.leave')}
        style={styles.back}
        onPress={() => goBack()}
      />
      <Tappable
        aria-label={`${walkTitle(plan)}, ${t('walk.sheet.details')}`}
        aria-expanded={isUp}
        style={styles.handle}
        onPress={() => onChange(!isUp)}
      >
        <SheetHandle />
        <AppText {...small} variant="small" tone="muted" centred>
          {walkTitle(plan)}
        </AppText>
      </Tappable>
      <Tappable
        aria-label={`SOS, ${t('walk.emergency.title')}`}
        style={styles.emergency}
        onPress={() => router.navigate('/emergency')}
      >
        <AppText {...small} variant="small" strong tone="danger">
          SOS
        </AppText>
      </Tappable>
    </View>
  );
}

/** Its header and buttons always show. What lies between them scrolls where the screen is too short. */
export function WalkSheet({ onLayout, ...props }: Props): ReactElement {
  const { plan, isUp } = props;
  return (
    <SheetPanel handle={<SheetHeader {...props} />} style={styles.sheet} onLayout={onLayout}>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.content}>
        <WalkFigures />
        {plan.simulated && <SimulationControls />}
        {isUp && <WalkDetails route={plan.route} />}
      </ScrollView>
      <WalkControls plan={plan} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  // It gives way long before the warnings above it do.
  sheet: { flexShrink: 100, minHeight: 188, gap: space.sm },
  header: { flexDirection: 'row', gap: space.sm },
  back: { backgroundColor: palette.canvas },
  handle: { flex: 1, justifyContent: 'space-between', paddingBottom: space.xs },
  emergency: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.dangerTint,
  },
  scroller: { flexGrow: 1, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
});
