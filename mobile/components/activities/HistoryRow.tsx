import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '../../lib/activities/history';
import { dateTimeText, distanceText, durationText, heightText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, IconBubble } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { PointsReason, PointsTag } from './PointsStatus';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const figures = [
    distanceText(entry.distanceM),
    durationText(entry.movingSec / 60),
    `+${heightText(entry.gainM)}`,
  ];
  return (
    <Tappable role="link" onPress={() => router.navigate(`/summary/${entry.id}`)}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconBubble name={ACTIVITY_ICONS[entry.activity]} />
          <View style={styles.words}>
            <AppText variant="caption" tone="muted">
              {dateTimeText(entry.startedAt)}
            </AppText>
            <AppText strong>{entry.title ?? t(`route.activity.${entry.activity}`)}</AppText>
            <AppText variant="small">{figures.join(' · ')}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </View>
        <PointsTag activity={entry} hasCount />
        {!entry.isOnServer && entry.award.points === 0 && (
          <Tag icon="phone-portrait-outline" label={t('activities.phoneOnly')} />
        )}
        {entry.userId !== null && <PointsReason activity={entry} isSmall />}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: space.xs },
});
