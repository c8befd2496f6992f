import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { openPaths } from '../paths';
import { finishSurvey, planSurvey } from '../survey';
import { writeOsmFile } from './osmFile';

/** The paths of a file, or of elements for `writeOsmFile`, with a `survey(trace)` that runs on this thread. */
export function openTestPaths(source) {
  const dir = mkdtempSync(path.join(tmpdir(), 'sentier-survey-'));
  afterAll(() => rmSync(dir, { recursive: true }));
  const file = Array.isArray(source) ? path.join(dir, 'paths.osm.pbf') : source;
  if (Array.isArray(source)) writeOsmFile(file, source);
  const paths = openPaths(file, { DATA_DIR: dir }, () => {});
  async function survey(trace) {
    const plan = planSurvey(trace, (await paths.data()).indexFile);
    return finishSurvey(trace, { plan, match: await paths.match(plan.match), features: [] });
  }
  return { ...paths, survey };
}
