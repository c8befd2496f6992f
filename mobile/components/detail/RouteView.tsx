import type { RouteDetail } from '@sentier/core/route/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocationAccess } from '../../lib/location/access';
import { useOnline } from '../../lib/api/online';
import { palette, space } from '../../lib/theme';
import { DownloadControl } from '../downloads/DownloadControl';
import { ModerateLink } from './ModerateLink';
import { RouteReviews } from '../reviews/RouteReviews';
import { Rating } from '../route/Rating';
import { RouteTags } from '../route/RouteTags';
import { Callout } from '../ui/Callout';
import { Heading } from '../ui/Heading';
import { Tag } from '../ui/Tag';
import { LocationRefused } from '../walk/LocationRefused';
import { DETAIL_BAR_PT, DetailBar } from './DetailBar';
import { GoToStart } from './GoToStart';
import { RouteFacts } from './RouteFacts';
import { RouteFigures } from './RouteFigures';
import { RouteHero } from './RouteHero';
import { StartFooter } from './StartFooter';

const HERO_SHARE = 0.36;
const SHORT_SCREEN_PT = 700;
const LONG_TITLE_CHARS = 32;

export function RouteView({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const heroPt = Math.round(height * HERO_SHARE);
  const isCramped = height < SHORT_SCREEN_PT || route.title.length > LONG_TITLE_CHARS;
  const [isPastHero, setPastHero] = useState(false);
  const isOnline = useOnline();
  const isLocationDenied = useLocationAccess()?.foreground === 'denied';
  const isWithdrawn = route.status === 'hidden';
  // A browser would scroll a control into view under the bar.
  const clearOfBar = Platform.OS === 'web' && ({ scrollPaddingTop: top + DETAIL_BAR_PT } as ViewStyle);

  return (
    <View style={styles.page}>
      <DetailBar route={route} isSolid={isPastHero} />
      <ScrollView
        tabIndex={0}
        style={clearOfBar}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPastHero(nativeEvent.contentOffset.y > heroPt - DETAIL_BAR_PT)}
      >
        <RouteHero route={route} heightPt={heroPt + top} />
        <View style={styles.content}>
          <View style={styles.stack}>
            <Heading level={1} variant={isCramped ? 'title' : 'display'}>
              {route.title}
            </Heading>
            <Rating ratingAvg={route.ratingAvg} ratingCount={route.ratingCount} />
            <RouteTags route={route}>
              {!isOnline && <Tag icon="cloud-offline-outline" label={t('common.offline')} />}
            </RouteTags>
          </View>
          {isWithdrawn && (
            <Callout intent="danger" title={t('detail.withdrawn')} text={t('detail.withdrawnHint')} />
          )}
          <RouteFigures route={route} />
          <View style={styles.stack}>
            <DownloadControl route={route} />
            <GoToStart start={route.start} />
          </View>
          {isLocationDenied && <LocationRefused />}
          <RouteFacts route={route} />
          {!isWithdrawn && <RouteReviews route={route} />}
          <ModerateLink routeId={route.id} />
        </View>
      </ScrollView>
      <StartFooter route={route} isBlocked={isLocationDenied} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.canvas },
  content: { padding: space.md, gap: space.md },
  stack: { gap: space.sm },
});
