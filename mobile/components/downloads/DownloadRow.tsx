import type { RouteSummary } from '@sentier/core/route/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDownload } from '../../lib/downloads/store';
import { deleteDownload } from '../../lib/downloads/transfers';
import { useFavoriteRoutes } from '../../lib/favorites/useFavoriteRoutes';
import { distanceText, durationText } from '../../lib/i18n/units';
import { confirmLoss } from '../../lib/prompts/ask';
import { showToast } from '../../lib/prompts/toast';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { DownloadControl } from './DownloadControl';

export function DownloadRow({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const { id, title } = route;
  const isStored = useDownload(id) !== null;
  const isWithdrawn = route.status === 'hidden';
  // A favorite keeps its trace, and so its guidance.
  const isFavorite = useFavoriteRoutes(id).routes.some((favorite) => favorite.id === id);

  async function remove(): Promise<void> {
    const hint = t(
      `downloads.remove.${isWithdrawn ? 'hintWithdrawn' : isFavorite ? 'hintFavorite' : 'hint'}`,
      { title },
    );
    if (
      isStored &&
      !(await confirmLoss({ title: t('downloads.remove.title'), hint, label: t('common.delete') }))
    )
      return;
    await deleteDownload(id).catch(() => showToast({ text: t('downloads.remove.failed'), danger: true }));
  }

  return (
    <Card testID="download-row">
      <View style={styles.row}>
        <Tappable role="link" style={styles.words} onPress={() => router.push(`/route/${id}`)}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="small" tone="muted">
            {[
              t(`route.activity.${route.activity}`),
              distanceText(route.distanceM),
              durationText(route.durationMin),
            ].join(' · ')}
          </AppText>
        </Tappable>
        <RoundButton
          icon="trash-outline"
          tone="danger"
          label={t('downloads.remove.label', { title })}
          onPress={remove}
        />
      </View>
      {isWithdrawn && <Callout intent="danger" title={t('detail.withdrawn')} />}
      <DownloadControl route={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: space.xs },
});
