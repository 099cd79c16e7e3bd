import { msg, verbatim } from '@countersign/messages';
import type { Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import { isAway } from '../people/deputies';
import { renewalDates } from '../renewals/renewal-state';
import type { ListedRenewal } from '../renewals/schemas';
import type { WaitingSupplier } from '../sourcing/proposal-schemas';
import type { ReminderLine } from './open-work';
import { lineAbout } from './reminder-labels';

// Renewals and proposed suppliers wait for an answer, but no request waits for them, so they have no tasks.

export interface DueRenewal extends ListedRenewal {
  /** The day on which a person was notified of it. */
  remindedOn: (personId: string) => Day | undefined;
}

/** Someone who is away is left alone while another can answer. */
export function readersOf({ people }: DueRenewal, data: CompanyData): string[] {
  const atWork = people.filter((person) => !isAway(person, data));
  return (atWork.length > 0 ? atWork : people).map(({ id }) => id);
}

export function renewalLine(renewal: DueRenewal, today: Day): ReminderLine {
  const { supplier, total } = renewal;
  return lineAbout(
    renewal,
    verbatim(supplier.name),
    msg('general.amount', { amount: total }),
    renewalDates(renewal, today),
  );
}

export function proposalLine({ details, proposals }: WaitingSupplier): ReminderLine {
  const buyers = [...new Set(proposals.map(({ proposedBy }) => proposedBy.name))];
  return { requestId: null, label: verbatim(details.name), notes: [msg('proposal.proposedBy', { buyers })] };
}
