import type { Instant } from '@countersign/core';
import type { Bit } from './columns';

export interface SignInTables {
  signInAttempts: {
    digest: string;
    email: string;
    ip: string;
    /** Null for an address that we do not know, which is treated alike but can never succeed. */
    userId: string | null;
    codeSeal: string;
    tries: number;
    /** How the page said the code would be sent. It never depends on the person, so it reveals no account. */
    delivery: 'mail' | 'text' | 'text_or_mail';
    /** The account at the provider that this code links, if that is what it is for. */
    issuer: string | null;
    subject: string | null;
    redirectUri: string;
    state: string;
    codeChallenge: string;
    createdAt: Instant;
    redeemedAt: Instant | null;
  };
  providerAttempts: {
    /** A digest of the `state` sent to the provider and the browser's cookie. Both are needed to find the attempt. */
    digest: string;
    ip: string;
    redirectUri: string;
    state: string;
    codeChallenge: string;
    createdAt: Instant;
    progress: 'away' | 'back' | 'identified';
  };
  providerLinks: {
    issuer: string;
    subject: string;
    userId: string;
    /** When another account with this person's address was last refused. */
    contestedAt: Instant | null;
  };
  /** Codes are off only while this is the issuer in the settings, so a change of provider locks nobody out. */
  codesOff: { issuer: string };
  signInHealth: { part: 'sms' | 'provider'; problem: string | null; at: Instant };
  handOffs: {
    digest: string;
    userId: string;
    codeChallenge: string;
    createdAt: Instant;
    usedAt: Instant | null;
    sessionId: string | null;
  };
  sessions: {
    id: string;
    tokenDigest: string;
    userId: string;
    deviceName: string;
    platform: string;
    inBrowser: Bit;
    createdAt: Instant;
    lastActiveAt: Instant;
  };
  deviceTokens: { sessionId: string; userId: string; token: string; platform: string; updatedAt: Instant };
}
