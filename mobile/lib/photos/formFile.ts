/** React Native's `FormData` takes a description of the file, and streams it from the disk. */
export async function formFile(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
