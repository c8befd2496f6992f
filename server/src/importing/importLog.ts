import type { ImportWarning } from '@sentier/core/route/sourceInfo';
import { quoted } from './messages';
import type { ImportOutcome } from './planUpdate';
import { MissingOptionError, type InvalidRouteError } from './sourceRoute';

export type ImportCounts = Record<ImportOutcome | 'refused' | 'unreadFiles', number>;

/** Where a route is, for a message. */
export interface RouteLocation {
  file: string;
  label: string;
  title: string;
}

const MAX_TITLE_CHARS = 200;
const OUTCOME_WORDS: Record<ImportOutcome | 'refused', string> = {
  added: 'added',
  updated: 'updated',
  unchanged: 'unchanged',
  repeated: 'given twice',
  awaiting: 'with a change that awaits a moderator',
  rejected: 'still rejected',
  refused: 'refused',
};
/** These are about a word, which a file uses for many routes. */
const WORD_WARNINGS: ImportWarning['code'][] = ['unknown_difficulty', 'unknown_activity'];

/** Such as "181 added, 4 refused". */
export function describeImportCounts({ unreadFiles, ...routes }: ImportCounts): string {
  const parts = Object.entries(routes).flatMap(([key, count]) =>
    count ? `${count} ${OUTCOME_WORDS[key as ImportOutcome]}` : [],
  );
  const files = unreadFiles
    ? `; ${unreadFiles} ${unreadFiles === 1 ? 'file' : 'files'} could not be read`
    : '';
  return `Routes: ${parts.join(', ') || 'none'}${files}`;
}

const describe = ({ file, label, title }: RouteLocation): string =>
  `${title && `${quoted(title, MAX_TITLE_CHARS)}, `}${label} of ${file}`;

/** Counts an import's outcomes and tells the operator of each problem. A cause that many routes share is told once. */
export class ImportLog {
  readonly counts = Object.fromEntries(
    [...Object.keys(OUTCOME_WORDS), 'unreadFiles'].map((key) => [key, 0]),
  ) as ImportCounts;
  private readonly shared = new Map<
    string,
    { verb: string; first: RouteLocation; message: string; count: number }
  >();

  constructor(private readonly report: (line: string) => void) {}

  unreadFile(file: string, { message }: Error): void {
    this.counts.unreadFiles++;
    this.report(`Cannot read ${file}: ${message}`);
  }

  refused(route: RouteLocation, error: InvalidRouteError): void {
    this.counts.refused++;
    // One --activity serves every file, while each file has properties of its own.
    const cause =
      error instanceof MissingOptionError && `${error.option} ${error.option === 'title' && route.file}`;
    this.tell('Refused', route, error.message, cause);
  }

  warn(route: RouteLocation, { code, message }: ImportWarning): void {
    this.tell('Warning for', route, message, WORD_WARNINGS.includes(code) && message);
  }

  private tell(verb: string, route: RouteLocation, message: string, sharedCause: string | false): void {
    if (!sharedCause) return this.report(`${verb} ${describe(route)}: ${message}`);
    const held = this.shared.get(sharedCause) ?? { verb, first: route, message, count: 0 };
    this.shared.set(sharedCause, { ...held, count: held.count + 1 });
  }

  finish(): ImportCounts {
    for (const { verb, first, message, count } of this.shared.values()) {
      const others = count > 1 ? `, and ${count - 1} more` : '';
      this.report(`${verb} ${describe(first)}${others}: ${message}`);
    }
    return this.counts;
  }
}
