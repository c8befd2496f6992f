import { selectionAsync } from 'expo-haptics';

/** The light tick of a choice being made. A device with no motor stays still. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
