import { z } from 'zod';
import type { Difficulty } from './model';

/** `demanding` is graded T3, `alpine` T4 and above. `ladder` covers fixed ropes. `off_path` is on no known path. */
export const HAZARDS = ['demanding', 'alpine', 'via_ferrata', 'ladder', 'glacier', 'off_path'] as const;
export type Hazard = (typeof HAZARDS)[number];

export const LANDMARK_KINDS = ['hut', 'water', 'summit', 'pass', 'lake', 'parking'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export const hazardSectionSchema = z.object({ hazard: z.enum(HAZARDS), fromM: z.int(), toM: z.int() });
export type HazardSection = z.infer<typeof hazardSectionSchema>;

export const landmarkSchema = z.object({
  kind: z.enum(LANDMARK_KINDS),
  name: z.string().nullable(),
  atM: z.int(),
  drinkable: z.boolean().describe('True only for water that the map calls drinkable'),
});
export type Landmark = z.infer<typeof landmarkSchema>;

/** What the region says of a route's ground. Distances count from the start of the trace as drawn, in rising order. */
export const groundSchema = z.object({
  hazardSections: z.array(hazardSectionSchema),
  landmarks: z.array(landmarkSchema),
  groundCoverage: z.object({
    checkedShare: z.number().describe('The share of the route, 0 to 1, whose ground the region could check'),
    gradedShare: z.number().describe('The share that is on graded paths'),
    roadShare: z.number().describe('The share on roads and tracks, which need no grade'),
  }),
  startPlace: z.string().nullable(),
});
export type Ground = z.infer<typeof groundSchema>;

export const UNCHECKED_GROUND: Ground = {
  hazardSections: [],
  landmarks: [],
  groundCoverage: { checkedShare: 0, gradedShare: 0, roadShare: 0 },
  startPlace: null,
};

export function hazardsOf(sections: readonly HazardSection[]): Hazard[] {
  return HAZARDS.filter((kind) => sections.some(({ hazard }) => hazard === kind));
}

const MIN_DIFFICULTIES: Record<Hazard, Difficulty> = {
  via_ferrata: 'hard',
  glacier: 'hard',
  alpine: 'hard',
  ladder: 'medium',
  demanding: 'medium',
  off_path: 'easy',
};

/** The hazards, gravest first. */
export function bySeverity(hazards: readonly Hazard[]): Hazard[] {
  return (Object.keys(MIN_DIFFICULTIES) as Hazard[]).filter((hazard) => hazards.includes(hazard));
}

/** The least that a route with these hazards can be called. */
export function minDifficultyFor(hazards: readonly Hazard[]): Difficulty {
  return MIN_DIFFICULTIES[bySeverity(hazards)[0] ?? 'off_path'];
}

/** Whether a stated difficulty is easier than the map's grade. */
export function understatesGround(difficulty: Difficulty, hazards: readonly Hazard[]): boolean {
  const least = minDifficultyFor(hazards);
  return least !== 'easy' && difficulty !== 'hard' && difficulty !== least;
}
