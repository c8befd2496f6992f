import {
  changePassword,
  deleteAccount,
  getAccount,
  getDeletion,
  refreshSession,
  signIn,
  signOut,
  signUp,
  updateAccount,
} from '@sentier/core/api/accounts';
import { toFlag } from '../db/columns';
import type { Feature } from '../http/api';
import { repeatWhileOpen } from '../http/repeat';
import { authenticate, register, replacePassword } from './credentials';
import { isDeleted } from './deletions';
import { eraseAccount, resumeErasures } from './erase';
import { accountGone, toAccount } from '../users/users';

const RESUME_EVERY_MS = 60_000;

export const accountsApi: Feature = (api, services) => {
  const { db, sessions, config } = services;
  const fewAttempts = { config: { rateLimit: { max: config.SIGN_INS_PER_MINUTE } } };

  api.serve(signUp, ({ body }) => register(services, body), fewAttempts);
  api.serve(signIn, (call) => authenticate(services, call), fewAttempts);
  api.serve(refreshSession, ({ body }) => sessions.refresh(body.refreshToken));
  api.serve(signOut, ({ body }) => sessions.end(body.refreshToken));

  api.serve(getAccount, ({ viewer }) =>
    db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', viewer.id)
      .executeTakeFirstOrThrow(accountGone)
      .then(toAccount),
  );
  api.serve(updateAccount, ({ viewer, body }) =>
    db
      .updateTable('users')
      .set({ betaTester: toFlag(body.betaTester) })
      .where('id', '=', viewer.id)
      .returningAll()
      .executeTakeFirstOrThrow(accountGone)
      .then(toAccount),
  );
  api.serve(changePassword, (call) => replacePassword(services, call), {
    perMinute: config.SIGN_INS_PER_MINUTE,
  });

  api.serve(deleteAccount, ({ viewer }) => eraseAccount(services, viewer.id));
  api.serve(getDeletion, async ({ params }) => ({ isDeleted: await isDeleted(db, params.id) }));
  repeatWhileOpen(api.app, RESUME_EVERY_MS, () => resumeErasures(services));
};
