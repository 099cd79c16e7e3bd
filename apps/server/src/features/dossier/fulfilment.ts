import {
  formatMoney,
  formatNumber,
  money,
  subtract,
  type DeliveryView,
  type LineView,
  type RequestDetail,
} from '@countersign/core';
import { facts, heading, quiet, strong, table, type Block } from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { shortDay, statusName } from './labels';
import { unlessVoided, whyVoided } from './voided';

/** "Line 1: 3 pcs; Line 2: 5 pairs", without the lines whose quantity is 0. */
function listQuantities(lines: LineView[], quantityOf: (line: LineView) => string): string {
  const listed = lines.map((line, index) => {
    const quantity = quantityOf(line);
    return Number(quantity) > 0 && `Line ${index + 1}: ${formatNumber(quantity)} ${isolated(line.unit)}`.trim();
  });
  return listed.filter(Boolean).join('; ');
}

function received({ lines }: RequestDetail, delivery: DeliveryView): string {
  const quantities = new Map(delivery.lines.map(({ lineId, receivedQty }) => [lineId, receivedQty]));
  return listQuantities(lines, ({ id }) => quantities.get(id) ?? '0') || 'Nothing';
}

function valueReceived({ lines, deliveries: all, finance }: RequestDetail): Block[] {
  if (!finance) return [];
  const { currency, canBeValued } = finance;
  const [ordered, value] = [money(finance.approved, currency), money(finance.received, currency)];
  const missing = listQuantities(lines, ({ outstandingQty }) => outstandingQty);
  const isComplete = all.some(({ status, voided }) => status === 'complete' && !voided);
  const figures = {
    Ordered: formatMoney(ordered),
    'Value received': canBeValued ? strong(formatMoney(value)) : 'Unknown, because a line is estimated at 0',
    [isComplete ? 'Shortfall' : 'Still to come']: missing && [
      strong(canBeValued && formatMoney(subtract(ordered, value))),
      quiet(missing),
    ],
  };
  return [facts(figures, { across: 3, boxed: true })];
}

export function deliveries(request: RequestDetail): Block[] {
  if (request.deliveries.length === 0) return [];
  return [
    heading('Deliveries'),
    table(request.deliveries, [
      { title: 'Delivered', width: 15, cell: (each) => unlessVoided(each, shortDay(each.deliveredOn)) },
      { title: 'Delivery note', width: 20, cell: (each) => unlessVoided(each, each.noteNumber) },
      {
        title: 'Received',
        width: 51,
        cell: (each) => [unlessVoided(each, received(request, each)), quiet(each.comment), whyVoided(request, each)],
      },
      { title: 'Status', width: 14, cell: ({ voided, status }) => (voided ? 'Voided' : statusName(status)) },
    ]),
    ...valueReceived(request),
  ];
}

export function evaluation({ evaluation: scores }: RequestDetail): Block[] {
  if (!scores) return [];
  return [
    heading('Evaluation'),
    facts(
      {
        Quality: `${scores.quality} of 5`,
        Timeliness: `${scores.timeliness} of 5`,
        Price: `${scores.price} of 5`,
        Communication: `${scores.communication} of 5`,
        Average: strong(scores.average),
      },
      { across: 5 },
    ),
    facts({ Comment: scores.comment }, { across: 1 }),
  ];
}
