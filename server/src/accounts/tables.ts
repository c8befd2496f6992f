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
  };
  sessions: {
    id: string;
    userId: string;
    refreshHash: string;
    /** The refresh token before, which the phone still holds if the last answer was lost. */
    previousHash: string | null;
    expiresAt: TimeMs;
  };
  /** The last minute's attempts on each address, from wherever they came. */
  signInAttempts: { emailHash: string; count: number; firstAt: TimeMs };
}
