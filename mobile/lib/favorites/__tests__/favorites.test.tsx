import { addFavorite, listFavorites } from '@sentier/core/api/favorites';
import { routeSummarySchema } from '@sentier/core/route/model';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeRefusal, fakeRoute, installFakeApi } from '../../../__tests__/fakeApi';
import { renderInApp } from '../../../__tests__/renderInApp';
import { Heart } from '../../../components/favorites/Heart';
import { outbox } from '../../outbox/outbox';
import { setSession } from '../../session/store';
import { confirmChange, readStoredFavorites, syncFavorites } from '../storedFavorites';

const summaryOf = (route) => routeSummarySchema.parse(route);

let server, userId;
let users = 0;
beforeEach(async () => {
  server = installFakeApi();
  userId = `user${++users}`;
  await setSession(server.sessionOf(userId));
  await outbox.sendFor(userId);
});

test('the heart fills at once, and empties with the reason when the server refuses', async () => {
  let answer;
  server.fault = ({ endpoint }) =>
    endpoint === addFavorite ? new Promise((done) => (answer = done)) : undefined;
  renderInApp(<Heart route={fakeRoute('a')} />);
  await act(async () => fireEvent.press(screen.getByLabelText('Add to favorites')));
  await screen.findByLabelText('Remove from favorites');
  await waitFor(() => answer(new FakeRefusal(410, 'withdrawn')));
  await screen.findByText(/“Route a”.*has been withdrawn/);
  await screen.findByLabelText('Add to favorites');
});

test('a list that was read before a change does not undo it', async () => {
  server.serve(listFavorites, async () => {
    const items = [...server.favoritesOf(userId)].map((id) => fakeRoute(id));
    if (items.length === 0) {
      server.favoritesOf(userId).add('a');
      await confirmChange(userId, { route: fakeRoute('a'), favorite: true });
    }
    return { items, nextCursor: null };
  });
  await syncFavorites(userId);
  expect(await readStoredFavorites(userId)).toEqual([summaryOf(fakeRoute('a'))]);
});

test('the stored list takes every page, in order, and learns of a withdrawal', async () => {
  await confirmChange(userId, { route: fakeRoute('b'), favorite: true });
  const [first, second] = [fakeRoute('a'), fakeRoute('b', { status: 'hidden' })];
  server.serve(listFavorites, ({ query }) =>
    query.cursor ? { items: [second], nextCursor: null } : { items: [first], nextCursor: '1.a' },
  );
  await syncFavorites(userId);
  expect(await readStoredFavorites(userId)).toEqual([first, second].map(summaryOf));
});
