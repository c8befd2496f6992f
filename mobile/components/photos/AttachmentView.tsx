import type { PhotoSize } from '@sentier/core/api/photos';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { fileStore } from '../../lib/files/fileStore';
import type { Attachment } from '../../lib/photos/attachments';
import { PhotoView } from './PhotoView';

type ImageStyleProps = Pick<ImageProps, 'style' | 'contentFit'>;

function StoredPhoto({ path, ...image }: ImageStyleProps & { path: string }): ReactElement {
  const { data: uri } = useQuery({
    queryKey: ['storedPhoto', path],
    queryFn: () => fileStore.uriOf(path),
    staleTime: Infinity,
  });
  return (
    <Image aria-hidden accessibilityLabel="" {...image} source={uri ? { uri } : null} cachePolicy="none" />
  );
}

export function AttachmentView({
  photo,
  size,
  ...image
}: ImageStyleProps & { photo: Attachment; size?: PhotoSize }): ReactElement {
  return 'id' in photo ? (
    <PhotoView photoId={photo.id} size={size} {...image} />
  ) : (
    <StoredPhoto path={photo.path} {...image} />
  );
}
