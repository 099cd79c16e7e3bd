// Categories, the cost centre's owner and the review rules, which change while requests are under way.
import { expect } from 'vitest';
import { ids, outcome } from '../../support/stories';
import { written } from './amounts';

const MOST_RULES = 3;

function setReviewers(rule, reviewers) {
  Object.assign(rule, { reviewers, everNamed: [...rule.everNamed, ...reviewers] });
  return reviewers.map(({ name }) => name).join(' or ') || 'nobody';
}

const canBeNamed = (rule) => (person) => person.active || rule.reviewers.includes(person);

async function changeOwner({ admin, people, costCentre, rules: [owners] }, dice) {
  const reviewers = dice.chance(50) ? [dice.pick(people)] : [];
  const valid = reviewers.every(canBeNamed(owners));
  const reply = admin.costCentres.update(costCentre.id, { ownerId: reviewers[0]?.id ?? null });
  expect(await outcome(reply)).toBe(valid ? 'ok' : '422 invalid ownerId');
  return valid ? `The owner is ${setReviewers(owners, reviewers)}` : 'A leaver cannot be the owner';
}

async function saveRule({ admin, people, categories, rules }, dice) {
  const isNew = rules.length === 1 || (rules.length <= MOST_RULES && dice.chance(50));
  const rule = isNew ? { reviewers: [], everNamed: [] } : dice.pick(rules.slice(1));
  const reviewers = [...new Set([dice.pick(people), ...(dice.chance(60) ? [dice.pick(people)] : [])])];
  const category = dice.pick([...categories, undefined]);
  const costCentre = dice.pick([null, null, null, 'WS', 'LAB']);
  const above = dice.pick([null, 50_000, 100_000, 125_000, 160_000]);
  const terms = { categoryId: category?.id ?? null, costCentre, above: above && written(above, 'EUR') };
  const body = { name: 'Experts', reviewerIds: ids(reviewers), ...terms };

  const valid = reviewers.every(canBeNamed(rule)) && (category?.active !== false || category === rule.category);
  const reply = isNew ? admin.reviewRules.create(body) : admin.reviewRules.update(rule.id, body);
  expect(await outcome(reply)).toMatch(valid ? /^ok/ : /^422 invalid/);
  if (!valid) return 'A rule is refused';
  Object.assign(rule, { id: (await reply).id, category, costCentre, above });
  if (isNew) rules.push(rule);
  return `Rule ${rule.id} asks ${setReviewers(rule, reviewers)} about ${JSON.stringify(terms)}`;
}

async function removeRule({ admin, rules }) {
  const [rule] = rules.splice(1, 1);
  if (!rule) return 'There is no rule to remove';
  await admin.reviewRules.remove(rule.id);
  rule.reviewers = [];
  return `Rule ${rule.id} is removed`;
}

async function changeCategory({ admin, categories }, dice) {
  const category = categories.find(({ active }) => !active) ?? dice.pick(categories);
  category.active = !category.active;
  await admin.categories.update(category.id, { active: category.active });
  return `${category.name} is ${category.active ? 'active' : 'inactive'}`;
}

export const REVIEW_EVENTS = [
  { weight: 3, happen: changeOwner },
  { weight: 6, happen: saveRule },
  { weight: 2, happen: removeRule },
  { weight: 1, happen: changeCategory },
];

export async function setUpReviews(company, dice) {
  const { admin } = company;
  await admin.costCentres.create({ code: 'LAB', name: 'Lab' });
  const { id: ledgerAccountId } = await admin.ledgerAccounts.create({ code: '6820', name: 'Books' });
  company.categories = [
    await admin.categories.create({ name: 'Software' }),
    await admin.categories.create({ name: 'Books', ledgerAccountId }),
  ];
  for (const happen of [changeOwner, saveRule, saveRule]) company.history.push(await happen(company, dice));
}
