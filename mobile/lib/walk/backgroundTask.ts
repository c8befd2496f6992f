// Imported by the app's entry file, since the system may start the app for this task alone.
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { BACKGROUND_TASK } from '../location/receiverTypes';
import { toFix } from '../location/toFix';
import { takeBackgroundFixes } from './controller';
import { holdTimers } from './timerHold';

// iOS reports a lost signal as an error with no data. Guidance notices the silence by itself.
defineTask<{ locations?: LocationObject[] } | null>(BACKGROUND_TASK, async ({ data }) => {
  const fixes = (data?.locations ?? []).flatMap(({ coords, timestamp }) => toFix(coords, timestamp) ?? []);
  await Promise.all([takeBackgroundFixes(fixes), Platform.OS === 'android' && holdTimers()]);
});
