import { expect, onTestFinished, test } from 'vitest';
import { outcome, startStory } from '../../../../../test/support/stories';
import { fakeNetwork, openReceiver, PUBLIC_ADDRESS } from '../../../../../test/support/webhook-receiver';
import { t } from '../../platform/english';
import { readStoredReason } from '../../platform/stored-messages';
import { openConnection } from './connection';

const NOT_PUBLIC = `0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.1.1 172.16.0.1 192.168.1.1 198.18.0.1 224.0.0.1
  255.255.255.255 :: ::1 fe80::1 fd00::1 fec0::1 ff02::1 ::ffff:10.0.0.1 ::7f00:1 64:ff9b::a00:1 2002:a00:1::`.split(
  /\s+/,
);

async function sendOver(webhookNetwork, url) {
  const line = openConnection({ webhookNetwork, secretKey: 'key', now: Date.now }, { id: 'webhook', url });
  return readStoredReason((await line.send({ id: 'message', body: '{}' }).finally(line.close)).reason, t);
}

test('nothing is dialled for an address that is not public, however it is spelled or hidden among others', async () => {
  const network = fakeNetwork({ privateHosts: ['other.test', '10.9.0.0/16', '192.168.1.2', 'fd01::/16'] });
  for (const address of NOT_PUBLIC) {
    network.names['ledger.test'] = [PUBLIC_ADDRESS, address];
    for (const host of ['ledger.test', address.includes(':') ? `[${address}]` : address])
      expect.soft(await sendOver(network, `https://${host}/`), address).toContain('is on a private network');
  }
  for (const host of ['2130706433', '0x7f.1', '0177.0.0.1', '127.1'])
    expect.soft(await sendOver(network, `https://${host}/`), host).toContain('is on a private network');

  network.names['ledger.test'] = [PUBLIC_ADDRESS];
  expect(await sendOver(network, 'http://ledger.test/')).toMatch(/^Use https/);
  expect(await sendOver(network, 'https://unknown.test/')).toBe('The receiver’s name could not be found');
  network.names['slow.test'] = new Promise(() => undefined);
  expect(await sendOver({ ...network, timeLimitMs: 10 }, 'https://slow.test/')).toMatch(/^No answer within/);
  expect(network.dials).toEqual([]);
});

test('the checked address is the one dialled, and each send is checked anew', async () => {
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  const names = {
    'public.test': [PUBLIC_ADDRESS],
    'named.test': ['172.16.0.1'],
    'ranged.test': ['10.9.0.7', 'fd00::7'],
    'private.test': ['10.8.0.7'],
  };
  const network = fakeNetwork({ ...receiver, names, privateHosts: ['Named.test', '10.9.0.0/16', 'fd00:0::7'] });
  const { integrations } = (await startStory({ webhookNetwork: network })).admin;

  for (const url of ['https://private.test', 'http://public.test', 'https://a:b@public.test', 'ftp://named.test', 'x'])
    expect.soft(await outcome(integrations.createWebhook({ url })), url).toBe('422 invalid url');
  let webhook;
  for (const url of ['http://named.test', 'http://ranged.test:8080', 'https://public.test']) {
    webhook = await integrations.createWebhook({ url });
    await integrations.testWebhook(webhook.id);
  }
  expect(receiver.messages.map(({ headers }) => headers.host)).toEqual(['named.test', 'ranged.test:8080']);

  names['public.test'] = ['127.0.0.1'];
  expect((await integrations.testWebhook(webhook.id)).result).toContain('public.test is on a private network');
  expect(network.dials).toEqual(['172.16.0.1 port 80', '10.9.0.7 or fd00::7 port 8080', `${PUBLIC_ADDRESS} port 443`]);
});
