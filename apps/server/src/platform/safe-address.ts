import { isLoopback } from './loopback';

/** Codes and tokens travel only over TLS, or without leaving this machine. */
export function isSafeAddress(address = ''): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
}
