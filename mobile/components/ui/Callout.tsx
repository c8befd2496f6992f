import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { INTENTS, type Intent } from './intents';

interface Props {
  title?: string;
  text?: string;
  icon?: IconName;
  intent?: Intent;
  /** Buttons, under the text. */
  children?: ReactNode;
}

/** A message in the flow of a screen. */
export function Callout({ title, text, icon, intent = 'info', children }: Props): ReactElement {
  const { tone, background } = INTENTS[intent];
  const isGrave = intent === 'danger' || intent === 'warning';
  return (
    <View
      role={intent === 'danger' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor: palette[background] }]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? (isGrave ? 'warning-outline' : 'information-circle-outline')} tone={tone} />
        <View style={styles.words}>
          {title ? (
            <AppText variant="small" strong tone={tone}>
              {title}
            </AppText>
          ) : null}
          {text ? <AppText variant="small">{text}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.md, borderRadius: corner.card },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
