import { bySeverity } from '@sentier/core/route/ground';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hazardName } from '../../lib/detail/groundText';
import type { Draft } from '../../lib/drafts/draft';
import { hazardsJustAvoided, hazardsOn } from '../../lib/drafts/line';
import { space } from '../../lib/theme';
import { HazardTag } from '../route/HazardWarning';
import { Callout } from '../ui/Callout';
import { Tag } from '../ui/Tag';
import { UnsavedWarning } from './DraftScreen';

/** Hints and warnings. They lie over the map, which would otherwise shift under the finger as they come and go. */
export function DrawingNotes({
  draft: { id, legs },
  isBusy,
}: {
  draft: Draft;
  isBusy: boolean;
}): ReactElement {
  const { t } = useTranslation();
  // The first tap makes a point, not a segment.
  const straightCount = legs.slice(1).filter(({ straight }) => straight).length;
  const avoided = bySeverity(hazardsJustAvoided(legs));
  return (
    <View style={styles.notes}>
      <UnsavedWarning draftId={id} />
      {legs.length < 2 && <Callout text={t(legs.length === 0 ? 'create.draw.first' : 'create.draw.next')} />}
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
});
