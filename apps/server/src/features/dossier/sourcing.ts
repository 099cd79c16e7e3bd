import { advanceLabel, isNegative, type OfferView, type RequestDetail } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { heading, quiet, strong, table, type Block } from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { exchanged, inDays, shortDay, statusName, type FormatTime } from './labels';

export function invitations(t: Translator, { quotes }: RequestDetail, formatTime: FormatTime): Block[] {
  if (quotes.invitations.length === 0) return [];
  return [
    heading(t('dossier.invitations.title')),
    table(quotes.invitations, [
      { title: t('dossier.supplier'), width: 46, cell: ({ supplier }) => supplier.name },
      { title: t('dossier.invitations.invited'), width: 25, cell: ({ invitedAt }) => formatTime(invitedAt) },
      { title: t('dossier.invitations.replyBy'), width: 15, cell: ({ replyBy }) => shortDay(t, replyBy) },
      {
        title: t('dossier.invitations.outcome'),
        width: 14,
        cell: ({ status, mail }) =>
          status === 'invited' ? t(`dossier.invitations.unanswered.${mail}`) : statusName(t, status),
      },
    ]),
  ];
}

const supplierCell = (t: Translator, { supplier, reference, notes }: OfferView) => [
  supplier.name,
  quiet(reference && t('dossier.offers.quotation', { reference: isolated(reference) })),
  quiet(notes),
];

function freightNote(t: Translator, { freight, currency }: OfferView) {
  if (!freight || Number(freight) === 0) return undefined;
  const amount = { amount: freight.replace('-', ''), currency };
  return t(isNegative(freight) ? 'dossier.offers.discount' : 'dossier.offers.freight', { amount });
}

function priceCell(t: Translator, offer: OfferView, companyCurrency: string) {
  const { amount, currency, recoverableTax, converted, rate } = offer;
  const advance = advanceLabel(offer);
  const exchange =
    converted && rate
      ? exchanged(t, { amount: converted, currency: companyCurrency }, rate, currency)
      : t('dossier.offers.noRate');
  return [
    t.money({ amount, currency }),
    quiet(currency !== companyCurrency && exchange),
    quiet(recoverableTax && t('dossier.recoverableTax', { tax: { amount: recoverableTax, currency } })),
    quiet(freightNote(t, offer)),
    quiet(advance && t('dossier.offers.advance', { advance })),
  ];
}

const statusCell = (t: Translator, { status, cheapest, incomplete, expired, withdrawn }: OfferView) => [
  status === 'selected' ? strong(statusName(t, status)) : statusName(t, status),
  quiet(cheapest && t('dossier.offers.cheapest')),
  quiet(incomplete && t('dossier.offers.incomplete')),
  quiet(expired && t('dossier.offers.expired')),
  quiet(withdrawn && t('dossier.offers.withdrawn')),
];

export function offers(t: Translator, request: RequestDetail, companyCurrency: string): Block[] {
  if (request.offers.length === 0) return [];
  return [
    heading(t('dossier.offers.title')),
    table(request.offers, [
      { title: t('dossier.supplier'), width: 35, cell: (each) => supplierCell(t, each) },
      {
        title: t('dossier.offers.total'),
        width: 24,
        align: 'right',
        cell: (offer) => priceCell(t, offer, companyCurrency),
      },
      { title: t('dossier.offers.leadTime'), width: 12, cell: ({ leadTimeDays }) => inDays(t, leadTimeDays) },
      { title: t('dossier.offers.validUntil'), width: 15, cell: ({ validUntil }) => shortDay(t, validUntil) },
      { title: t('dossier.offers.status'), width: 14, cell: (each) => statusCell(t, each) },
    ]),
  ];
}
