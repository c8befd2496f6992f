import { expect, openTab, shown, test } from './support/test';

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the app speaks French', async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Profil');
    await expect(page.getByRole('heading', { name: 'Profil', level: 1 })).toBeVisible();
  });
});

test('a second tab says why it waits, and opens once the first is closed', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Sentier is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('an unknown address leads back to Discover', async ({ page }) => {
  await page.goto('/nowhere');
  await page.getByRole('button', { name: 'Go to Discover' }).click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});
