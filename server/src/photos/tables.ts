import type { Generated } from 'kysely';
import type { TimeMs } from '../db/columns';

export interface PhotoTables {
  /** A row is made before its files and deleted after them, so a crash never leaves a file that nothing names. */
  photos: {
    id: string;
    /** Null while the upload is under way, and again once the photo is to be purged. */
    ownerId: string | null;
    /** Of the file as it was sent. */
    uploadHash: string | null;
    /** What the names of its files start with, inside the photo folder. */
    storagePath: string;
    width: Generated<number>;
    height: Generated<number>;
    /** Of both files. 0 where it was not recorded. */
    sizeBytes: Generated<number>;
    /** After this, it stays only while a route or a review uses it. */
    keptUntil: TimeMs;
  };
}
