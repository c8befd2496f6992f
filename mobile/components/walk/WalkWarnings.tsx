import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../lib/api/online';
import { corner, dropShadow, palette, space } from '../../lib/theme';
import type { WalkSnapshot } from '../../lib/walk/store';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';
import { LocationRefused } from './LocationRefused';

function Warning({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View accessible role="alert" style={styles.warning}>
      <Icon name={icon} size={24} tone="surface" />
      <AppText strong tone="surface" maxFontSizeMultiplier={1.25} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function WalkWarnings({ walk: { view, feed, isSaved } }: { walk: WalkSnapshot }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      {feed !== null && view.weakGps && <Warning icon="warning" text={t('walk.guidance.weakGps')} />}
      {feed !== 'simulated' && <LocationRefused />}
      {!isSaved && <Warning icon="save" text={t('walk.guidance.unsaved')} />}
      <Wrap style={styles.tags}>
        {feed === 'screen' && (
          <Tag intent="warning" icon="phone-portrait-outline" label={t('walk.background.warning')} />
        )}
        {!online && <Tag intent="plain" icon="cloud-offline-outline" label={t('walk.guidance.offline')} />}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    ...dropShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    backgroundColor: palette.action,
  },
  text: { flex: 1, fontSize: 18 },
  tags: { pointerEvents: 'none' },
});
