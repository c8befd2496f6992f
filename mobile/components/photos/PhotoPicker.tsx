import { useIsMutating, useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { attachmentKey, type PhotoPurpose, type Attachment } from '../../lib/photos/attachments';
import { pickPhotos } from '../../lib/photos/pick';
import { withAccount } from '../../lib/session/withAccount';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Icon } from '../ui/Icon';
import { Wrap } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { AttachmentView } from './AttachmentView';

const PICKING_KEY = ['pickPhotos'];

/** True while chosen photos are being shrunk. A form that was sent now would go without them. */
export const usePreparingPhotos = (): boolean => useIsMutating({ mutationKey: PICKING_KEY }) > 0;

interface Props {
  purpose: PhotoPurpose;
  max: number;
  value: Attachment[];
  onChange(photos: Attachment[]): void;
}

/** A form's photos. Taking one off leaves its file, since a saved copy of the form may still name it. */
export function PhotoPicker({ purpose, max, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const picking = useMutation({
    mutationKey: PICKING_KEY,
    mutationFn: (userId: string) => pickPhotos(userId, purpose, max - value.length),
    onSuccess: ({ photos }) => photos.length > 0 && onChange([...value, ...photos]),
  });
  const problem = picking.data?.problem;
  return (
    <View style={styles.field}>
      <AppText variant="small" strong>
        {t('photos.label', { max })}
      </AppText>
      <Wrap>
        {value.map((photo, i) => (
          <View key={attachmentKey(photo)} style={styles.tile}>
            <AttachmentView photo={photo} style={StyleSheet.absoluteFill} />
            <RoundButton
              floating
              icon="close"
              label={t('photos.remove', { n: i + 1 })}
              onPress={() => onChange(value.filter((other) => other !== photo))}
              style={styles.remove}
            />
          </View>
        ))}
        {value.length < max && (
          <Tappable
            aria-label={t('photos.add')}
            aria-busy={picking.isPending}
            disabled={picking.isPending}
            onPress={() => withAccount(({ id }) => picking.mutate(id))}
            style={[styles.tile, styles.add]}
          >
            {picking.isPending ? (
              <ActivityIndicator aria-hidden color={palette.action} />
            ) : (
              <Icon name="camera-outline" size={28} tone="action" />
            )}
          </Tappable>
        )}
      </Wrap>
      {problem && (
        <Callout intent="warning" text={t(`photos.pickProblems.${problem}`, { max })}>
          {problem === 'denied' && (
            <Button kind="plain" label={t('common.openSettings')} onPress={() => openSettings()} />
          )}
        </Callout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  tile: {
    width: 100,
    height: 100,
    borderRadius: corner.field,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.edge,
  },
  remove: { position: 'absolute', top: 2, right: 2 },
});
