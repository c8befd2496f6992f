import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, dropShadow, palette, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** Over a map or a picture. */
  floating?: boolean;
}

export function RoundButton({ icon, label, tone, floating, style, ...tappable }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.button, floating && dropShadow, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: corner.round,
    backgroundColor: palette.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
