import type { Instant } from '@countersign/core';

export interface IntegrationTables {
  apiKeys: {
    id: string;
    name: string;
    digest: string;
    ending: string;
    createdBy: string;
    createdAt: Instant;
    lastUsedAt: Instant | null;
  };
}
