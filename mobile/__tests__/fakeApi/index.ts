import { UNCHECKED_GROUND } from '@sentier/core/route/ground';
import * as accounts from '@sentier/core/api/accounts';
import { addFavorite, listFavorites, removeFavorite } from '@sentier/core/api/favorites';
import { getHealth } from '@sentier/core/api/health';
import { uploadPhoto } from '@sentier/core/api/photos';
import * as reviews from '@sentier/core/api/reviews';
import type { RouteSummary } from '@sentier/core/route/model';
import { http } from '../../lib/api/http';
import { createTransport, FakeRefusal } from './transport';

export { FakeRefusal };
export const PASSWORD = 'chemin des cretes';
const NOW = '2026-06-01T08:00:00.000Z';

export function fakeRoute(id: string, more: Partial<RouteSummary> = {}): RouteSummary {
  return {
    ...{ id, authorId: null, source: 'community', title: `Route ${id}`, description: '', activity: 'hike' },
    ...{ shape: 'one_way', hazards: [], practicalInfo: {}, ...UNCHECKED_GROUND },
    ...{ difficulty: 'easy', isLoop: false, start: { lat: 45, lng: 6 }, distanceM: 2000, durationMin: 34 },
    ...{ gainM: 100, lossM: 0, status: 'published', rejectReason: null, ratingAvg: 0, ratingCount: 0 },
    ...{ photoIds: [], updatedAt: NOW, outline: '_cyZ_mtBgJ?', isSample: false },
    ...more,
  };
}

/**
 * Puts a server in memory behind the app's axios instance. It has accounts, favorites, reviews and photos;
 * `serve` adds any other endpoint, and `fault` and `failNext` bring timeouts, 401, 5xx and refusals.
 */
export function installFakeApi() {
  const users = new Map<string, accounts.Account>();
  const accessTokens = new Map<string, string>();
  const refreshTokens = new Set<string>();
  const favorites = new Map<string, Set<string>>();
  const written = new Map<string, reviews.Review>();
  const server = createTransport((token) => accessTokens.get(token));
  http.defaults.adapter = server.adapter;

  let serial = 0;
  function tokensFor(userId: string): accounts.Tokens {
    const tokens = { accessToken: `access.${++serial}`, refreshToken: `${userId}.${serial}` };
    accessTokens.set(tokens.accessToken, userId);
    refreshTokens.add(tokens.refreshToken);
    return tokens;
  }

  /** The account is made if need be. Its address is `<id>@example.org`. */
  function sessionOf(id: string, more: Partial<accounts.Account> = {}): accounts.SignedIn {
    const user: accounts.Account = {
      ...{ id, email: `${id}@example.org`, displayName: id, role: 'walker', isProfessional: false },
      ...{ betaTester: false, loyaltyMemberId: null, createdAt: NOW, ...users.get(id), ...more },
    };
    users.set(id, user);
    return { ...tokensFor(id), user };
  }
  const userWith = (email: string) => [...users.values()].find((user) => user.email === email);
  const favoritesOf = (userId: string) =>
    favorites.get(userId) ?? favorites.set(userId, new Set()).get(userId);

  server.serve(getHealth, () => ({ status: 'ok' }));
  server.serve(accounts.signUp, ({ body: { email, displayName } }) => {
    if (userWith(email)) throw new FakeRefusal(409, 'email_taken', 'email');
    return sessionOf(`user-${++serial}`, { email, displayName });
  });
  server.serve(accounts.signIn, ({ body: { email, password } }) => {
    if (!userWith(email) || password !== PASSWORD)
      throw new FakeRefusal(401, 'wrong_credentials', 'password');
    return sessionOf(userWith(email).id);
  });
  server.serve(accounts.refreshSession, ({ body: { refreshToken } }) => {
    const [userId] = refreshToken.split('.');
    if (!users.has(userId)) throw new FakeRefusal(401, 'account_deleted');
    if (!refreshTokens.has(refreshToken)) throw new FakeRefusal(401, 'session_ended');
    return tokensFor(userId);
  });
  server.serve(accounts.signOut, ({ body }) => void refreshTokens.delete(body.refreshToken));
  server.serve(accounts.getDeletion, () => ({ isDeleted: false }));
  server.serve(accounts.getAccount, ({ userId }) => users.get(userId));
  server.serve(accounts.updateAccount, ({ userId, body }) => Object.assign(users.get(userId), body));
  server.serve(accounts.deleteAccount, ({ userId }) => {
    users.delete(userId);
    accessTokens.clear();
  });

  server.serve(addFavorite, ({ userId, params }) => void favoritesOf(userId).add(params.id));
  server.serve(removeFavorite, ({ userId, params }) => void favoritesOf(userId).delete(params.id));
  server.serve(listFavorites, ({ userId }) => ({
    items: [...favoritesOf(userId)].reverse().map((id) => fakeRoute(id)),
    nextCursor: null,
  }));

  server.serve(uploadPhoto, () => ({ id: `photo-${++serial}`, width: 4, height: 3 }));
  server.serve(reviews.putReview, ({ userId, params, body }) => {
    const id = `${params.id}-${userId}`;
    const author = { authorId: userId, authorName: users.get(userId).displayName };
    return written
      .set(id, { ...body, ...author, id, routeId: params.id, hidden: false, createdAt: NOW })
      .get(id);
  });
  server.serve(reviews.deleteReview, ({ userId, params }) => void written.delete(`${params.id}-${userId}`));
  server.serve(reviews.flagReview, () => undefined);
  server.serve(reviews.getOwnReview, ({ userId, params }) => ({
    review: written.get(`${params.id}-${userId}`) ?? null,
    hasActivity: false,
  }));
  server.serve(reviews.listReviews, ({ params }) => {
    const items = [...written.values()].filter(({ routeId }) => routeId === params.id);
    return {
      items: items.map((review) => ({ ...review, flaggedByMe: false })),
      nextCursor: null,
      ratingCount: items.length,
      ratingAvg: items.reduce((sum, { stars }) => sum + stars / items.length, 0),
    };
  });

  return Object.assign(server, {
    sessionOf,
    favoritesOf,
    reviews: written,
    callsTo: (endpoint) => server.calls.filter((call) => call.endpoint === endpoint),
    expireAccessTokens: () => accessTokens.clear(),
    endSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },
  });
}
