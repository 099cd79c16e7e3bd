// Each turn gives the names of what it reached, so that the test can tell that nothing went untried.
import { expect } from 'vitest';
import { outcome } from '../../support/stories';
import { written } from './amounts';
import { randomSubmission } from './approval-moves';
import { checkAlarms, checkDetail, checkLists, checkOpening } from './checks';
import { EVENTS } from './company';
import { MOVES, scenesFor } from './moves';
import { DECISIONS, holds, isUnfinished, MAY, preApprovers, sees, signedFor } from './oracle';
import { namesFor } from './waiting';

const REQUESTS_UNDER_WAY = 6;

const present = ({ people }) => people.filter(({ active }) => active);

function noteRouting(company) {
  for (const request of company.requests.filter(
    ({ stage, status }) => stage === 'pre_approval' && status === 'pending',
  )) {
    for (const person of preApprovers(company, request)) request.routedTo.add(person);
  }
}

async function submit(company, dice) {
  const person = dice.pick(present(company));
  const { malformed, valid, body, fields } = randomSubmission({ company, person }, dice);
  const number = `PR-2031-${String(company.requests.length + 1).padStart(4, '0')}`;
  company.history.push(`${person.name} submits ${number} ${JSON.stringify(body)}`);

  const reply = person.api.requests.submit(body);
  const ending = await outcome(reply);
  if (malformed) expect(ending).toMatch(/^422 invalid lines/);
  else if (!holds(person, 'requester')) expect(ending).toBe('403 not_allowed');
  else expect(ending).toBe(valid ? 'ok' : '422 invalid neededBy');
  if (ending !== 'ok') return [];

  const detail = await reply;
  const start = { id: detail.id, number, owner: person, version: 1, routedTo: new Set(), acceptedTotal: 0 };
  const request = {
    ...start,
    ...fields(detail),
    offers: [],
    invitations: [],
    deliveries: [],
    invoices: [],
    payments: [],
  };
  company.requests.push(request);
  checkDetail({ company, person, request }, detail);
  return [];
}

/** Most tries are allowed, so that requests get far. Of the others, most are near misses. */
function chooseMove(company, request, dice) {
  const lenient = { ...company, today: -1, tolerance: 1000, secondAbove: null };
  const isAllowed = (move, scene) => MAY[move.name](scene);
  const lacksAuthority = (move, { person, item }) =>
    MAY[move.name]({ company, person: { ...person, limit: null }, request, item });
  const isBlocked = (move, scene) => MAY[move.name]({ ...scene, company: lenient });
  const isAnothers = (move, scene) => present(company).some((person) => MAY[move.name]({ ...scene, person }));
  const missing = (nearly) => (move, scene) => !isAllowed(move, scene) && nearly(move, scene);
  const anything = () => true;

  const wishes = dice.chance(65)
    ? [isAllowed]
    : [lacksAuthority, isBlocked, isAnothers].filter(() => dice.chance(65)).map(missing);
  for (const wish of [...wishes, anything]) {
    const options = MOVES.map((move) => ({
      ...move,
      scenes: scenesFor(move, company, present(company), request).filter((scene) => wish(move, scene)),
    })).filter(({ scenes }) => scenes.length > 0);
    if (options.length === 0) continue;
    const move = wish === isAllowed || dice.chance(50) ? dice.weighted(options) : dice.pick(options);
    return { move, scene: dice.pick(move.scenes) };
  }
}

function dueEnding({ name }, scene, { malformed, stale, valid }) {
  if (malformed) return /^422 invalid/;
  if (!sees(scene.company, scene.person, scene.request)) return /^404 not_found/;
  if (stale) return /^409 stale_version/;
  if (DECISIONS.includes(name) && scene.person === scene.request.owner) return /^403 own_request/;
  if (!MAY[name](scene)) return /^(403|422) /;
  return valid ? /^ok$/ : /^422 /;
}

async function act(company, request, dice) {
  const { move, scene } = chooseMove(company, request, dice);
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
    expect(await witness.requests.get(request.id), 'the request after a refusal').toEqual(before);
    return [ending.split(' ')[1]];
  }

  const detail = await reply;
  const { kind, onBehalfOf } = detail.timeline.at(-1);
  if (kind === 'payment_recorded') {
    const { paid, invoiceAmount, currency } = detail.finance;
    const most = Math.min(Number(invoiceAmount), Number(written(signedFor(company, request), currency)));
    expect(Number(paid), 'what is paid').toBeLessThanOrEqual(most);
  }
  const names = DECISIONS.includes(move.name) ? namesFor(move.name, scene) : [scene.person];
  scene.inNameOf = names.find(({ id }) => id === (onBehalfOf ?? scene.person).id);
  expect(scene.inNameOf, `acting for ${onBehalfOf?.name ?? 'nobody'}`).toBeDefined();
  apply(detail);
  request.version++;
  checkDetail(scene, detail);
  return [
    move.name,
    kind,
    onBehalfOf && `${move.name} as a deputy`,
    detail.stage,
    `status ${detail.status}`,
    detail.waitingFor.stuck && (detail.waitingFor.away ? 'waiting for an absent person' : 'stuck'),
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
  const underWay = company.requests.filter(isUnfinished);
  if (underWay.length < REQUESTS_UNDER_WAY || dice.chance(1)) return submit(company, dice);
  if (dice.chance(92)) return act(company, dice.pick(dice.chance(93) ? underWay : company.requests), dice);

  company.history.push(await dice.weighted(EVENTS).happen(company, dice));
  const sample = present(company).filter(() => dice.chance(50));
  await checkViews(company, dice, sample);
  return [];
}
