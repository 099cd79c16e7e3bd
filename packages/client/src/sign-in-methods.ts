import type { Transport } from './transport';

export function signInMethodCalls(_transport: Transport) {
  return {};
}
