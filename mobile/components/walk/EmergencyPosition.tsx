import type { Fix } from '@sentier/core/activity/track';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { agoText, durationText, heightText } from '../../lib/i18n/units';
import { locationProblem, useLocationAccess } from '../../lib/location/access';
import { decimalDegreesText, degreesMinutesSecondsText } from '../../lib/location/coordinates';
import { typeface } from '../../lib/theme';
import { ageMs, isOld } from '../../lib/walk/emergency';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Figures } from '../ui/Figures';
import { LocationRefused } from './LocationRefused';

/** The digits are large already, and none may be cut off. */
const MAX_TEXT_SCALE = 1.15;

function Coordinates({
  label,
  lines,
  isLarge,
}: {
  label: string;
  lines: string[];
  isLarge?: boolean;
}): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${lines.join(', ')}`}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText
        selectable
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.digits, isLarge && styles.large]}
      >
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

/** A position to read out to the rescue services, or why there is none. */
export function EmergencyPosition({ fix }: { fix: Fix | null }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const isRefused = locationProblem(useLocationAccess()) !== null;
  const refusal = <LocationRefused text={t('walk.emergency.noLocation')} />;
  if (!fix) {
    return isRefused ? (
      refusal
    ) : (
      <Callout icon="locate" title={t('walk.guidance.locating')} text={t('walk.guidance.locatingHint')} />
    );
  }
  const ageSec = Math.floor(ageMs(fix, nowMs) / 1000);
  const age = ageSec < 60 ? `${ageSec}\u00a0s` : durationText(ageSec / 60);
  return (
    <>
      {isOld(fix, nowMs) && (
        <Callout
          intent="danger"
          icon="time-outline"
          title={t('walk.emergency.old', { ago: agoText(fix.timeMs) })}
          text={t('walk.emergency.oldHint')}
        />
      )}
      <Card>
        <Coordinates isLarge label={t('walk.emergency.decimal')} lines={decimalDegreesText(fix)} />
        <Coordinates label={t('walk.emergency.sexagesimal')} lines={degreesMinutesSecondsText(fix)} />
        <Figures
          figures={[
            { label: t('walk.emergency.altitude'), value: fix.ele === undefined ? '–' : heightText(fix.ele) },
            {
              label: t('walk.emergency.accuracy'),
              value: fix.accuracyM ? `±${heightText(Math.ceil(fix.accuracyM))}` : '–',
            },
            { label: t('walk.emergency.age'), value: age },
          ]}
        />
      </Card>
      {refusal}
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: typeface.strong, fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
  large: { fontSize: 38, lineHeight: 46 },
});
