import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevicePosition } from '../../lib/location/useDevicePosition';
import { goBack } from '../../lib/navigation/goBack';
import { space, TOUCH_PT } from '../../lib/theme';
import { MapLegendButton } from '../map/MapLegendButton';
import { RouteMap } from '../map/RouteMap';
import { RoundButton } from '../ui/RoundButton';

/** A route on the whole screen, to pan and zoom, with the live position. */
export function FullMap({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { position } = useDevicePosition();
  return (
    <View style={styles.page}>
      <RouteMap route={route} position={position} hasLegend={false} inset={{ top: top + TOUCH_PT, bottom }} />
      <RoundButton
        floating
        icon="close"
        label={t('detail.map.close')}
        style={[styles.close, { top: top + space.sm }]}
        onPress={goBack}
      />
      <MapLegendButton style={[styles.legend, { top: top + space.sm }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  close: { position: 'absolute', left: space.md },
  legend: { position: 'absolute', right: space.md },
});
