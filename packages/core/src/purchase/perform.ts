import { holds } from '../people/person';
import { toAmount } from '../money/money';
import { refuse, type Refusal } from '../refusal';
import type { Warning } from '../schemas/warnings';
import { withAttachments, type Attachments } from './attachments';
import { applyStep, type Change } from './change';
import { permission } from './permission';
import type { Purchase } from './purchase';
import { step, type Facts, type Situation } from './situation';
import { checkContent, submittedFields, type RequestContent } from './steps/requesting';
import { TRANSITIONS, type ActionInputs, type Transition } from './transitions';
import type { ActionName, WarningCode } from './vocabulary';

export interface Command<Name extends ActionName> {
  name: Name;
  version: number;
  itemId?: string;
  input: ActionInputs[Name];
  attachments?: Attachments;
  /** For a decision: the warnings that stand now. */
  warnings?: Warning[];
  /** Those that were on the decider's screen, if their program says. */
  seenWarnings?: WarningCode[];
  /** For a selection: the same two for the picked offer. The timeline keeps these. */
  offerWarnings?: Warning[];
  seenOfferWarnings?: WarningCode[];
}

const hasUnseen = (warnings: Warning[], seen: WarningCode[] | undefined) =>
  seen !== undefined && warnings.some(({ code }) => !seen.includes(code));

export function isDecision(name: ActionName): boolean {
  return TRANSITIONS[name].decides === true;
}

/** Refusals come in the order in which the API promises them: missing, stale, not yours, against a rule. */
export function perform<Name extends ActionName>(
  { purchase, actor, facts }: Situation,
  command: Command<Name>,
): Change | Refusal {
  const { name, version, itemId, input, attachments = [], warnings = [], offerWarnings = warnings } = command;
  const { on, decides, effect }: Transition<ActionInputs[Name]> = TRANSITIONS[name];
  if (on && !purchase[on].some(({ id }) => id === itemId)) return refuse('not_found');
  // Another request can raise a warning without touching this one's version.
  const unseen = hasUnseen(warnings, command.seenWarnings) || hasUnseen(offerWarnings, command.seenOfferWarnings);
  if (version !== purchase.version || unseen) return refuse('stale_version');

  const { situation, refusal } = permission(name, { purchase, actor, facts, itemId });
  const outcome = refusal ?? effect(situation, input);
  const done = outcome.ok ? withAttachments(situation, outcome, attachments) : outcome;
  if (!done.ok) return done;

  const evidence = decides && {
    files: purchase.files.map((file) => (file.decidedOn ? file : { ...file, decidedOn: true })),
  };
  const shown = offerWarnings.length > 0 && { warnings: offerWarnings.map(({ code, message }) => ({ code, message })) };
  return applyStep(situation, step({ ...done.event, ...shown }, { ...done.set, ...evidence, version: version + 1 }));
}

export interface Submission {
  id: string;
  number: string;
  content: RequestContent;
  attachments?: Attachments;
}

export function submit(facts: Facts, { id, number, content, attachments = [] }: Submission): Change | Refusal {
  const { requester, now } = facts;
  const refusal = holds(requester, 'requester') ? checkContent(content, facts) : refuse('not_allowed');
  if (refusal) return refusal;

  const fields = submittedFields(content, requester, facts);
  const draft: Purchase = {
    ...fields,
    id,
    number,
    requesterId: requester.id,
    stage: 'request',
    status: 'draft',
    stageSince: now,
    reachedOffer: false,
    selectedOfferId: null,
    firstSignatures: [],
    approvedOn: null,
    tolerancePercent: '0',
    order: null,
    financeId: null,
    deliveryReopened: false,
    askedFor: null,
    acceptances: [],
    invoicingClosedOn: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
    offers: [],
    invitations: [],
    approvalRates: [],
    missedDates: [],
    deliveries: [],
    invoices: [],
    payments: [],
    evaluation: null,
    files: [],
  };
  const situation = { purchase: draft, actor: requester, facts };
  const submitted = step({ kind: 'submitted', amount: toAmount(fields.estimatedTotal) }, fields);
  const done = withAttachments(situation, submitted, attachments);
  return done.ok ? applyStep(situation, done) : done;
}
