import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  main: { tone: 'surface', box: { backgroundColor: palette.action } },
  plain: {
    tone: 'ink',
    box: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.line },
  },
  quiet: { tone: 'link', box: { minHeight: 44 } },
  danger: { tone: 'surface', box: { backgroundColor: palette.danger } },
} as const;

interface Props extends TappableProps {
  label: string;
  /** One `main` button for each screen. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  style,
  ...tappable
}: Props): ReactElement {
  const { tone, box } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...tappable}
      style={[styles.button, box, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText strong centred tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
  label: { flexShrink: 1 },
});
