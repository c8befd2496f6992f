import { afterAll, expect, test } from 'vitest';
import { steadyTrack } from '../../__tests__/steadyTrack';
import { createWorkers } from '../pool';

const workers = createWorkers();
afterAll(() => workers.close());
const run = workers.jobsOf('activities');

function uploadOf(track) {
  const bytes = Buffer.from(JSON.stringify({ track }));
  return { body: { isLarge: false, sizeBytes: bytes.length, bytes } };
}
const WALK = uploadOf(steadyTrack({ minutes: 5 }));
const measure = (input, options) => run('measureUpload', input, options);

test('long jobs take turns by owner, and a short one waits for none of them', async () => {
  const started = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const long = (owner) => measure(() => (started.push(owner), held), { isLong: true, owner });
  const jobs = ['lea', 'lea', 'lea', 'tom'].map(long);
  expect((await measure(WALK, { isLong: false })).figures.movingSec).toBe(300);
  expect(started).toEqual(['lea']);
  release(WALK);
  await Promise.all(jobs);
  expect(started).toEqual(['lea', 'tom', 'lea', 'lea']);
});

test('a long job ends when its caller leaves, and the next one runs', async () => {
  const leaving = new AbortController();
  const days = uploadOf(steadyTrack({ minutes: 3000, everySec: 1 }));
  const abandoned = measure(async () => (setTimeout(() => leaving.abort(), 20), days), {
    isLong: true,
    owner: 'lea',
    signal: leaving.signal,
  });
  const next = measure(WALK, { isLong: true, owner: 'tom' });
  await expect(abandoned).rejects.toMatchObject({ name: 'AbortError' });
  expect((await next).figures.movingSec).toBe(300);
});

test('a refusal comes back whole', async () => {
  await expect(measure(uploadOf({ activity: 'swim', entries: [] }), { isLong: false })).rejects.toMatchObject(
    {
      status: 400,
      field: 'track.activity',
    },
  );
});
