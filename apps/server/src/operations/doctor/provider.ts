import type { OidcSettings } from '../../platform/installation/platform';
import { fix, ok } from './finding';

export async function* checkProvider(oidc: OidcSettings) {
  const { discover, explain } = await import('../../features/sign-in/open-id');
  yield discover(oidc).then(
    () => ok(`${oidc.issuer} answers. Only a sign-in shows whether it accepts the client’s id and secret.`),
    (failure: unknown) => fix(`${explain(failure)}. Check OIDC_ISSUER.`),
  );
}
