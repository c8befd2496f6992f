import { randomUUID } from 'node:crypto';
import { snapSegment } from '@sentier/core/api/paths';
import { submitRoute, withdrawVersion } from '@sentier/core/api/submissions';
import { travel } from '@sentier/core/geo/sphere';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FakeRefusal, fakeRoute, installFakeApi } from '../../../__tests__/fakeApi';
import { renderInApp } from '../../../__tests__/renderInApp';
import { DraftEditor } from '../../../components/create/DraftEditor';
import { DrawingEditor } from '../../../components/create/DrawingEditor';
import { TrailMap } from '../../../components/map/TrailMap';
import { setOnline } from '../../api/online';
import { eraseOwnData } from '../../session/ownData';
import { setSession } from '../../session/store';
import { withDb } from '../../storage/database';
import { blankForm } from '../draft';
import { listDrafts, readDraft } from '../storage';
import { changeDraft, currentDraft, openDraft } from '../store';
import { submitDraft } from '../submit';
import { useDraft } from '../useDraft';
import { withdrawToDraft } from '../withdraw';

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }));
jest.mock('../../files/fileStore', () => ({ fileStore: { list: async () => [] } }));
jest.mock('../../location/useDevicePosition', () => ({ useDevicePosition: () => ({ position: null }) }));
jest.mock('../../map/useBaseMap', () => ({ useBaseMap: () => null }));
jest.mock('../../../components/map/TrailMap', () => ({ TrailMap: () => null }));

const north = (metres) => travel({ lat: 45.9, lng: 6.9 }, 0, metres);
const LEGS = [{ straight: false, points: [north(0), north(800)] }];

let server, userId, id;
beforeEach(async () => {
  [userId, id] = [randomUUID(), randomUUID()];
  setOnline(true);
  server = installFakeApi();
  server.serve(submitRoute, ({ params }) => ({
    ...fakeRoute(params.id, { status: 'pending' }),
    versionId: 'v1',
    liveStatus: null,
  }));
  await setSession(server.sessionOf(userId));
  await openDraft(userId, id, { id, userId, form: { ...blankForm('hike'), title: 'Ridge' }, legs: LEGS });
});

function Opened({ view: View }) {
  return <View draft={useDraft(userId, id).draft} />;
}
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const stored = () => readDraft(userId, id);

test('a draft that was opened and left alone is not listed', async () => {
  expect(await listDrafts(userId)).toEqual([]);
});

test('a draft is closed at sign-out, unknown to the next user, and erased with its account', async () => {
  await changeDraft(id);
  await setSession(server.sessionOf('other'));
  expect(currentDraft(id)).toBeUndefined();
  expect(await openDraft('other', id)).toBeNull();
  expect(await listDrafts('other')).toEqual([]);
  expect(await stored()).toMatchObject({ legs: LEGS });

  await eraseOwnData(userId);
  expect(await listDrafts(userId)).toEqual([]);
  expect(await withDb((db) => db.getAllAsync('select * from draftLines where draftId = ?', id))).toEqual([]);
});

test('a write that fails is shown, and the next change writes all that was missed', async () => {
  renderInApp(<Opened view={DraftEditor} />);
  await withDb((db) => db.runAsync('pragma query_only = on'));
  const legs = [...LEGS, { straight: true, points: [north(900)] }];
  await act(() => changeDraft(id, { legs }));
  expect(screen.getByText(/could not be saved/)).toBeTruthy();

  await withDb((db) => db.runAsync('pragma query_only = off'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'High ridge');
  await waitFor(() => expect(screen.queryByText(/could not be saved/)).toBeNull());
  expect(await stored()).toMatchObject({ legs, form: { title: 'High ridge' } });
});

test.each([
  ['timeout', "You're offline"],
  ['lost', "You're offline"],
  [503, /server is unavailable/],
  [new FakeRefusal(422, 'outside_france', 'geometry'), /must start in France/],
  [new FakeRefusal(400, 'invalid', 'geometry.3.lat'), 'Line: this value is not accepted.'],
])('a submission that meets %j keeps the draft, and is sent again as the same route', async (fault, text) => {
  renderInApp(<Opened view={DraftEditor} />);
  server.failNext(submitRoute, fault);
  press('Submit for review');
  await screen.findByText(text);
  expect(await stored()).toMatchObject({ legs: LEGS });

  press('Submit for review');
  await waitFor(async () => expect(await stored()).toBeNull());
  const [first, second] = server.callsTo(submitRoute);
  expect(second).toEqual(first);
});

test('the form asks for the climb once the server has no heights for the line', async () => {
  renderInApp(<Opened view={DraftEditor} />);
  expect(screen.queryByLabelText('Total climb (m)')).toBeNull();
  server.failNext(submitRoute, new FakeRefusal(422, 'no_elevation', 'geometry'));
  press('Submit for review');
  fireEvent.changeText(await screen.findByLabelText('Total climb (m)'), '420');
  press('Submit for review');
  await waitFor(() => expect(server.callsTo(submitRoute)[1]?.body.ascentM).toBe(420));
  await waitFor(async () => expect(await stored()).toBeNull());
});

test('what is typed while a submission is on its way stays as a draft', async () => {
  const draft = currentDraft(id);
  server.fault = async () => void (await changeDraft(id, { form: { ...draft.form, description: 'Later' } }));
  await submitDraft(draft);
  expect((await stored()).form.description).toBe('Later');
});

test('taps and Undo keep their order behind a slow answer, and a failed snap is a straight segment', async () => {
  server.serve(snapSegment, ({ query }) => ({
    snapped: true,
    hazards: [],
    points: [
      { lat: query.fromLat, lng: query.fromLng },
      { lat: query.toLat, lng: query.toLng },
    ],
  }));
  let answer;
  const faults = [new Promise((resolve) => (answer = resolve)), undefined, 503];
  server.fault = () => faults.shift();
  renderInApp(<Opened view={DrawingEditor} />);
  const tap = (metres) => act(async () => screen.UNSAFE_getByType(TrailMap).props.onPress(north(metres)));
  await tap(1000);
  await tap(5000);
  press('Undo');
  await tap(1200);
  await act(async () => answer());

  await screen.findByText(/1 segment is a straight line/);
  expect(screen.getByLabelText(/^Distance: 1.2\skm/)).toBeTruthy();
  expect((await stored()).legs.map(({ straight }) => straight)).toEqual([false, false, true]);
});

test('where the only way is hazardous the editor says so, and takes it on request', async () => {
  server.serve(snapSegment, ({ query }) => ({
    snapped: query.hazards === 'allow',
    hazards: ['via_ferrata'],
    points: [north(800), north(1000)],
  }));
  renderInApp(<Opened view={DrawingEditor} />);
  await act(async () => screen.UNSAFE_getByType(TrailMap).props.onPress(north(1000)));
  await screen.findByText(/only way there is hazardous/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take that way anyway' })).toBeEnabled());
  press('Take that way anyway');
  await waitFor(() => expect(screen.queryByText(/only way there is hazardous/)).toBeNull());
  expect(screen.getByText('Via ferrata')).toBeTruthy();
  expect((await stored()).legs.slice(1)).toMatchObject([{ straight: false, hazards: ['via_ferrata'] }]);
});

test('a double tap submits once, with the shape that the author chose', async () => {
  renderInApp(<Opened view={DraftEditor} />);
  expect(screen.getByText('From the line: One way.')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Out and back' }));
  press('Submit for review');
  press('Submit for review');
  await waitFor(() => expect(currentDraft(id)).toBeUndefined());
  expect(server.callsTo(submitRoute).map(({ body }) => body.shape)).toEqual(['out_and_back']);
});

test("a draft of 0.1.0 keeps its author's word that it is a loop, and an unreadable form keeps its line", async () => {
  await changeDraft(id);
  const storeForm = (json) =>
    withDb((db) => db.runAsync('update drafts set form = ? where id = ?', json, id));
  await storeForm(JSON.stringify({ ...blankForm('cycle'), shape: undefined, isLoop: true }));
  expect((await stored()).form).toEqual({ ...blankForm('cycle'), shape: 'loop' });
  await storeForm('{"title":');
  expect(await stored()).toMatchObject({ form: blankForm('hike'), legs: LEGS });
});

test("another user's open draft is not shown, even if it opened as they signed out", async () => {
  const Title = () => <Text>{useDraft('other', id).draft?.form.title ?? 'none'}</Text>;
  renderInApp(<Title />);
  expect(await screen.findByText('none')).toBeTruthy();
});

test('a withdrawn version becomes a draft, also where the first answer was lost', async () => {
  const geometry = LEGS[0].points;
  const version = { ...fakeRoute(randomUUID(), { photoIds: ['p'] }), versionId: 'v1', geometry };
  server.serve(withdrawVersion, () => undefined);
  server.failNext(withdrawVersion, 'lost');
  await expect(withdrawToDraft(userId, version)).rejects.toThrow();
  expect(await readDraft(userId, version.id)).toBeNull();
  server.failNext(withdrawVersion, new FakeRefusal(404, 'not_found'));
  await withdrawToDraft(userId, version);
  expect((await readDraft(userId, version.id)).form).toMatchObject({ title: version.title, photos: [] });
});
