import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { mailsAfter } from '../../../../../test/support/daily-mails';
import { findingsIn, rebuild } from '../../../../../test/support/rebuilding';
import { APPROVE, BECAUSE, ids, outcome, REJECT, SCORES, startStory, told } from '../../../../../test/support/stories';
import { remindOfRenewals } from './remind';

const REMINDER = 'Renew it or let it end';

/** A closed contract whose reminders start tomorrow, a Tuesday. Mona has become its cost centre's owner since it was bought. */
async function startContract() {
  const story = await startStory();
  const { admin, buyer, hire, day, paid, services, passDays } = story;
  const centre = await admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  const contract = await buyer.requests.evaluate(
    await paid({ request: { renewsOn: day(91), noticeDays: 60 } }),
    SCORES,
  );
  const mona = await hire('Mona Owner', ['requester'], { department: 'Elsewhere' });
  await admin.costCentres.update(centre.id, { ownerId: mona.id });
  await mailsAfter(story, 0);
  const remindAfter = (days) => passDays(days).then(() => remindOfRenewals(services));
  const remindersOf = async (person) => (await told(person, contract)).filter((title) => title === REMINDER).length;
  const dueFor = async (person) => ids((await person.home()).renewals);
  return { ...story, centre, contract, mona, remindAfter, remindersOf, dueFor };
}

test('the requester and today’s owner are notified once, then get the daily mail, until one lets it end', async () => {
  const story = await startContract();
  const { admin, requester, mona, contract, remindAfter, remindersOf, dueFor } = story;
  await requester.notifications.chooseMail({ timing: 'daily' });
  await remindAfter(0);
  expect([await dueFor(requester), await outcome(mona.requests.get(contract.id))]).toEqual([[], '404 not_found']);

  await remindAfter(1);
  const line =
    'To renew or let end | Bench vices | Birch Supplies · €1,000.00 · It renews on 9 June 2031, and notice is due by 10 April 2031';
  expect(await mailsAfter(story, 0)).toEqual({ Rita: [line] });
  await remindAfter(1);
  expect(await mailsAfter(story, 0)).toEqual({ Rita: [line], Mona: [line] });
  for (const person of [requester, mona]) {
    expect(await person.home()).toMatchObject({ waitingTotal: 0, renewals: [{ id: contract.id }] });
    expect(await remindersOf(person)).toBe(1);
  }
  expect([await dueFor(admin), (await admin.reports.waiting()).items]).toEqual([[], []]);

  const ending = await mona.requests.letEnd(contract, BECAUSE);
  expect([ending.renewal.status, await dueFor(requester)]).toEqual(['ending', []]);
  expect(await mailsAfter(story, 1)).toEqual({
    Rita: [expect.stringContaining('Mona Owner is letting a contract end')],
  });

  await requester.requests.undoLetEnd(ending);
  await remindAfter(0);
  expect([await dueFor(mona), await remindersOf(requester)]).toEqual([[contract.id], 1]);

  for (const { id } of [requester, mona]) await admin.users.update(id, { active: false });
  await remindAfter(0);
  expect([await dueFor(admin), await remindersOf(admin)]).toEqual([[contract.id], 1]);
  expect((await admin.reports.attention()).stuck).toEqual([]);
});

test('two people who renew at once make one request, and the reminder returns if that falls through', async () => {
  const { admin, requester, head, mona, contract, draft, services, remindAfter, remindersOf, dueFor } =
    await startContract();
  await remindAfter(1);
  const tries = await Promise.all(
    [requester, mona].map((person) => outcome(person.requests.renew(contract.id, draft()))),
  );
  expect(tries.sort()).toEqual(['422 already_renewed', 'ok']);
  const [first, ...others] = (await admin.requests.list()).items;
  expect([first.stage, ids(others), await dueFor(requester)]).toEqual(['pre_approval', [contract.id], []]);

  await head.requests.decide(first, REJECT);
  await remindAfter(0);
  expect([await dueFor(mona), await remindersOf(mona)]).toEqual([[contract.id], 2]);

  const second = await mona.requests.renew(contract.id, draft(), 'draft');
  expect(await mona.requests.renew(contract.id, draft(), 'draft')).toMatchObject({
    id: second.id,
    number: 'PR-2031-0003',
    renewalOf: { id: contract.id, visible: true },
  });
  await head.requests.comment(first, { text: 'See the new one' });
  expect((await requester.requests.get(contract.id)).renewal).toMatchObject({
    status: 'renewed',
    renewedAs: { number: second.number, visible: false },
  });
  await mona.requests.cancel(second, {});
  expect([await dueFor(requester), await findingsIn(services)]).toEqual([[contract.id], []]);
});

test('the report lists what renews by notice day, the parts of a split included, and verify guards it', async () => {
  const story = await startContract();
  const { admin, finance, requester, buyer, approver, centre, contract, services } = story;
  const { day, offer, approved, submitted, preApproved } = story;
  const terms = (days) => ({ request: { renewsOn: day(days) } });
  await admin.costCentres.update(centre.id, { ownerId: null });
  await submitted(terms(5));
  await buyer.requests.endOrder(await approved(terms(5)), BECAUSE);
  const ending = await requester.requests.letEnd(await approved(terms(20)), {});
  const whole = await preApproved(terms(200));
  const { linked } = await buyer.requests.split(whole, { parts: [{ lineIds: [whole.lines[1].id] }] });
  const part = await offer(await buyer.requests.get(linked[0].id));
  await approver.requests.decide(await approver.requests.selectOffer(part, { offerId: part.offers[0].id }), APPROVE);

  const page = await finance.reports.renewals({ limit: 2 });
  const rest = await finance.reports.renewals({ cursor: page.nextCursor });
  expect(ids([...page.items, ...rest.items])).toEqual(ids([ending, contract, part]));
  expect(ids((await finance.reports.renewals({ status: 'upcoming' })).items)).toEqual(ids([contract, part]));
  expect(await (await finance.fetch('GET', '/exports/renewals.csv?status=ending')).text()).toContain(
    `"Birch Supplies","WS","${day(20)}","${day(20)}","Rita Requester","1000.00","EUR","ending"`,
  );

  const findingsAfter = async (change) => {
    await services.db.write(() =>
      sql`update requests set ${sql.raw(change)} where id = ${contract.id}`.execute(services.db.query),
    );
    return (await findingsIn(services)).join();
  };
  expect(await findingsAfter('"noticeDueOn" = null')).toContain('notice day');
  await rebuild(services);
  expect(await findingsIn(services)).toEqual([]);
  expect(await findingsAfter('"letEndOn" = "neededBy"')).toContain('is to end');
  expect(await findingsAfter('"noticeDays" = 0')).toContain('its renewal day or notice');
});
