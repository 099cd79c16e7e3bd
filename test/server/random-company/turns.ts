// Each turn gives the names of what it reached, so that the test can tell that nothing went untried.
import { expect } from 'vitest';
import { outcome } from '../../support/stories';
import { onceSelected, randomSubmission } from './approval-moves';
import { approveTogether } from './batches';
import { CASES } from './cases';
import { checkAlarms, checkDetail, checkLists, checkOpening } from './checks';
import { chooseMove, chooseNewMove, PLANS, present, ruleRefusal } from './choosing';
import { EVENTS } from './company';
import { invoicesShown } from './finance-moves';
import { DECISIONS, dropWhatIsSettled, holds, MAY, sees } from './oracle';
import { checkPromises } from './promises';
import { noteRouting, recordApproval, recordStep } from './recording';
import { newRequest, nextNumber } from './requests';
import { isUnfinished } from './waiting';

const REQUESTS_UNDER_WAY = 6;

async function submit(company, dice) {
  const person = dice.pick(present(company));
  const { malformed, valid, body, fields } = randomSubmission({ company, person }, dice);
  company.history.push(`${person.name} submits ${nextNumber(company)} ${JSON.stringify(body)}`);

  const reply = person.api.requests.submit(body);
  const ending = await outcome(reply);
  if (malformed) expect(ending).toMatch(/^422 invalid lines/);
  else if (!holds(person, 'requester')) expect(ending).toBe('403 not_allowed');
  else expect(ending).toMatch(valid ? /^ok$/ : /^422 invalid (neededBy|categoryId)$/);
  if (ending !== 'ok') return [];

  const detail = await reply;
  const habits = dice.chance(75) && { urgent: true, plan: [...dice.pick(company.plans ?? PLANS)] };
  const request = newRequest(company, { id: detail.id, owner: person, ...fields(detail), ...habits });
  checkDetail({ company, person, request }, detail);
  return [];
}

function dueEnding({ name }, scene, { malformed, stale, valid, approves, refusal = '' }) {
  if (malformed) return /^422 invalid/;
  if (!sees(scene.company, scene.person, scene.request)) return /^404 not_found/;
  if (stale) return /^409 stale_version/;
  if (DECISIONS.includes(name) && scene.person === scene.request.owner) return /^403 own_request/;
  if (!MAY[name](scene)) return new RegExp(`^${ruleRefusal(name, scene) ?? '(403|422) '}`);
  if (valid && approves) return dueEnding({ name: 'final_approve' }, onceSelected(scene), { valid });
  return valid ? /^ok$/ : new RegExp(`^422 (${refusal})`);
}

const isMailing = ({ quotes }) => quotes.invitations.some(({ mail }) => mail === 'sending');

async function act({ move, scene }, dice) {
  const { company, request } = scene;
  const { call, apply, ...verdict } = move.attempt(scene, dice);
  const stale = dice.chance(3);
  company.history.push(`${scene.person.name} tries ${move.name} on ${request.number} ${JSON.stringify(call)}`);

  const seen = await checkOpening(scene);
  const witness = seen ? scene.person.api : company.admin;
  const before = seen ?? (await witness.requests.get(request.id));

  const [method, ...input] = call;
  const reply = scene.person.api.requests[method](
    { id: request.id, version: request.version - Number(stale) },
    ...input,
  );
  const ending = await outcome(reply);
  expect(ending).toMatch(dueEnding(move, scene, { ...verdict, stale }));
  if (ending !== 'ok') {
    company.history.push(`${company.history.pop()}, and is refused`);
    expect(await witness.requests.get(request.id), 'the request after a refusal').toEqual(before);
    return [ending.split(' ')[1]];
  }

  const detail = await reply;
  const { kind, onBehalfOf } = detail.timeline.at(-1);
  await recordStep(move.name, apply, scene, detail);
  if (verdict.approves) await recordApproval('final_approve', scene, detail, dice);
  request.noMoreInvoicesSince = request.noMoreInvoices ? (request.noMoreInvoicesSince ?? company.today) : undefined;
  request.shownInvoices = invoicesShown(detail.finance);
  dropWhatIsSettled(request);
  if (request.plan[0] === move.name) request.plan.shift();
  checkDetail(scene, detail);
  checkPromises(scene, detail);
  // The mail's outcome changes the request, which must not happen during a later turn.
  if (isMailing(detail))
    await expect
      .poll(async () => isMailing(await company.admin.requests.get(request.id)), { timeout: 20_000 })
      .toBe(false);
  return [
    move.name,
    kind,
    onBehalfOf && `${move.name} as a deputy`,
    detail.stage,
    `status ${detail.status}`,
    ...Object.keys(CASES).filter((each) => CASES[each]({ ...scene, name: move.name, kind, body: call.at(-1), detail })),
  ];
}

export async function checkViews(company, dice, people = present(company)) {
  noteRouting(company);
  for (const person of people) {
    await checkLists(company, person, dice);
    await checkOpening({ company, person, request: dice.pick(company.requests) });
  }
  await checkAlarms(company);
}

export async function takeTurn(company, dice) {
  noteRouting(company);
  const underWay = company.requests.filter((request) => isUnfinished(company, request));
  if (underWay.length < REQUESTS_UNDER_WAY || dice.chance(1)) return submit(company, dice);
  const untried = dice.chance(20) && chooseNewMove(company, dice);
  if (untried) return act(untried, dice);
  if (dice.chance(4)) return approveTogether(company, dice);
  if (dice.chance(89))
    return act(chooseMove(company, dice.pick(dice.chance(93) ? underWay : company.requests), dice), dice);

  company.history.push(await dice.weighted(EVENTS).happen(company, dice));
  const sample = present(company).filter(() => dice.chance(50));
  await checkViews(company, dice, sample);
  return [];
}
