import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANDMARK_ICONS, landmarkLabel } from '../../lib/detail/groundText';
import { heightText } from '../../lib/i18n/units';
import { palette, space } from '../../lib/theme';
import type { WalkPlan } from '../../lib/walk/plan';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { useMuted } from '../../lib/walk/voice';
import { roundedDistanceText } from '../../lib/walk/wording';
import { ElevationChart } from '../route/ElevationChart';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/Menu';
import { ManeuverArrow } from './ManeuverArrow';

const CHART_PT = 110;

function Row({ icon, label, value }: { icon: ReactNode; label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      {icon}
      <AppText style={styles.label}>{label}</AppText>
      <AppText strong>{value}</AppText>
    </View>
  );
}

/** What the sheet adds when it is pulled up. */
export function WalkDetails({ route }: Pick<WalkPlan, 'route'>): ReactElement | null {
  const { t } = useTranslation();
  const view = useOpenWalk((walk) => walk.view);
  const isMuted = useMuted();
  if (!view) return null;
  const { altitudeM, landmark, water, nextTurns } = view;
  const places = [landmark, water?.atM === landmark?.atM && landmark?.kind === 'water' ? null : water];
  return (
    <View style={styles.details}>
      <Row
        icon={<Icon name="triangle-outline" />}
        label={t('walk.sheet.altitude')}
        value={altitudeM === null ? '–' : heightText(altitudeM)}
      />
      {route && (
        <>
          {places.map(
            (place, i) =>
              place && (
                <Row
                  key={i}
                  icon={<Icon name={LANDMARK_ICONS[place.kind]} />}
                  label={landmarkLabel(place)}
                  value={roundedDistanceText(place.inM)}
                />
              ),
          )}
          <ElevationChart
            route={route}
            walkerAtM={view.alongM ?? undefined}
            reversed={view.direction === 'reverse'}
            heightPt={CHART_PT}
          />
          {nextTurns.length > 0 && (
            <Heading variant="overline" tone="muted">
              {t('walk.sheet.nextTurns')}
            </Heading>
          )}
          {nextTurns.map(({ maneuver, inM }, i) => (
            <Row
              key={i}
              icon={<ManeuverArrow maneuver={maneuver} size={20} tone="ink" />}
              label={t(`walk.maneuver.${maneuver}`)}
              value={roundedDistanceText(inM)}
            />
          ))}
          <View style={styles.mute}>
            <MenuRow
              icon="volume-mute-outline"
              label={t('walk.sheet.mute')}
              on={isMuted}
              onPress={() => useMuted.setState(!isMuted, true)}
            />
          </View>
          <AppText variant="small" tone="muted">
            {t('walk.sheet.muteHint')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: space.sm,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  mute: { marginHorizontal: -space.md },
});
