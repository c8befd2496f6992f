import { selectionAsync } from 'expo-haptics';

/** The light tick of a choice being made. A device with no motor stays still. */
export function selectionFeedback(): void {
  selectionAsync().catch(() => undefined);
}
