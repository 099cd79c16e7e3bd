import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { Named, PageQuery, parameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { ROLES } from './person';

export const DelegationView = z.object({
  id: z.string(),
  fromUserId: z.string(),
  from: Named,
  toUserId: z.string(),
  to: Named,
  startsOn: z.string(),
  endsOn: z.string(),
  lendsAuthority: z.boolean(),
  /** The roles that it covers as the two people stand now. */
  roles: z.array(z.enum(ROLES)),
  coversReviews: z.boolean(),
});
export type DelegationView = z.infer<typeof DelegationView>;

/** `userId` keeps those from or to one person. Only administrators see other people's. */
export const DelegationQuery = PageQuery.extend({ userId: parameter(field.id()) });
export type DelegationQuery = z.infer<typeof DelegationQuery>;

export const DelegationInput = z.object({
  fromUserId: field.id(fieldError('deputy.chooseAbsent')).optional(),
  toUserId: field.id(fieldError('deputy.chooseDeputy')),
  startsOn: field.day(fieldError('deputy.chooseFirstDay')),
  endsOn: field.day(fieldError('deputy.chooseLastDay')),
  lendsAuthority: field.flag.optional(),
});
export type DelegationInput = z.infer<typeof DelegationInput>;
