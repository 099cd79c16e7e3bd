import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';
import { clientFor } from '../../../../../test/support/signing-in';
import { outcome } from '../../../../../test/support/stories';
import { fakeNetwork } from '../../../../../test/support/webhook-receiver';

test('a repeated key adds nothing more, also while the first call is under way', async () => {
  const { admin, head, requester, day, services } = await startCompany();
  services.webhookNetwork = fakeNetwork({ names: { 'ledger.test': ['10.0.0.7'] }, privateHosts: ['ledger.test'] });
  const absence = { fromUserId: head.id, toUserId: requester.id, startsOn: day(), endsOn: day(), lendsAuthority: true };

  for (const [subject, add, input] of [
    ['user', admin.users.create, { name: 'Nina New', email: 'nina@aldergate.test' }],
    ['supplier', admin.suppliers.create, { name: 'Ash Timber' }],
    ['cost_centre', admin.costCentres.create, { code: 'WS', name: 'Workshop', budget: '900' }],
    ['delegation', admin.delegations.create, absence],
    ['webhook', admin.integrations.createWebhook, { url: 'http://ledger.test/purchases' }],
  ]) {
    const logged = async () => (await admin.company.audit({ subject })).items.length;
    const before = await logged();
    const [first, second] = await Promise.all([add(input, subject), add(input, subject)]);
    expect(second).toEqual(first);
    expect(await logged()).toBe(before + 1);
  }
  expect(await outcome(admin.suppliers.create({ name: 'Elm Tools' }, 'user'))).toBe('422 idempotency_key_reused');
});

test('a repeat gives an API key a new secret, until the key has been used', async () => {
  const { admin, url } = await startCompany();
  const create = () => admin.integrations.createKey({ name: 'Ledger' }, 'once');
  const statusWith = async ({ key }) => (await clientFor(url, key).fetch('GET', '/requests')).status;

  const [lost, shown] = [await create(), await create()];
  expect([await statusWith(lost), await statusWith(shown)]).toEqual([401, 200]);
  await expect
    .poll(admin.integrations.listKeys)
    .toMatchObject({ items: [{ id: lost.id, ending: shown.key.slice(-4), lastUsedAt: expect.any(String) }] });
  expect(await outcome(create())).toBe('422 already_exists');
  expect(await statusWith(shown)).toBe(200);

  await admin.integrations.revokeKey(shown.id);
  expect(await outcome(create())).toBe('404 not_found');
});
