import { pathToFileURL } from 'node:url';
import { Refusal } from '../http/refusal';
import { packageFile } from '../packageFile';
import { collectGarbage } from './collectGarbage';

export interface JobCall {
  /** NAME, for `NAME.worker.ts`. */
  module: string;
  name: string;
  input: unknown;
  isLong: boolean;
}

/** An error loses its class and its own fields between threads, so it crosses as data. */
export type JobOutcome =
  | { result: unknown }
  | { refusal: Pick<Refusal, 'status' | 'code' | 'message' | 'field'> }
  | { failure: Pick<NodeJS.ErrnoException, 'message' | 'stack' | 'code'> };

export default async function runJob({ module, name, input, isLong }: JobCall): Promise<JobOutcome> {
  if (isLong) collectGarbage();
  try {
    const jobs = await import(pathToFileURL(packageFile(`dist/server/${module}.worker.js`)).href);
    return { result: await jobs[name](input) };
  } catch (error) {
    const { status, code, message, field, stack } = error as Refusal;
    return error instanceof Refusal
      ? { refusal: { status, code, message, field } }
      : { failure: { message, stack, code } };
  }
}
