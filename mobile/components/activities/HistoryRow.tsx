import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '../../lib/activities/history';
import { dateText, distanceText, durationText, heightText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, IconBubble } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';

function PointsTag({ award }: Pick<HistoryEntry, 'award'>): ReactElement | null {
  const { t } = useTranslation();
  if (!award) return <Tag icon="phone-portrait-outline" label={t('activities.phoneOnly')} />;
  if (award.points === 0) return null;
  const isCredited = award.pointsStatus === 'credited';
  const label = `${t('activities.points', { count: award.points })} · ${t(isCredited ? 'activities.credited' : 'activities.pending')}`;
  return <Tag intent={isCredited ? 'success' : 'info'} label={label} />;
}

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const target = entry.isOnPhone ? `/summary/${entry.id}` : entry.routeId && `/route/${entry.routeId}`;
  const figures = [
    distanceText(entry.distanceM),
    durationText(entry.movingSec / 60),
    `+${heightText(entry.gainM)}`,
  ];
  const card = (
    <Card style={styles.row}>
      <IconBubble name={ACTIVITY_ICONS[entry.activity]} />
      <View style={styles.words}>
        <AppText variant="caption" tone="muted">
          {dateText(entry.startedAt)}
        </AppText>
        <AppText strong>{entry.title ?? t(`route.activity.${entry.activity}`)}</AppText>
        <AppText variant="small">{figures.join(' · ')}</AppText>
        <PointsTag award={entry.award} />
      </View>
      {target ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
    </Card>
  );
  return target ? (
    <Tappable role="link" onPress={() => router.push(target)}>
      {card}
    </Tappable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
});
