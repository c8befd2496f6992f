import { randomUUID } from 'node:crypto';
import { button, expect, openTab } from './test';

/** Makes an account through the API. `call(method, path, body)` then acts as its owner, and gives the JSON answer. */
export async function createAccount(server, { displayName = 'Camille', moderator = false } = {}) {
  const credentials = { email: `${randomUUID()}@example.org`, password: 'chemin des cretes' };
  async function send(accessToken, method, path, body) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text && JSON.parse(text);
  }
  const { user, accessToken } = await send(null, 'POST', '/api/auth/sign-up', {
    ...credentials,
    displayName,
  });
  if (moderator) await server.sentier('promote', credentials.email);
  return { ...user, ...credentials, accessToken, call: (...request) => send(accessToken, ...request) };
}

/** Fills in the sign-in screen that is open, in either language, and waits for it to close. */
export async function submitSignIn(page, { email, password }) {
  const passwordField = page.getByLabel(/^(Password|Mot de passe)$/);
  await page.getByLabel(/^(E-mail address|Adresse e-mail)$/).fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toHaveCount(0);
}

/** Loads the app and signs in, which ends on Discover. */
export async function signInAs(page, account) {
  await page.goto('/sign-in');
  await submitSignIn(page, account);
}

/** From a tab. Ends on Profile. */
export async function signOut(page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

/** The route of the sample valley whose start is nearest to its village. */
export async function nearestSampleRoute(server) {
  const response = await fetch(`${server.url}/api/routes?lat=45.4559&lng=1.9252&limit=1`);
  return (await response.json()).items[0];
}
