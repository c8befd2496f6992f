import type { Extent } from '@sentier/core/geo/trace';
import Flatbush from 'flatbush';
import type { NamedFeature, NamedFeatureKind } from '../maps/namedFeatures';
import type { Region } from '../maps/region';
import { groundIndexAt, type GroundFeature } from './groundIndex';
import type { FeatureKind } from './groundTags';
import type { Paths } from './paths';
import type { SurveyAnswers, SurveyPlan } from './survey';

/** The region's side of a survey, as its files are now. */
export interface RegionSurvey {
  /** Changes whenever a survey's result could. Null for a region with neither paths nor a base map. */
  stamp: string | null;
  indexFile: string | null;
  answer(plan: SurveyPlan, signal?: AbortSignal): Promise<SurveyAnswers>;
}

type FeatureFinder = (extents: Extent[]) => GroundFeature[];

/** Raise it with each change to the rules, and stored routes are surveyed again. */
const RULES_VERSION = 1;
const FEATURE_KINDS: Record<NamedFeatureKind, FeatureKind> = {
  city: 'settlement',
  town: 'settlement',
  village: 'settlement',
  hamlet: 'settlement',
  summit: 'summit',
  pass: 'pass',
  lake: 'lake',
  hut: 'hut',
};

const finders = new WeakMap<Region, { edition: string; finder: Promise<FeatureFinder> }>();

function finderOf(named: NamedFeature[]): FeatureFinder {
  if (named.length === 0) return () => [];
  const tree = new Flatbush(named.length);
  for (const { lat, lng } of named) tree.add(lng, lat);
  tree.finish();
  return (extents) =>
    [...new Set(extents.flatMap((extent) => tree.search(...extent)))].map((i) => {
      const { kind, name, lat, lng } = named[i];
      return { kind: FEATURE_KINDS[kind], name, drinkable: false, lines: [[{ lat, lng }]] };
    });
}

function baseMapFinder(region: Region, edition: string): Promise<FeatureFinder> {
  const known = finders.get(region);
  if (known?.edition === edition) return known.finder;
  const finder = region.namedFeatures(Object.keys(FEATURE_KINDS) as NamedFeatureKind[]).then(finderOf);
  finders.set(region, { edition, finder });
  finder.catch(() => finders.delete(region));
  return finder;
}

/** Waits for the path data, which is built on first use. */
export async function openRegionSurvey({
  region,
  paths,
}: {
  region: Region;
  paths: Paths;
}): Promise<RegionSurvey> {
  const data = await paths.data();
  const hasPlaces = data !== null && groundIndexAt(data.indexFile).hasPlaces;
  const files = hasPlaces ? null : (await region.map()).files;
  const baseMapEdition = files?.basemap ? files.edition : null;
  return {
    stamp: (data ?? baseMapEdition) && [RULES_VERSION, data?.key, baseMapEdition].join(' '),
    indexFile: data?.indexFile ?? null,
    async answer(plan, signal) {
      const [match, finder] = await Promise.all([
        paths.match(plan.match, signal),
        baseMapEdition === null ? null : baseMapFinder(region, baseMapEdition),
      ]);
      return { plan, match, features: finder?.(plan.featureExtents) ?? [] };
    },
  };
}
