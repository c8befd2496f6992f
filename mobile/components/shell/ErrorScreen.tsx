import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../lib/i18n';
import { palette } from '../../lib/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  title?: string;
  error: Error;
  retry(): unknown;
}

/** Fills the screen when the app itself has failed. */
export function ErrorScreen({ title = i18n.t('common.failed'), error, retry }: Props): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" title={title} hint={error.message}>
        <Button label={i18n.t('common.retry')} onPress={() => retry()} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.canvas },
});
