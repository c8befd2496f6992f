import { shortTrack } from '../server/src/accounts/__tests__/shortTrack';
import { createAccount, nearestSampleRoute, signInAs, signOut, submitSignIn } from './support/account';
import { button, expect, openTab, shown, test } from './support/test';

const field = (page, label) => page.getByLabel(label, { exact: true });

async function fillSignUp(page, { email, password }) {
  await button(page, 'Sign in').click();
  await button(page, 'New here? Create an account').click();
  await field(page, 'Display name').fill('Zoé');
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create an account').click();
}

test('signing up names what is wrong and keeps what was typed; the session outlives a restart', async ({
  page,
  server,
}) => {
  const taken = await createAccount(server);
  await page.goto('/profile');
  await fillSignUp(page, { email: 'zoe', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/Enter an e-mail address/, 'At least 8 characters.']);
  await field(page, 'E-mail address').fill(taken.email);
  await field(page, 'Password').fill('long enough');
  await button(page, 'Create an account').click();
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);
  await field(page, 'E-mail address').fill('Zoe@example.org ');
  await button(page, 'Create an account').click();

  await expect(page.getByRole('heading', { name: 'Zoé' })).toBeVisible();
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Beta tester' }).click();
  await saved;
  await page.reload();
  await expect(shown(page, 'zoe@example.org')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Beta tester' })).toBeChecked();
});

test('a refresh whose answer is lost signs nobody out; a password reset does', async ({ page, server }) => {
  const account = await createAccount(server);
  await signInAs(page, account);
  await page.evaluate(() => {
    const tokens = JSON.parse(localStorage.getItem('sentier.tokens'));
    localStorage.setItem('sentier.tokens', JSON.stringify({ ...tokens, accessToken: 'expired' }));
  });
  let lost = 0;
  const loseAnswer = async (route) => {
    lost += Number((await route.fetch()).ok());
    await route.abort('timedout');
  };
  await page.route('**/api/auth/refresh', loseAnswer, { times: 1 });
  const served = page.waitForResponse((response) => response.url().endsWith('/api/me') && response.ok());
  await page.goto('/profile');
  await served;
  expect(lost).toBe(1);
  await expect(shown(page, account.email)).toBeVisible();

  const { stdout } = await server.sentier('reset-password', account.email);
  await page.reload();
  await expect(shown(page, /You have been signed out/)).toBeVisible();
  await button(page, 'Sign in').click();
  await submitSignIn(page, { ...account, password: stdout.trim() });
  await expect(shown(page, account.email)).toBeVisible();
});

test('changing the password names a wrong one, and the new one then signs in', async ({ page, server }) => {
  const account = await createAccount(server);
  await signInAs(page, account);
  await openTab(page, 'Profile');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('col de la Croix');
  await field(page, 'New password').press('Enter');
  await expect(page.getByRole('alert')).toHaveText('This is not your current password.');
  await field(page, 'Current password').fill(account.password);
  await field(page, 'Current password').press('Enter');
  await expect(shown(page, 'Your password has been changed.')).toBeVisible();
  await signOut(page);
  await button(page, 'Sign in').click();
  await submitSignIn(page, { ...account, password: 'col de la Croix' });
  await expect(shown(page, account.email)).toBeVisible();
});

test('a server on the wrong folder erases nothing, and a deletion reaches a phone with no session', async ({
  page,
  server,
}) => {
  const [account, route] = [await createAccount(server), await nearestSampleRoute(server)];
  await signInAs(page, account);
  await page.route('**/api/favorites/*', (request) => request.abort());
  await page.goto(`/route/${route.id}`);
  await page
    .getByRole('button', { name: /favorites/i })
    .filter({ visible: true })
    .click();
  await expect(button(page, /^Remove.*favorites/i)).toBeVisible();

  const PORT = new URL(server.url).port;
  await server.stop('SIGKILL');
  const mistyped = await server.serve({ PORT, DATA_DIR: `${server.env.DATA_DIR}-typo` });
  await page.goto('/profile');
  const waiting = shown(page, `1 change will be sent once you sign in again as ${account.email}.`);
  await expect(waiting).toBeVisible();

  await mistyped.stop('SIGKILL');
  await server.serve({ PORT });
  await page.reload();
  await expect(waiting).toBeVisible();
  await account.call('DELETE', '/api/me');
  await page.reload();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await expect(shown(page, /will be sent/)).toHaveCount(0);
});

test('acceptance 12: deleting the account removes its review and its statistics', async ({
  page,
  server,
}) => {
  const [account, route] = [await createAccount(server), await nearestSampleRoute(server)];
  await account.call('PUT', '/api/activities/first-walk', { routeId: route.id, track: shortTrack() });
  await account.call('PUT', `/api/routes/${route.id}/review`, { stars: 5, text: 'A fine morning' });
  await signInAs(page, account);
  await page.goto(`/route/${route.id}`);
  await expect(shown(page, 'A fine morning')).toBeVisible();
  await page.goto('/profile');
  const distance = page.getByRole('group', { name: /Distance.*2\skm/ });
  await expect(distance).toBeVisible();

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await expect(distance).toHaveCount(0);
  await page.goto(`/route/${route.id}`);
  await expect(shown(page, /^No reviews yet/)).toBeVisible();
  await expect(page.getByText('A fine morning')).toHaveCount(0);

  await page.goto('/profile');
  await fillSignUp(page, account);
  await expect(page.getByRole('heading', { name: 'Zoé' })).toBeVisible();
  await expect(shown(page, 'Your stats start with your first hike.')).toBeVisible();
});
