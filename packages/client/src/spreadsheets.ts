import type { Transport } from './transport';

export function spreadsheetCalls(_transport: Transport) {
  return {};
}
