import { buildData, buildServer } from '../../../scripts/build.js';

// Commands and worker threads run from the build.
export default async function buildFirst() {
  await buildServer();
  await buildData();
}
