export async function restoreSession(): Promise<void> {}
