import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';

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
    ['displayName', 'a\0b'],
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

  test('attempts are limited for each caller, and for each account across callers', async () => {
    const strict = await startTestServer({ SIGN_INS_PER_MINUTE: '2' });
    const attempt = async (email, remoteAddress) =>
      (
        await strict.app.inject({
          method: 'POST',
          url: '/api/auth/sign-in',
          payload: { email, password: 'x' },
          remoteAddress,
        })
      ).statusCode;
    const fromOne = [];
    const onOne = [];
    for (const n of [1, 2, 3]) {
      fromOne.push(await attempt(`user${n}@example.org`, '127.0.0.1'));
      onOne.push(await attempt('target@example.org', `127.0.1.${n}`));
    }
    skipAhead(2);
    onOne.push(await attempt('target@example.org', '127.0.1.4'));
    await strict.close();
    expect(fromOne).toEqual([401, 401, 429]);
    expect(onOne).toEqual([401, 401, 429, 401]);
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

  test('a refresh token dies once the next has been used, without ending the session', async () => {
    const { refreshToken: first } = await server.member();
    const second = (await refresh(first)).body.refreshToken;
    const third = (await refresh(second)).body.refreshToken;
    expect((await refresh(first)).body.code).toBe('session_ended');
    expect((await refresh(third)).status).toBe(200);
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
