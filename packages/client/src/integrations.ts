import type { Transport } from './transport';

export function integrationCalls(_transport: Transport) {
  return {};
}
