import { addAbortListener } from 'node:events';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { msg } from '../../platform/messages';
import { WordedError } from '../../platform/stored-messages';
import type { WebhookNetwork } from '../../platform/webhook-network';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

export class ForbiddenAddress extends WordedError {}

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function isPublic(address: Address): boolean {
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

function isWithin(address: Address, entry: string): boolean {
  if (isIP(entry)) return ipaddr.process(entry).toString() === address.toString();
  if (!ipaddr.isValidCIDR(entry)) return false;
  const range = ipaddr.parseCIDR(entry);
  return range[0].kind() === address.kind() && address.match(range);
}

/** A URL keeps an IPv6 address in brackets. */
export const hostOf = ({ hostname }: URL) => hostname.replace(/^\[|\]$/g, '');

/** The addresses behind a URL, if a message may go to every one of them. Connect to these, never to the name. */
export async function checkedAddresses(network: WebhookNetwork, url: URL, signal: AbortSignal): Promise<string[]> {
  const host = hostOf(url);
  const answers = isIP(host)
    ? [host]
    : await new Promise<string[]>((resolve, reject) => {
        addAbortListener(signal, () => reject(new Error('The name was not resolved in time')));
        network.resolve(host).then(resolve, reject);
      });

  const listed = network.privateHosts.map((entry) => entry.toLowerCase());
  if (listed.includes(host)) return answers;
  const unlisted = answers
    .map((answer) => ipaddr.process(answer))
    .filter((address) => !listed.some((entry) => isWithin(address, entry)));
  if (!unlisted.every(isPublic)) throw new ForbiddenAddress(msg('webhook.privateNetwork', { host }));
  if (unlisted.length > 0 && url.protocol !== 'https:') throw new ForbiddenAddress(msg('webhook.useHttps'));
  return answers;
}
