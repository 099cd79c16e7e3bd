import { expect } from 'vitest';
import { signIn } from '../../support/signing-in';
import { outcome, startStory } from '../../support/stories';
import { randomAmount, RATES, written } from './amounts';
import { selection } from './goods';
import { isOnHold } from './money';
import { REVIEW_EVENTS, setUpReviews } from './review-events';
import { isNamed, openReviews } from './reviews';

export const BUDGET = 1_500_000;

const ROLE_CHANCES = { requester: 70, pre_approver: 40, buyer: 35, final_approver: 50, finance: 35, admin: 10 };
const FIRST_ROLES = ['requester', 'pre_approver', 'buyer', 'final_approver', 'finance'];

async function changePerson({ admin }, dice, person) {
  // People start with the role that they were hired for, or a company could spend all its turns stuck.
  const kept = !person.roles && person.hiredAs;
  const roles = Object.keys(ROLE_CHANCES).filter((role) => dice.chance(ROLE_CHANCES[role]) || role === kept);
  const { minor, currency } = randomAmount(dice);
  const limit = dice.chance(20) ? null : { minor: dice.chance(10) ? 0 : minor, currency };
  if (!person.roles || dice.chance(50)) person.roles = roles.length > 0 ? roles : ['requester'];
  Object.assign(person, { limit, department: dice.pick(['Workshop', 'WORKSHOP', 'Sales', 'Lab']) });

  const approvalLimit = limit && written(limit.minor, currency);
  const change = { roles: person.roles, department: person.department, approvalLimit, currency };
  await admin.users.update(person.id, change);
  return `${person.name} now has ${JSON.stringify(change)}`;
}

/** At most one person is away at a time. */
async function leaveOrReturn(company, dice) {
  const { admin, people, installation } = company;
  const open = company.requests.flatMap((request) => openReviews(company, request));
  const soleReviewers = open.flatMap(({ reviewers }) => (reviewers.length === 1 ? reviewers : []));
  const leavers = soleReviewers.length > 0 && !company.reached.has('a review is stuck') ? soleReviewers : people;
  const person = people.find(({ active }) => !active) ?? dice.pick(leavers);
  person.active = !person.active;
  await admin.users.update(person.id, { active: person.active });
  company.delegations = company.delegations.filter(({ from, to }) => from.active && to.active);
  if (person.active) person.api = await signIn(installation, person.api.email);
  return `${person.name} ${person.active ? 'comes back' : 'leaves'}`;
}

async function nameDeputy(company, dice) {
  const { admin, people, delegations, today, date } = company;
  const [from, to, lends] = [dice.pick(people), dice.pick(people), dice.chance(60)];
  const startsOn = today + dice.pick([0, 0, 1]);
  const endsOn = startsOn + dice.below(3);
  const passes = (role) => to.roles.includes(role) || (lends && role.endsWith('approver'));
  const useful =
    isNamed(company, from) || from.roles.some((role) => !['requester', 'admin'].includes(role) && passes(role));
  const repeats = delegations.some(
    (other) => other.from === from && other.to === to && other.endsOn >= startsOn && other.startsOn <= endsOn,
  );

  const terms = { fromUserId: from.id, toUserId: to.id, startsOn: date(startsOn), endsOn: date(endsOn) };
  const reply = admin.delegations.create({ ...terms, lendsAuthority: lends });
  const valid = from !== to && from.active && to.active && useful && !repeats;
  expect(await outcome(reply)).toMatch(valid ? /^ok/ : /^422/);
  if (valid) delegations.push({ id: (await reply).id, from, to, lends, startsOn, endsOn });
  return `${to.name} ${valid ? 'stands' : 'cannot stand'} in for ${from.name} ${JSON.stringify({ startsOn, endsOn, lends })}`;
}

async function dismissDeputy(company) {
  const ended = company.delegations.find(({ endsOn }) => endsOn >= company.today);
  if (!ended) return 'There is no deputy to dismiss';
  await company.admin.delegations.remove(ended.id);
  company.delegations = company.delegations.filter((each) => each !== ended);
  return `${ended.to.name} no longer stands in for ${ended.from.name}`;
}

async function changeSecondSignature(company, dice) {
  company.secondAbove = dice.pick([null, 100_000, 125_000, 160_000]);
  await company.admin.company.update({
    secondApprovalAbove: company.secondAbove && written(company.secondAbove, 'EUR'),
  });
  return `Two sign above ${company.secondAbove}`;
}

async function changeRate({ admin, rates, requests }, dice) {
  const currency = dice.pick(Object.keys(RATES));
  rates[currency] = dice.pick(RATES[currency]);
  for (const request of requests) if (selection(request)?.currency === currency) request.rate ??= rates[currency];
  const { rate } = await admin.exchangeRates.set(currency, { rate: rates[currency] / 10_000 });
  return `${currency} stands at ${rate}`;
}

async function changeSupplier({ admin, suppliers }, dice) {
  const supplier = suppliers.find(({ active }) => !active) ?? dice.pick(suppliers);
  supplier.active = !supplier.active;
  await admin.suppliers.update(supplier.id, { active: supplier.active });
  return `${supplier.name} is ${supplier.active ? 'active' : 'inactive'}`;
}

async function holdOrReleaseSupplier({ people, suppliers, today }, dice) {
  const present = people.filter(({ active }) => active);
  const person = (dice.chance(85) && present.find(({ roles }) => roles.includes('finance'))) || dice.pick(present);
  const supplier = suppliers.find(isOnHold) ?? dice.pick(suppliers);
  const verb = isOnHold(supplier) ? 'release' : 'hold';
  const allowed = person.roles.includes('finance');
  const reply = person.api.suppliers[verb](supplier.id, { comment: 'In dispute' });
  expect(await outcome(reply)).toBe(allowed ? 'ok' : '403 not_allowed');
  if (allowed) supplier.heldOn = verb === 'hold' ? today : undefined;
  return `${person.name} ${allowed ? 'does' : 'cannot'} ${verb} ${supplier.name}`;
}

async function changeTolerance(company, dice) {
  company.tolerance = dice.pick([0, 5, 20]);
  await company.admin.company.update({ invoiceTolerancePercent: company.tolerance });
  return `The tolerance is ${company.tolerance}%`;
}

async function passDay(company) {
  await company.installation.passDays(1);
  return `It is ${company.date(++company.today)}`;
}

/** What happens around the requests. Each changes the server and the test's record alike, and says what it did. */
export const EVENTS = [
  { weight: 4, happen: (company, dice) => changePerson(company, dice, dice.pick(company.people)) },
  { weight: 3, happen: leaveOrReturn },
  { weight: 6, happen: nameDeputy },
  { weight: 1, happen: dismissDeputy },
  { weight: 3, happen: changeSecondSignature },
  { weight: 3, happen: changeRate },
  { weight: 2, happen: changeSupplier },
  { weight: 3, happen: holdOrReleaseSupplier },
  { weight: 3, happen: changeTolerance },
  { weight: 5, happen: passDay },
  ...REVIEW_EVENTS,
];

/** A real installation, and the test's own record of it, in which days are counted from the first. */
export async function startRandomCompany(dice, reached) {
  const installation = await startStory();
  const { admin, requester, head, buyer, approver, finance, hire, supplier, services, day } = installation;
  // Laying out thousands of notices would take most of the time.
  const { mailer } = services;
  services.mailer = { ...mailer, send: (mail) => mail.code && mailer.send(mail) };

  const others = await Promise.all(['Noor', 'Omar', 'Pia'].map((name) => hire(name, ['requester'])));
  const staff = [requester, head, buyer, approver, finance, ...others];
  const firstDay = Date.parse(day());
  const company = {
    installation,
    admin,
    today: 0,
    date: (days) => new Date(firstDay + days * 86_400_000).toISOString().slice(0, 10),
    tolerance: 5,
    secondAbove: null,
    delegations: [],
    costCentre: await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: written(BUDGET, 'EUR') }),
    rules: [{ id: null, reviewers: [], everNamed: [] }],
    rates: { EUR: 10_000 },
    people: staff.map((api, index) => ({
      api,
      id: api.id,
      name: api.name.split(' ')[0],
      hiredAs: FIRST_ROLES[index],
      active: true,
    })),
    suppliers: [
      supplier,
      await admin.suppliers.create({ name: 'Cedar', email: 'sales@cedar.test' }),
      await admin.suppliers.create({ name: 'Dunn' }),
    ],
    requests: [],
    history: [],
    reached,
  };
  for (const person of company.people) company.history.push(await changePerson(company, dice, person));
  // So that some offers raise no warning, and can be approved together.
  await admin.company.update({ warnAbove: '100000' });
  await setUpReviews(company, dice);
  for (const happen of [changeRate, changeSecondSignature, nameDeputy, nameDeputy, nameDeputy])
    company.history.push(await happen(company, dice));
  return company;
}
