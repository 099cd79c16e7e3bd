// The rules, said a second time over the test's own record of the company. Nothing here asks the product.
// A scene is `{ company, person, request, item }`, where the item is an offer, delivery, invoice or payment.
import { converted, halfUp } from './amounts';

export const holds = (person, role) => person.active && person.roles.includes(role);
export const standing = (entries) => entries.filter(({ voided }) => !voided);
export const selection = ({ offers }) => offers.find(({ status }) => status === 'selected');

const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
const isApproved = ({ status }) => status === 'approved' || status === 'closed';
const isStopped = ({ status }) => status === 'rejected' || status === 'cancelled';
const isOpen = ({ status }) => status === 'received' || status === 'shortlisted';
const isUsable = ({ today }, offer) => offer.validUntil >= today && offer.supplier.active;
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

export function preApprovers({ people }, request) {
  const all = people.filter((person) => holds(person, 'pre_approver') && person !== request.owner);
  const local = all.filter((person) => sameDepartment(person, request));
  return local.length > 0 ? local : all;
}

export function sees(person, request) {
  if (person === request.owner || holds(person, 'admin')) return true;
  if (holds(person, 'pre_approver') && (sameDepartment(person, request) || request.routedTo.has(person))) return true;
  if (request.reachedOffer && (holds(person, 'buyer') || holds(person, 'final_approver'))) return true;
  return holds(person, 'finance') && isApproved(request);
}

export function isCheapest({ today, rates }, { offers }, offer) {
  const rivals = offers.filter(({ status, validUntil }) => status !== 'declined' && validUntil >= today);
  const common = rivals.every(({ currency }) => currency === offer.currency) ? offer.currency : 'EUR';
  return rivals.every((rival) => converted(offer, common, rates) <= converted(rival, common, rates));
}

// All of a person's authority passes through `actsAs`, `decidesAs` and `signsFor`.
const owns = ({ person, request }) => person === request.owner;
const actsAs = ({ person }, role) => holds(person, role);
const decidesAs = (scene, role) => actsAs(scene, role) && !owns(scene);

function signsFor(scene, minor) {
  const { limit } = scene.person;
  if (!decidesAs(scene, 'final_approver')) return false;
  const amount = { minor, currency: selection(scene.request).currency };
  return limit === null || (limit.minor > 0 && converted(amount, limit.currency, scene.company.rates) <= limit.minor);
}

const at = ({ request }, ...stages) => !isStopped(request) && stages.includes(request.stage);
const preApproves = (scene) =>
  at(scene, 'pre_approval') && preApprovers(scene.company, scene.request).includes(scene.person);
const sources = (scene) => at(scene, 'offer', 'final_approval') && actsAs(scene, 'buyer');
const reviews = (scene) => at(scene, 'offer', 'final_approval') && decidesAs(scene, 'final_approver');
const receives = (scene) => at(scene, 'delivery') && (owns(scene) || actsAs(scene, 'buyer'));
const books = (scene) => isApproved(scene.request) && actsAs(scene, 'finance');

/** When each button is enabled. */
export const MAY = {
  edit: (scene) => at(scene, 'request') && owns(scene) && actsAs(scene, 'requester'),
  cancel: (scene) => ['draft', 'pending'].includes(scene.request.status) && (owns(scene) || actsAs(scene, 'admin')),
  pre_approve: preApproves,
  reject: (scene) => preApproves(scene) || reviews(scene),
  return: (scene) => preApproves(scene) || reviews(scene) || (at(scene, 'offer') && decidesAs(scene, 'buyer')),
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

/** The stages under which a request waits for a person: those whose next step they can take now. */
export function waitsUnder(company, person, request) {
  const scene = { company, person, request };
  const choosing = MAY.add_offer(scene) || request.offers.some((item) => MAY.select_offer({ ...scene, item }));
  const work = {
    request: MAY.edit(scene),
    pre_approval: MAY.pre_approve(scene),
    offer: at(scene, 'offer') && choosing,
    final_approval:
      at(scene, 'final_approval') && (isUsable(company, selection(request)) ? MAY.final_approve(scene) : choosing),
    delivery: MAY.record_delivery(scene),
    finance:
      MAY.close_finance(scene) || MAY.record_payment(scene) || (balance(request) > 0 && MAY.accept_overrun(scene)),
    evaluation: MAY.evaluate(scene),
  };
  return person.active ? Object.keys(work).filter((stage) => work[stage]) : [];
}

export const isUnfinished = (request) => !isStopped(request) && (request.stage !== 'done' || balance(request) !== 0);
