import { STORAGE_QUOTA_BYTES } from '@sentier/core/api/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { steadyTrack } from '../../__tests__/steadyTrack';
import { startTestServer } from '../../__tests__/testServer';
import { picture, sendFile, uploadPicture } from '../../photos/__tests__/upload';
import { chargeStorage } from '../quota';

test("tracks, routes and photos count towards a member's quota, until they are deleted", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server;
  const [member, other] = [await server.member(), await server.member()];
  await uploadPicture(member);
  await member.put('/api/activities/walk', { track: steadyTrack() });
  await seedRoute(db, { route: { authorId: member.id } });
  // With the track and the route, which count for 64 kB each, this leaves 22 kB.
  await db
    .updateTable('photos')
    .set({ sizeBytes: STORAGE_QUOTA_BYTES - 150_000 })
    .execute();
  await db.updateTable('users').set({ storedBytes: null }).execute();

  const send = async (by) => sendFile(by, await picture(33, 22).jpeg().toBuffer());
  expect(await send(member)).toMatchObject({ status: 413, body: { code: 'quota_exceeded' } });
  expect((await send(other)).status).toBe(200);
  await db.deleteFrom('activities').execute();
  expect((await send(member)).status).toBe(200);
  await expect(chargeStorage(db, member.id, 1)).rejects.toMatchObject({ code: 'quota_exceeded' });
});
