import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Shell } from '../components/shell/Shell';
import { StartGate } from '../components/shell/StartGate';
import { queryClient } from '../lib/api/queryClient';
import { language } from '../lib/i18n';
import { MAX_WIDTH_PT, palette } from '../lib/theme';

export { ErrorScreen as ErrorBoundary } from '../components/shell/ErrorScreen';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();
// On the web, the loyalty provider's sign-in ends by loading the app in its own window, which reports back here.
maybeCompleteAuthSession();

export default function Root(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="dark" />
      <View role="main" {...{ lang: language }} style={styles.column}>
        <QueryClientProvider client={queryClient}>
          <StartGate>
            <Shell />
          </StartGate>
        </QueryClientProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: palette.line },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH_PT,
    alignSelf: 'center',
    backgroundColor: palette.canvas,
  },
});
