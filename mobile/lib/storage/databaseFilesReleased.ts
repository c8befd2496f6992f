/** Where expo-sqlite keeps its files, in the browser's private file system. */
const FOLDER = 'expo-sqlite';
const POLL_MS = 50;
const MAX_POLLS = 200;

async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // Opening takes the file's lock, and aborting leaves the file as it was.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/**
 * Browser only. After a reload, the last page's database worker outlives that page's lock, by a second on a busy
 * device. expo-sqlite fails if it meets a file that is still held, and cannot try again in the same page.
 */
export async function databaseFilesReleased(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  let polls = 0;
  for await (const file of folder.values()) {
    while (file.kind === 'file' && (await isHeld(file)) && polls++ < MAX_POLLS) {
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
  }
}
