import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';

interface Action {
  label: string;
  disabled: boolean;
  onPress(): void;
}

/** A decision brings the next route under the finger, so a double tap must not reach its buttons. */
export function DecisionButtons({ reject, approve }: { reject: Action; approve: Action }): ReactElement {
  return (
    <DoubleTapGuard style={styles.row}>
      <Button kind="plain" {...reject} style={styles.half} />
      <Button {...approve} style={styles.half} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
