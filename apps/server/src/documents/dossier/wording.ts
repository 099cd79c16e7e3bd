import type {
  DeliveryStatus,
  InvitationStatus,
  OfferStatus,
  Stage,
  Status,
  TimelineEntry,
  TimelineKind,
} from '@countersign/core';
import { phrase } from '../typesetting/direction';

export const EVENTS: Record<TimelineKind, string> = {
  submitted: 'Submitted',
  resubmitted: 'Submitted again',
  pre_approved: 'Pre-approved',
  rejected: 'Rejected',
  returned: 'Returned for changes',
  cancelled: 'Cancelled',
  suppliers_invited: 'Quotes invited',
  supplier_reminded: 'Supplier reminded',
  invitation_revoked: 'Invitation revoked',
  quote_declined: 'Declined to quote',
  offer_added: 'Offer added',
  offer_corrected: 'Offer corrected',
  offer_extended: 'Offer extended',
  offer_shortlisted: 'Offer shortlisted',
  offer_unshortlisted: 'Offer taken off the shortlist',
  offer_declined: 'Offer declined',
  offer_reinstated: 'Offer reinstated',
  offer_selected: 'Offer selected',
  first_signed: 'First of two signatures',
  approved: 'Final approval given',
  order_updated: 'Order updated',
  order_placed: 'Marked as ordered',
  order_sent: 'Order mailed',
  order_not_sent: 'Order could not be mailed',
  part_delivered: 'Partly delivered',
  delivered: 'Delivered',
  delivery_voided: 'Delivery voided',
  invoice_recorded: 'Invoice recorded',
  credit_note_recorded: 'Credit note recorded',
  invoice_voided: 'Invoice voided',
  payment_recorded: 'Payment recorded',
  refund_recorded: 'Refund recorded',
  payment_voided: 'Payment voided',
  overrun_first_signed: 'Overrun: first of two signatures',
  overrun_accepted: 'Overrun accepted',
  finance_closed: 'Finance closed',
  evaluated: 'Supplier evaluated',
  commented: 'Comment',
  file_attached: 'File attached',
  file_deleted: 'File deleted',
};

export const STAGES: Record<Stage, string> = {
  request: 'Request',
  pre_approval: 'Pre-approval',
  offer: 'Offer',
  final_approval: 'Final approval',
  delivery: 'Delivery',
  finance: 'Finance',
  evaluation: 'Evaluation',
  done: 'Done',
};

export const statusName = (status: Status | OfferStatus | InvitationStatus | DeliveryStatus) =>
  status.charAt(0).toUpperCase() + status.slice(1);

export const whoActed = ({ actor, onBehalfOf }: TimelineEntry) =>
  onBehalfOf ? phrase`${actor.name} for ${onBehalfOf.name}` : actor.name;

const SHORT_DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export const shortDay = (day: string) => SHORT_DAY.format(new Date(day));

export type Clock = (timestamp: string | number) => string;

export function clockIn(timeZone: string): Clock {
  const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone });
  return (timestamp) => format.format(new Date(timestamp));
}
