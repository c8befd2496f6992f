import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../lib/i18n';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';

/** A map that cannot be drawn, as in a browser with no WebGL, must not take guidance down with it. */
export class MapErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View style={styles.middle}>
        <AppText variant="small" tone="muted" centred>
          {i18n.t('detail.map.failed')}
        </AppText>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', padding: space.lg },
});
