import { selection } from './goods';
import { balance, isApproved, paid, payable, toAccept } from './money';
import { MOVES, scenesFor } from './moves';
import { ACCEPTS, holds, isReviewed, MAY, recorders, signsSelection, whyNotPayable } from './oracle';
import { isComplete, isOpen } from './requests';
import { namesFor } from './waiting';

export const present = ({ people }) => people.filter(({ active }) => active);

/** The refusal for someone who has the role, and whom only a rule about money or dates stops. */
export function ruleRefusal(name, scene) {
  const { company, person, request } = scene;
  if (
    name === 'select_offer' &&
    scene.item.validUntil < company.today &&
    MAY[name]({ ...scene, item: { ...scene.item, validUntil: company.today } })
  )
    return '422 offer_expired';
  if (name === 'select_offer' && MAY[name]({ ...scene, item: { ...scene.item, lines: undefined } }))
    return '422 offer_incomplete';
  if (name === 'final_approve' && signsSelection(scene)) return '422 review_open';
  if (name === 'record_payment' && holds(person, 'finance') && balance(request) > 0)
    return `422 ${whyNotPayable(request)}`;
  const couldAccept = name in ACCEPTS && holds(person, 'final_approver') && toAccept(request, ACCEPTS[name]);
  return couldAccept && recorders(request).includes(person) ? '403 own_entry' : undefined;
}

const PAY = ['record_invoice', 'record_payment'];

/** Orders of events that chance alone would seldom come to. Other moves still come in between. */
export const PLANS = [
  [],
  ['split', 'change_order', 'record_delivery', ...PAY],
  ['split', 'record_delivery', ...PAY, 'return_goods', 'end_order', 'reorder'],
  ['change_order', 'record_delivery', ...PAY, 'return_goods'],
  ['record_invoice', 'release_early', 'record_payment', 'change_order', 'end_order'],
  ['mark_ordered', 'confirm_order', 'record_delivery', 'record_invoice', 'void_delivery'],
];

/** Urgent requests take the shortest way to approval, through their plan and to their advance. */
function nextStepOf(company, request) {
  const { stage, offers, plan, change } = request;
  const offer = offers.findLast((each) => isOpen(each) && isComplete(request, each));
  if (stage === 'offer' && plan[0] === 'split') return offer?.lines ? 'split' : 'add_offer';
  if (stage === 'offer') return offer ? 'select_offer' : 'add_offer';
  if (!isReviewed({ company, request }))
    return change && !company.reached.has('a reviewer refuses a change') ? 'refuse_review' : 'approve_review';
  if (change) return 'approve_change';
  if (request.acceptances.at(-1)?.kind === 'early' && payable(request) > 0) return 'record_payment';
  if (isApproved(request) && plan.length > 0) return plan[0];
  if (stage === 'delivery' && selection(request).advance > 0 && paid(request) === 0)
    return balance(request) > 0 ? 'record_payment' : 'record_invoice';
  return { pre_approval: 'pre_approve', final_approval: 'final_approve' }[stage];
}

/** Most tries are allowed, so that requests get far. Of the others, most are near misses. */
export function chooseMove(company, request, dice) {
  const lenient = { ...company, today: -1, secondAbove: null };
  const isAllowed = (move, scene) => MAY[move.name](scene);
  const lacksAuthority = (move, { person, item }) =>
    MAY[move.name]({ company, person: { ...person, limit: null }, request, item });
  const breaksRule = (move, scene) => ruleRefusal(move.name, scene);
  const isBlocked = (move, scene) => MAY[move.name]({ ...scene, company: lenient });
  const isAnothers = (move, scene) => present(company).some((person) => MAY[move.name]({ ...scene, person }));
  const missing = (nearly) => (move, scene) => !isAllowed(move, scene) && nearly(move, scene);
  const anything = () => true;

  const nextStep = request.urgent && nextStepOf(company, request);
  const movesOn = (move, scene) => move.name === nextStep && isAllowed(move, scene);

  const wishes = dice.chance(request.urgent ? 85 : 55)
    ? [movesOn, isAllowed]
    : [isBlocked, lacksAuthority, breaksRule, isAnothers].filter(() => dice.chance(65)).map(missing);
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

const BY_DEPUTIES = ['pre_approve', 'approve_review', 'final_approve'];

const successOf = (name, scene) =>
  BY_DEPUTIES.includes(name) && !namesFor(name, scene).includes(scene.person) ? `${name} as a deputy` : name;

/** A try that would give a success or a refusal that no company has had yet, if any request allows one. */
export function chooseNewMove(company, dice) {
  const tries = company.requests
    .flatMap((request) =>
      MOVES.flatMap((move) => scenesFor(move, company, present(company), request).map((scene) => ({ move, scene }))),
    )
    .filter(({ move: { name }, scene }) => {
      const ending = MAY[name](scene) ? successOf(name, scene) : ruleRefusal(name, scene)?.split(' ')[1];
      return ending && !company.reached.has(ending);
    });
  return tries.length > 0 ? dice.pick(tries) : undefined;
}
