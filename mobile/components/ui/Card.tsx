import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, palette, space } from '../../lib/theme';
import { Heading } from './Heading';

export function Card({ title, style, children, ...view }: ViewProps & { title?: string }): ReactElement {
  return (
    <View {...view} style={[styles.card, style]}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: space.md, borderRadius: corner.card, backgroundColor: palette.surface },
});
