import { getRouteThumbnail } from '@sentier/core/api/maps';
import { MAP_COLORS } from '@sentier/core/map/style/parts';
import { THUMBNAIL_PT, thumbnailFrame, toThumbnail } from '@sentier/core/map/thumbnail';
import { toWorld } from '@sentier/core/map/tiles';
import type { RouteSummary } from '@sentier/core/route/model';
import { decodeOutline } from '@sentier/core/route/outline';
import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useOnline } from '../../lib/api/online';
import { urlOf } from '../../lib/api/urlOf';
import { palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';

const PLAIN_GROUND = '#E3E9D8';
const CREDIT = '© OpenStreetMap';

type PicturedRoute = Pick<RouteSummary, 'id' | 'status' | 'updatedAt'>;

function Surroundings({ route }: { route: PicturedRoute }): ReactElement {
  const isOnline = useOnline();
  const uri = `${urlOf(getRouteThumbnail, { id: route.id })}?v=${Date.parse(route.updatedAt)}`;
  const [outcome, setOutcome] = useState<{ uri: string; isShown: boolean }>();
  const isShown = outcome?.uri === uri ? outcome.isShown : undefined;
  return (
    <>
      <Image
        // An image that has failed tries again only as a new element.
        key={isShown === false ? String(isOnline) : undefined}
        accessibilityLabel=""
        source={{ uri }}
        cachePolicy="memory-disk"
        recyclingKey={uri}
        style={StyleSheet.absoluteFill}
        onLoad={() => setOutcome({ uri, isShown: true })}
        onError={() => setOutcome({ uri, isShown: false })}
      />
      {isShown && (
        <AppText variant="caption" tone="muted" allowFontScaling={false} style={styles.credit}>
          {CREDIT}
        </AppText>
      )}
    </>
  );
}

interface Props {
  outline: string;
  /** A published route is shown on its surroundings. Any other trace is on plain ground. */
  route?: PicturedRoute;
}

/** A trace, north up, with a dot at its start. It fills its parent, which is at least twice as wide as it is tall. */
export const TraceThumbnail = memo(function TraceThumbnail({ outline, route }: Props): ReactElement {
  const positions = decodeOutline(outline);
  const frame = thumbnailFrame(positions);
  const points = positions.map((position) =>
    toThumbnail(frame, toWorld(position)).map((pt) => pt.toFixed(1)),
  );
  const line = {
    points: points.join(' '),
    fill: 'none',
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.ground}>
      {route?.status === 'published' && <Surroundings route={route} />}
      {/* "slice" crops as the picture's "cover" does. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${THUMBNAIL_PT.width} ${THUMBNAIL_PT.height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Polyline {...line} stroke={palette.surface} strokeWidth={8} />
        <Polyline {...line} stroke={palette.action} strokeWidth={4} />
        {points.length > 0 && (
          <Circle
            cx={points[0][0]}
            cy={points[0][1]}
            r={6.5}
            fill={palette.ink}
            stroke={palette.surface}
            strokeWidth={2.5}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: PLAIN_GROUND },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    fontSize: 9,
    lineHeight: 12,
    paddingHorizontal: space.xs,
    backgroundColor: MAP_COLORS.halo,
  },
});
