import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flag, requiredLine } from '../schemas/fields';
import { MailHealth } from './setup-schemas';
import { Me } from './user-schemas';

/** The app's own URL scheme, to which the sign-in page may hand back. */
export const APP_SCHEME = 'app.countersign.mobile';

/** A browser sends this header with every write, which a form on another site cannot do. */
export const SAME_SITE_HEADER = 'x-requested-with';

/** What anyone may know before signing in. `company` is null until the installation is set up. */
export const Installation = z.object({
  product: z.literal('countersign'),
  company: z.string().nullable(),
  url: z.string(),
});
export type Installation = z.infer<typeof Installation>;

const platform = requiredLine(30, fieldError('sessionField.namePlatform'));

export const SessionInput = z.object({
  code: requiredLine(200, fieldError('sessionField.sendCode')),
  codeVerifier: z
    .string(fieldError('sessionField.sendVerifier'))
    .regex(/^[\w.~-]{43,128}$/, fieldError('sessionField.verifierFormat')),
  deviceName: requiredLine(120, fieldError('sessionField.nameDevice')),
  platform,
  cookie: flag.optional(),
});
export type SessionInput = z.infer<typeof SessionInput>;

/** `token` is left out when the session went into a cookie. */
export const SignedIn = z.object({ token: z.string().optional(), user: Me });
export type SignedIn = z.infer<typeof SignedIn>;

export const Session = z.object({
  id: z.string(),
  userId: z.string(),
  deviceName: z.string(),
  platform: z.string(),
  lastActiveAt: z.string(),
  current: z.boolean(),
});
export type Session = z.infer<typeof Session>;

export const DeviceTokenInput = z.object({ token: requiredLine(500, fieldError('sessionField.sendToken')), platform });
export type DeviceTokenInput = z.infer<typeof DeviceTokenInput>;

/** How the last call to the SMS gateway or the sign-in provider went, told in the same way as for mail. */
export type SignInHealth = MailHealth;

export const SignInMethods = z.object({
  codeSignIn: z.boolean(),
  sms: MailHealth,
  provider: MailHealth.extend({
    issuer: z.string().nullable(),
    /** To be registered with the provider. */
    redirectUri: z.string(),
    /** Whether the caller has signed in through it. Only then may they switch sign-in codes off. */
    worksForMe: z.boolean(),
    /** Linked people whose e-mail address was used by a different account at the provider, latest first. */
    contested: z.array(z.object({ id: z.string(), name: z.string(), at: z.string() })),
  }),
});
export type SignInMethods = z.infer<typeof SignInMethods>;

export const SignInMethodsChange = z.object({ codeSignIn: flag });
export type SignInMethodsChange = z.infer<typeof SignInMethodsChange>;
