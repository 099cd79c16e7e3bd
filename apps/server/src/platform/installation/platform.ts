import type { Instant } from '@countersign/core';
import type { Database } from '../database/database';
import type { FileStore } from '../file-store';
import type { Log } from '../log';
import type { Mailer } from '../mail/mail-types';
import type { Texter } from '../sms';
import type { WebhookNetwork } from '../webhook-network';

export interface OidcSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

/** The outside things that the server is put together from. */
export interface Platform {
  db: Database;
  now: () => Instant;
  /** Missing until a mail server is named, and then nobody can sign in. */
  mailer: Mailer | undefined;
  texter?: Texter;
  oidc?: OidcSettings;
  webhookNetwork: WebhookNetwork;
  fileStore: FileStore;
  log: Log;
  publicUrl: string;
  secretKey: string;
  trustedProxies: string[];
  /** The exact addresses to which the sign-in page may hand back. */
  signInRedirects: string[];
}
