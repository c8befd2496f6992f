import { acknowledgeNotice, listNotices } from '@sentier/core/api/notices';
import { z } from 'zod';
import { callApi } from '../session/callApi';
import { ownKey } from '../session/ownData';
import { storeValue, readValue } from '../storage/keyValueStore';
import { localChannel } from './pushChannel';

/**
 * Hands the user's oldest unseen notice to the local channel, unless `canShow` has turned false meanwhile.
 * One at a time, so that closing the app loses none. Its ID is kept, so a lost acknowledgement does not repeat it.
 */
export async function collectNotice(userId: string, canShow: () => boolean): Promise<void> {
  const options = { asUser: userId };
  const key = ownKey(userId, 'lastNotice');
  const { items } = await callApi(listNotices, {}, options);
  const lastId = await readValue(key, z.string());
  const acknowledge = (id: string): Promise<void> => callApi(acknowledgeNotice, { params: { id } }, options);
  if (lastId && items.some(({ id }) => id === lastId)) await acknowledge(lastId);

  const notice = items.find(({ id }) => id !== lastId);
  if (!notice || !canShow()) return;
  localChannel.fire(notice);
  await Promise.all([storeValue(key, notice.id), acknowledge(notice.id)]);
}
