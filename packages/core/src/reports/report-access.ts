import type { Person, Role } from '../people/person';

export const REPORT_ROLES: readonly Role[] = ['buyer', 'final_approver', 'finance', 'admin'];

export const sendsReminders = ({ roles }: Pick<Person, 'roles'>) => roles.some((role) => REPORT_ROLES.includes(role));
