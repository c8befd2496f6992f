// A survey reads a trace against the region: its turns, hazards and landmarks. Both halves can run in a worker.
// Between them, `RegionSurvey.answer` asks Valhalla and the base map.
import type { Extent, Trace } from '@sentier/core/geo/trace';
import { UNCHECKED_GROUND, type Ground } from '@sentier/core/route/ground';
import type { TurnLists } from '@sentier/core/route/model';
import { cornersOf } from '@sentier/core/route/turns/corners';
import { turnListsOf } from '@sentier/core/route/turns/turnLists';
import { groundIndexAt, type GroundFeature } from './groundIndex';
import { surveyHazards } from './hazards';
import { LANDMARK_REACH_M, landmarksAlong, START_PLACE_REACH_M, startPlaceOf } from './landmarks';
import { planMatch, type MatchPlan } from './matchPlan';
import { readMatch, tunnelsAndBridges, type MatchAnswers } from './matchTrace';
import { extentAround, SampledTrace } from './sampledTrace';
import type { Span } from './spans';

export interface SurveyPlan {
  indexFile: string | null;
  match: MatchPlan;
  /** As JSON, since a scribble has too many to pass between threads as objects. */
  corners: string;
  /** Where landmarks and the start's place can lie. */
  featureExtents: Extent[];
}

export interface SurveyAnswers {
  plan: SurveyPlan;
  match: MatchAnswers;
  /** Those of the base map, for a region whose paths file has none. */
  features: GroundFeature[];
}

export interface Survey {
  lengthM: number;
  ground: Ground;
  turnLists: TurnLists;
  tunnelsAndBridges: Span[];
}

export function planSurvey(trace: Trace, indexFile: string | null): SurveyPlan {
  const sampled = new SampledTrace(trace);
  const corners = cornersOf(trace, sampled.along);
  return {
    indexFile,
    match: indexFile ? planMatch(sampled, corners, groundIndexAt(indexFile)) : { pieces: [], untilM: 0 },
    corners: JSON.stringify(corners),
    featureExtents: [extentAround([trace[0]], START_PLACE_REACH_M), ...sampled.extents(LANDMARK_REACH_M)],
  };
}

export function finishSurvey(trace: Trace, { plan, ...answers }: SurveyAnswers): Survey {
  const sampled = new SampledTrace(trace);
  const index = plan.indexFile ? groundIndexAt(plan.indexFile) : null;
  const match = readMatch(sampled, plan.match, answers.match);
  const features = [...answers.features, ...(index?.featuresIn(plan.featureExtents) ?? [])];
  return {
    lengthM: sampled.lengthM,
    ground: {
      ...UNCHECKED_GROUND,
      ...(index && surveyHazards(sampled, match, index)),
      landmarks: landmarksAlong(sampled, features),
      startPlace: startPlaceOf(trace[0], features),
    },
    turnLists: turnListsOf(trace, match, JSON.parse(plan.corners)),
    tunnelsAndBridges: tunnelsAndBridges(match),
  };
}
