import { sealOf, type Link } from '../../company/seal-chain';

/** Takes one chain's links in order, and says what is wrong at each, if anything. */
export function chainFollower(key: string, chain: string): (link: Link) => string | undefined {
  let last: Link | undefined;
  return (link) => {
    const previous = last;
    last = link;
    const [expected, before] = [(previous?.position ?? 0) + 1, link.position - 1];
    if (before === expected) return `entry ${expected} is missing`;
    if (before > expected) return `entries ${expected} to ${before} are missing`;
    if (link.seal === sealOf(key, chain, previous, link.text)) return undefined;
    return `entry ${link.position} was edited, or no longer follows the entry that it did`;
  };
}
