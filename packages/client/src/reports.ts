import type { Transport } from './transport';

export function reportCalls(_transport: Transport) {
  return {};
}
