import { DIFFICULTIES, type ActivityKind, type Difficulty } from '@sentier/core/route/model';
import type { Shape } from '@sentier/core/route/shape';

/** The first pattern that matches decides: "ski de rando" and "rando VTT" are not hikes. */
const ACTIVITY_WORDS: [RegExp, ActivityKind | 'other'][] = [
  [
    /equest|cheval|horse|ski|raquette|snow|kayak|canoe|paddl|\brow|sail|swim|\bnage|nautiq|canyon|escalade|climb|alpinis|ferrata|moto|quad|4x4|driv|voiture|parapente|skat|roller|patin|surf|mountaineer|flying|glid|^(bus|train|tram|ferry|road|piste)$/,
    'other',
  ],
  [/vtt|vtc|vae|velo|cycl|bik|gravel|mtb|ride|voie verte/, 'cycle'],
  [
    /hik|walk|foot|pied|pedest|rando|marche|balade|promenade|trek|trail|run|jogg|sentier|\b(pr|grp?)\b/,
    'hike',
  ],
];
const DIFFICULTY_WORDS: [RegExp, Difficulty][] = [
  [/pas difficile|sans difficulte/, 'easy'],
  [/peu difficile|moyennement|difficulte moyenne/, 'medium'],
  [
    /\b(difficiles?|difficult|hard|expert|sportif|sportive|confirme|rouge|red|noire?|black|t[3-6]|alpine|demanding)\b/,
    'hard',
  ],
  [/\b(moyen|moyenne|moderee?|intermediaire|medium|moderate|intermediate|bleue?|blue)\b/, 'medium'],
  [/\b(faciles?|easy|familial|familiale|famille|debutant|verte?|green)\b/, 'easy'],
];
/** These say nothing of a route's length or climb: a blank, or a grade of ground that any walker can take. */
const NO_DIFFICULTY =
  /^([-?/ ]*|n[./]?[acdr]\.?|null|none|unknown|inconnue?|non (renseigne|communique|defini)e?|t[12]|(mountain )?hiking|strolling)$/;
const SHAPE_WORDS: [RegExp, Shape][] = [
  [/aller\W*(et\W*)?retour|^a\W?r$|out\W*(and\W*)?back|there and back/, 'out_and_back'],
  [/boucle|loop|circular/, 'loop'],
];
const MAX_WORD_CHARS = 200;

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

/** The hardest of the levels that a source states, and those that are not understood. */
export function parseDifficulties(levels: string[]): { hardest: Difficulty | null; unknown: string[] } {
  const stated = levels.filter(
    (level) => !meaningOf(level.slice(0, MAX_WORD_CHARS), [[NO_DIFFICULTY, true]]),
  );
  const known = stated.map(parseDifficulty);
  return {
    hardest: DIFFICULTIES.findLast((difficulty) => known.includes(difficulty)) ?? null,
    unknown: stated.filter((_, i) => known[i] === null),
  };
}

export function parseShape(text: string): Shape | null {
  return meaningOf(text.slice(0, MAX_WORD_CHARS), SHAPE_WORDS) ?? null;
}
