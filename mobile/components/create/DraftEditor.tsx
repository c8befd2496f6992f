import { MIN_ROUTE_LENGTH_M } from '@sentier/core/route/model';
import { encodeOutline } from '@sentier/core/route/outline';
import { shapeOf } from '@sentier/core/route/shape';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../lib/drafts/draft';
import { hazardsOn, joinLegs } from '../../lib/drafts/line';
import { useDraftForm } from '../../lib/drafts/useDraftForm';
import { distanceText } from '../../lib/i18n/units';
import { corner, space } from '../../lib/theme';
import { usePreparingPhotos } from '../photos/PhotoPicker';
import { HazardWarning } from '../route/HazardWarning';
import { TraceThumbnail } from '../route/TraceThumbnail';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { FormField } from '../ui/Field';
import { Page } from '../ui/Page';
import { Pill } from '../ui/Pill';
import { DraftFields } from './DraftFields';
import { UnsavedWarning } from './DraftScreen';

export function DraftEditor({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { control, asksForAscent, submitting, failure, save, submit } = useDraftForm(draft);
  const preparingPhotos = usePreparingPhotos();
  const line = useMemo(() => joinLegs(draft.legs), [draft.legs]);
  const outline = useMemo(() => encodeOutline(line.trace), [line]);
  const lineShape = useMemo(
    () => (line.distanceM < MIN_ROUTE_LENGTH_M ? undefined : shapeOf(line.trace)),
    [line],
  );

  const footer = (
    <>
      <UnsavedWarning draftId={draft.id} />
      {failure && <Callout intent="danger" title={failure} text={t('create.form.notSent')} />}
      <Button label={t('create.form.submit')} busy={submitting} disabled={preparingPhotos} onPress={submit} />
    </>
  );
  return (
    <Page title={t('create.form.title')} footer={footer}>
      <Card>
        <View style={styles.sketch}>
          <TraceThumbnail outline={outline} />
        </View>
        <View style={styles.row}>
          <AppText variant="figure">{distanceText(line.distanceM)}</AppText>
          <Pill
            icon="pencil"
            label={t('create.form.editLine')}
            disabled={submitting}
            onPress={() => router.navigate(`/create/draw/${draft.id}`)}
          />
        </View>
        <AppText variant="small" tone="muted">
          {t('create.form.figures')}
        </AppText>
        {asksForAscent && (
          <FormField
            control={control}
            name="ascentM"
            inputMode="numeric"
            autoFocus={failure !== null}
            label={t('create.fields.ascentM')}
            hint={t('create.form.ascentHint')}
          />
        )}
      </Card>
      <HazardWarning route={{ hazards: hazardsOn(draft.legs) }} />
      <DraftFields control={control} lineShape={lineShape} />
      <Button
        kind="plain"
        label={t('create.form.save')}
        disabled={submitting || preparingPhotos}
        onPress={save}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  sketch: { height: 96, borderRadius: corner.field, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
