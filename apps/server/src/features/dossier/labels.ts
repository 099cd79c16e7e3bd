import {
  formatAmount,
  type Amount,
  type DeliveryStatus,
  type InvitationStatus,
  type OfferStatus,
  type Status,
  type TimelineEntry,
} from '@countersign/core';
import { phrase } from '../documents/typesetting/direction';

export const statusName = (status: Status | OfferStatus | InvitationStatus | DeliveryStatus) =>
  status.charAt(0).toUpperCase() + status.slice(1);

export const whoActed = ({ actor, onBehalfOf }: TimelineEntry) =>
  onBehalfOf ? phrase`${actor.name} for ${onBehalfOf.name}` : actor.name;

export const inDays = (days: number) => (days === 1 ? '1 day' : `${days} days`);

export const exchanged = (converted: Amount, rate: string, currency: string) =>
  `${formatAmount(converted)} at\n1 ${converted.currency} = ${rate} ${currency}`;

const SHORT_DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export const shortDay = (day: string) => SHORT_DAY.format(new Date(day));

export type Clock = (timestamp: string | number) => string;

export function clockIn(timeZone: string): Clock {
  const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone });
  return (timestamp) => format.format(new Date(timestamp));
}
