import type * as core from '@countersign/core';
import type { Transport } from './transport';

export function integrationCalls({ call }: Transport) {
  return {
    listKeys: () => call<core.Page<core.ApiKey>>('GET', '/api-keys'),
    createKey: (data: core.ApiKeyInput) => call<core.NewApiKey>('POST', '/api-keys', { data }),
    revokeKey: (id: string) => call<unknown>('DELETE', `/api-keys/${encodeURIComponent(id)}`),
  };
}
