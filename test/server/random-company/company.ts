import { signIn } from '../../support/signing-in';
import { startStory } from '../../support/stories';
import { randomAmount, RATES, written } from './amounts';

const ROLE_CHANCES = { requester: 70, pre_approver: 40, buyer: 35, final_approver: 50, finance: 35, admin: 10 };

async function changePerson({ admin }, dice, person) {
  const roles = Object.keys(ROLE_CHANCES).filter((role) => dice.chance(ROLE_CHANCES[role]));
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
async function leaveOrReturn({ admin, people, installation }, dice) {
  const person = people.find(({ active }) => !active) ?? dice.pick(people);
  person.active = !person.active;
  await admin.users.update(person.id, { active: person.active });
  if (person.active) person.api = await signIn(installation, person.api.email);
  return `${person.name} ${person.active ? 'comes back' : 'leaves'}`;
}

async function changeRate({ admin, rates }, dice) {
  const currency = dice.pick(Object.keys(RATES));
  rates[currency] = dice.pick(RATES[currency]);
  const { rate } = await admin.exchangeRates.set(currency, { rate: rates[currency] / 10_000 });
  return `${currency} stands at ${rate}`;
}

async function changeSupplier({ admin, suppliers }, dice) {
  const supplier = suppliers.find(({ active }) => !active) ?? dice.pick(suppliers);
  supplier.active = !supplier.active;
  await admin.suppliers.update(supplier.id, { active: supplier.active });
  return `${supplier.name} is ${supplier.active ? 'active' : 'inactive'}`;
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
  { weight: 1, happen: leaveOrReturn },
  { weight: 3, happen: changeRate },
  { weight: 2, happen: changeSupplier },
  { weight: 2, happen: changeTolerance },
  { weight: 3, happen: passDay },
];

/** A real installation, and the test's own record of it, in which days are counted from the first. */
export async function startRandomCompany(dice) {
  const installation = await startStory();
  const { admin, requester, head, buyer, approver, finance, hire, supplier, services, day } = installation;
  // Laying out thousands of notices would take most of the time.
  const { mailer } = services;
  services.mailer = { ...mailer, send: (letter) => letter.code && mailer.send(letter) };

  const others = await Promise.all(['Noor', 'Omar', 'Pia'].map((name) => hire(name, ['requester'])));
  const staff = [requester, head, buyer, approver, finance, ...others];
  const firstDay = Date.parse(day());
  const company = {
    installation,
    admin,
    today: 0,
    date: (days) => new Date(firstDay + days * 86_400_000).toISOString().slice(0, 10),
    tolerance: 5,
    rates: { EUR: 10_000 },
    people: staff.map((api) => ({ api, id: api.id, name: api.name.split(' ')[0], active: true })),
    suppliers: [supplier, ...(await Promise.all(['Cedar', 'Dunn'].map((name) => admin.suppliers.create({ name }))))],
    requests: [],
    history: [],
  };
  for (const person of company.people) company.history.push(await changePerson(company, dice, person));
  company.history.push(await changeRate(company, dice));
  return company;
}
