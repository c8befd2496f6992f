import { uploadPhoto } from '@sentier/core/api/photos';
import { getOwnReview, putReview } from '@sentier/core/api/reviews';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { FakeRefusal, installFakeApi } from '../../../__tests__/fakeApi';
import { renderInApp } from '../../../__tests__/renderInApp';
import { fileStore } from '../../../lib/files/fileStore';
import { outbox } from '../../../lib/outbox/outbox';
import { readRefused } from '../../../lib/reviews/refused';
import { removeUnusedReviewPhotos } from '../../../lib/reviews/unusedPhotos';
import { ownFolder } from '../../../lib/session/ownData';
import { setSession } from '../../../lib/session/store';
import { publishReview } from '../../../lib/reviews/publish';
import { ReviewEditor } from '../ReviewEditor';

jest.mock('../../../lib/files/fileStore', () => jest.requireActual('../../../__tests__/fileStoreStandIn'));
jest.mock('expo-router', () => ({ router: { canGoBack: () => true, back: jest.fn() } }));
jest.mock('../../../lib/navigation/useLeaveGuard', () => ({ useLeaveGuard: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 800,
    height: 600,
    release() {},
    saveAsync: async () => ({ uri: 'file:///small.jpg' }),
  };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

let server, userId;
let users = 0;
beforeEach(async () => {
  server = installFakeApi();
  userId = `user${++users}`;
  await setSession(server.sessionOf(userId));
  await outbox.sendFor(userId);
});

const open = () => renderInApp(<ReviewEditor routeId="r" authorId={userId} />);
const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const type = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Your opinion (optional)'), text));
async function sent() {
  await waitFor(() => expect(server.reviews.has(`r-${userId}`)).toBe(true));
  return server.reviews.get(`r-${userId}`);
}

test('denied access to photos blocks nothing else', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  open();
  await press('Add photos');
  await screen.findByText(/may not open your photos/);
  await screen.findByLabelText('Open settings');
  for (const label of ['3 stars', 'I walked it', 'Publish']) await press(label);
  expect(await sent()).toMatchObject({ stars: 3, photoIds: [] });
});

test('three photos are taken from four, and a failure on the last sends no other again', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: Array(4).fill({ uri: 'file:///picked.heic' }) });
  server.failNext(uploadPhoto, undefined, undefined, 503);
  open();
  await press('Add photos');
  await screen.findByText(/Only 3 photos fit/);
  for (const label of ['5 stars', 'I walked it', 'Publish']) await press(label);
  expect(new Set((await sent()).photoIds).size).toBe(3);
  expect(server.callsTo(uploadPhoto)).toHaveLength(4);
});

test('a text that is too long is refused beside its field, and stays', async () => {
  open();
  await type('x'.repeat(1001));
  for (const label of ['5 stars', 'I walked it', 'Publish']) await press(label);
  await screen.findByText('At most 1000 characters.');
  expect(screen.getByDisplayValue('x'.repeat(1001))).toBeTruthy();
  expect(server.callsTo(putReview)).toEqual([]);
});

test('an earlier review that arrives late fills only the untouched fields', async () => {
  await publishReview(userId, 'r', { stars: 2, text: 'Earlier', photos: [], walkedIt: true });
  await waitFor(() => expect(outbox.writes.getState()).toEqual([]));
  let answer;
  server.fault = ({ endpoint }) =>
    endpoint === getOwnReview ? new Promise((done) => (answer = done)) : undefined;
  open();
  await type('Typed meanwhile');
  await waitFor(() => answer());
  await waitFor(() => expect(screen.getByLabelText('2 stars')).toBeChecked());
  expect(screen.getByDisplayValue('Typed meanwhile')).toBeTruthy();
  expect(screen.queryByLabelText('I walked it')).toBeNull();
});

test('tidying spares the photos of queued and refused reviews, and of routes', async () => {
  const paths = ['review-queued', 'review-refused', 'route-draft', 'review-left'].map(
    (name) => `${ownFolder(userId)}/${name}.jpg`,
  );
  for (const path of paths) await fileStore.copyIn('', path);
  const review = (path) => ({ stars: 3, text: '', photos: [{ path }], walkedIt: true });
  server.failNext(putReview, new FakeRefusal(410, 'withdrawn'));
  await publishReview(userId, 'gone', review(paths[1]));
  await waitFor(async () => expect(await readRefused(userId)).toHaveLength(1));
  await outbox.sendFor(null);
  await publishReview(userId, 'r', review(paths[0]));
  await removeUnusedReviewPhotos(userId);
  expect(await fileStore.list(ownFolder(userId))).toEqual(paths.slice(0, 3));
});
