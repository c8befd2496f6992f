import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useLocationAccess } from '../../lib/location/access';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconBubble, type IconName } from '../ui/Icon';

const LOOKS = {
  ready: { tone: 'success', background: 'successTint' },
  open: { tone: 'ink', background: 'canvas' },
  warning: { tone: 'action', background: 'actionTint' },
} as const;

interface Props {
  icon: IconName;
  state: keyof typeof LOOKS;
  title: string;
  text: string;
  children?: ReactNode;
}

/** One line of the checklist before a walk. */
export function ReadinessRow({ icon, state, title, text, children }: Props): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <IconBubble name={icon} {...LOOKS[state]} />
        <View style={styles.words}>
          <AppText strong>{title}</AppText>
          <AppText variant="small" tone="muted">
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </>
  );
}

/** The checklist's lines about location, unless it is refused. */
export function LocationReadiness(): ReactElement | null {
  const { t } = useTranslation();
  const access = useLocationAccess();
  if (access?.foreground !== 'precise' && access?.foreground !== 'unasked') return null;
  const { foreground, background } = access;
  const staysOnScreen = background === 'denied' || background === 'unsupported';
  return (
    <>
      <ReadinessRow
        icon="location-outline"
        state={foreground === 'precise' ? 'ready' : 'open'}
        title={t('walk.location.title')}
        text={t(`walk.location.${foreground}`)}
      />
      <ReadinessRow
        icon="phone-portrait-outline"
        state={staysOnScreen ? 'warning' : background === 'granted' ? 'ready' : 'open'}
        title={t(staysOnScreen ? 'walk.background.warning' : 'walk.background.title')}
        text={t(`walk.background.${background}`)}
      >
        {background === 'denied' && (
          <Button kind="plain" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        )}
      </ReadinessRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});
