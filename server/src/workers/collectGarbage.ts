import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');

/** For the long jobs' thread, where garbage would otherwise add half to a job's peak memory. */
export const collectGarbage: () => void = runInNewContext('gc');
