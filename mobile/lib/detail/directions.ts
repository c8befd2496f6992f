import type { Position } from '@sentier/core/geo/sphere';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { z } from 'zod';
import { i18n } from '../i18n';
import { ask } from '../prompts/ask';
import { storeValue, readValue } from '../storage/keyValueStore';
import { geoUri, IOS_APPS, webDirectionsUrl, type NavigationApp } from './navigationApps';

const CHOICE_KEY = 'navigation-app';

async function installedApps(): Promise<NavigationApp[]> {
  const isInstalled = await Promise.all(
    IOS_APPS.map(({ scheme }) => canOpenURL(`${scheme}://`).catch(() => false)),
  );
  return IOS_APPS.filter((_, i) => isInstalled[i]);
}

async function chooseAmong(apps: NavigationApp[]): Promise<NavigationApp | undefined> {
  const scheme = await ask({
    title: i18n.t('detail.directions.choose'),
    hint: i18n.t('detail.directions.chooseHint'),
    answers: apps.map((app) => ({ value: app.scheme, label: app.name })),
  });
  // A full disk only means being asked again.
  if (scheme) await storeValue(CHOICE_KEY, scheme).catch(() => undefined);
  return apps.find((app) => app.scheme === scheme);
}

/** Whether a choice of app has been remembered, and there is another to make. */
export async function canChangeApp(): Promise<boolean> {
  return (await readValue(CHOICE_KEY, z.string())) !== null && (await installedApps()).length > 1;
}

/** Opens the user's navigation app towards a place. Rejects where nothing can be opened. */
export async function openDirections(to: Position, { askAgain = false } = {}): Promise<void> {
  const inBrowser = (): Promise<true> => openURL(webDirectionsUrl(to));
  if (Platform.OS === 'android') return void (await openURL(geoUri(to)).catch(inBrowser));

  const [apps, chosen] = await Promise.all([installedApps(), readValue(CHOICE_KEY, z.string())]);
  if (apps.length === 0) return void (await inBrowser());
  const remembered = askAgain ? undefined : apps.find(({ scheme }) => scheme === chosen);
  const app = apps.length === 1 ? apps[0] : (remembered ?? (await chooseAmong(apps)));
  if (app) await openURL(`${app.scheme}://${app.query(to)}`);
}
