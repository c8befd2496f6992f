import { MAP_CREDIT } from '@sentier/core/map/style/outdoor';
import { MAP_COLORS } from '@sentier/core/map/style/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useOnline } from '../../lib/api/online';
import { distanceText } from '../../lib/i18n/units';
import type { MapView } from '../../lib/map/types';
import type { BaseMap } from '../../lib/map/useBaseMap';
import { missingMapAt, scaleOf } from '../../lib/map/view';
import { palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';

interface Props {
  baseMap: BaseMap | null;
  views: StoreApi<MapView | null>;
  inset: Pick<ViewStyle, 'right' | 'bottom' | 'left'>;
}

/** The credit and the scale, and above them a note where there is no map to show. */
export function MapFooter({ baseMap, views, inset }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const missing = useStore(views, (view) => view && baseMap && missingMapAt(view, baseMap, isOnline));
  const scale = useStore(
    views,
    useShallow((view) => view && scaleOf(view)),
  );
  return (
    <View style={[styles.footer, inset]}>
      {missing && (
        <AppText role="status" variant="caption" strong maxFontSizeMultiplier={1.4} style={styles.note}>
          {t(`map.missing.${missing}`)}
        </AppText>
      )}
      {scale && (
        <View testID="map-scale" aria-hidden style={[styles.scale, { width: scale.widthPt }]}>
          <AppText variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.small}>
            {distanceText(scale.distanceM)}
          </AppText>
        </View>
      )}
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        style={[styles.small, styles.credit]}
      >
        {baseMap?.credit ?? MAP_CREDIT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', pointerEvents: 'none', alignItems: 'flex-start', gap: 2 },
  note: {
    alignSelf: 'center',
    maxWidth: '65%',
    overflow: 'hidden',
    textAlign: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: 12,
    backgroundColor: palette.surface,
  },
  scale: {
    alignItems: 'center',
    marginLeft: space.sm,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: palette.ink,
    backgroundColor: MAP_COLORS.halo,
  },
  small: { fontSize: 10, lineHeight: 13 },
  credit: { paddingHorizontal: space.sm, backgroundColor: MAP_COLORS.halo },
});
