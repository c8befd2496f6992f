import { z } from 'zod';
import { idParams, type Endpoint } from './endpoint';
import { typedName } from './text';

export const MIN_PASSWORD_CHARS = 8;
const MAX_PASSWORD_CHARS = 200;
const MAX_DISPLAY_NAME_CHARS = 40;
const MAX_EMAIL_CHARS = 254;

/** For each account's tracks, routes and photos together: decades of daily walks. */
export const STORAGE_QUOTA_BYTES = 2e9;

export type AccountProblem =
  | 'email_taken'
  | 'wrong_credentials'
  | 'wrong_password'
  | 'session_ended'
  | 'account_deleted'
  | 'quota_exceeded';

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_CHARS).check(z.email());
const typedPasswordSchema = z.string().min(1).max(MAX_PASSWORD_CHARS);
const passwordSchema = z.string().min(MIN_PASSWORD_CHARS).max(MAX_PASSWORD_CHARS);

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['walker', 'moderator']),
  isProfessional: z.boolean(),
  betaTester: z.boolean(),
  loyaltyMemberId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const signedInSchema = tokensSchema.extend({ user: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const refreshTokenBody = z.object({ refreshToken: z.string().regex(/^[\w.-]{1,200}$/, 'Expected a token') });

export const signUp = {
  method: 'POST',
  path: '/api/auth/sign-up',
  summary: 'Makes an account and signs in',
  access: 'guest',
  body: z.object({
    email: emailSchema,
    password: passwordSchema,
    displayName: typedName(1, MAX_DISPLAY_NAME_CHARS),
  }),
  response: signedInSchema,
} as const satisfies Endpoint;

export const signIn = {
  method: 'POST',
  path: '/api/auth/sign-in',
  summary: 'Opens a session',
  access: 'guest',
  body: z.object({ email: emailSchema, password: typedPasswordSchema }),
  response: signedInSchema,
} as const satisfies Endpoint;

export const refreshSession = {
  method: 'POST',
  path: '/api/auth/refresh',
  summary:
    'Gives new tokens. The refresh token sent stays good until the new one is used, so a retry is safe. After that, it ends the session',
  access: 'guest',
  body: refreshTokenBody,
  response: tokensSchema,
} as const satisfies Endpoint;

export const signOut = {
  method: 'POST',
  path: '/api/auth/sign-out',
  summary: 'Ends the session of a refresh token, with its access tokens',
  access: 'guest',
  body: refreshTokenBody,
} as const satisfies Endpoint;

export const getAccount = {
  method: 'GET',
  path: '/api/me',
  summary: 'The signed-in user',
  access: 'member',
  response: accountSchema,
} as const satisfies Endpoint;

export const updateAccount = {
  method: 'PATCH',
  path: '/api/me',
  summary: 'Joins or leaves the beta testers',
  access: 'member',
  body: z.object({ betaTester: z.boolean() }),
  response: accountSchema,
} as const satisfies Endpoint;

export const changePassword = {
  method: 'PUT',
  path: '/api/me/password',
  summary: "Changes the password, and ends the account's other sessions",
  access: 'member',
  body: z.object({ currentPassword: typedPasswordSchema, newPassword: passwordSchema }),
} as const satisfies Endpoint;

export const getDeletion = {
  method: 'GET',
  path: '/api/auth/deletions/:id',
  summary:
    'Whether the account with this ID is on record as deleted. False for an ID that the server does not know',
  access: 'guest',
  personal: true,
  params: idParams,
  response: z.object({ isDeleted: z.boolean() }),
} as const satisfies Endpoint;

export const deleteAccount = {
  method: 'DELETE',
  path: '/api/me',
  summary: 'Deletes the account and all its data. Published routes stay, with no author and no photos',
  access: 'member',
} as const satisfies Endpoint;
