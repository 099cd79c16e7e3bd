import type { OidcSettings } from '../../platform/installation/platform';
import { msg } from '../../platform/messages';
import { fix, ok } from './finding';

export async function* checkProvider(oidc: OidcSettings) {
  const { discover, explain } = await import('../../features/sign-in/open-id');
  yield discover(oidc).then(
    () => ok(msg('doctor.provider.ok', { issuer: oidc.issuer })),
    (failure: unknown) => fix(msg('doctor.provider.failed', { reason: explain(failure) })),
  );
}
