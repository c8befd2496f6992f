import { existsSync } from 'node:fs';
import path from 'node:path';

const folder = path.resolve(
  process.env.SENTIER_TEST_DATA ?? path.join(import.meta.dirname, '../../../../shared/data'),
);

/** Tests on other people's data report themselves as skipped where it is absent. */
export const hasRealData = existsSync(folder);

export const realData = (...parts) => path.join(folder, ...parts);
