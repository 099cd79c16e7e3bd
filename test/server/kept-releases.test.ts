import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, STAGES, STATUSES } from '@countersign/core';
import { pino } from 'pino';
import { Webhook } from 'standardwebhooks';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { sqliteFileIn } from '../../apps/server/src/platform/database/connect';
import { callerOf } from '../../dev/releases/calls';
import { loadSqlite } from '../../dev/releases/sql-dump';
import { version } from '../../package.json';
import { asAnsweredToday } from '../support/changed-answers';
import { testOnce } from '../support/databases';
import { eventually } from '../support/mailbox';
import { newDatabaseUrl, startInstallation } from '../support/server';
import { newPlace } from '../support/stored-company';
import { fakeNetwork, openReceiver } from '../support/webhook-receiver';

const RELEASES = join(import.meta.dirname, '../releases');
const LEDGER = 'ledger.halden.example';

function keptBy(release) {
  const path = (name) => join(RELEASES, release, name);
  const text = (name) => readFileSync(path(name), 'utf8');
  const lines = (name) =>
    text(name)
      .match(/^{.*/gm)
      .map((line) => JSON.parse(line));
  const readings = lines('readings.jsonl').map((reading) => asAnsweredToday(release, reading));
  const requests = readings.find((reading) => /^\/requests(\?limit=\d+)?$/.test(reading.path)).answer.items;
  return { ...JSON.parse(text('outside.json')), path, text, readings, requests, steps: lines('steps.jsonl') };
}

async function expectVerified(place, count) {
  const { exitCode, stdout, stderr } = await place.run(['verify']);
  expect([exitCode, stdout + stderr]).toEqual([0, expect.stringContaining(`${count} requests`)]);
}

async function expectCountsToMatchLists(read, { readings }) {
  for (const { by, answer } of readings.filter(({ path }) => path === '/requests?waiting=true')) {
    const { items: unread } = await read({ by, path: '/notifications?unread=true&limit=100' });
    expect(await read({ by, path: '/home' }), by).toMatchObject({
      waitingTotal: answer.items.length,
      unread: unread.length,
    });
  }
}

async function expectWhole(place, kept) {
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  const webhookNetwork = fakeNetwork({ ...receiver, names: { [LEDGER]: ['127.0.0.1'] }, privateHosts: [LEDGER] });
  let now = Date.parse(kept.keptAt);
  const { db, fileStore, secretKey } = await openInstallation(place.settings, pino({ level: 'error' }));
  const { url } = await startInstallation({ db, fileStore, secretKey, webhookNetwork, now: () => now });
  const { read, take } = callerOf(url, kept.tokens);

  await expectVerified(place, kept.requests.length);
  for (const { answer, ...call } of kept.readings)
    expect.soft(await read(call), `${call.path} for ${call.by}`).toMatchObject(answer);
  await expectCountsToMatchLists(read, kept);

  now += HOUR;
  for (const { leadsTo, ...step } of kept.steps) expect.soft(await take(step), step.path).toEqual(leadsTo);
  const { secret, undelivered } = kept.webhook;
  const { body, headers } = await eventually('the message that was left undelivered', () =>
    receiver.messages.find((message) => message.headers['webhook-id'] === undelivered),
  );
  expect(headers['webhook-signature']).toBe(new Webhook(secret).sign(undelivered, new Date(now), body));
  const splitOff = kept.steps.flatMap((step) => step.body?.parts ?? []);
  await expectVerified(place, kept.requests.length + splitOff.length);
}

testOnce('this release is kept with every stage and status, and a step for each open purchase', () => {
  const { requests, steps } = keptBy(version);
  expect(new Set(requests.map(({ stage }) => stage))).toEqual(new Set(STAGES));
  expect(new Set(requests.map(({ status }) => status))).toEqual(new Set(STATUSES));
  const open = requests.filter(({ status }) => !['rejected', 'cancelled', 'closed'].includes(status));
  expect(steps.map(({ requestId }) => requestId).sort()).toEqual(open.map(({ id }) => id).sort());
});

describe.for(readdirSync(RELEASES))('the installation that release %s left', (release) => {
  testOnce('opens whole from its data folder', async () => {
    const [place, kept] = [await newPlace(), keptBy(release)];
    await cp(kept.path('data'), place.settings.dataDir, { recursive: true });
    loadSqlite(sqliteFileIn(place.settings.dataDir), kept.text('database.sql'));
    await expectWhole(place, kept);
  });

  test('opens whole from its backup', async () => {
    const [place, kept] = [await newPlace(await newDatabaseUrl()), keptBy(release)];
    expect(await place.run(['restore', kept.path('backup.tar.gz'), '--moving'])).toMatchObject({ exitCode: 0 });
    await expectWhole(place, kept);
  });
});
