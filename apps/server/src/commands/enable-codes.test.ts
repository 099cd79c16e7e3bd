import { expect, onTestFinished, test } from 'vitest';
import { openCommandFolder, SETUP_ARGUMENTS } from '../../../../test/support/command';
import { FOUNDING } from '../../../../test/support/company';
import { openProvider, signInAtProvider, verified } from '../../../../test/support/provider';
import { newDatabaseUrl } from '../../../../test/support/server';
import { askForCode, signIn } from '../../../../test/support/signing-in';

test('the server starts while its provider hangs, and the command brings codes back without a restart', async () => {
  const provider = await openProvider();
  onTestFinished(provider.close);
  const installation = await openCommandFolder({ DATABASE_URL: await newDatabaseUrl() });
  onTestFinished(installation.close);
  const { issuer, clientId, clientSecret } = provider.oidc;
  provider.register(installation);
  provider.accounts.ada = verified(FOUNDING.adminEmail);

  provider.instead = () => undefined;
  await installation.run(SETUP_ARGUMENTS);
  await installation.serve({ OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId, OIDC_CLIENT_SECRET: clientSecret });
  provider.instead = undefined;
  await (await signInAtProvider(installation, 'ada')).signInMethods.update({ codeSignIn: false });
  expect((await askForCode(installation, FOUNDING.adminEmail)).status).toBe(403);

  expect(await installation.run(['enable-codes'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('on again'),
  });
  const admin = await signIn(installation, FOUNDING.adminEmail);
  expect((await admin.company.audit()).items[0]).toMatchObject({ actor: null, after: { codeSignIn: true } });
});
