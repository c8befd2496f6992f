import { CLIFF_TEETH } from '@sentier/core/map/style/land';
import { MAP_COLORS } from '@sentier/core/map/style/parts';
import { PATH_STYLES, type PathKind, type PathStyle } from '@sentier/core/map/style/ways';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { ICON_ASSETS } from '../../assets/map';
import { palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

const SAMPLE_PT = { width: 40, height: 20 };
const LINES: Record<'route' | PathKind | 'cliff', PathStyle> = {
  route: { color: palette.action, width: 5 },
  ...PATH_STYLES,
  cliff: { color: MAP_COLORS.cliff, width: 5, dashes: CLIFF_TEETH },
};
const ICONS = [
  'hazard',
  'hut',
  'shelter',
  'drinking_water',
  'spring',
  'summit',
  'pass',
  'guidepost',
  'viewpoint',
  'camp_site',
  'parking',
] as const;

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.sample}>
        {children}
      </View>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Opens the legend, which is drawn from the same values as the map. */
export function MapLegendButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <RoundButton
        floating
        icon="information"
        label={t('map.legend')}
        style={style}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('map.legend')} onClose={close}>
          <View style={styles.list}>
            {(Object.keys(LINES) as (keyof typeof LINES)[]).map((kind) => {
              const { color, width, dashes } = LINES[kind];
              const y = SAMPLE_PT.height / 2;
              return (
                <Entry key={kind} label={t(`map.lines.${kind}`)}>
                  <Svg {...SAMPLE_PT}>
                    <Line
                      x1={0}
                      x2={SAMPLE_PT.width}
                      y1={y}
                      y2={y}
                      stroke={color}
                      strokeWidth={width}
                      strokeDasharray={dashes?.map((dash) => dash * width)}
                    />
                  </Svg>
                </Entry>
              );
            })}
            {ICONS.map((icon) => (
              <Entry key={icon} label={t(`map.icons.${icon}`)}>
                <Image source={ICON_ASSETS[icon]} accessibilityLabel="" style={styles.icon} />
              </Entry>
            ))}
          </View>
          <Button kind="plain" label={t('common.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sample: { ...SAMPLE_PT, alignItems: 'center' },
  icon: { width: SAMPLE_PT.height, height: SAMPLE_PT.height },
  label: { flex: 1 },
});
