import { acknowledgeNotice, listNotices } from '@sentier/core/api/notices';
import { callApi } from '../api/callApi';
import { ownKey } from '../session/ownData';
import { keep, readKept } from '../storage/kept';
import { localChannel } from './pushChannel';

/**
 * Hands the user's oldest unseen notice to the local channel, unless `canShow` has turned false meanwhile.
 * One at a time, so that closing the app loses none. Its ID is kept, so a lost acknowledgement does not repeat it.
 */
export async function collectNotice(userId: string, canShow: () => boolean): Promise<void> {
  const options = { asUser: userId };
  const key = ownKey(userId, 'lastNotice');
  const { items } = await callApi(listNotices, {}, options);
  const lastId = await readKept<string>(key);
  const acknowledge = (id: string): Promise<void> => callApi(acknowledgeNotice, { params: { id } }, options);
  if (lastId && items.some(({ id }) => id === lastId)) await acknowledge(lastId);

  const notice = items.find(({ id }) => id !== lastId);
  if (!notice || !canShow()) return;
  localChannel.fire(notice);
  await Promise.all([keep(key, notice.id), acknowledge(notice.id)]);
}
