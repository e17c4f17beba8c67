import { ACCOUNT_DISABLED, NO_ACCOUNT } from '@studio/core/auth/api';
import { Refusal } from '@studio/core/contract/problem';

export const signInAgain = (): Refusal =>
  new Refusal(401, { code: 'unauthorized', message: 'Sign in again' });

export const wrongCredentials = (): Refusal =>
  new Refusal(401, { code: 'invalid_credentials', message: NO_ACCOUNT });

export const accountDisabled = (): Refusal =>
  new Refusal(403, { code: 'account_disabled', message: ACCOUNT_DISABLED });
