import type {
  Amount,
  DeliveryStatus,
  InvitationStatus,
  OfferStatus,
  OrderLine,
  Status,
  TimelineEntry,
} from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { isolated } from '../documents/typesetting/direction';

export const statusName = (
  t: Translator,
  status: Status | OfferStatus | Exclude<InvitationStatus, 'invited'> | DeliveryStatus,
) => t(`dossier.status.${status}`);

export const whoActed = (t: Translator, { actor, onBehalfOf }: Pick<TimelineEntry, 'actor' | 'onBehalfOf'>) =>
  onBehalfOf ? t('dossier.asDeputy', { deputy: isolated(actor.name), absent: isolated(onBehalfOf.name) }) : actor.name;

export const quoted = (t: Translator, comment: string | undefined) =>
  comment && t('dossier.comment', { comment: isolated(comment) });

export const quantityAtPrice = (t: Translator, { quantity, unitPrice }: OrderLine, currency: string) =>
  unitPrice === null
    ? t('dossier.quantity', { quantity })
    : t('dossier.quantityAtPrice', { quantity, price: { amount: unitPrice, currency } });

export const inDays = (t: Translator, count: number) => t('dossier.days', { count });

export const exchanged = (t: Translator, converted: Amount, rate: string, currency: string) =>
  t('dossier.exchanged', { converted, companyCurrency: converted.currency, rate, currency });

// Making a format is slow, and a dossier has many dates.
const shortDayFormats: Record<string, Intl.DateTimeFormat> = {};

export function shortDay(t: Translator, day: string): string {
  const format = (shortDayFormats[t.locale] ??= new Intl.DateTimeFormat(t.locale, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  }));
  return format.format(new Date(day));
}

export type FormatTime = (timestamp: string | number) => string;

export function timeFormatter(t: Translator, timeZone: string): FormatTime {
  const format = new Intl.DateTimeFormat(t.locale, { dateStyle: 'medium', timeStyle: 'short', timeZone });
  return (timestamp) => format.format(new Date(timestamp));
}
