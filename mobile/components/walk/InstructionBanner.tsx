import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, dropShadow, palette, space, typeface, type Tone } from '../../lib/theme';
import { AppText } from '../ui/AppText';

export const BANNER_ICON_PT = 76;
/** The text is large already, and the map must keep some room. */
const MAX_TEXT_SCALE = 1.25;

interface Props {
  sign: ReactNode;
  figure?: string;
  headline: string;
  background?: Tone;
  /** Read out by a screen reader as soon as it appears. */
  isAlert?: boolean;
  footSign?: ReactNode;
  foot?: string;
}

/** White on a dark background, sized to be read at arm's length. */
export function InstructionBanner({
  sign,
  figure,
  headline,
  background = 'ink',
  isAlert,
  footSign,
  foot,
}: Props): ReactElement {
  const text = { tone: 'surface', maxFontSizeMultiplier: MAX_TEXT_SCALE } as const;
  return (
    <View
      accessible
      role={isAlert ? 'alert' : 'group'}
      testID="instruction"
      style={[styles.board, { backgroundColor: palette[background] }]}
    >
      <View style={styles.main}>
        {sign}
        <View style={styles.words}>
          {figure ? (
            <AppText
              tone="surface"
              allowFontScaling={false}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.figure}
            >
              {figure}
            </AppText>
          ) : null}
          <AppText {...text} style={styles.headline}>
            {headline}
          </AppText>
        </View>
      </View>
      {foot ? (
        <View style={styles.foot}>
          {footSign}
          <AppText {...text} strong style={styles.footText}>
            {foot}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { ...dropShadow, borderRadius: corner.card, overflow: 'hidden' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  words: { flex: 1 },
  figure: { fontFamily: typeface.strong, fontSize: 56, lineHeight: 62, fontVariant: ['tabular-nums'] },
  headline: { fontFamily: typeface.strong, fontSize: 26, lineHeight: 32 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: 'rgba(255, 255, 255, 0.3)',
  },
  footText: { flex: 1, fontSize: 18 },
});
