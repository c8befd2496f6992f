import type { Trace } from '@sentier/core/geo/trace';
import type { ImportWarning } from '@sentier/core/route/sourceInfo';

export const FIELDS = [
  'id',
  'title',
  'description',
  'advice',
  'activity',
  'difficulty',
  'ascent',
  'descent',
  'length',
  'shape',
  'duration',
  'access',
  'transport',
  'parking',
  'waymarking',
  'credit',
] as const;
export type Field = (typeof FIELDS)[number];
/** The property that holds each field, where the operator names it. */
export type FieldNames = Partial<Record<Field, string>>;

/** A route as its file states it. A text is empty where the file gives none, and may hold HTML. */
export interface SourceRoute extends Record<Exclude<Field, 'description' | 'difficulty'>, string> {
  /** Its paragraphs, in reading order. */
  description: string[];
  /** Each level or grade that it states. */
  difficulty: string[];
  /** The organisation whose numbering `id` belongs to. */
  producer: string;
  parts: Trace[];
  recorded: boolean;
  /** The names of its properties, to help an operator choose a `--field`. */
  propertyNames: string[];
  warnings: ImportWarning[];
}

export const BLANK_ROUTE: SourceRoute = {
  ...(Object.fromEntries(FIELDS.map((field) => [field, ''])) as Record<Field, string>),
  description: [],
  difficulty: [],
  producer: '',
  parts: [],
  recorded: false,
  propertyNames: [],
  warnings: [],
};

/** One route of a file. `read` throws an `InvalidRouteError` where the route cannot be read. */
export interface SourceEntry {
  /** Where it is in the file, such as "feature 3". */
  label: string;
  read(): SourceRoute;
}

export interface SourceFile {
  count: number;
  /** A route with no title takes the file's name. In a catalog of features, it is refused instead. */
  isNamedByFile: boolean;
  entries: AsyncIterable<SourceEntry> | Iterable<SourceEntry>;
}

/** Why one route cannot be imported. The file's other routes still can. */
export class InvalidRouteError extends Error {
  constructor(
    reason: string,
    readonly title = '',
  ) {
    super(reason);
  }
}

/** A route lacks what one option of the command would give to all such routes, so it is reported once. */
export class MissingOptionError extends InvalidRouteError {
  constructor(
    reason: string,
    readonly option: 'activity' | 'title',
  ) {
    super(reason);
  }
}
