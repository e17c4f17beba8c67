import { z } from 'zod';
import { done, endpoint } from '../contract/endpoint';
import { requiredText, text } from '../contract/fields';
import { userSchema } from '../users/model';

export const NO_ACCOUNT = 'Ask your studio administrator for an account';
export const ACCOUNT_DISABLED = 'Account disabled';

export const newPassword = z
  .string('Enter a password')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');
const knownPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(200, 'Use at most 200 characters');

const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type SignedIn = z.output<typeof signedIn>;

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  body: z.object({
    email: requiredText('Enter your email', 254).transform((value) => value.toLowerCase()),
    password: knownPassword,
  }),
  response: signedIn,
});

export const refresh = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Swap a refresh token for a new pair of tokens',
  access: 'public',
  body: z.object({ refreshToken: text(1000) }),
  response: signedIn,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/auth/accept-invite',
  summary: 'Set a password with the token of an invite or reset link',
  access: 'public',
  body: z.object({ token: text(200), password: newPassword }),
  response: signedIn,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
  response: done,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/me/password',
  summary: 'Change your password and end your other sessions',
  body: z.object({ currentPassword: knownPassword, password: newPassword }),
  response: done,
});
