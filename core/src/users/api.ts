import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { byId, email, id, optionalText, requiredText } from '../contract/fields';
import { pageOf, pageQuery } from '../contract/paging';
import { role, userSchema } from './model';

export const userFields = z.object({ name: requiredText('Enter a name'), email, role });
const invitedUser = userSchema.extend({ inviteUrl: z.string() });

export const listUsers = endpoint({
  method: 'GET',
  path: '/users',
  summary: 'List the studio’s staff',
  query: pageQuery,
  response: pageOf(userSchema),
});

export const createUser = endpoint({
  method: 'POST',
  path: '/users',
  summary: 'Invite a member of staff',
  access: 'admin',
  status: 201,
  body: userFields.extend({ id: id().optional() }),
  response: invitedUser,
});

export const updateUser = endpoint({
  method: 'PATCH',
  path: '/users/:id',
  summary: 'Edit, deactivate or reactivate a member of staff',
  access: 'admin',
  params: byId,
  body: userFields.extend({ active: z.boolean() }).partial(),
  response: userSchema,
});

export const createPasswordLink = endpoint({
  method: 'POST',
  path: '/users/:id/password-link',
  summary: 'Make a new invite or password reset link, replacing the last one',
  access: 'admin',
  params: byId,
  response: invitedUser,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read your own account',
  response: userSchema,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change your own name or push token',
  body: z.object({ name: userFields.shape.name, pushToken: optionalText(300) }).partial(),
  response: userSchema,
});
