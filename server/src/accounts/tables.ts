import type { Generated } from 'kysely';
import type { Flag, TimeMs } from '../db/columns';

export interface AccountTables {
  /** Keys made at first use, and shared by every process on the database. */
  secrets: { name: string; value: string };
  users: {
    id: string;
    /** The e-mail address, in lower case. */
    authSubject: string;
    passwordHash: string;
    displayName: string;
    role: Generated<'walker' | 'moderator'>;
    isProfessional: Generated<Flag>;
    betaTester: Generated<Flag>;
    loyaltyMemberId: string | null;
    loyaltyLinkedAt: TimeMs | null;
    createdAt: TimeMs;
    /** The account is deleted, and what it owns is being removed. */
    isErasing: Generated<Flag>;
    /** At least what counts against the quota. Null until it has been counted. */
    storedBytes: number | null;
  };
  sessions: {
    id: string;
    userId: string;
    refreshHash: string;
    /** The refresh token before, which the phone still holds if the last answer was lost. */
    previousHash: string | null;
    /** Of the part that all its refresh tokens share. Null until the first refresh. */
    familyHash: string | null;
    expiresAt: TimeMs;
  };
  /** Kept for good: a phone erases its copy of an account's data on this record alone. */
  deletedAccounts: { idHash: string };
  /** The last minute's wrong passwords, for each account and client. */
  passwordAttempts: { emailHash: string; clientHash: string; count: number; firstAt: TimeMs };
  /** One row. Null until the database has had a real region, and empty where the folder was not recorded. */
  lastRegion: { folder: string | null };
}
