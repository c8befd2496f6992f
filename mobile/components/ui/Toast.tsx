import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToasts, useToastTop, type ToastMessage } from '../../lib/prompts/toast';
import { corner, dropShadow, palette, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const SHOWN_MS = 4_000;

/** Shows what `showToast` was given. A failure, or a message that leads somewhere, stays until it is closed. */
export function Toast(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const top = useToastTop() ?? insets.top + space.sm;
  const message = useToasts(({ waiting }): ToastMessage | undefined => waiting[0]);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    if (message.danger || message.onPress) return;
    const timer = setTimeout(() => dismissToast(message), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const follow = (): void => {
    dismissToast(message);
    message.onPress?.();
  };
  return (
    <View role="alert" style={[styles.toast, { top }, message.danger && styles.danger]}>
      <Tappable style={styles.words} onPress={follow}>
        <AppText variant="small" tone="surface">
          {message.text}
        </AppText>
      </Tappable>
      <Tappable aria-label={t('common.close')} style={styles.close} onPress={() => dismissToast(message)}>
        <Icon name="close" tone="surface" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...dropShadow,
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    borderRadius: corner.card,
    backgroundColor: palette.ink,
  },
  danger: { backgroundColor: palette.danger },
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.md, paddingVertical: 12 },
  close: { alignItems: 'center', justifyContent: 'center' },
});
