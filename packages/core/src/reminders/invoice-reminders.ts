import { msg, verbatim, type Message } from '@countersign/messages';
import type { Day } from '../calendar';
import { briefReason } from '../finance/disputes';
import { sum } from '../money/money';
import type { InvoiceToSettle, OpenWork } from './open-work';
import { amountNote, lineAbout, relativeDay } from './reminder-labels';
import { nextWorkingDay } from './working-days';

const byDueDate = (a: InvoiceToSettle, b: InvoiceToSettle) => a.dueDate.localeCompare(b.dueDate);

const outstandingOn = (invoices: InvoiceToSettle[], { total }: OpenWork) =>
  sum(
    invoices.map(({ outstanding }) => outstanding),
    total.currency,
  );

function reminder<Topic extends string>(topic: Topic, day: Day, work: OpenWork, ...notes: (Message | false)[]) {
  return {
    topic,
    at: Date.parse(day),
    line: lineAbout(work, work.order !== null && verbatim(work.order.supplier), ...notes),
  };
}

/** What can still be saved on the invoices that may be paid, and the first day on which some of it ends. */
function savingOn(invoices: InvoiceToSettle[], today: Day) {
  const offers = invoices
    .flatMap(({ discount, discountUntil: until, outstanding, payable }) =>
      discount.minor > 0 && until && today <= until && outstanding.minor <= payable.minor ? { discount, until } : [],
    )
    .sort((a, b) => a.until.localeCompare(b.until));
  const [first] = offers;
  if (!first) return undefined;
  const saving = sum(
    offers.map(({ discount }) => discount),
    first.discount.currency,
  );
  return { until: first.until, note: msg('reminder.saving', { saving, until: first.until }) };
}

/** A mail names a request once: for its invoices that fall due, or else its discounts, or else its direct debits. */
export function paymentReminder(work: OpenWork, today: Day) {
  const undisputed = work.openInvoices.filter(({ dispute }) => !dispute).sort(byDueDate);
  const toTransfer = undisputed.filter(({ directDebit }) => !directDebit);
  const saving = savingOn(toTransfer, today);
  function whenDue({ number, dueDate }: InvoiceToSettle, invoices: number): Message {
    const when = relativeDay(dueDate, today);
    return invoices > 1
      ? msg('reminder.invoicesDue', { invoices, when })
      : msg('reminder.invoiceDue', { number, when });
  }

  const due = toTransfer.filter(({ dueDate }) => dueDate <= nextWorkingDay(today));
  if (due[0]) {
    const [owed, { payable, dueDate }] = [outstandingOn(due, work), due[0]];
    const amount = owed.minor > payable.minor ? msg('reminder.partPayable', { payable, owed }) : amountNote(owed);
    return reminder('invoice', dueDate, work, amount, whenDue(due[0], due.length), saving?.note ?? false);
  }
  if (saving) return reminder('discount', saving.until, work, saving.note);

  const debits = undisputed.filter(({ directDebit, dueDate }) => directDebit && dueDate < today);
  if (!debits[0]) return undefined;
  return reminder(
    'debit',
    debits[0].dueDate,
    work,
    amountNote(outstandingOn(debits, work)),
    whenDue(debits[0], debits.length),
  );
}

/** It gives the reason of the oldest hold. */
export function holdReminder(work: OpenWork, today: Day) {
  const held = work.openInvoices.filter(({ dispute }) => dispute);
  const [oldest] = held.flatMap(({ dispute }) => dispute ?? []).sort((a, b) => a.heldOn.localeCompare(b.heldOn));
  if (!oldest) return undefined;
  const why = msg('reminder.held', { when: relativeDay(oldest.heldOn, today), reason: briefReason(oldest) });
  return reminder('hold', oldest.heldOn, work, amountNote(outstandingOn(held, work)), why);
}
