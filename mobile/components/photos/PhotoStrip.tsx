import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { attachmentKey, type Attachment } from '../../lib/photos/attachments';
import { corner, palette, space } from '../../lib/theme';
import { Wrap } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { AttachmentView } from './AttachmentView';

/** Small photos side by side. A tap shows one on the whole screen. */
export function PhotoStrip({ photos }: { photos: Attachment[] }): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0) return null;
  const open = openIndex !== undefined && photos[openIndex];
  const close = (): void => setOpenIndex(undefined);
  return (
    <Wrap>
      {photos.map((photo, i) => (
        <Tappable
          key={attachmentKey(photo)}
          aria-label={t('photos.open', { n: i + 1 })}
          onPress={() => setOpenIndex(i)}
        >
          <AttachmentView photo={photo} style={styles.small} />
        </Tappable>
      ))}
      {open && (
        <Modal statusBarTranslucent aria-label={t('photos.viewer')} onRequestClose={close}>
          <View style={styles.viewer}>
            <AttachmentView photo={open} size="full" contentFit="contain" style={StyleSheet.absoluteFill} />
            <RoundButton icon="close" label={t('common.close')} onPress={close} style={{ marginTop: top }} />
          </View>
        </Modal>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  small: { width: 88, height: 88, borderRadius: corner.field, backgroundColor: palette.canvas },
  viewer: { flex: 1, alignItems: 'flex-end', padding: space.md, backgroundColor: palette.ink },
});
