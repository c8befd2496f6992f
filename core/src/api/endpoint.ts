import { z } from 'zod';

/** Who may call an endpoint. */
export type Access = 'guest' | 'member' | 'moderator';

/** One call of the API. The server's validation and OpenAPI page, and the app's types, all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** For a guest endpoint whose answer depends on who is calling. The others do not look at the token. */
  personal?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON answer. Left out where the answer is a file, or empty (204). */
  response?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What the server reads, once validated. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Expected an ID');
export const idParams = z.object({ id: idSchema });

/** Text that a user typed. NUL is refused because PostgreSQL cannot store it. */
export function typedText(minChars: number, maxChars: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minChars)
    .max(maxChars)
    .refine((text) => !text.includes('\0'), 'Must not hold a NUL character');
}

export function pathOf(endpoint: Pick<Endpoint, 'path'>, params: unknown = {}): string {
  const values = params as Record<string, string | number>;
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name]));
}
