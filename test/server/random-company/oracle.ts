// The rules, said a second time over the test's own record of the company. Nothing here asks the product.
// A scene is `{ company, person, request, item }`, where the item is an offer, delivery, invoice or payment.
// With `inNameOf`, the person may wear only that colleague's hat, or their own.
import { converted, halfUp } from './amounts';

export const holds = (person, role) => person.active && person.roles.includes(role);
export const standing = (entries) => entries.filter(({ voided }) => !voided);
export const selection = ({ offers }) => offers.find(({ status }) => status === 'selected');

const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
const isApproved = ({ status }) => status === 'approved' || status === 'closed';
const isStopped = ({ status }) => status === 'rejected' || status === 'cancelled';
export const isOpen = ({ status }) => status === 'received' || status === 'shortlisted';
export const isUsable = ({ today }, offer) => offer.validUntil >= today && offer.supplier.active;
export const isAwaited = ({ today }, { ended, replyBy, supplier }) => !ended && replyBy >= today && supplier.active;
const sameDepartment = (person, request) => person.department.toLowerCase() === request.department.toLowerCase();

export const invoiced = ({ invoices }) => total(standing(invoices).map(({ minor }) => minor));
export const paid = ({ payments }) => total(standing(payments).map(({ minor }) => minor));
export const balance = (request) => invoiced(request) - paid(request);
export const received = ({ deliveries }, line) => total(standing(deliveries).map(({ quantities }) => quantities[line]));

export function byShareReceived(request, minor) {
  const worth = (count) => total(request.lines.map((line, index) => count(line, index) * line.price));
  const arrived = worth(({ quantity }, index) => Math.min(quantity, received(request, index)));
  return halfUp(
    minor,
    arrived,
    worth(({ quantity }) => quantity),
  );
}

/** The most that may be paid without another signature. */
export function signedFor({ tolerance }, request) {
  const { minor } = selection(request);
  const approved = request.stage === 'delivery' ? minor : byShareReceived(request, minor);
  return Math.max(request.acceptedTotal, Math.floor((approved * (100 + tolerance)) / 100));
}

export const isHeld = (company, request) => invoiced(request) > signedFor(company, request);

function preApprovesFor({ people }, person, request) {
  const isLocal = (other) => holds(other, 'pre_approver') && other !== request.owner && sameDepartment(other, request);
  return holds(person, 'pre_approver') && (sameDepartment(person, request) || !people.some(isLocal));
}

export const preApprovers = (company, request) =>
  company.people.filter((person) => person !== request.owner && preApprovesFor(company, person, request));

export const coverToday = ({ delegations, today }) =>
  delegations.filter(({ startsOn, endsOn }) => startsOn <= today && today <= endsOn);

/** The hats that a person wears today: their own, and one for each colleague whom they stand in for. */
export function hatsOf(company, person) {
  const lent = coverToday(company)
    .filter(({ to }) => to.id === person.id)
    .map(({ from, lends }) => ({
      ...from,
      of: from,
      roles: ['pre_approver', 'buyer', 'final_approver'].filter(
        (role) => holds(from, role) && (holds(person, role) || (lends && role !== 'buyer')),
      ),
      limit: lends ? from.limit : person.limit,
    }));
  return [{ ...person, of: person }, ...lent];
}

export function sees(company, person, request) {
  return hatsOf(company, person).some((hat) => {
    if (person === request.owner || holds(hat, 'admin')) return true;
    if (holds(hat, 'pre_approver') && (sameDepartment(hat, request) || request.routedTo.has(hat.of))) return true;
    if (request.reachedOffer && (holds(hat, 'buyer') || holds(hat, 'final_approver'))) return true;
    return holds(hat, 'finance') && isApproved(request);
  });
}

export function inTheRunning({ today }, request) {
  const usable = (offer) => offer?.supplier.active && offer.validUntil >= today;
  return request.offers.filter((offer) =>
    offer.status === 'declined'
      ? offer.passedOver && offer.supplier.active && (usable(offer) || usable(selection(request)))
      : usable(offer),
  );
}

export function isCheapest(company, request, offer) {
  const { rates } = company;
  const rivals = inTheRunning(company, request);
  const common = rivals.every(({ currency }) => currency === offer.currency) ? offer.currency : 'EUR';
  return rivals.every((rival) => converted(offer, common, rates) <= converted(rival, common, rates));
}

// All of a person's authority passes through `actsAs` and `decidingHats`.
const owns = ({ person, request }) => person === request.owner;
const actsAs = ({ person }, role) => holds(person, role);
const decidingHats = (scene, role) =>
  owns(scene)
    ? []
    : hatsOf(scene.company, scene.person).filter(
        (hat) => holds(hat, role) && hat.of !== scene.request.owner && hat.of === (scene.inNameOf ?? hat.of),
      );
const decidesAs = (scene, role) => decidingHats(scene, role).length > 0;

function needsTwo({ company: { secondAbove, rates }, request }, minor) {
  return (
    secondAbove !== null && !(converted({ minor, currency: selection(request).currency }, 'EUR', rates) <= secondAbove)
  );
}

const signersSoFar = (scene, minor) =>
  scene.request.signature?.minor === minor && needsTwo(scene, minor) ? scene.request.signature.people : [];

function signsFor(scene, minor) {
  const amount = { minor, currency: selection(scene.request).currency };
  const covers = (limit) =>
    limit === null || (limit.minor > 0 && converted(amount, limit.currency, scene.company.rates) <= limit.minor);
  const signers = signersSoFar(scene, minor);
  return decidingHats(scene, 'final_approver').some(
    ({ of, limit }) => covers(limit) && !signers.includes(of) && !signers.includes(scene.person),
  );
}

export const lacksBothSignatures = (scene, minor) => needsTwo(scene, minor) && signersSoFar(scene, minor).length === 0;

/** Records a signature, and says whether it completes the approval. */
export function sign(scene, minor) {
  const whole = !lacksBothSignatures(scene, minor);
  scene.request.signature = whole ? undefined : { minor, people: [scene.person, scene.inNameOf] };
  return whole;
}

export const at = ({ request }, ...stages) => !isStopped(request) && stages.includes(request.stage);
const preApproves = (scene) =>
  at(scene, 'pre_approval') &&
  decidingHats(scene, 'pre_approver').some((hat) => preApprovesFor(scene.company, hat, scene.request));
const invites = (scene) => at(scene, 'offer') && actsAs(scene, 'buyer');
const sources = (scene) => at(scene, 'offer', 'final_approval') && actsAs(scene, 'buyer');
const reviews = (scene) => at(scene, 'offer', 'final_approval') && decidesAs(scene, 'final_approver');
const orders = (scene) => at(scene, 'delivery') && actsAs(scene, 'buyer');
const receives = (scene) => at(scene, 'delivery') && (owns(scene) || actsAs(scene, 'buyer'));
const books = (scene) => isApproved(scene.request) && actsAs(scene, 'finance');

export const DECISIONS = ['pre_approve', 'reject', 'return', 'select_offer', 'final_approve', 'accept_overrun'];

/** When each button is enabled. */
export const MAY = {
  edit: (scene) => at(scene, 'request') && owns(scene) && actsAs(scene, 'requester'),
  cancel: (scene) => ['draft', 'pending'].includes(scene.request.status) && (owns(scene) || actsAs(scene, 'admin')),
  pre_approve: preApproves,
  reject: (scene) => preApproves(scene) || reviews(scene),
  return: (scene) => preApproves(scene) || reviews(scene) || (at(scene, 'offer') && decidesAs(scene, 'buyer')),
  invite_suppliers: invites,
  remind_supplier: (scene) =>
    invites(scene) && isAwaited(scene.company, scene.item) && scene.item.remindedOn !== scene.company.today,
  revoke_invitation: (scene) => invites(scene) && isAwaited(scene.company, scene.item),
  add_offer: sources,
  correct_offer: (scene) => sources(scene) && isOpen(scene.item),
  extend_offer: (scene) => sources(scene) && scene.item.status === 'selected',
  shortlist_offer: (scene) => sources(scene) && scene.item.status === 'received',
  unshortlist_offer: (scene) => sources(scene) && scene.item.status === 'shortlisted',
  decline_offer: (scene) => sources(scene) && isOpen(scene.item),
  reinstate_offer: (scene) => sources(scene) && scene.item.status === 'declined' && scene.item.supplier.active,
  select_offer: (scene) => reviews(scene) && isOpen(scene.item) && isUsable(scene.company, scene.item),
  final_approve(scene) {
    const offer = selection(scene.request);
    return at(scene, 'final_approval') && isUsable(scene.company, offer) && signsFor(scene, offer.minor);
  },
  mark_ordered: (scene) => orders(scene) && !scene.request.ordered,
  update_order: orders,
  record_delivery: receives,
  void_delivery: (scene) => receives(scene) && !scene.item.voided,
  record_invoice: books,
  void_invoice: (scene) => books(scene) && !scene.item.voided && invoiced(scene.request) >= scene.item.minor,
  accept_overrun: (scene) =>
    isApproved(scene.request) && isHeld(scene.company, scene.request) && signsFor(scene, invoiced(scene.request)),
  record_payment(scene) {
    const due = balance(scene.request);
    return books(scene) && (due < 0 || (due > 0 && !isHeld(scene.company, scene.request)));
  },
  void_payment: (scene) => books(scene) && !scene.item.voided && paid(scene.request) >= scene.item.minor,
  close_finance: (scene) => books(scene) && at(scene, 'finance') && balance(scene.request) === 0,
  evaluate: (scene) => at(scene, 'evaluation') && actsAs(scene, 'buyer'),
};

export const isUnfinished = (request) => !isStopped(request) && (request.stage !== 'done' || balance(request) !== 0);

/** In euro cents, each purchase at the rate of its approval, or else at the first one entered after it. */
export function budgetUse({ requests }) {
  const rated = requests.filter((request) => isApproved(request) && request.rate);
  const inEuros = (minorOf) =>
    total(
      rated.map((request) => {
        const { currency } = selection(request);
        return converted({ minor: minorOf(request), currency }, 'EUR', { EUR: 10_000, [currency]: request.rate });
      }),
    );
  const cost = (request) =>
    Math.max(invoiced(request), ['evaluation', 'done'].includes(request.stage) ? 0 : selection(request).minor);
  return { spent: inEuros(paid), committed: inEuros(cost) - inEuros(paid) };
}
