import { cutNetwork, expect, shown, standAt, test } from './support/test';

test('an article opened from Home can be read offline, with its picture', async ({ page }) => {
  await standAt(page, { lat: 45.4559, lng: 1.9252 });
  await page.goto('/');
  await page.getByRole('link', { name: 'What to pack' }).click();
  await expect(shown(page, 'A head torch.')).toBeVisible();

  await cutNetwork(page);
  await page.reload();
  await expect(shown(page, 'A head torch.')).toBeVisible();
  await expect(page.getByRole('img', { name: /A rucksack/ })).toHaveJSProperty('naturalWidth', 1200);
  await page.goto('/advice/weather-en');
  await expect(shown(page, "You're offline")).toBeVisible();
});
