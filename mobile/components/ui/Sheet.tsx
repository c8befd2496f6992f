import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, dropShadow, MAX_WIDTH_PT, palette, space } from '../../lib/theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Heading } from './Heading';

export function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** A white panel at the foot of the screen. */
export function SheetPanel({
  handle = <SheetHandle />,
  style,
  children,
  ...view
}: ViewProps & { handle?: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View {...view} style={[styles.panel, { paddingBottom: Math.max(bottom, space.md) }, style]}>
      {handle}
      {children}
    </View>
  );
}

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel over the screen, open for as long as it is rendered. iOS shows only one at a time. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DoubleTapGuard resetKey={title} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
          <SheetPanel style={styles.shrinking} onAccessibilityEscape={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Heading variant="title">{title}</Heading>
              {children}
            </ScrollView>
          </SheetPanel>
        </KeyboardAvoidingView>
      </DoubleTapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flex: 1, minHeight: 64 },
  shrinking: { flexShrink: 1 },
  content: { gap: 12 },
  panel: {
    ...dropShadow,
    width: '100%',
    maxWidth: MAX_WIDTH_PT,
    alignSelf: 'center',
    gap: 12,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: corner.round,
    backgroundColor: palette.line,
  },
});
