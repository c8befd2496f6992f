import { z } from 'zod';
import { i18n } from '../i18n';
import { dateText, distanceText } from '../i18n/units';
import { ask } from '../prompts/ask';
import { ownKey } from '../session/ownData';
import { inTransaction } from '../storage/database';
import { readValue, storeValue } from '../storage/keyValueStore';
import { listActivities } from '../walk/activities';
import { refreshActivities } from './upload';

/** Gives a guest's activities to an account, which then uploads them as its own. */
export async function adoptActivities(userId: string, ids: string[]): Promise<void> {
  await inTransaction(async (db) => {
    for (const id of ids)
      await db.runAsync('update activities set userId = ? where id = ? and userId is null', userId, id);
  });
  refreshActivities();
}

/** Asks each account about each of them once. Those that it leaves stay on the phone, for whoever walked them. */
export async function offerGuestActivities(userId: string): Promise<void> {
  const key = ownKey(userId, 'declinedActivities');
  const declined = (await readValue(key, z.array(z.string()))) ?? [];
  const offered = (await listActivities(null)).filter(({ id }) => !declined.includes(id));
  if (offered.length === 0) return;
  const ids = offered.map(({ id }) => id);
  const words = {
    count: ids.length,
    distance: distanceText(offered.reduce((sum, { distanceM }) => sum + distanceM, 0)),
    date: dateText(offered[0].startedAt),
  };
  const answer = await ask({
    title: i18n.t('activities.guest.question', words),
    hint: i18n.t('activities.guest.hint', words),
    answers: [{ value: 'adopt', label: i18n.t('activities.guest.adopt') }],
    dismissLabel: i18n.t('activities.guest.decline'),
  });
  await (answer ? adoptActivities(userId, ids) : storeValue(key, [...declined, ...ids]));
}
