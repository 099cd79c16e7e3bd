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
    redirectUri: string;
    state: string;
    codeChallenge: string;
    createdAt: Instant;
    redeemedAt: Instant | null;
    handOffDigest: string | null;
    handedOffAt: Instant | null;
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
