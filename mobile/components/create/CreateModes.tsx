import type { ActivityKind } from '@sentier/core/route/model';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { beginDrawing } from '../../lib/drafts/begin';
import { useSingleTap } from '../../lib/navigation/useSingleTap';
import { withAccount } from '../../lib/session/withAccount';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon, IconBubble, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { ActivityChoice } from './Choice';

export function CreateModes(): ReactElement {
  const { t } = useTranslation();
  const [activity, setActivity] = useState<ActivityKind>('hike');
  const once = useSingleTap();
  return (
    <>
      <AppText tone="muted">{t('create.start.intro')}</AppText>
      <ActivityChoice value={activity} onChange={setActivity} />
      <Mode
        mode="draw"
        icon="pencil"
        onPress={() => once(() => withAccount(({ id }) => beginDrawing(id, activity)))}
      />
      <Mode
        mode="record"
        icon="radio-button-on"
        onPress={() => withAccount(() => router.navigate({ pathname: '/record', params: { activity } }))}
      />
    </>
  );
}

function Mode({
  mode,
  icon,
  onPress,
}: {
  mode: 'draw' | 'record';
  icon: IconName;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable onPress={onPress} style={styles.mode}>
      <IconBubble name={icon} size={48} />
      <View style={styles.words}>
        <AppText variant="heading">{t(`create.start.${mode}`)}</AppText>
        <AppText variant="small" tone="muted">
          {t(`create.start.${mode}Hint`)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  mode: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.card,
    backgroundColor: palette.surface,
  },
  words: { flex: 1, gap: space.xs },
});
