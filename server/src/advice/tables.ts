import type { Language } from '@sentier/core/language';
import type { JsonText, TimeMs } from '../db/columns';

export interface AdviceTables {
  articles: {
    id: string;
    language: Language;
    title: string;
    publishedAt: TimeMs;
    /** Of the files that an article shipped with Sentier came from. Null for the operator's own. */
    shippedHash: string | null;
    cover: Uint8Array | null;
    body: JsonText;
  };
}
