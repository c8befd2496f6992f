export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/**
 * The files that the app keeps. A path is `folder/name`, relative to the app's documents, because that
 * folder moves when iOS updates the app: store paths, never URIs.
 */
export interface FileStore {
  /** Rejects on a status other than 2xx, and may then leave part of the file behind. */
  download(url: string, path: string, options?: TransferOptions): Promise<void>;
  /** Copies a temporary file, such as a picked photo, to where it will last. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  /** An address that an image, an upload or the map can read the file from, until the app closes. */
  uriOf(path: string): Promise<string>;
  /** Null where there is no such file. */
  sizeBytes(path: string): Promise<number | null>;
  /** In lower-case hexadecimal. Null where there is no such file. */
  md5(path: string): Promise<string | null>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** Does nothing where there is no such file. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
