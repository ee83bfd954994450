import type { accountRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import {
  accountOf,
  changeCompany,
  changePreferences,
  checkHealth,
  createCompany,
  readCompany,
} from '../services/accounts.ts';
import { sendCode, sessionFor, signIn } from '../services/sign-in.ts';

export const accountController: Controller<typeof accountRoutes> = {
  checkHealth: ({ context }) => checkHealth(context),
  requestCode: ({ context, body, ip }) => sendCode(context, body, ip),
  verifyCode: ({ context, body, ip }) => signIn(context, body, ip),
  renewToken: ({ context, actor }) => sessionFor(context, actor),
  getAccount: ({ context, actor }) => accountOf(context, actor),
  updatePreferences: ({ context, actor, body }) => changePreferences(context, actor, body),
  createCompany: ({ context, actor, body }) => createCompany(context, actor, body),
  getCompany: ({ context, actor }) => readCompany(context, actor),
  updateCompany: ({ context, actor, body }) => changeCompany(context, actor, body),
};
