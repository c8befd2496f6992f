import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MOODS, type Mood } from './moods';

interface Props {
  label: string;
  icon?: IconName;
  mood?: Mood;
}

/** A small badge that cannot be tapped. */
export function Tag({ label, icon, mood = 'neutral' }: Props): ReactElement {
  const { tone, ground } = MOODS[mood];
  return (
    <View style={[styles.tag, { backgroundColor: palette[ground] }]}>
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
