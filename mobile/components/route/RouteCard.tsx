import type { RouteSummary } from '@sentier/core/route/model';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceText, durationText, heightText } from '../../lib/i18n/units';
import { corner, palette, space } from '../../lib/theme';
import { PhotoView } from '../photos/PhotoView';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { Rating } from './Rating';
import { RouteTags } from './RouteTags';
import { TraceThumbnail } from './TraceThumbnail';

/** A start this near is within a phone's own error. */
const HERE_M = 25;

interface Props {
  route: RouteSummary;
  /** How far its start is. */
  awayM?: number;
  /** More tags. */
  tags?: ReactNode;
  /** A control on the picture's corner, such as the heart. */
  corner?: ReactNode;
  /** Opens Route detail unless given. */
  onPress?: () => void;
  /** Text or controls under the card's own content. */
  children?: ReactNode;
}

export function RouteCard({ route, awayM, tags, corner: control, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const figures: [IconName, string][] = [
    ['swap-horizontal', distanceText(route.distanceM)],
    ['time-outline', durationText(route.durationMin)],
    ['trending-up', heightText(route.gainM)],
  ];
  return (
    <View testID="route-card" style={styles.card}>
      <Tappable role="link" onPress={onPress ?? (() => router.push(`/route/${route.id}`))}>
        <View style={styles.picture}>
          <TraceThumbnail outline={route.outline} route={route.photoIds.length > 0 ? undefined : route} />
          {route.photoIds.length > 0 && (
            <PhotoView photoId={route.photoIds[0]} style={StyleSheet.absoluteFill} />
          )}
        </View>
        <View style={styles.words}>
          <AppText testID="route-title" variant="heading" numberOfLines={2}>
            {route.title}
          </AppText>
          <View style={styles.figures}>
            {figures.map(([icon, text]) => (
              <View key={icon} style={styles.figure}>
                <Icon name={icon} size={16} tone="muted" />
                <AppText variant="small">{text}</AppText>
              </View>
            ))}
            <Rating ratingAvg={route.ratingAvg} ratingCount={route.ratingCount} />
          </View>
          <RouteTags route={route}>{tags}</RouteTags>
        </View>
        {awayM !== undefined && (
          <View style={styles.away}>
            <Tag
              intent="plain"
              icon="navigate"
              label={awayM < HERE_M ? t('route.here') : t('route.away', { distance: distanceText(awayM) })}
            />
          </View>
        )}
      </Tappable>
      {control ? <View style={styles.control}>{control}</View> : null}
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, backgroundColor: palette.surface, overflow: 'hidden' },
  picture: { height: 124 },
  words: { gap: space.sm, padding: space.md, paddingTop: 12 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  away: { position: 'absolute', top: space.sm, left: space.sm },
  control: { position: 'absolute', top: space.sm, right: space.sm },
  extra: { gap: space.sm, padding: space.md, paddingTop: 0 },
});
