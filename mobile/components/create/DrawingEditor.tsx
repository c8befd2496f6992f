import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../lib/drafts/draft';
import { useDrawing, useGainM } from '../../lib/drafts/drawing';
import { hazardsJustAvoided, joinLegs } from '../../lib/drafts/line';
import { useDrawingCamera } from '../../lib/drafts/useDrawingCamera';
import { selectionFeedback } from '../../lib/haptics';
import { distanceText, heightText } from '../../lib/i18n/units';
import { useDevicePosition } from '../../lib/location/useDevicePosition';
import { space } from '../../lib/theme';
import { TrailMap } from '../map/TrailMap';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Figures } from '../ui/Figures';
import { PageFrame } from '../ui/Page';
import { DrawingNotes } from './DrawingNotes';

export function DrawingEditor({ draft }: { draft: Draft }): ReactElement {
  const { id, legs } = draft;
  const { t } = useTranslation();
  const line = useMemo(() => joinLegs(legs), [legs]);
  const { trace, distanceM } = line;
  const gainM = useGainM(id, line);
  const { position } = useDevicePosition();
  const { camera, hold } = useDrawingCamera(trace, position);
  const { busy, stroke } = useDrawing(id);

  const footer = (
    <>
      {hazardsJustAvoided(legs).length > 0 ? (
        <Button
          kind="plain"
          label={t('create.draw.takeHazardous')}
          disabled={busy}
          onPress={() => stroke('take_hazardous_way')}
        />
      ) : (
        <Figures
          figures={[
            { label: t('route.distance'), value: distanceText(distanceM) },
            { label: t('route.gain'), value: gainM === null ? '–' : heightText(gainM) },
          ]}
        />
      )}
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
      <DoubleTapGuard style={styles.map}>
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
      </DoubleTapGuard>
      <DrawingNotes draft={draft} isBusy={busy} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.xs },
});
