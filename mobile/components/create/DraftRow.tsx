import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftSummary } from '../../lib/drafts/storage';
import { discardDraft } from '../../lib/drafts/store';
import { agoText, distanceText } from '../../lib/i18n/units';
import { confirmLoss } from '../../lib/prompts/ask';
import { withAccount } from '../../lib/session/withAccount';
import { space } from '../../lib/theme';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { AppText } from '../ui/AppText';
import { IconBubble } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';

export function DraftRow({ draft }: { draft: DraftSummary }): ReactElement {
  const { t } = useTranslation();
  const title = draft.form.title.trim() || t('create.mine.untitled');

  async function discard(): Promise<void> {
    const confirmed = await confirmLoss({
      title: t('create.mine.discardTitle'),
      hint: t('create.mine.discardHint'),
      label: t('common.delete'),
    });
    if (confirmed) await discardDraft(draft);
  }

  return (
    <View style={styles.row}>
      <Tappable role="link" onPress={() => router.navigate(`/create/${draft.id}`)} style={styles.open}>
        <IconBubble name={ACTIVITY_ICONS[draft.form.activity]} size={36} />
        <View style={styles.words}>
          <AppText strong numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" tone="muted">
            {`${distanceText(draft.distanceM)} · ${agoText(draft.updatedAt)}`}
          </AppText>
        </View>
      </Tappable>
      <RoundButton
        icon="trash-outline"
        tone="danger"
        label={t('create.mine.discard', { title })}
        onPress={() => withAccount(discard)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  words: { flex: 1 },
});
