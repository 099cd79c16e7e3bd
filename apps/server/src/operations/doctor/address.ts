import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../../platform/installation/settings';
import { isLoopback } from '../../platform/loopback';
import { APP_BUILD, CONSOLE_BUILD } from '../../platform/paths';
import { fix, note, ok } from './finding';

export function* checkAddress({ publicUrl, trustedProxies }: Settings) {
  const { protocol, hostname } = new URL(publicUrl);
  if (isLoopback(hostname))
    yield note(
      `Links lead to ${publicUrl}, which only this machine can open. Set PUBLIC_URL to the address that people use.`,
    );
  else if (protocol === 'http:')
    yield fix('The phone app refuses plain HTTP. Put a proxy with TLS in front, and start PUBLIC_URL with https://.');
  else yield ok(`Links lead to ${publicUrl}.`);

  if (protocol === 'https:' && trustedProxies.length === 0)
    yield fix('Everyone shares the proxy’s address, and so its limit on sign-in codes. Name the proxy in TRUST_PROXY.');
  if (![APP_BUILD, CONSOLE_BUILD].every((folder) => existsSync(join(folder, 'index.html'))))
    yield fix('The app or the console is not built. Install the package again or, in a checkout, run “npm run build”.');
}
