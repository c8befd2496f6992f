import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export function PhotoView(_props: { photoId: string; style?: StyleProp<ImageStyle> }): ReactElement | null {
  return null;
}
