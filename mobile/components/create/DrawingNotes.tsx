import { bySeverity } from '@sentier/core/route/ground';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hazardName } from '../../lib/detail/groundText';
import type { Draft } from '../../lib/drafts/draft';
import { hazardsOn } from '../../lib/drafts/line';
import { space } from '../../lib/theme';
import { HazardTag } from '../route/HazardWarning';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Tag } from '../ui/Tag';
import { UnsavedWarning } from './DraftScreen';

interface Props {
  draft: Draft;
  isBusy: boolean;
  onTakeHazardousWay(): void;
}

/** Hints and warnings. They lie over the map, which would otherwise shift under the finger as they come and go. */
export function DrawingNotes({ draft: { id, legs }, isBusy, onTakeHazardousWay }: Props): ReactElement {
  const { t } = useTranslation();
  // The first tap makes a point, not a segment.
  const straightCount = legs.slice(1).filter(({ straight }) => straight).length;
  const last = legs.at(-1);
  const avoided = last?.straight ? bySeverity(last.hazards ?? []) : [];
  return (
    <>
      <View style={[styles.notes, styles.top]}>
        <UnsavedWarning draftId={id} />
        {legs.length < 2 && (
          <Callout text={t(legs.length === 0 ? 'create.draw.first' : 'create.draw.next')} />
        )}
        {avoided.length > 0 ? (
          <Callout
            intent="danger"
            title={avoided.map(hazardName).join(' · ')}
            text={t('create.draw.onlyHazardous')}
          />
        ) : (
          straightCount > 0 && (
            <Callout intent="warning" text={t('create.draw.straight', { count: straightCount })} />
          )
        )}
        <HazardTag route={{ hazards: hazardsOn(legs) }} />
        {isBusy && (
          <View style={styles.busy}>
            <Tag intent="plain" label={t('create.draw.searching')} />
          </View>
        )}
      </View>
      {avoided.length > 0 && (
        <DoubleTapGuard style={[styles.notes, styles.bottom]}>
          <Button
            kind="plain"
            label={t('create.draw.takeHazardous')}
            disabled={isBusy}
            onPress={onTakeHazardousWay}
          />
        </DoubleTapGuard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { position: 'absolute', left: space.sm, right: space.sm, gap: space.sm },
  top: { top: space.sm, pointerEvents: 'none' },
  /** Above the map's scale and credit. */
  bottom: { bottom: space.xxl },
  busy: { alignSelf: 'center' },
});
