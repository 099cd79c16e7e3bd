import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@countersign/core';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startStandIn } from '../../../../../dev/stand-in';
import { mailsAfter, roundOf } from '../../../../../test/support/daily-mails';
import { mailOrder } from '../../../../../test/support/priced-order';
import { post } from '../../../../../test/support/quoting';
import { newDatabaseUrl } from '../../../../../test/support/server';
import { BECAUSE, REJECT, startStory } from '../../../../../test/support/stories';
import { connect } from '../../platform/database/connect';
import { mailText } from '../../platform/mail/layout';

// Every story begins on a Monday, at ten in Berlin.

const SELECTED = expect.stringContaining('Since your last mail | An offer was selected');

const titled = (title, offer) => ({ request: { title }, offer });

test('each person hears of what has waited two days, and of offers, deliveries and invoices as they fall due', async () => {
  const story = await startStory();
  const { buyer, day } = story;
  await story.hire('Lola Low', ['final_approver'], { approvalLimit: '999' });
  await story.hire('Otto Other', ['pre_approver'], { department: 'Sales' });
  await story.submitted(titled('Files'));
  await story.selected(titled('Saws', { validUntil: day(4) }));
  await story.approved(titled('Drills'));
  await buyer.requests.markOrdered(await story.approved(titled('Clamps')), { deliverBy: day(3) });
  const invoiced = await story.invoice(await story.delivered(titled('Gloves')), '1000', {
    invoiceNumber: 'B-7',
    dueDate: day(7),
  });
  await story.pay(invoiced, '400');

  expect(await mailsAfter(story, 1)).toEqual({ Rita: [SELECTED] });
  expect(await mailsAfter(story, 1)).toEqual({
    Hugo: ['Waiting for your decision | Files | Pre-approval · €1,000.00 · waiting for 2 days'],
    Aron: ['Offers about to expire | Saws | Final approval · €1,000.00 · the offer from Birch Supplies ends in 2 days'],
    Bea: [
      'Offers about to expire | Saws | New or extended offer · €1,000.00 · the offer from Birch Supplies ends in 2 days',
      'Not ordered yet | Drills | Birch Supplies · €1,000.00 · approved 2 days ago',
    ],
  });

  const thursday = await mailsAfter(story, 1);
  expect(thursday.Rita).toEqual(['Deliveries due or late | Clamps | Birch Supplies · due today']);
  expect(thursday.Fay).toBeUndefined();
  const friday = await mailsAfter(story, 1);
  expect(friday.Bea).toContain('Deliveries due or late | Clamps | Birch Supplies · due yesterday');
  expect(friday.Fay).toEqual(['Invoices falling due | Gloves | Birch Supplies · €600.00 · B-7 due in 3 days']);
  expect([await mailsAfter(story, 1), await mailsAfter(story, 1)]).toEqual([{}, {}]);

  const monday = await mailsAfter(story, 1);
  expect(monday.Aron).toBeUndefined();
  expect(monday.Ada).toEqual([expect.stringContaining('Files')]);
  expect(monday.Bea).toEqual([
    'Deliveries due or late | Clamps | Birch Supplies · due 4 days ago',
    'Deliveries due or late | Drills | Birch Supplies · due today · not ordered yet',
    'Still waiting for you | Saws | New or extended offer · €1,000.00 · waiting for 2 days',
  ]);
});

test('buyers hear of unconfirmed orders after two working days, and of problems and unsent revisions at once', async () => {
  const story = await startStory();
  const { buyer, day } = story;
  await story.passDays(4);
  const current = ({ id }) => buyer.requests.get(id);
  async function mailed(title) {
    const request = await story.approved(titled(title));
    return { id: request.id, link: await mailOrder(story, request) };
  }
  const [files, saws, drills] = [await mailed('Files'), await mailed('Saws'), await mailed('Drills')];
  await post(drills.link, { report: 'yes', problem: 'Sold out' });
  const marked = await buyer.requests.markOrdered(await story.approved(titled('Clamps')), {});
  const clamps = await buyer.requests.updateOrder(marked, { deliverBy: day(20) });

  const problem = 'Problems reported by suppliers | Drills | Birch Supplies · “Sold out”';
  const unsent = 'Changed orders not sent yet | Clamps | Birch Supplies · revision 2';
  const unconfirmed = (title) => `Not confirmed by the supplier | ${title} | Birch Supplies · mailed 4 days ago`;
  expect(await mailsAfter(story, 3)).toEqual({ Bea: [problem, unsent] });
  expect(await mailsAfter(story, 1)).toEqual({ Bea: [problem, unsent, unconfirmed('Files'), unconfirmed('Saws')] });

  await post(files.link, { deliveryOn: day(3) });
  const started = await current(saws);
  await story.deliver(started, { status: 'partial', lines: [{ lineId: started.lines[0].id, receivedQty: '1' }] });
  await buyer.requests.markOrdered(clamps, {});
  expect(await mailsAfter(story, 1)).toEqual({ Bea: [problem] });
  expect((await mailsAfter(story, 2)).Bea.filter((line) => line.includes('Drills'))).toEqual([
    `${problem} · due today`,
  ]);
});

test('a waiting change, an awaited replacement and an ended order are named for what they are', async () => {
  const story = await startStory();
  const { buyer, day } = story;
  const placed = await buyer.requests.markOrdered(await story.approved(titled('Files')), { deliverBy: day(20) });
  await buyer.requests.changeOrder(placed, { amount: '1200', ...BECAUSE });
  const saws = await story.delivered(titled('Saws', { leadTimeDays: 0 }));
  const lines = [{ lineId: saws.lines[0].id, quantity: '1' }];
  await buyer.requests.returnGoods(saws, { returnedOn: day(), lines, replacement: true, ...BECAUSE });
  const drills = await story.approved(titled('Drills', { leadTimeDays: 0 }));
  await mailOrder(story, drills);
  await buyer.requests.endOrder(await buyer.requests.get(drills.id), BECAUSE);

  const replacement =
    'Still waiting for you | Saws | Replacement for returned goods · Birch Supplies · waiting for 2 days';
  expect(await mailsAfter(story, 2)).toEqual({
    Aron: ['Waiting for your decision | Files | Change to the order · €1,200.00 · waiting for 2 days'],
    Bea: [replacement, 'Still waiting for you | Drills | Evaluation · order ended · waiting for 2 days'],
    Rita: [replacement],
    Fay: ['Still waiting for you | Saws | Invoice to record · €1,000.00 · waiting for 2 days'],
  });
});

test('approvers see a linked request’s own amount beside the group’s, and no offer that they cannot select', async () => {
  const story = await startStory();
  const { buyer, approver, day } = story;
  const whole = await story.preApproved(titled('Files'));
  const kept = await story.offer(await buyer.requests.split(whole, { parts: [{ lineIds: [whole.lines[1].id] }] }), {
    amount: '700',
  });
  await approver.requests.selectOffer(kept, { offerId: kept.offers[0].id });
  const saws = await story.offered(titled('Saws', { validUntil: day(20) }));
  await story.offer(saws, {
    amount: '600',
    validUntil: day(3),
    lines: [{ lineId: saws.lines[0].id, unitPrice: '200' }],
  });

  const { Aron, Bea } = await mailsAfter(story, 2);
  expect(Aron).toEqual([
    'Waiting for your decision | Files | Final approval · €700.00 · €950.00 with its linked requests · waiting for 2 days',
    'Waiting for your decision | Saws | Offer selection · €1,000.00 · waiting for 2 days',
  ]);
  expect(Bea[0]).toBe(
    'Offers about to expire | Saws | Offers · €1,000.00 · the offer from Birch Supplies ends tomorrow · it leaves lines out',
  );
});

test('a deputy is reminded instead, and after five working days the overseer learns what they may see', async () => {
  const story = await startStory();
  const { admin, head, finance, day } = story;
  const deputy = await story.hire('Dora Deputy', ['pre_approver', 'finance'], { department: 'Sales' });
  const { id, number } = await story.submitted();
  await head.delegations.create({ toUserId: deputy.id, startsOn: day(), endsOn: day(7) });
  await admin.company.update({ escalateToId: finance.id });

  expect(await mailsAfter(story, 4)).toEqual({
    Dora: [
      'Waiting for your decision | Bench vices | Pre-approval · €1,000.00 · waiting for 4 days · as deputy for Hugo Head',
    ],
  });

  await story.passDays(3);
  const mails = await roundOf(story.services);
  expect(mails.map(({ to }) => to.name).sort()).toEqual(['Dora Deputy', 'Fay Finance']);
  const escalation = mails.find(({ to }) => to.email === finance.email);
  expect(mailText(escalation)).toContain('5 working days with Hugo Head, Dora Deputy for Hugo Head');
  expect(JSON.stringify(escalation)).not.toMatch(new RegExp(`${id}|${number}|vices|1,000|Rita|approval`));

  await finance.delegations.create({ toUserId: deputy.id, startsOn: day(1), endsOn: day(1) });
  expect(await mailsAfter(story, 1)).toEqual({
    Hugo: [expect.stringContaining('waiting for 8 days')],
    Dora: ['Stalled with others | A request that your roles do not show | 6 working days with Hugo Head'],
  });

  for (const leaver of [finance, head]) await admin.users.update(leaver.id, { active: false });
  expect(await mailsAfter(story, 1)).toEqual({
    Dora: [expect.stringContaining('waiting for 9 days')],
    Ada: ['Stalled with others | Bench vices | Pre-approval · €1,000.00 · 7 working days with Dora Deputy'],
  });
});

test('someone who is away is still reminded of what their deputy cannot do', async () => {
  const story = await startStory();
  const junior = await story.hire('Jo Junior', ['final_approver'], { approvalLimit: '500' });
  await story.approver.delegations.create({ toUserId: junior.id, startsOn: story.day(), endsOn: story.day(7) });
  await story.selected(titled('Files', { amount: '500' }));
  await story.selected(titled('Saws'));

  expect(await mailsAfter(story, 2)).toEqual({
    Rita: [SELECTED, SELECTED],
    Jo: [expect.stringContaining('Files')],
    Aron: [expect.stringContaining('Saws')],
  });
});

test('a decision has waited only since it came up, however old its offer or invoice', async () => {
  const story = await startStory();
  const { admin, buyer, day } = story;
  const silent = await admin.suppliers.create({ name: 'Rowan Tools', email: 'sales@rowan.test' });
  const invitation = { supplierIds: [silent.id], replyBy: day(20) };
  const invited = await buyer.requests.inviteSuppliers(await story.preApproved(titled('Files')), invitation);
  const quoted = await story.offer(invited, { validUntil: day(30) });
  const lapsing = await story.selected(titled('Saws', { validUntil: day() }));
  const invoiced = await story.invoice(await story.approved(titled('Drills')), '1000');

  await story.passDays(7);
  expect((await buyer.requests.get(lapsing.id)).waitingFor.since).toBe('2031-03-10T23:00:00.000Z');
  await buyer.requests.revokeInvitation(quoted, quoted.quotes.invitations[0].id);
  await buyer.requests.changeOffer(lapsing, lapsing.selectedOfferId, { validUntil: day(30) });
  await story.deliver(invoiced, { lines: [], ...BECAUSE });
  expect(await mailsAfter(story, 1)).toEqual({ Rita: [SELECTED], Bea: expect.any(Array) });

  await buyer.requests.comment(lapsing, { text: 'Any news?' });
  expect((await mailsAfter(story, 6)).Ada).toEqual([
    'Stalled with others | Files | Offer selection · €1,000.00 · 5 working days with Aron Approver',
    'Stalled with others | Saws | Final approval · €1,000.00 · 5 working days with Aron Approver',
    'Stalled with others | Drills | Overrun · €1,000.00 · 5 working days with Aron Approver',
  ]);
});

test('whoever chooses the daily mail gets no other, and finds in it what is new, once', async () => {
  const story = await startStory();
  const { requester, head, services } = story;
  const rejected = await story.submitted(titled('Files'));
  expect(await head.notifications.mailChoice()).toEqual({ timing: 'at_once' });
  for (const person of [requester, head]) await person.notifications.chooseMail({ timing: 'daily' });
  expect(await head.notifications.mailChoice()).toEqual({ timing: 'daily' });

  const send = vi.spyOn(services.mailer, 'send');
  await head.requests.decide(rejected, REJECT);
  await requester.requests.cancel(await story.submitted(titled('Drills')), {});
  const open = await story.submitted(titled('Saws'));
  await head.requests.comment(open, { text: 'Which blade?' });
  await requester.notifications.chooseMail({ timing: 'daily' });
  expect(send).not.toHaveBeenCalled();

  expect(await mailsAfter(story, 1)).toEqual({
    Hugo: ['New for you to do | Pre-approval needed | Saws · €1,000.00 · PR-2031-0003 from Rita Requester'],
    Rita: [
      'Since your last mail | Hugo Head commented | “Which blade?” · PR-2031-0003 · Saws',
      'Since your last mail | Your request was rejected | Hugo Head: “Not this year” · PR-2031-0001 · Files',
    ],
  });
  expect(await mailsAfter(story, 1)).toEqual({ Hugo: [expect.stringContaining('Waiting for your decision | Saws')] });

  await requester.notifications.chooseMail({ timing: 'at_once' });
  await head.requests.comment(open, { text: 'And how many?' });
  expect(send.mock.calls).toMatchObject([[{ to: { email: requester.email }, heading: 'Hugo Head commented' }]]);
});

test('what was not mailed at once is in the next daily mail, if it still matters', async () => {
  const story = await startStory();
  await story.hire('Sia Senior', ['final_approver'], { approvalLimit: null });
  await story.hire('Bob Buyer', ['buyer']);
  await story.selected(titled('Files'));
  await story.approved(titled('Saws'));
  await story.delivered(titled('Drills'));
  await story.invoiced(titled('Clamps'));
  await story.paid(titled('Gloves'));

  const about = (news, title) => expect.stringContaining(`${news} | ${title}`);
  expect(await mailsAfter(story, 1)).toEqual({
    Rita: [about('Since your last mail | An offer was selected', 'Files')],
    Sia: [about('New for you to do | Final approval needed', 'Files')],
    Bea: [about('Evaluation needed', 'Gloves')],
    Bob: [about('Evaluation needed', 'Gloves'), about('Approved and awaiting delivery', 'Saws')],
    Fay: [about('Invoice needed', 'Drills')],
  });
  expect(JSON.stringify(await mailsAfter(story, 1))).not.toMatch(/New for you|Since your last/);
});

test('what a failed daily mail would have told is in the next one', async () => {
  const story = await startStory();
  await story.requester.notifications.chooseMail({ timing: 'daily' });
  await story.head.requests.decide(await story.submitted(), REJECT);
  await story.passDays(1);
  expect(await roundOf(story.services, { state: 'failed' })).toHaveLength(1);

  expect(await mailsAfter(story, 1)).toEqual({ Rita: [expect.stringContaining('Your request was rejected')] });
  expect(await mailsAfter(story, 1)).toEqual({});
});

test('the daily mail keeps quiet about requests that its reader no longer sees, and leavers get none', async () => {
  const story = await startStory();
  const { admin, requester, head, day } = story;
  const deputy = await story.hire('Dora Deputy', ['pre_approver'], { department: 'Sales' });
  for (const person of [deputy, head, requester]) await person.notifications.chooseMail({ timing: 'daily' });
  await head.delegations.create({ toUserId: deputy.id, startsOn: day(), endsOn: day() });
  await admin.requests.comment(await story.submitted(), { text: 'Urgent' });
  await admin.users.update(requester.id, { active: false });

  expect((await deputy.notifications.list()).items).toHaveLength(2);
  expect(Object.keys(await mailsAfter(story, 1))).toEqual(['Hugo']);
});

test('two processes and a restart send one mail between them, from seven in the company’s zone', async () => {
  const place = { databaseUrl: await newDatabaseUrl(), dataDir: await mkdtemp(join(tmpdir(), 'countersign-test-')) };
  onTestFinished(() => rm(place.dataDir, { recursive: true }));
  const openDatabase = () => connect(place, pino({ level: 'error' }));
  const { services, clock, mail, head, submitted, url } = await startStory({ db: await openDatabase() });
  async function startAnother() {
    const mailer = { send: (mail) => services.mailer.send(mail), close: () => Promise.resolve() };
    const other = await startStandIn({ db: await openDatabase(), now: clock.now, publicUrl: url, mailer });
    onTestFinished(other.close);
    return other.services;
  }
  for (let count = 0; count < 12; count++) await submitted();
  const second = await startAnother();

  clock.set('2031-03-13T05:50:00Z');
  expect(await roundOf(services)).toEqual([]);
  clock.set('2031-03-13T06:00:00Z');
  expect((await Promise.all([services, second].map(roundOf))).flat()).toMatchObject([
    { subject: 'Today: 12 decisions' },
  ]);

  // As if the process had died before the end of its round.
  await services.db.write(() => services.db.query.deleteFrom('remindedDays').execute());
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  expect(await roundOf(await startAnother())).toEqual([]);

  clock.set('2031-03-14T15:00:00Z');
  vi.advanceTimersByTime(MINUTE);
  const { text } = await mail.waitFor(head.email, ({ subject }) => subject.startsWith('Today'));
  expect(text.match(/Bench vices/g)).toHaveLength(10);
  expect(text).toMatch(/14 March 2031.*PR-2031-0001.*and 2 more\s+\S+\/app\/requests\?waiting=true/s);
});

test('finance hears of discounts while they last, of direct debits once due, and of holds after a week', async () => {
  const story = await startStory();
  const { finance, day } = story;
  const billed = async (title, terms) =>
    story.invoice(await story.delivered(titled(title)), '1000', { invoiceNumber: title[0], dueDate: day(1), ...terms });
  await billed('Saws', { dueDate: day(30), discountPercent: '2', discountUntil: day(1) });
  await billed('Power', { directDebit: true });
  const wrong = await billed('Drills');
  await finance.requests.holdInvoice(wrong, wrong.finance.invoices[0].id, { comment: 'Wrong price' });

  expect((await mailsAfter(story, 1)).Fay).toEqual([
    expect.stringMatching(/^Discounts for paying early \| Saws \| Birch.* · pay by .* to save €20.00$/),
  ]);
  expect((await mailsAfter(story, 6)).Fay).toEqual([
    expect.stringMatching(/^Direct debits to record \| Power \| Birch.* · €1,000.00 · P due 6 days ago$/),
    expect.stringMatching(/^Holds to release or keep \| Drills \| .* put on hold 7 days ago: “Wrong price”$/),
  ]);
});
