import { currentUser } from '../session/store';
import { withAwards } from './awards';
import { readServerRecord } from './serverRecord';
import { listOnPhone } from './uploadResults';

/** The signed-in user's points that are not credited yet, as far as the phone knows. It needs no network. */
export async function countPendingPoints(userId: string): Promise<number> {
  const record = await readServerRecord(userId);
  return withAwards(await listOnPhone(userId), record, currentUser())
    .filter(({ award }) => award.pointsStatus === 'pending')
    .reduce((sum, { award }) => sum + award.points, record?.pendingElsewhere ?? 0);
}
