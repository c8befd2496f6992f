import { FAR_CUE_M } from '@sentier/core/guidance/spec';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOnline } from '../../lib/api/online';
import { HAZARD_ICON, hazardName } from '../../lib/detail/groundText';
import { distanceText } from '../../lib/i18n/units';
import { corner, palette, space } from '../../lib/theme';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { roundedDistanceText } from '../../lib/walk/wording';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';
import { LocationRefused } from './LocationRefused';

/** A hazard is on screen by the time that it is spoken, at riding speed too. */
const HAZARD_SHOWN_M = 1.5 * FAR_CUE_M;

/** `detail` changes as the walker goes, so it stands outside the alert, which a screen reader repeats at each change. */
function Warning({ icon, text, detail }: { icon: IconName; text: string; detail?: string }): ReactElement {
  const words = { tone: 'surface', maxFontSizeMultiplier: 1.25 } as const;
  return (
    <View accessible testID="warning" style={styles.warning}>
      <Icon name={icon} size={24} tone="surface" />
      <AppText {...words} strong role="alert" style={styles.text}>
        {text}
      </AppText>
      {detail ? <AppText {...words}>{detail}</AppText> : null}
    </View>
  );
}

function HazardAhead(): ReactElement | null {
  const { t } = useTranslation();
  const shown = useOpenWalk(({ view: { hazard, arrived } }) => {
    if (!hazard || arrived || hazard.inM > HAZARD_SHOWN_M) return null;
    const isOnIt = hazard.inM === 0;
    return {
      kind: hazard.hazard,
      isOnIt,
      distance: roundedDistanceText(isOnIt ? hazard.lengthM : hazard.inM),
    };
  });
  if (!shown) return null;
  const detail = t(shown.isOnIt ? 'walk.guidance.hazardLeft' : 'walk.guidance.within', {
    distance: shown.distance,
  });
  return <Warning icon={HAZARD_ICON} text={hazardName(shown.kind)} detail={detail} />;
}

export const WalkWarnings = memo(function WalkWarnings({
  onHeight,
}: {
  onHeight: (heightPt: number) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const walk = useOpenWalk(({ feed, isSaved, skippedM, view }) => ({
    feed,
    isSaved,
    skippedM,
    weakGps: view.weakGps,
  }));
  if (!walk) return null;
  const { feed, isSaved, skippedM, weakGps } = walk;
  return (
    <ScrollView
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.stack}
    >
      <HazardAhead />
      {feed !== null && weakGps && <Warning icon="warning" text={t('walk.guidance.weakGps')} />}
      {skippedM !== null && (
        <Warning
          icon="play-skip-forward"
          text={t('walk.guidance.skipped', { distance: distanceText(skippedM) })}
        />
      )}
      {feed !== 'simulated' && <LocationRefused />}
      {!isSaved && <Warning icon="save" text={t('walk.guidance.unsaved')} />}
      <Wrap>
        {feed === 'screen' && (
          <Tag intent="warning" icon="phone-portrait-outline" label={t('walk.background.warning')} />
        )}
        {!isOnline && (
          <Tag intent="plain" icon="cloud-offline-outline" label={t('walk.guidance.noNetwork')} />
        )}
      </Wrap>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  stack: { gap: space.sm, paddingHorizontal: space.sm },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    backgroundColor: palette.action,
  },
  text: { flex: 1, fontSize: 18 },
});
