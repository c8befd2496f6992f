import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { INTENTS, type Intent } from './intents';

interface Props {
  label: string;
  icon?: IconName;
  intent?: Intent;
}

/** A small badge that cannot be tapped. */
export function Tag({ label, icon, intent = 'neutral' }: Props): ReactElement {
  const { tone, background } = INTENTS[intent];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="caption" strong tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
});
