import { getPhoto, type PhotoSize } from '@sentier/core/api/photos';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { urlOf } from '../../lib/api/urlOf';
import { useOnline } from '../../lib/api/online';
import { reloadAccount } from '../../lib/session/actions';
import { currentSession, useUser } from '../../lib/session/store';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  photoId: string;
  size?: PhotoSize;
}

/** A photo of the server's. It is asked for as a guest, and failing that as the user, since it may be private. */
export function PhotoView({ photoId, size = 'card', ...image }: Props): ReactElement {
  const userId = useUser()?.id;
  const online = useOnline();
  const [refusedId, setRefusedId] = useState<string>();
  const isPrivate = refusedId === photoId && userId !== undefined;
  // An image cannot refresh a token by itself, so a call that can goes first.
  const { data: token } = useQuery({
    queryKey: ['photoToken', userId],
    queryFn: () => reloadAccount().then(() => currentSession()?.accessToken ?? null),
    enabled: isPrivate && online,
  });
  const uri = `${urlOf(getPhoto, { id: photoId })}?size=${size}`;
  // On the web, each new source with headers is fetched again.
  const source = useMemo(
    () => ({ uri, headers: isPrivate && token ? { Authorization: `Bearer ${token}` } : undefined }),
    [uri, isPrivate, token],
  );
  return (
    <Image
      // An image that has failed tries again only as a new element.
      key={refusedId === photoId ? `${online}/${token}` : undefined}
      aria-hidden
      accessibilityLabel=""
      {...image}
      source={source}
      cachePolicy={source.headers ? 'none' : 'memory-disk'}
      recyclingKey={photoId}
      onError={() => setRefusedId(photoId)}
    />
  );
}
