import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { IconBubble, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.box}>
      <IconBubble name={icon} size={64} background="surface" />
      <Heading centred>{title}</Heading>
      {hint ? (
        <AppText tone="muted" centred>
          {hint}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.md },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
