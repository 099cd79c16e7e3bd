import type { Log } from './log';

export interface Texter {
  send(to: string, text: string): Promise<void>;
}

export function gatewayTexter(_settings: { url: string; token?: string }, _log: Log): Texter {
  return { send: () => Promise.resolve() };
}
