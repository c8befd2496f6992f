import type { ActivityKind, Difficulty } from '@sentier/core/route/model';

/** The first pattern that matches decides: "ski de rando" and "rando VTT" are not hikes. */
const ACTIVITY_WORDS: [RegExp, ActivityKind | 'other'][] = [
  [
    /equest|cheval|horse|ski|raquette|snow|kayak|canoe|paddl|\brow|sail|swim|\bnage|nautiq|canyon|escalade|climb|alpinis|ferrata|moto|quad|4x4|driv|voiture|parapente/,
    'other',
  ],
  [/vtt|vtc|vae|velo|cycl|bik|gravel|mtb|ride|voie verte/, 'cycle'],
  [/hik|walk|foot|pied|pedest|rando|marche|balade|promenade|trek|trail|run|sentier|\b(pr|grp?)\b/, 'hike'],
];
const DIFFICULTY_WORDS: [RegExp, Difficulty][] = [
  [/pas difficile|sans difficulte/, 'easy'],
  [/peu difficile|moyennement|difficulte moyenne/, 'medium'],
  [/\b(difficiles?|difficult|hard|expert|sportif|sportive|confirme|rouge|red|noire?|black|t[3-6])\b/, 'hard'],
  [/\b(moyen|moyenne|moderee?|intermediaire|medium|moderate|intermediate|bleue?|blue)\b/, 'medium'],
  [/\b(faciles?|easy|familial|familiale|famille|debutant|verte?|green)\b/, 'easy'],
];
const MAX_WORD_CHARS = 200;
const MAX_CLIMB_M = 500_000;

/** Lower case, without accents. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function meaningOf<T>(text: string, table: [RegExp, T][]): T | undefined {
  const words = foldText(text).replaceAll('_', ' ');
  return table.find(([pattern]) => pattern.test(words))?.[1];
}

/** Of a list of activities, the first that Sentier has. Null where no word is known. */
export function parseActivity(text: string): ActivityKind | 'other' | null {
  const named = text
    .slice(0, MAX_WORD_CHARS)
    .split(/[,;/|+&]| (?:-|et|ou|and|or) /)
    .flatMap((one) => meaningOf(one, ACTIVITY_WORDS) ?? []);
  return named.find((kind) => kind !== 'other') ?? named[0] ?? null;
}

/** Maps difficulty words and piste colours. Of a range, the harder end counts. */
export function parseDifficulty(text: string): Difficulty | null {
  return meaningOf(text.slice(0, MAX_WORD_CHARS), DIFFICULTY_WORDS) ?? null;
}

/** Reads "140", "-140.5", "D+ 1 250 m" and the like. Null where it is no height, or could be two, as "1,250" could. */
export function parseMetres(text: string): number | null {
  const compact = foldText(text.slice(0, MAX_WORD_CHARS)).replace(/\s/g, '');
  const [, whole, decimals = ''] =
    /^d?[+-]?(\d+)(?:[.,](\d+))?(?:m|metres?|meters?)?(?:d?[+-])?$/.exec(compact) ?? [];
  if (!whole || (decimals.length === 3 && /^[1-9]\d?$/.test(whole))) return null;
  const metres = Number(`${whole}.${decimals}`);
  return metres <= MAX_CLIMB_M ? metres : null;
}
