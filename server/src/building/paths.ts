import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pbfInput } from '../osm/opl';
import { runProgram } from '../osm/programs';
import { ROUTE_RELATIONS_FILTER } from '../osm/routeKinds';
import { PATHS_FILTER } from '../paths/groundTags';
import { buildPathData, PATH_DATA_FOLDER } from '../paths/pathData';
import type { Extract } from './extracts';
import { fingerprint, type Workspace } from './workspace';

const FILTER = [...PATHS_FILTER, ...ROUTE_RELATIONS_FILTER];

const osmium = (output: string, ...args: string[]): Promise<string> =>
  runProgram('osmium', [...args, '--no-progress', `--output=${output}`]);

async function writePaths(extracts: Extract[], output: string): Promise<void> {
  const scratch = (name: string): string => path.join(path.dirname(output), name);
  const filtered = extracts.map((_, i) => scratch(`${i}.osm.pbf`));
  if (extracts.length === 1) {
    await osmium(filtered[0], 'tags-filter', ...pbfInput(extracts[0].file), ...FILTER);
    return rename(filtered[0], output);
  }
  for (const [i, { file }] of extracts.entries())
    await osmium(filtered[i], 'tags-filter', ...pbfInput(file), ...FILTER);
  // Extracts of different dates hold different versions of what lies on their border: keep the latest.
  const versions = scratch('versions.osh.pbf');
  await osmium(versions, 'merge', '--with-history', ...filtered);
  await osmium(output, 'time-filter', versions);
  for (const file of [...filtered, versions]) await rm(file);
}

/** Keeps the paths, the route relations, and the hazards and landmarks of all the extracts, in one file. */
export function buildPaths(workspace: Workspace, extracts: Extract[]): Promise<string> {
  return workspace.run({
    name: 'paths',
    title: 'Paths',
    inputs: [FILTER, extracts.map(({ file }) => [file, fingerprint(file)])],
    output: 'paths.osm.pbf',
    make: (output) => writePaths(extracts, output),
  });
}

/** Builds the path graph and the index of hazards and landmarks, which the server would otherwise make on first use. */
export function buildPathGraph(workspace: Workspace, pathsFile: string): Promise<string> {
  return workspace.run({
    name: 'graph',
    title: 'Path graph',
    inputs: fingerprint(pathsFile),
    output: PATH_DATA_FOLDER,
    async make(output) {
      const exiting = new AbortController();
      process.once('exit', () => exiting.abort());
      if (!(await buildPathData(pathsFile, path.dirname(output), workspace.report, exiting.signal)))
        workspace.report(
          'Warning: Valhalla is not installed, so routes will have no junctions and no hazards.',
        );
    },
  });
}
