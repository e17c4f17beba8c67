import type { Role } from '@studio/core/users/model';

export const ROLE_NAMES: Record<Role, string> = { employee: 'Employee', admin: 'Administrator' };
