import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { agoText } from '../../lib/i18n/units';
import type { Attachment } from '../../lib/photos/attachments';
import { palette, space } from '../../lib/theme';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AppText } from '../ui/AppText';
import { Stars } from './Stars';

interface Props {
  authorName: string;
  createdAt: string;
  stars: number;
  text: string;
  photos: Attachment[];
  /** Beside the author's name. */
  control?: ReactNode;
  children?: ReactNode;
}

export function ReviewEntry({
  authorName,
  createdAt,
  stars,
  text,
  photos,
  control,
  children,
}: Props): ReactElement {
  return (
    <View testID="review" style={styles.entry}>
      <View style={styles.head}>
        <View style={styles.who}>
          <AppText strong>{authorName}</AppText>
          <View style={styles.verdict}>
            <Stars value={stars} />
            <AppText variant="caption" tone="muted">
              {agoText(createdAt)}
            </AppText>
          </View>
        </View>
        {control}
      </View>
      {text ? <AppText>{text}</AppText> : null}
      <PhotoStrip photos={photos} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.line },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  who: { flex: 1, gap: 2 },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
