import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { Icon, IconBubble, type IconName } from './Icon';
import { Tappable } from './Tappable';

/** White rows with a line between each two. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.menu}>
      {title ? (
        <Heading variant="overline" tone="muted">
          {title}
        </Heading>
      ) : null}
      <View style={styles.rows}>
        {Children.toArray(children).map((row, i) => (
          <View key={i} style={i > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  value?: string;
  danger?: boolean;
  /** Makes the row a switch. */
  on?: boolean;
  onPress(): void;
}

export function MenuRow({ icon, label, value, danger, on, onPress }: RowProps): ReactElement {
  const isSwitch = on !== undefined;
  return (
    <Tappable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={on}
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconBubble name={icon} size={36} tone={danger ? 'danger' : 'action'} />
      <AppText tone={danger ? 'danger' : 'ink'} style={styles.label}>
        {label}
      </AppText>
      {value ? (
        <AppText variant="small" tone="muted">
          {value}
        </AppText>
      ) : null}
      {isSwitch ? (
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  menu: { gap: space.sm },
  rows: { borderRadius: corner.card, backgroundColor: palette.surface, overflow: 'hidden' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: palette.edge },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: palette.surface },
});
