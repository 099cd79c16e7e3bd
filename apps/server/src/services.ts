import type { Instant } from '@countersign/core';
import type { HeavyWork } from './heavy-work/jobs';
import type { WebhookNetwork } from './integrations/network';
import type { Database } from './platform/database/database';
import type { FileStore } from './platform/file-store';
import type { Log } from './platform/log';
import type { Mailer } from './platform/mail/mailer';
import type { Texter } from './platform/sms';
import type { OidcSettings } from './sign-in/provider';

/** The outside things that the server is put together from. */
export interface Services {
  db: Database;
  now: () => Instant;
  /** Missing until a mail server is named, and then nobody can sign in. */
  mailer: Mailer | undefined;
  texter?: Texter;
  oidc?: OidcSettings;
  webhookNetwork: WebhookNetwork;
  fileStore: FileStore;
  heavyWork: HeavyWork;
  log: Log;
  publicUrl: string;
  secretKey: string;
  trustedProxies: string[];
  /** The exact addresses to which the sign-in page may hand back. */
  signInRedirects: string[];
}

/** All that it takes to change records, which is little enough to be done in another thread. */
export interface Recording extends Pick<Services, 'db' | 'now' | 'publicUrl' | 'secretKey'> {
  mailer: Pick<Mailer, 'send'> | undefined;
}
