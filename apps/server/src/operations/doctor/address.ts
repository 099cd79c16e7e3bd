import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../../platform/installation/settings';
import { isLoopback } from '../../platform/loopback';
import { msg } from '../../platform/messages';
import { APP_BUILD, CONSOLE_BUILD } from '../../platform/paths';
import { fix, note, ok } from './finding';

export function* checkAddress({ publicUrl, trustedProxies }: Settings) {
  const { protocol, hostname } = new URL(publicUrl);
  if (isLoopback(hostname)) yield note(msg('doctor.web.localOnly', { publicUrl }));
  else if (protocol === 'http:') yield fix(msg('doctor.web.plainHttp'));
  else yield ok(msg('doctor.web.ok', { publicUrl }));

  if (protocol === 'https:' && trustedProxies.length === 0) yield fix(msg('doctor.web.proxyNotNamed'));
  if (![APP_BUILD, CONSOLE_BUILD].every((folder) => existsSync(join(folder, 'index.html'))))
    yield fix(msg('doctor.web.notBuilt'));
}
