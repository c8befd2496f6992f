import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, type Tone } from '../../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}

export function IconBubble({
  name,
  size = 40,
  tone = 'action',
  background = 'canvas',
}: Props & { background?: Tone }): ReactElement {
  return (
    <View style={[styles.bubble, { width: size, height: size, backgroundColor: palette[background] }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
