import type { Row } from '../platform/database/tables';
import { sign } from '../platform/secrets';

const TEXT_VERSION = 1;

export type Link = Row<'audit'>;

export const ADMINISTRATION_CHAIN = 'administration';
export const requestChain = (requestId: string) => `request ${requestId}`;

/** A seal covers the entry's stored text, its chain and the seal before it, so no entry can be edited, dropped or moved unseen. */
export function sealOf(key: string, chain: string, previous: Link | undefined, text: string): string {
  return sign(key, chain, previous?.seal ?? '', text);
}

export function nextLink(key: string, chain: string, previous: Link | undefined, entry: object): Link {
  const text = JSON.stringify({ v: TEXT_VERSION, ...entry });
  return { position: (previous?.position ?? 0) + 1, text, seal: sealOf(key, chain, previous, text) };
}
