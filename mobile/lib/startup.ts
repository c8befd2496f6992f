import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import './api/explain';
import './i18n';
import { restoreSearch } from './search/store';
import { restoreSession } from './session/restore';
import { withDb } from './storage/database';

/** What the first screen waits for. None of it needs the server. */
export async function startUp(): Promise<void> {
  await Promise.all([
    // The system's fonts will do if ours cannot be read.
    loadAsync({ Inter_400Regular, Inter_600SemiBold, PlayfairDisplay_700Bold, ...Ionicons.font }).catch(
      () => undefined,
    ),
    withDb(() => Promise.resolve()).then(restoreSession),
    restoreSearch(),
  ]);
}
