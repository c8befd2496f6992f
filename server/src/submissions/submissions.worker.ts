import { hash } from 'node:crypto';
import { submitRoute, type Submission } from '@sentier/core/api/submissions';
import { packTrace, traceToBytes } from '../catalog/traceBytes';
import { parseBody, type RawBody } from '../http/rawBody';

export interface ParsedSubmission extends Pick<Submission, 'ascentM' | 'photoIds'> {
  route: Omit<Submission, 'geometry' | 'ascentM' | 'photoIds'> & { line: Float64Array };
  /** The line as it would be stored, were nothing done to it. */
  lineBytes: Uint8Array;
  contentHash: string;
}

export function parseSubmission(body: RawBody): ParsedSubmission {
  const submission = parseBody(body, submitRoute.body);
  const { geometry, ascentM, photoIds, ...fields } = submission;
  const contentHash = hash('sha256', JSON.stringify(submission));
  return {
    route: { ...fields, line: packTrace(geometry) },
    ascentM,
    photoIds,
    lineBytes: traceToBytes(geometry),
    contentHash,
  };
}
