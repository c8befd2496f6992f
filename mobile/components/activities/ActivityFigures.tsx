import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateTimeText, decimalText, distanceText, heightText, stopwatchText } from '../../lib/i18n/units';
import { corner } from '../../lib/theme';
import type { PhoneActivity } from '../../lib/walk/activities';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { TraceThumbnail } from '../route/TraceThumbnail';
import { Card } from '../ui/Card';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';
import { FigureGrid } from './FigureGrid';

/** The line that was walked, and its figures. */
export function ActivityFigures({
  activity,
  isOnPhone,
}: {
  activity: PhoneActivity;
  isOnPhone: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { movingSec, distanceM } = activity;
  const kmh = decimalText(movingSec > 0 ? (distanceM / movingSec) * 3.6 : 0);
  return (
    <>
      {activity.outline ? (
        <View style={styles.thumbnail}>
          <TraceThumbnail outline={activity.outline} />
        </View>
      ) : null}
      <Card title={activity.title ?? t(`route.activity.${activity.activity}`)}>
        <Wrap>
          <Tag icon={ACTIVITY_ICONS[activity.activity]} label={dateTimeText(activity.startedAt)} />
          {isOnPhone && <Tag intent="success" icon="checkmark" label={t('activities.summary.saved')} />}
        </Wrap>
        <FigureGrid
          figures={[
            { label: t('activities.movingTime'), value: stopwatchText(movingSec) },
            { label: t('route.distance'), value: distanceText(distanceM) },
            { label: t('route.gain'), value: heightText(activity.gainM) },
            {
              label: t('activities.summary.total'),
              value: stopwatchText(Math.max(activity.elapsedSec, movingSec)),
            },
            { label: t('activities.summary.speed'), value: t('activities.summary.kmh', { value: kmh }) },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 140, borderRadius: corner.card, overflow: 'hidden' },
});
