import { z } from 'zod';

const LINE_BREAKS_AND_SPACES = /[\t-\r\u0085\p{Z}]+/gu;
/** Controls, bidirectional overrides, zero-width characters, fillers, blank Braille and halves of a surrogate pair. */
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Cs}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** Where a joiner or a variation selector changes what is drawn: in an emoji, and in scripts whose letters join. */
const NEEDED_INVISIBLE =
  /(\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]?\u200d(?=\p{Extended_Pictographic})|\p{Extended_Pictographic}\ufe0f|\p{Script=Arabic}\u200c(?=\p{Script=Arabic}))/u;

/** A name as it is seen: on one line, with nothing that hides in it or reorders the text around it. */
export function cleanName(name: string): string {
  return name
    .replace(LINE_BREAKS_AND_SPACES, ' ')
    .split(NEEDED_INVISIBLE)
    .map((part, i) => (i % 2 === 1 ? part : part.replace(INVISIBLE, '')))
    .join('')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

/** A name or a title that a user typed. Its length counts once it is cleaned. */
export function typedName(minChars: number, maxChars: number): z.ZodString {
  return z.string().overwrite(cleanName).min(minChars).max(maxChars);
}
