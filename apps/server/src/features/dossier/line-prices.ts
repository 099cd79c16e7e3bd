import { groupBy, type LineView, type OfferView, type RequestDetail } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { heading, prose, quiet, strong, table, type Block } from '../documents/typesetting/content';
import { quantityAtPrice } from './labels';

const OFFERS_SIDE_BY_SIDE = 4;

function offerColumn(t: Translator, { supplier, currency, lines }: OfferView) {
  const prices = new Map(lines.map((line) => [line.lineId, line]));
  function cell({ id }: LineView) {
    const price = prices.get(id);
    if (!price) return quiet(t('dossier.prices.leftOut'));
    const total = t.money({ amount: price.total, currency });
    return [price.lowest ? strong(total) : total, quiet(quantityAtPrice(t, price, currency))];
  }
  return { title: supplier.name, width: 18, align: 'right', cell } as const;
}

export function linePrices(t: Translator, { lines, offers }: RequestDetail): Block[] {
  const priced = offers.filter((offer) => offer.lines.length > 0);
  if (priced.length === 0) return [];
  const tables = groupBy(priced, (offer) => Math.floor(priced.indexOf(offer) / OFFERS_SIDE_BY_SIDE));
  return [
    heading(t('dossier.prices.title')),
    ...Array.from(tables.values(), (some) =>
      table(lines, [
        { title: t('pdf.column.number'), width: 6, cell: (_, index) => String(index + 1) },
        { title: t('pdf.column.description'), width: 94 - 18 * some.length, cell: (line) => line.description },
        ...some.map((each) => offerColumn(t, each)),
      ]),
    ),
    prose(quiet(t('dossier.prices.key'))),
  ];
}
