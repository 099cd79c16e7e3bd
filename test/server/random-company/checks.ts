import { STAGES_BY_STATUS } from '@countersign/core';
import { expect } from 'vitest';
import { ids, listed, outcome } from '../../support/stories';
import { written } from './amounts';
import { BUDGET } from './company';
import { here, missing, order, ordered, selection } from './goods';
import {
  atBank,
  budgetUse,
  invoiced,
  isApproved,
  isHeld,
  paid,
  payable,
  toAccept,
  uninvoiced,
  valueReceived,
} from './money';
import { MOVES, scenesFor } from './moves';
import { ACCEPTS, hatsOf, MAY, sees, sends } from './oracle';
import { reviewsOf } from './reviews';
import { stuckUntil, waitsUnder } from './waiting';

function enabledButtons({ id, actions, offers, quotes, order: placed, deliveries, returns, finance }) {
  const holders = [
    { id, actions: [...actions, ...quotes.actions, ...(placed?.actions ?? [])] },
    ...quotes.invitations,
    ...offers,
    ...deliveries,
    ...returns,
    ...(finance?.invoices ?? []),
    ...(finance?.payments ?? []),
  ];
  return holders.flatMap((holder) =>
    holder.actions.filter(({ enabled }) => enabled).map(({ name }) => `${name} ${holder.id}`),
  );
}

function dueButtons(company, person, request) {
  const due = MOVES.flatMap((move) =>
    scenesFor(move, company, [person], request)
      .filter(MAY[move.name])
      .map(({ item = request }) => `${move.name} ${item.id}`),
  );
  const selecting = due.some((button) => button.startsWith('select_offer')) ? [`select_offer ${request.id}`] : [];
  // Mailing an order draws a PDF, which is too slow for a move.
  const mailing =
    sends({ company, person, request }) && selection(request).supplier.email ? [`send_order ${request.id}`] : [];
  return [...due, ...selecting, ...mailing];
}

const assignees = (company, request) =>
  company.people.filter((person) => waitsUnder(company, person, request).length > 0);

function checkBudget({ company, person, request }, budget) {
  const reviewers = reviewsOf(company, request).flatMap((review) => review.reviewers);
  const onlyRequests = hatsOf(company, person).every(
    ({ roles, of }) => roles.every((role) => role === 'requester') && !reviewers.includes(of),
  );
  if (onlyRequests) return expect(budget).toBeNull();
  const [amount, spent, committed, left] = ['amount', 'spent', 'committed', 'left'].map((part) =>
    Math.round(budget[part] * 100),
  );
  expect({ amount, spent, committed }).toEqual({ amount: BUDGET, ...budgetUse(company) });
  expect(spent + committed + left).toBe(BUDGET);
}

function dueFinance(request) {
  const amount = (minor) => written(minor, selection(request).currency);
  return {
    approved: amount(order(request).minor),
    invoiceAmount: amount(invoiced(request)),
    paid: amount(paid(request)),
    received: amount(valueReceived(request)),
    payable: amount(payable(request)),
    atBank: amount(atBank(request)),
    uninvoiced: amount(uninvoiced(request)),
    held: isHeld(request),
    excesses: Object.values(ACCEPTS)
      .filter((kind) => toAccept(request, kind))
      .map((kind) => ({ kind, total: amount(toAccept(request, kind)) })),
  };
}

export function checkDetail({ company, person, request }, detail) {
  const { number, stage, status, version, offers } = request;
  expect(detail).toMatchObject({
    number,
    stage,
    status,
    version,
    selectedOfferId: selection(request)?.id ?? null,
    categoryId: request.category?.id ?? null,
    reviews: reviewsOf(company, request).map(({ rule, reviewers, open }) => ({
      ruleId: rule.id,
      reviewers: reviewers.map(({ id }) => ({ id })),
      status: open ? 'open' : 'approved',
    })),
    offers: offers.map((offer) => ({ status: offer.status, amount: written(offer.minor, offer.currency) })),
    lines: request.lines.map((_, line) => ({
      orderedQty: String(ordered(request)[line]),
      receivedQty: String(here(request)[line]),
      outstandingQty: String(missing(request)[line]),
    })),
    finance: isApproved(request) ? dueFinance(request) : null,
  });
  expect(STAGES_BY_STATUS[status]).toContain(stage);
  expect(detail.timeline).toHaveLength(version);
  checkBudget({ company, person, request }, detail.budget);
  expect(enabledButtons(detail).sort(), `${person.name}’s buttons on ${number}`).toEqual(
    dueButtons(company, person, request).sort(),
  );

  const { people, stuck, away } = detail.waitingFor;
  expect(ids(people).sort(), `who ${number} waits for`).toEqual(ids(assignees(company, request)).sort());
  expect(away?.until ?? (stuck && 'for good'), `how long ${number} is stuck`).toBe(stuckUntil(company, request));
}

/** Gives the detail, if the person may see it. */
export async function checkOpening(scene) {
  const { person, request } = scene;
  const opening = person.api.requests.get(request.id);
  const visible = sees(scene.company, person, request);
  expect(await outcome(opening), `${person.name} opens ${request.number}`).toBe(visible ? 'ok' : '404 not_found');
  if (!visible) return undefined;
  checkDetail(scene, await opening);
  return opening;
}

export async function checkLists(company, person, dice) {
  const { api, name } = person;
  const requests = company.requests.toReversed();
  const visible = requests.filter((request) => sees(company, person, request));
  expect(await listed(api, { limit: 100, q: dice.pick(['', 'vices']) }), `${name}’s list`).toEqual(ids(visible));

  const waitingUnder = (stage) =>
    requests.filter((request) => waitsUnder(company, person, request).some((each) => each === (stage ?? each)));
  const { waiting, waitingTotal } = await api.home();
  const stages = Object.keys(waiting);
  expect({ waiting, waitingTotal }, `${name}’s Home`).toEqual({
    waiting: Object.fromEntries(stages.map((stage) => [stage, waitingUnder(stage).length])),
    waitingTotal: waitingUnder().length,
  });

  const stage = dice.chance(25) ? dice.pick(stages) : undefined;
  expect(await listed(api, { limit: 100, waiting: true, stage }), `${name}’s work`).toEqual(ids(waitingUnder(stage)));
}

export async function checkAlarms(company) {
  const { items } = await company.admin.notifications.list({ limit: 100 });
  const stuck = company.requests.filter((request) => stuckUntil(company, request));
  const reported = items.filter(({ topic }) => topic === 'stuck').map(({ requestId }) => requestId);
  expect(reported, 'the stuck requests that were reported').toEqual(expect.arrayContaining(ids(stuck)));
  const attention = await company.admin.reports.attention();
  expect(ids(attention.stuck), 'those that need attention').toEqual(ids(stuck));
}
