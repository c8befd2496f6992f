import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompass } from '../../lib/location/useCompass';
import { useToastTop } from '../../lib/prompts/toast';
import { space, TOUCH_PT } from '../../lib/theme';
import type { WalkPlan } from '../../lib/walk/plan';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { MapLegendButton } from '../map/MapLegendButton';
import { RoundButton } from '../ui/RoundButton';
import { CurrentInstruction } from './CurrentInstruction';
import { GuidanceMap } from './GuidanceMap';
import { WalkSheet } from './WalkSheet';
import { WalkWarnings } from './WalkWarnings';

/** From the top: the banner, warnings, the map's buttons and the sheet. All but the banner give way on a small screen. */
export function GuidanceScreen({ plan }: { plan: WalkPlan }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [isFollowing, setFollowing] = useState(true);
  const [isHeadingUp, setHeadingUp] = useState(false);
  const [isSheetUp, setSheetUp] = useState(false);
  const [bannerPt, setBannerPt] = useState(0);
  const [warningsPt, setWarningsPt] = useState(0);
  const [sheetPt, setSheetPt] = useState(0);
  const compassDeg = useCompass(!plan.simulated);
  const upDeg = useOpenWalk(({ map }) => (isHeadingUp ? (compassDeg ?? map?.headingDeg) : 0)) ?? 0;
  useFocusEffect(
    useCallback(() => {
      useToastTop.setState(bannerPt, true);
      return () => useToastTop.setState(null, true);
    }, [bannerPt]),
  );

  return (
    <View style={styles.screen}>
      <GuidanceMap
        {...{ plan, compassDeg, upDeg, isFollowing }}
        inset={{ top: bannerPt + warningsPt, bottom: sheetPt }}
        onUserPan={() => setFollowing(false)}
      />
      <View
        style={[styles.banner, { paddingTop: top + space.sm }]}
        onLayout={({ nativeEvent }) => setBannerPt(nativeEvent.layout.height)}
      >
        <CurrentInstruction upDeg={upDeg} />
      </View>
      <WalkWarnings onHeight={setWarningsPt} />
      <View style={[styles.mapButtons, !isSheetUp && styles.roomForButtons]}>
        {!isSheetUp && (
          <>
            {!isFollowing && (
              <RoundButton
                floating
                icon="locate"
                tone="link"
                label={t('walk.guidance.recentre')}
                onPress={() => setFollowing(true)}
              />
            )}
            <MapLegendButton />
            <RoundButton
              floating
              icon={isHeadingUp ? 'navigate' : 'compass-outline'}
              tone={isHeadingUp ? 'link' : 'ink'}
              label={t(isHeadingUp ? 'walk.guidance.northUp' : 'walk.guidance.headingUp')}
              onPress={() => {
                setHeadingUp(!isHeadingUp);
                setFollowing(true);
              }}
            />
          </>
        )}
      </View>
      <WalkSheet
        plan={plan}
        isUp={isSheetUp}
        onChange={setSheetUp}
        onLayout={({ nativeEvent }) => isSheetUp || setSheetPt(nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { padding: space.sm, pointerEvents: 'box-none' },
  mapButtons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  roomForButtons: { minHeight: TOUCH_PT + space.lg, paddingBottom: space.lg },
});
