import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { buildApp } from '../../app';

const PASSWORD = 'chemin des crêtes';
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const signUp = (email, more = {}) =>
  server.guest.post('/api/auth/sign-up', { email, password: PASSWORD, displayName: 'Léa', ...more });
const signIn = (email, password = PASSWORD) => server.guest.post('/api/auth/sign-in', { email, password });
const refresh = (refreshToken) => server.guest.post('/api/auth/refresh', { refreshToken });
const whoIs = ({ accessToken }) => server.client(accessToken).get('/api/me');
const skipAhead = (minutes) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000 });

describe('signing up and in', () => {
  test('an address is the same whatever its case and spaces, and a password however its accents are composed', async () => {
    const { body } = await signUp(' Lea@Example.org ');
    expect(body.user).toMatchObject({ email: 'lea@example.org', role: 'walker', betaTester: false });
    const again = await signIn('LEA@example.ORG', PASSWORD.normalize('NFD'));
    expect((await whoIs(again.body)).body).toEqual(body.user);
  });

  test('two sign-ups at once make one account', async () => {
    const answers = await Promise.all([signUp('twin@example.org'), signUp('Twin@example.org')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 409).body).toMatchObject({
      code: 'email_taken',
      field: 'email',
    });
  });

  test.each([
    ['email', 'nobody'],
    ['password', 'seven77'],
    ['password', 'x'.repeat(201)],
    ['displayName', '   '],
    ['displayName', '\u200b\u3164'],
  ])('a bad %s is named', async (field, value) => {
    const { status, body } = await signUp('bad@example.org', { [field]: value });
    expect([status, body.field]).toEqual([400, field]);
  });

  test('nobody signs up as a moderator, or makes themselves one', async () => {
    const { body } = await signUp('climber@example.org', { role: 'moderator' });
    const changed = await server
      .client(body.accessToken)
      .patch('/api/me', { betaTester: true, role: 'moderator' });
    expect(changed.body).toMatchObject({ role: 'walker', betaTester: true });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    await signUp('known@example.org');
    const wrong = await signIn('known@example.org', 'something else');
    expect([wrong.status, wrong.body.code]).toEqual([401, 'wrong_credentials']);
    expect((await signIn('unknown@example.org')).body).toEqual(wrong.body);
  });

  test('neither the password nor the refresh token is stored', async () => {
    const { body } = await signUp('secret@example.org');
    const rows = await Promise.all(
      ['users', 'sessions'].map((table) => server.db.selectFrom(table).selectAll().execute()),
    );
    expect(JSON.stringify(rows)).toContain('scrypt$');
    for (const secret of [PASSWORD, body.refreshToken.split('.')[1]])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });

  test('a name loses its control and invisible characters', async () => {
    const { body } = await signUp('tidy@example.org', { displayName: 'Léa\u202e\0\n\u200bM.' });
    expect(body.user.displayName).toBe('Léa M.');
  });

  test('no cache may keep an answer that is personal', async () => {
    const signedUp = await signUp('private@example.org');
    const member = server.client(signedUp.body.accessToken);
    const paths = ['me', 'me/stats', 'favorites', 'activities', 'my-routes', 'notices'];
    for (const { headers } of [
      signedUp,
      ...(await Promise.all(paths.map((path) => member.get(`/api/${path}`)))),
    ])
      expect(headers['cache-control']).toBe('no-store');
  });
});

describe('changing the password', () => {
  const change = ({ accessToken }, currentPassword, newPassword = 'col de la Croix') =>
    server.client(accessToken).put('/api/me/password', { currentPassword, newPassword });

  test('ends the old one and the other sessions, and keeps this one', async () => {
    const phone = (await signUp('careful@example.org')).body;
    const tablet = (await signIn('careful@example.org')).body;
    expect((await change(phone, PASSWORD)).status).toBe(204);
    const after = [
      whoIs(phone),
      refresh(phone.refreshToken),
      whoIs(tablet),
      signIn('careful@example.org'),
      signIn('careful@example.org', 'col de la Croix'),
    ];
    expect((await Promise.all(after)).map(({ status }) => status)).toEqual([200, 200, 401, 401, 200]);
  });

  test('needs the current one, and a new one that is long enough', async () => {
    const { body } = await signUp('borrowed@example.org');
    expect(await change(body, 'a guess')).toMatchObject({ status: 403, body: { field: 'currentPassword' } });
    expect(await change(body, PASSWORD, 'short')).toMatchObject({
      status: 400,
      body: { field: 'newPassword' },
    });
    expect((await signIn('borrowed@example.org')).status).toBe(200);
  });
});

describe('wrong passwords', () => {
  const email = 'target@example.org';
  let strict;
  beforeAll(async () => {
    strict = await startTestServer({ SIGN_INS_PER_MINUTE: '3' });
    await strict.guest.post('/api/auth/sign-up', { email, password: PASSWORD, displayName: 'Léa' });
  });
  afterAll(() => strict.close());
  const attempt = (remoteAddress, password, app = strict.app) =>
    app.inject({ method: 'POST', url: '/api/auth/sign-in', payload: { email, password }, remoteAddress });
  const statusesOf = async (attempts) =>
    (await Promise.all(attempts)).map(({ statusCode }) => statusCode).sort();

  test('hold back the guesser for a minute, in every process, and not the owner', async () => {
    const guesses = [1, 2, 3, 4].map(() => attempt('192.0.2.1', 'a guess'));
    expect(await statusesOf(guesses)).toEqual([401, 401, 401, 429]);
    const second = await buildApp(strict.services);
    const refused = await attempt('192.0.2.1', PASSWORD, second);
    await second.close();
    expect([refused.statusCode, Number(refused.headers['retry-after']) > 0]).toEqual([429, true]);
    expect((await attempt('192.0.2.2', PASSWORD)).statusCode).toBe(200);
    skipAhead(1.1);
    expect((await attempt('192.0.2.1', PASSWORD)).statusCode).toBe(200);
  });

  test('from many addresses leave each fewer tries, and the owner can still mistype once', async () => {
    await Promise.all(Array.from({ length: 16 }, (_, n) => attempt(`198.51.100.${n}`, 'a guess')));
    expect(await statusesOf([1, 2, 3].map(() => attempt('203.0.113.1', 'a guess')))).toEqual([401, 401, 429]);
    await attempt('203.0.113.2', 'a slip');
    expect((await attempt('203.0.113.2', PASSWORD)).statusCode).toBe(200);
  });
});

describe('sessions', () => {
  test('an access token expires, and a refresh gives one that works', async () => {
    const member = await server.member();
    skipAhead(16);
    expect((await whoIs(member)).status).toBe(401);
    expect((await whoIs((await refresh(member.refreshToken)).body)).body.id).toBe(member.id);
  });

  test('a refresh whose answer is lost can be repeated, days later, and a late copy of it harms nothing', async () => {
    const { refreshToken } = await server.member();
    const lost = await refresh(refreshToken);
    skipAhead(3 * 24 * 60);
    const [retried, late] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    expect([retried.body.refreshToken, late.body.refreshToken]).toEqual([
      lost.body.refreshToken,
      lost.body.refreshToken,
    ]);
    expect((await refresh(retried.body.refreshToken)).status).toBe(200);
  });

  test.each([2, 5])(
    'a refresh token that comes back after %i refreshes ends its session, and no other',
    async (count) => {
      const phone = await server.member();
      const tablet = await server.sessions.open(phone.id);
      const stolen = (await refresh(phone.refreshToken)).body;
      let latest = stolen;
      for (let n = 0; n < count; n++) latest = (await refresh(latest.refreshToken)).body;
      expect((await refresh(stolen.refreshToken)).body.code).toBe('session_ended');
      const after = await Promise.all([whoIs(latest), refresh(latest.refreshToken), whoIs(tablet)]);
      expect(after.map(({ status }) => status)).toEqual([401, 401, 200]);
    },
  );

  test("a token made up from a user's ID ends nothing", async () => {
    const member = await server.member();
    const { body } = await refresh(member.refreshToken);
    for (const madeUp of [member.id, `${member.id}.`, `${member.id}.x.y`]) await refresh(madeUp);
    expect((await whoIs(body)).status).toBe(200);
  });

  test('a server on the wrong database does not say that an account was deleted', async () => {
    const id = crypto.randomUUID();
    expect((await refresh(`${id}.of-another-database`)).body.code).toBe('session_ended');
    expect((await server.guest.get(`/api/auth/deletions/${id}`)).body).toEqual({ isDeleted: false });
  });

  test('a session left unused for half a year ends', async () => {
    const { refreshToken } = await server.member();
    skipAhead(181 * 24 * 60);
    expect((await refresh(refreshToken)).body.code).toBe('session_ended');
  });

  test('signing out ends that session at once, and no other', async () => {
    const phone = await server.member();
    const tablet = await server.sessions.open(phone.id);
    expect((await server.guest.post('/api/auth/sign-out', { refreshToken: phone.refreshToken })).status).toBe(
      204,
    );
    expect((await whoIs(phone)).status).toBe(401);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    expect((await whoIs(tablet)).status).toBe(200);
  });
});

describe('commands', () => {
  test('promote takes effect on a session that is already open', async () => {
    const member = await server.member({ authSubject: 'guide@example.org' });
    expect((await server.sandbox.sentier('promote', 'Guide@example.org')).code).toBe(0);
    expect((await whoIs(member)).body.role).toBe('moderator');
  });

  test('reset-password prints a password that works, and ends the old one and every session', async () => {
    const { body } = await signUp('forgetful@example.org');
    const { stdout } = await server.sandbox.sentier('reset-password', 'forgetful@example.org');
    expect((await whoIs(body)).status).toBe(401);
    expect((await refresh(body.refreshToken)).body.code).toBe('session_ended');
    expect((await signIn('forgetful@example.org')).status).toBe(401);
    expect((await signIn('forgetful@example.org', stdout.trim())).status).toBe(200);
  });

  test.each(['promote', 'reset-password'])('%s fails on an unknown address', async (command) => {
    const { code, stdout, stderr } = await server.sandbox.sentier(command, 'ghost@example.org');
    expect([code, stdout]).toEqual([1, '']);
    expect(stderr).toContain('No account has the address ghost@example.org');
  });
});
