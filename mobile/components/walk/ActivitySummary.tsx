import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateText, decimalText, distanceText, heightText, stopwatchText } from '../../lib/i18n/units';
import { corner } from '../../lib/theme';
import type { PhoneActivity } from '../../lib/walk/activities';
import { PointsCard } from '../activities/PointsCard';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { TraceThumbnail } from '../route/TraceThumbnail';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Figures } from '../ui/Figures';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';

export function ActivitySummary({
  activity,
  simulated,
}: {
  activity: PhoneActivity;
  simulated: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { id, routeId, movingSec, distanceM } = activity;
  const kmh = movingSec > 0 ? (distanceM / movingSec) * 3.6 : 0;
  return (
    <>
      {activity.outline ? (
        <View style={styles.sketch}>
          <TraceThumbnail outline={activity.outline} />
        </View>
      ) : null}
      <Card title={activity.title ?? t('walk.recording')}>
        <Wrap>
          <Tag icon={ACTIVITY_ICONS[activity.activity]} label={dateText(activity.startedAt)} />
          {!simulated && <Tag intent="success" icon="checkmark" label={t('walk.summary.saved')} />}
        </Wrap>
        <Figures
          figures={[
            { label: t('walk.figures.moving'), value: stopwatchText(movingSec) },
            { label: t('route.distance'), value: distanceText(distanceM) },
            { label: t('route.gain'), value: heightText(activity.gainM) },
          ]}
        />
        <Figures
          figures={[
            {
              label: t('walk.figures.total'),
              value: stopwatchText(Math.max(activity.elapsedSec, movingSec)),
            },
            { label: t('walk.figures.speed'), value: t('walk.figures.kmh', { value: decimalText(kmh) }) },
          ]}
        />
      </Card>
      {simulated ? <Callout text={t('walk.summary.simulated')} /> : <PointsCard activityId={id} />}
      {routeId !== null && !simulated && (
        <Button
          kind="plain"
          icon="star-outline"
          label={t('walk.summary.review')}
          onPress={() => router.push({ pathname: '/review/[routeId]', params: { routeId } })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sketch: { height: 140, borderRadius: corner.card, overflow: 'hidden' },
});
