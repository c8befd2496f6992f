import { extentOf } from '@sentier/core/geo/trace';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraTarget } from '../../lib/map/types';
import { goBack } from '../../lib/navigation/goBack';
import { space } from '../../lib/theme';
import type { WalkSnapshot } from '../../lib/walk/store';
import { useWalkOverlays } from '../../lib/walk/useWalkOverlays';
import { TrailMap } from '../map/TrailMap';
import { RoundButton } from '../ui/RoundButton';
import { CurrentInstruction } from './CurrentInstruction';
import { WalkSheet } from './WalkSheet';
import { WalkWarnings } from './WalkWarnings';

const FOLLOW_ZOOM = { hike: 15.5, cycle: 14.5 };
/** Further from the route than this, the map widens to show the way back whole. */
const FAR_OFF_M = 150;

function aimAtWalker({ plan, view: { position, wayBack } }: WalkSnapshot): CameraTarget | null {
  if (!position) return null;
  if (wayBack && wayBack.distanceM > FAR_OFF_M) return { extent: extentOf([position, wayBack.to]) };
  return { center: { lat: position.lat, lng: position.lng }, zoom: FOLLOW_ZOOM[plan.activity] };
}

export function GuidanceScreen({ walk }: { walk: WalkSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [isFollowing, setFollowing] = useState(true);
  const [boardPt, setBoardPt] = useState(0);
  const [sheetPt, setSheetPt] = useState(0);
  const overlays = useWalkOverlays(walk);
  const { route } = walk.plan;
  const wholeRoute = useMemo(() => route && { extent: extentOf(route.geometry) }, [route]);

  return (
    <View style={styles.screen}>
      <TrailMap
        style={StyleSheet.absoluteFill}
        routeId={route?.id}
        camera={isFollowing ? (aimAtWalker(walk) ?? wholeRoute) : null}
        inset={{ top: boardPt, bottom: sheetPt }}
        overlays={overlays}
        position={walk.view.position}
        onUserPan={() => setFollowing(false)}
      />
      <View
        style={[styles.board, { paddingTop: top + space.sm }]}
        onLayout={({ nativeEvent }) => setBoardPt(nativeEvent.layout.height)}
      >
        <CurrentInstruction walk={walk} />
        <WalkWarnings walk={walk} />
      </View>
      <View style={styles.mapButtons}>
        <RoundButton floating icon="chevron-back" label={t('walk.guidance.leave')} onPress={() => goBack()} />
        {!isFollowing && (
          <RoundButton
            floating
            icon="locate"
            tone="link"
            label={t('walk.guidance.recentre')}
            onPress={() => setFollowing(true)}
          />
        )}
      </View>
      <WalkSheet walk={walk} onLayout={({ nativeEvent }) => setSheetPt(nativeEvent.layout.height)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  board: { gap: space.sm, paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  mapButtons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingBottom: space.lg,
    pointerEvents: 'box-none',
  },
});
