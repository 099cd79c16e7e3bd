import { MINUTE } from '@countersign/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../../../../../test/support/mailbox';
import { linkMailedTo, post } from '../../../../../test/support/quoting';
import { startStory, told } from '../../../../../test/support/stories';
import { findLostMail } from '../../operations/clean-up/lost-mail';
import { MAIL_LOST_AFTER } from '../../platform/mail/tracking';

/** A request with one offer to select, for which Cedar is about to be invited. */
async function startSourcing() {
  const story = await startStory();
  const { admin, buyer, approver, supplier, day } = story;
  const cedar = await admin.suppliers.create({ name: 'Cedar', email: 'bids@cedar.test' });
  const terms = { amount: '70', currency: 'EUR', leadTimeDays: '7', validUntil: day(20) };
  const request = await buyer.requests.addOffer(await story.preApproved(), {
    ...terms,
    leadTimeDays: 7,
    supplierId: supplier.id,
  });
  const current = () => buyer.requests.get(request.id);
  const invitation = async () => (await current()).quotes.invitations[0];
  return {
    ...story,
    cedar,
    terms,
    current,
    invitation,
    invite: async (fields) =>
      buyer.requests.inviteSuppliers(await current(), { supplierIds: [cedar.id], replyBy: day(3), ...fields }),
    remind: async () => buyer.requests.remindSupplier(await current(), (await invitation()).id),
    mailBecomes: (state) => eventually(state, async () => (await invitation()).mail === state),
    approverIsCalled: async () => (await approver.home()).waitingTotal === 1,
    notifications: async () => (await told(buyer, request)).filter((title) => title !== 'Offers needed'),
  };
}

test('nobody waits for a refused invitation, and its buyer is told and can send it again', async () => {
  const { admin, cedar, mail, current, invitation, invite, remind, mailBecomes, approverIsCalled, notifications } =
    await startSourcing();
  mail.refuse(cedar.email, 550);
  const invited = await invite();
  expect(invited.quotes.invitations).toMatchObject([{ mail: 'sending', awaited: true }]);
  await mailBecomes('failed');
  expect(await invitation()).toMatchObject({ awaited: false });
  expect((await current()).timeline.at(-1)).toMatchObject({
    kind: 'invitation_not_sent',
    subject: 'Cedar',
    comment: expect.stringContaining('550'),
  });
  expect(await approverIsCalled()).toBe(true);
  expect(await notifications()).toEqual(['The invitation to Cedar was not mailed']);
  expect((await admin.company.summary()).mail).toMatchObject({ state: 'working', problem: null });

  await admin.suppliers.update(cedar.id, { email: 'quotes@cedar.test' });
  await remind();
  expect((await mail.waitFor('quotes@cedar.test')).subject).toMatch(/^Aldergate/);
  await mailBecomes('sent');
  expect(await invitation()).toMatchObject({ awaited: true, remindedAt: null });
  expect(await approverIsCalled()).toBe(false);

  mail.refuse('quotes@cedar.test', 550);
  await remind();
  await eventually('the notice', async () => (await notifications()).includes('The reminder to Cedar was not mailed'));
  expect(await invitation()).toMatchObject({ mail: 'sent', awaited: true, remindedAt: null });
});

test('more time that could not be mailed is sent again as more time, also to a supplier that has quoted', async () => {
  const story = await startSourcing();
  const { cedar, mail, terms, day, invite, remind, mailBecomes } = story;
  await invite();
  await post(await linkMailedTo(story, cedar), terms);
  mail.refuse(cedar.email, 550);
  await invite({ replyBy: day(6), extend: true });
  await mailBecomes('failed');
  await remind();
  await mailBecomes('sent');
  expect(mail.to(cedar.email).map(({ subject }) => subject.startsWith('More time'))).toEqual([false, true]);
});

test('an invitation counts as lost once its process has vanished, not while it waits, and its link still works', async () => {
  const { services, clock, terms, invitation, invite, approverIsCalled, notifications } = await startSourcing();
  const neverAnswered = new Promise((answer) => onTestFinished(() => answer({ state: 'sent' })));
  const deliver = vi.spyOn(services.mailer, 'deliver').mockReturnValue(neverAnswered);
  const timers = vi.spyOn(globalThis, 'setInterval');
  await invite();
  const [heartbeat] = timers.mock.calls.find(([, everyMs]) => everyMs === MINUTE);
  timers.mockRestore();

  clock.advance(MAIL_LOST_AFTER + 1);
  const beatAt = clock.now();
  heartbeat();
  await eventually('the heartbeat', () =>
    services.db.query.selectFrom('requests').select('id').where('mailingAt', '>=', beatAt).executeTakeFirst(),
  );
  await findLostMail(services);
  expect(await invitation()).toMatchObject({ mail: 'sending' });

  clock.advance(MAIL_LOST_AFTER + 1);
  await Promise.all([findLostMail(services), findLostMail(services)]);
  expect(await invitation()).toMatchObject({ mail: 'unconfirmed', awaited: false, live: true });
  expect(await approverIsCalled()).toBe(true);
  expect(await notifications()).toEqual(['The invitation to Cedar was not confirmed']);

  await post(deliver.mock.calls[0][0].link.url, terms);
  expect(await invitation()).toMatchObject({ status: 'quoted', mail: 'sent' });
});
