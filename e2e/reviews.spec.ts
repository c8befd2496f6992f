import { picture } from '../server/src/photos/__tests__/upload';
import { createAccount, nearestSampleRoute, signInAs, submitSignIn } from './support/account';
import { button, cutNetwork, expect, shown, test } from './support/test';

const opinion = (page) => page.getByLabel('Your opinion (optional)');
const reviewsOf = async (account, route) =>
  (await account.call('GET', `/api/routes/${route.id}/reviews`)).items;

async function fillReview(page, stars, text) {
  await page.getByRole('radio', { name: stars }).click();
  await page.getByRole('checkbox', { name: 'I walked it' }).click();
  await opinion(page).fill(text);
}

test('a review with a photo, written offline, is published upright after a restart', async ({
  page,
  server,
}) => {
  const [account, route] = [await createAccount(server), await nearestSampleRoute(server)];
  await page.goto(`/route/${route.id}`);
  await button(page, 'Write a review').click();
  await submitSignIn(page, account);
  await button(page, 'Publish').click();
  await expect(shown(page, 'Choose a number of stars.')).toBeVisible();
  await expect(shown(page, 'Confirm that you walked or rode this route.')).toBeVisible();

  const reconnect = await cutNetwork(page);
  await fillReview(page, '4 stars', 'Muddy after the <b>bridge</b>');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  const buffer = await picture(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();
  await expect(shown(page, "You're offline").first()).toBeVisible();

  await page.reload();
  expect(await reviewsOf(account, route)).toEqual([]);
  await reconnect();
  await expect(page.getByTestId('review')).toContainText('Muddy after the <b>bridge</b>');
  await expect(page.getByRole('img', { name: /4.*1 review/ }).first()).toBeVisible();
  await expect(shown(page, 'Waiting to be sent')).toHaveCount(0);
  await button(page, 'Open photo 1').click();
  const size = (image) => [image.naturalWidth, image.naturalHeight];
  await expect.poll(() => page.getByRole('dialog').locator('img').evaluate(size)).toEqual([1200, 1600]);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await button(page, 'Edit your review').click();
  await expect(opinion(page)).toHaveValue('Muddy after the <b>bridge</b>');
  await opinion(page).fill('Dry now');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Publish').click();
  await expect
    .poll(() => reviewsOf(account, route))
    .toMatchObject([{ stars: 4, text: 'Dry now', photoIds: [expect.any(String)] }]);
});

test('a refused review shows the reason, and can be edited again after a restart', async ({
  page,
  server,
}) => {
  const [account, route] = [await createAccount(server), await nearestSampleRoute(server)];
  await signInAs(page, account);
  await page.goto(`/review/${route.id}`);
  await fillReview(page, '2 stars', 'Written on the hill');
  const reconnect = await cutNetwork(page);
  await button(page, 'Publish').click();
  await expect(opinion(page)).toHaveCount(0);
  await account.call('PUT', `/api/routes/${route.id}/review`, {
    stars: 5,
    text: 'From home',
    walkedIt: true,
  });
  await reconnect();
  await expect(shown(page, /not published\. You have written a newer review/)).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Edit your review').click();
  await expect(opinion(page)).toHaveValue('Written on the hill');
  await button(page, 'Publish').click();
  await expect
    .poll(() => reviewsOf(account, route))
    .toMatchObject([{ stars: 2, text: 'Written on the hill' }]);
  await expect(shown(page, 'Your review was not published')).toHaveCount(0);
});

test('the third flag takes a review off the page', async ({ page, server }) => {
  const route = await nearestSampleRoute(server);
  const author = await createAccount(server, { displayName: 'Seller' });
  const review = await author.call('PUT', `/api/routes/${route.id}/review`, {
    stars: 1,
    text: 'Buy my boots',
    walkedIt: true,
  });
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => createAccount(server)));
  for (const account of [first, second]) await account.call('PUT', `/api/reviews/${review.id}/flag`);

  await page.goto(`/route/${route.id}`);
  await expect(shown(page, 'Buy my boots')).toBeVisible();
  await button(page, 'Flag the review by Seller').click();
  await submitSignIn(page, third);
  await button(page, 'Flag').click();
  await expect(shown(page, /^No reviews yet/)).toBeVisible();
  await expect(page.getByTestId('review')).toHaveCount(0);
});

test('the author of a hidden review still sees it, with its photo, which is now private', async ({
  page,
  server,
}) => {
  const route = await nearestSampleRoute(server);
  const [author, ...others] = await Promise.all([1, 2, 3, 4].map(() => createAccount(server)));
  const body = new FormData();
  body.append('photo', new Blob([await picture(300, 200).jpeg().toBuffer()]), 'photo.jpg');
  const headers = { authorization: `Bearer ${author.accessToken}` };
  const photo = await (await fetch(`${server.url}/api/photos`, { method: 'POST', headers, body })).json();
  const review = await author.call('PUT', `/api/routes/${route.id}/review`, {
    stars: 1,
    photoIds: [photo.id],
    walkedIt: true,
  });
  for (const account of others) await account.call('PUT', `/api/reviews/${review.id}/flag`);

  await signInAs(page, author);
  await page.goto(`/route/${route.id}`);
  await shown(page, 'Hidden by moderation').scrollIntoViewIfNeeded();
  await expect(button(page, 'Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 300);
});
