import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { ROLES } from '../people/person';
import { line } from '../schemas/fields';
import { SetupInput } from './company-schemas';

export const FirstRunInput = SetupInput.extend({ secret: line(200, fieldError('adminField.openSetupLink')) });
export type FirstRunInput = z.infer<typeof FirstRunInput>;

export const MailHealth = z.object({
  state: z.enum(['not_configured', 'untried', 'working', 'failing']),
  /** What is missing, or the mail server's own complaint. */
  problem: z.string().nullable(),
  /** When that was last seen. */
  at: z.string().nullable(),
});
export type MailHealth = z.infer<typeof MailHealth>;

const Counts = z.object({ total: z.number(), active: z.number() });

/** How far a company is set up. */
export const CompanySummary = z.object({
  mail: MailHealth,
  users: Counts.extend({
    notWelcomed: z.number(),
    /** How many of `notWelcomed` had a welcome mail that failed. */
    welcomesFailed: z.number(),
    /** The first few of those. */
    failedAddresses: z.array(z.string()),
    welcomesUnderWay: z.number(),
  }),
  suppliers: Counts,
  costCentres: Counts,
  /** How many review rules, categories of requests and cost centres with an owner there are. */
  reviews: z.object({ rules: z.number(), categories: z.number(), owners: z.number() }),
  unstaffedRoles: z.array(z.enum(ROLES)),
  hasRequests: z.boolean(),
  /** The departments in use, for forms to suggest. */
  departments: z.array(z.string()),
  categories: z.array(z.string()),
  appUrl: z.string(),
  /** The address works only on the server's own machine. */
  appUrlIsLocal: z.boolean(),
});
export type CompanySummary = z.infer<typeof CompanySummary>;

export const RestoreNotice = z.object({
  /** Null unless the records come from a backup and no administrator has marked them as checked. */
  restore: z.object({ takenAt: z.string(), restoredAt: z.string(), skippedNumbers: z.string() }).nullable(),
});
export type RestoreNotice = z.infer<typeof RestoreNotice>;
