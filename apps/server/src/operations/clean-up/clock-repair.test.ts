import { DAY } from '@countersign/core';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../../../../../test/support/mailbox';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { askForCode, signIn, withSession } from '../../../../../test/support/signing-in';
import { APPROVE, ids, outcome, startStory } from '../../../../../test/support/stories';
import { openReceiver } from '../../../../../test/support/webhook-receiver';
import { currentSnapshot } from '../../company/snapshot';
import { administer } from '../../features/administration/administer';
import { sendReminders } from '../../features/reminders/send-reminders';
import { MOST_UNUSED } from '../../features/sign-in/codes';
import { webhookNetwork } from '../../platform/webhook-network';
import { repairFutureTimes } from './clock-repair';

/** Five months, and a whole number of weeks, since every story begins on a Monday. */
const DAYS_AHEAD = 154;

async function withClockAhead({ passDays, services }, work) {
  await passDays(DAYS_AHEAD);
  const result = await work();
  await passDays(-DAYS_AHEAD);
  await repairFutureTimes(services);
  return result;
}

async function reminded({ services }) {
  const names = [];
  await sendReminders({ ...services, mailer: { send: ({ to }) => names.push(to.name.split(' ')[0]) } });
  return names;
}

test('daily reminders go on, also on the day that the wrong clock showed', async () => {
  const story = await startStory();
  await story.submitted();
  expect(await withClockAhead(story, () => reminded(story))).toContain('Hugo');
  for (const days of [2, DAYS_AHEAD - 2]) {
    await story.passDays(days);
    expect(await reminded(story)).toContain('Hugo');
    await repairFutureTimes(story.services);
    expect(await reminded(story)).toEqual([]);
  }
});

test('a request that moved under the wrong clock waits from now, and its changes can be followed', async () => {
  const story = await startStory();
  const request = await story.submitted();
  const remind = async (admin) => (await admin.reports.remind(request.id)).people.length;
  const { nextUpdatedSince: updatedSince } = await withClockAhead(story, async () => {
    await (await withSession(story, story.head)).requests.decide(request, APPROVE);
    const admin = await withSession(story, story.admin);
    await remind(admin);
    return admin.requests.list({ updatedSince: '2000-01-01T00:00:00Z' });
  });

  await story.passDays(2);
  const stamps = new Set();
  for (const text of ['First', 'Second']) {
    await story.requester.requests.comment(request, { text });
    stamps.add((await story.admin.requests.get(request.id)).updatedAt);
  }
  expect([await reminded(story), await remind(story.admin), stamps.size]).toEqual([['Bea'], 1, 2]);
  expect(ids((await story.admin.requests.list({ updatedSince })).items)).toEqual([request.id]);
});

test('unused codes lock nobody out, and a session lasts no longer than any other', async () => {
  const story = await startStory();
  const { head } = story;
  const session = await withClockAhead(story, async () => {
    for (let count = 0; count < MOST_UNUSED.byEmailAndIp; count++) await askForCode(story, head.email);
    await eventually(
      'the codes',
      () => story.mail.to(head.email).filter(({ code }) => code).length >= MOST_UNUSED.byEmailAndIp,
    );
    return withSession(story, head);
  });
  expect((await signIn(story, head.email)).id).toBe(head.id);
  story.clock.advance(15 * DAY);
  expect(await outcome(session.me())).toBe('401 not_signed_in');
});

test('a deputy still stands in', async () => {
  const story = await startStory();
  const { head, hire, day, services } = story;
  const deputy = await hire('Dora Deputy', ['pre_approver']);
  await head.delegations.create({ toUserId: deputy.id, startsOn: day(0), endsOn: day(5) });
  await withClockAhead(story, () => administer(services, null, async () => undefined));
  expect((await currentSnapshot(services)).delegations).toMatchObject([{ to: { id: deputy.id } }]);
});

test('a failed webhook message is tried again, and a rate ages from now', async () => {
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  const story = await startStory({ webhookNetwork: webhookNetwork(['127.0.0.1']) });
  const { id } = await story.admin.integrations.createWebhook({ url: receiver.url });
  receiver.answer = (reply) => reply.writeHead(500).end();
  await withClockAhead(story, async () => {
    const admin = await withSession(story, story.admin);
    await admin.exchangeRates.set('CHF', { rate: '0.9' });
    await (await withSession(story, story.requester)).requests.submit(story.draft());
    await eventually('a try', async () => (await admin.integrations.listDeliveries(id)).items[0].tries === 1);
  });
  await eventually('another try', () => receiver.messages.length > 1);
  expect((await story.admin.integrations.listWebhooks()).items).toMatchObject([{ undelivered: 1, latest: null }]);
  const { ratesUpdatedAt, now } = await currentSnapshot(story.services);
  expect(ratesUpdatedAt.CHF).toBeLessThanOrEqual(now);
});

test('a hold on an invoice or a supplier comes back to finance after a week', async () => {
  const story = await startStory();
  const other = await story.admin.suppliers.create({ name: 'Cedar Tools' });
  const request = await story.invoiced();
  await story.invoiced({ offer: { supplierId: other.id } });
  const finance = await withClockAhead(story, async () => {
    const session = await withSession(story, story.finance);
    await session.requests.holdInvoice(request, request.finance.invoices[0].id, { comment: 'Wrong price' });
    await session.suppliers.hold(other.id, { comment: 'Bank details in doubt' });
    return session;
  });
  expect([(await finance.home()).waiting.finance, await findingsIn(story.services)]).toEqual([0, []]);
  await story.passDays(7);
  expect((await finance.home()).waiting.finance).toBe(2);
});
