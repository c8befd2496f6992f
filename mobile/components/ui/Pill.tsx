import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { selectionFeedback } from '../../lib/haptics';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'onPress' | 'children'> {
  label: string;
  selected?: boolean;
  /** Faded, but still readable and selectable. */
  dimmed?: boolean;
  icon?: IconName;
  /** Shown after the label, such as a count. */
  note?: string;
  trailingIcon?: IconName;
  onPress(): void;
}

/** A choice. Give it the role `checkbox` or `radio` and it reports whether it is selected. */
export function Pill({
  label,
  selected,
  dimmed,
  icon,
  note,
  trailingIcon,
  onPress,
  style,
  ...tappable
}: Props): ReactElement {
  const tone = selected ? 'surface' : dimmed ? 'muted' : 'ink';
  const isChoice = tappable.role === 'checkbox' || tappable.role === 'radio';
  return (
    <Tappable
      aria-label={label}
      aria-checked={isChoice ? Boolean(selected) : undefined}
      {...tappable}
      style={[styles.pill, selected ? styles.selected : dimmed && styles.dimmed, style]}
      onPress={() => {
        selectionFeedback();
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="small" strong={!dimmed || selected} tone={tone} style={styles.label}>
        {label}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" tone={selected ? 'surface' : 'muted'}>
          {note}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Tappable>
  );
}

/** Pills or tags side by side, on as many lines as they need. */
export function Wrap({ style, ...view }: ViewProps & { children: ReactNode }): ReactElement {
  return <View {...view} style={[styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.action, borderColor: palette.action },
  dimmed: { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: palette.edge },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
