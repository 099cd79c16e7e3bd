// Whom a request waits for, when it is stuck, and in whose name a deputy decides.
import { awaitsGoods, selection } from './goods';
import { atBank, balance, isApproved, isDisputed, openInvoices, payable, toAccept, uninvoiced } from './money';
import {
  ACCEPTS,
  at,
  coverToday,
  DECISIONS,
  hatsOf,
  isAwaited,
  isDueForCheck,
  isPutToApprovers,
  isUsable,
  lacksBothSignatures,
  MAY,
  signsChange,
} from './oracle';
import { isComplete, isOpen } from './requests';
import { openReviews } from './reviews';

/** A change that deliveries have overtaken still waits for its signers, who can only reject it. */
const IS_CALLED = { ...MAY, approve_change: signsChange, check_hold: MAY.record_invoice };

function financeSteps(company, request) {
  if (!isApproved(request)) return [];
  const signings = Object.entries(ACCEPTS)
    .map(([name, kind]) => ({ name, signs: { kind, minor: toAccept(request, kind) } }))
    .filter(({ signs }) => signs.minor && isPutToApprovers(request, signs.kind));
  const awaitsEntry =
    toAccept(request, 'loss') || (balance(request) === 0 && (request.stage === 'finance' || uninvoiced(request) > 0));
  const open = openInvoices(request).filter(({ sent }) => !sent);
  const isCollected = (invoice) => invoice.debit && invoice.due < company.today && !isDisputed(request, invoice);
  const mayBeHeld = open.length > 0 ? [...open, selection(request).supplier] : [];
  return [
    ...signings,
    mayBeHeld.some((each) => isDueForCheck(company, each)) && { name: 'check_hold' },
    (balance(request) < 0 || payable(request) > 0 || open.some(isCollected)) && { name: 'record_payment' },
    awaitsEntry && { name: 'record_invoice' },
  ].flatMap((step) => (step ? { ...step, stage: 'finance' } : []));
}

/** What is to be done now, by the button that does it. `signs` is what a signature would be for. */
function openSteps(company, request) {
  const isAt = (stage) => at({ request }, stage);
  const signable = isAt('final_approval') && isUsable(company, selection(request));
  const sourcing = isAt('offer') || (isAt('final_approval') && !signable);
  const ripe =
    request.offers.some(({ status }) => status === 'shortlisted') ||
    !request.invitations.some((each) => isAwaited(company, each));
  const offer = request.offers.find((each) => isOpen(each) && isUsable(company, each) && isComplete(request, each));
  const reviews = openReviews(company, request);
  const isReviewed = reviews.length === 0;
  return [
    ...reviews.map(({ rule }) => ({ name: 'approve_review', item: rule, stage: request.change && 'delivery' })),
    isAt('request') && { name: 'edit' },
    isAt('pre_approval') && { name: 'pre_approve' },
    sourcing && { name: 'add_offer' },
    sourcing && ripe && offer && { name: 'select_offer', item: offer },
    signable && isReviewed && { name: 'final_approve', signs: { kind: 'approval', minor: selection(request).minor } },
    isAt('evaluation') && { name: 'evaluate' },
    request.change &&
      isReviewed && {
        name: 'approve_change',
        stage: 'delivery',
        signs: { kind: 'change', minor: request.change.minor },
      },
    awaitsGoods(request) && { name: 'record_delivery', stage: 'delivery' },
    ...financeSteps(company, request),
  ].filter(Boolean);
}

export const isUnfinished = (company, request) => openSteps(company, request).length > 0 || atBank(request) > 0;

/** Each person who can take a step, once for each name in which they can. */
const waysToTake = ({ name, item }, company, request) =>
  company.people
    .filter(({ active }) => active)
    .flatMap((person) => hatsOf(company, person).map(({ of }) => ({ company, request, item, person, inNameOf: of })))
    .filter(IS_CALLED[name]);

/** The stages under which a request waits for a person: those whose next step they can take now. */
export function waitsUnder(company, person, request) {
  return openSteps(company, request)
    .filter(({ name, item }) => person.active && IS_CALLED[name]({ company, person, request, item }))
    .map(({ stage = request.stage }) => stage);
}

function canBeCompleted(step, company, request, isAtWork) {
  const ways = waysToTake(step, company, request).filter(({ person }) => isAtWork(person));
  if (step.signs === undefined || !lacksBothSignatures({ company, request }, step.signs)) return ways.length > 0;
  const signers = ways.map(({ person, inNameOf }) => [person, inNameOf]);
  return signers.some((first) => signers.some((second) => !second.some((person) => first.includes(person))));
}

/** `'for good'`, the last day of the absence that it waits for, or null if it is not stuck. */
export function stuckUntil(company, request) {
  const open = openSteps(company, request);
  const steps = open.some(({ name }) => name === 'select_offer')
    ? open.filter(({ name }) => name !== 'add_offer')
    : open;
  if (!steps.every((step) => canBeCompleted(step, company, request, () => true))) return 'for good';

  const isBackBy = (day) => (person) =>
    day >= company.today &&
    (!coverToday({ ...company, today: day }).some(({ from }) => from === person) || isBackBy(day - 1)(person));
  for (const step of steps) {
    let day = company.today;
    while (!canBeCompleted(step, company, request, isBackBy(day))) day++;
    if (day > company.today) return company.date(day - 1);
  }
  return null;
}

/** The names in which a decision may be recorded: an absent colleague's if the work waited for them, or else one's own. */
export function namesFor(name, scene) {
  const { company, person, request } = scene;
  const possible = hatsOf(company, person)
    .map(({ of }) => of)
    .filter((inNameOf) => MAY[name]({ ...scene, inNameOf }));
  const ownIfPossible = possible.includes(person) ? [person] : possible;
  if (!DECISIONS.includes(name)) return ownIfPossible;
  const open = openSteps(company, request).filter((step) => step.name !== 'approve_review' || name.endsWith('_review'));
  const answered = open.some((step) => step.name === name)
    ? open.filter((step) => step.name === name)
    : open.filter(
        (step) =>
          DECISIONS.includes(step.name) || (step.name === 'add_offer' && name === 'return' && at(scene, 'offer')),
      );

  const waitedFor = (absent) =>
    answered.some((step) => {
      const ways = waysToTake(step, company, request);
      const inOwnRight = ways.filter((way) => way.person === way.inNameOf).map((way) => way.person);
      const needsBoth =
        step.name === name &&
        step.signs !== undefined &&
        lacksBothSignatures(scene, step.signs) &&
        inOwnRight.length === 2 &&
        inOwnRight.includes(person);
      return (
        inOwnRight.includes(absent) &&
        ways.some((way) => way.person === person && way.inNameOf === absent) &&
        !needsBoth
      );
    });
  const absent = possible.filter((other) => other !== person && waitedFor(other));
  return absent.length > 0 ? absent : ownIfPossible;
}
