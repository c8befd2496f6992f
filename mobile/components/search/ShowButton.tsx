import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { goBack } from '../../lib/navigation/goBack';
import { Button } from '../ui/Button';

/** The live count. It leads back to the results, and screen readers speak each change. */
export function ShowButton({ total }: { total?: number }): ReactElement {
  const { t } = useTranslation();
  const label =
    total === undefined
      ? t('search.showUncounted')
      : total
        ? t('search.show', { count: total })
        : t('search.showNone');

  // iOS has no live regions.
  const spoken = useRef(label);
  useEffect(() => {
    if (Platform.OS === 'ios' && label !== spoken.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(label, { queue: true });
    }
    spoken.current = label;
  }, [label]);

  return (
    <View aria-live="polite">
      <Button kind={total === 0 ? 'plain' : 'main'} label={label} onPress={goBack} />
    </View>
  );
}
