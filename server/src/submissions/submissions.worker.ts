import { hash } from 'node:crypto';
import { submitRoute, type Submission } from '@sentier/core/api/submissions';
import { packTrace, traceToBytes } from '../catalog/traceBytes';
import { parseBody, type RawBody } from '../http/rawBody';

export interface ParsedSubmission extends Omit<Submission, 'geometry'> {
  line: Float64Array;
  /** The line as it would be stored, were nothing done to it. */
  lineBytes: Uint8Array;
  contentHash: string;
}

export function parseSubmission(body: RawBody): ParsedSubmission {
  const submission = parseBody(body, submitRoute.body);
  const { geometry, ...fields } = submission;
  const contentHash = hash('sha256', JSON.stringify(submission));
  return { ...fields, line: packTrace(geometry), lineBytes: traceToBytes(geometry), contentHash };
}
