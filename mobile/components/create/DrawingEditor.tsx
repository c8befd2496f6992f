import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../lib/drafts/draft';
import { useDrawing, useGainM } from '../../lib/drafts/drawing';
import { joinLegs } from '../../lib/drafts/line';
import { useDrawingCamera } from '../../lib/drafts/useDrawingCamera';
import { selectionFeedback } from '../../lib/haptics';
import { distanceText, heightText } from '../../lib/i18n/units';
import { useDevicePosition } from '../../lib/location/useDevicePosition';
import { space } from '../../lib/theme';
import { TrailMap } from '../map/TrailMap';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Figures } from '../ui/Figures';
import { PageFrame } from '../ui/Page';
import { Tag } from '../ui/Tag';
import { UnsavedWarning } from './DraftScreen';

export function DrawingEditor({ draft: { id, legs } }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const line = useMemo(() => joinLegs(legs), [legs]);
  const { trace, distanceM } = line;
  const gainM = useGainM(id, line);
  const { position } = useDevicePosition();
  const { camera, hold } = useDrawingCamera(trace, position);
  const { busy, stroke } = useDrawing(id);
  // The first tap makes a point, not a segment.
  const straightCount = legs.slice(1).filter(({ straight }) => straight).length;

  const footer = (
    <>
      <Figures
        figures={[
          { label: t('route.distance'), value: distanceText(distanceM) },
          { label: t('route.gain'), value: gainM === null ? '–' : heightText(gainM) },
        ]}
      />
      <View style={styles.buttons}>
        <Button
          kind="plain"
          icon="arrow-undo"
          label={t('create.draw.undo')}
          disabled={legs.length === 0}
          onPress={() => stroke('undo')}
          style={styles.button}
        />
        <Button
          label={t('create.draw.done')}
          disabled={busy}
          onPress={() => router.dismissTo(`/create/${id}`)}
          style={styles.button}
        />
      </View>
    </>
  );
  return (
    <PageFrame title={t('create.draw.title')} footer={footer}>
      <TrailMap
        camera={camera}
        trace={trace}
        position={position}
        onUserPan={hold}
        onPress={(place) => {
          selectionFeedback();
          hold();
          stroke(place);
        }}
      />
      {/* Over the map, which would otherwise shift under the finger as they come and go. */}
      <View style={styles.notes}>
        <UnsavedWarning draftId={id} />
        {legs.length < 2 && (
          <Callout text={t(legs.length === 0 ? 'create.draw.first' : 'create.draw.next')} />
        )}
        {straightCount > 0 && (
          <Callout intent="warning" text={t('create.draw.straight', { count: straightCount })} />
        )}
        {busy && (
          <View style={styles.busy}>
            <Tag intent="plain" label={t('create.draw.searching')} />
          </View>
        )}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  notes: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'none',
  },
  busy: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
