import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { STAGES } from '../model/stages-and-statuses';
import { ROLES } from '../people/person';
import { flagParameter, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';

export const User = z.object({
  id: z.string(),
  authSubject: z.string(),
  name: z.string(),
  email: z.string(),
  /** Shown only to the person and to administrators. */
  phone: z.string().nullable(),
  department: z.string(),
  roles: z.array(z.enum(ROLES)),
  /** Null is unlimited. */
  approvalLimit: z.string().nullable(),
  currency: z.string(),
  active: z.boolean(),
  version: z.number(),
});
export type User = z.infer<typeof User>;

export const Me = User.extend({
  isReviewer: z.boolean().describe('They own a cost centre, or a review rule names them.'),
  language: field.language.nullable().describe('Of their mail. While it is null, they get the company’s.'),
  company: z.object({
    name: z.string(),
    currency: z.string(),
    timeZone: z.string(),
    today: z.string(),
    closedThrough: z.string().optional().describe('The last day of the closed period, if there is one.'),
    language: field.language,
  }),
});
export type Me = z.infer<typeof Me>;

export const LanguageChoice = z.object({
  language: field.language,
  ifUnset: field.flag.optional().describe('For a device that offers its own language. It never replaces a stored one.'),
});
export type LanguageChoice = z.infer<typeof LanguageChoice>;

export const UserQuery = PageQuery.extend({
  q: searchParameter,
  active: flagParameter,
  role: parameter(z.enum(ROLES)),
  ...sortedBy('name', 'department', 'approvalLimit'),
});
export type UserQuery = z.infer<typeof UserQuery>;

export const UserInput = z.object({
  name: field.requiredLine(120, fieldError('field.enterName')),
  email: field.email,
  phone: field.clearable(field.line(30).regex(/^(\+?[\d ()./-]{5,})?$/, fieldError('adminField.notAPhoneNumber'))),
  department: field.line(80).optional(),
  roles: field
    .list(z.enum(ROLES, fieldError('field.useOneOf', { values: ROLES })), 20, {
      missing: fieldError('adminField.listRoles'),
      tooMany: fieldError('adminField.repeatedRole'),
    })
    .refine((chosen) => chosen.length > 0, fieldError('adminField.chooseRole'))
    .transform((chosen) => ROLES.filter((role) => chosen.includes(role)))
    .optional(),
  approvalLimit: field.notNegative(fieldError('adminField.enterLimit')).nullish(),
  currency: field.currency.optional(),
  active: field.flag.optional(),
});
export type UserInput = z.infer<typeof UserInput>;

/** With `version`, an edit made on stale data is refused. */
export const UserChange = UserInput.extend({ version: field.version }).partial();
export type UserChange = z.infer<typeof UserChange>;

/** How many there are, and the oldest few. */
export const SomeRequests = z.object({
  total: z.number(),
  items: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      title: z.string(),
      stage: z.enum(STAGES),
      /** In the preview of a change: why it would be stuck. */
      reason: z.string().optional(),
      /** The stage at which it would get stuck, if that is not at once. */
      stuckLaterAt: z.enum(STAGES).optional(),
    }),
  ),
});
export type SomeRequests = z.infer<typeof SomeRequests>;

export const UserActivity = z.object({
  sessions: z.number(),
  lastActiveAt: z.string().nullable(),
  /** When the mail server last took a welcome mail. */
  welcomedAt: z.string().nullable(),
  /** Why the latest welcome mail failed, if it did. */
  welcomeProblem: z.string().nullable(),
  waiting: SomeRequests,
});
export type UserActivity = z.infer<typeof UserActivity>;

export const MAX_WELCOMES = 2000;

/** `'new'` is everyone active who was never welcomed, is not signed in and has raised no request. */
export const WelcomeInput = z.object({
  to: z.union(
    [
      z.literal('new'),
      field.list(field.id(), MAX_WELCOMES, {
        missing: fieldError('adminField.listIds'),
        tooMany: fieldError('adminField.tooManyPeople', { max: MAX_WELCOMES }),
      }),
    ],
    fieldError('adminField.listIdsOrNew'),
  ),
});
export type WelcomeInput = z.infer<typeof WelcomeInput>;

export const Welcomed = z.object({ sent: z.number().describe('How many mails are on their way') });
export type Welcomed = z.infer<typeof Welcomed>;
