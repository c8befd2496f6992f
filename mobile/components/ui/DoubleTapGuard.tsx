import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DOUBLE_TAP_MS } from '../../lib/navigation/useSingleTap';

interface Props extends ViewProps {
  /** Changes when the control inside changes its meaning, as Pause becomes Resume. */
  resetKey?: string | number | boolean | null;
}

/** For a control that appears under the finger: it takes no touch until a double tap would be over. */
export function DoubleTapGuard({ resetKey = null, children, ...view }: Props): ReactElement {
  const [guard, setGuard] = useState({ resetKey, isUp: true });
  if (guard.resetKey !== resetKey) setGuard({ resetKey, isUp: true });
  useEffect(() => {
    const timer = setTimeout(() => setGuard({ resetKey, isUp: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return (
    <View {...view}>
      {children}
      {guard.isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
