import type { RouteDetail } from '@sentier/core/route/model';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dropShadow, space } from '../../lib/theme';
import { RouteMap } from '../map/RouteMap';
import { IconBubble } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** The trace on a still map, so that a finger on it scrolls the page. A tap opens one that moves. */
export function RouteHero({ route, heightPt }: { route: RouteDetail; heightPt: number }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  // Starting a map is slow, so the rest of the screen is shown first.
  const hasMap = useDeferredValue(true, false);
  return (
    <View style={{ height: heightPt }}>
      {hasMap && <RouteMap route={route} interactive={false} inset={{ top: top + space.xl }} />}
      <Tappable
        aria-label={t('detail.map.open')}
        style={styles.cover}
        onPress={() => router.navigate(`/map/${route.id}`)}
      >
        <View style={styles.hint}>
          <IconBubble name="expand-outline" size={36} tone="ink" background="surface" />
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  hint: { position: 'absolute', right: space.md, bottom: space.lg, borderRadius: 18, ...dropShadow },
});
