import type { Message } from '@countersign/messages';
import { sealOf, type Link } from '../../company/seal-chain';
import { msg } from '../../platform/messages';

/** Gives a function that takes one chain's links in order, and says what is wrong with each, if anything. */
export function chainChecker(key: string, chain: string, kind: 'timeline' | 'auditLog') {
  let last: Link | undefined;
  return (link: Link): Message | undefined => {
    const previous = last;
    last = link;
    const [expected, before] = [(previous?.position ?? 0) + 1, link.position - 1];
    if (before === expected) return msg(`verify.${kind}.entryMissing`, { position: expected });
    if (before > expected) return msg(`verify.${kind}.entriesMissing`, { first: expected, last: before });
    if (link.seal === sealOf(key, chain, previous, link.text)) return undefined;
    return msg(`verify.${kind}.entryEdited`, { position: link.position });
  };
}
