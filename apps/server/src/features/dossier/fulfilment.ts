import {
  missingLines,
  money,
  subtract,
  type DeliveryView,
  type LineView,
  type RequestDetail,
  type ReturnView,
} from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { fields, heading, quiet, strong, table, type Block, type Field } from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { shortDay, statusName } from './labels';
import { unlessVoided, whyVoided } from './voided';

/** "Line 1: 3 pcs; Line 2: 5 pairs", without the lines whose quantity is 0. */
function listQuantities(t: Translator, lines: LineView[], quantityOf: (line: LineView) => string): string {
  const listed = lines.map((line, index) => {
    const quantity = quantityOf(line);
    return (
      Number(quantity) > 0 &&
      t('dossier.deliveries.line', { line: index + 1, quantity, unit: isolated(line.unit) }).trim()
    );
  });
  return listed.filter(Boolean).join('; ');
}

function received(t: Translator, { lines }: RequestDetail, delivery: DeliveryView): string {
  const quantities = new Map(delivery.lines.map(({ lineId, receivedQty }) => [lineId, receivedQty]));
  return listQuantities(t, lines, ({ id }) => quantities.get(id) ?? '0') || t('dossier.deliveries.nothing');
}

function valueReceived(t: Translator, { lines, deliveries: all, finance, orderState }: RequestDetail): Block[] {
  if (!finance) return [];
  const { currency, canBeValued } = finance;
  const [ordered, value] = [money(finance.approved, currency), money(finance.received, currency)];
  const outstanding = listQuantities(t, lines, ({ outstandingQty }) => outstandingQty);
  const cancelled = listQuantities(t, lines, (line) => missingLines([line])[0]?.quantity ?? '0');
  // The difference is the value of outstanding and cancelled goods together, so it is left out if there are both.
  const difference = strong(canBeValued && !(outstanding && cancelled) && t.money(subtract(ordered, value)));
  const isComplete = orderState === null && all.some(({ status, voided }) => status === 'complete' && !voided);
  const figures: Field[] = [
    [t('dossier.deliveries.valueOrdered'), t.money(ordered)],
    [
      t('dossier.deliveries.valueReceived'),
      canBeValued ? strong(t.money(value)) : t('dossier.deliveries.valueUnknown'),
    ],
    [
      isComplete ? t('dossier.deliveries.shortfall') : t('dossier.deliveries.stillToCome'),
      outstanding && [difference, quiet(outstanding)],
    ],
    [t('dossier.deliveries.notComing'), cancelled && [difference, quiet(cancelled)]],
  ];
  return [fields(figures, { across: 3, boxed: true })];
}

function returns(t: Translator, request: RequestDetail): Block[] {
  if (request.returns.length === 0) return [];
  function listOf({ lines }: ReturnView, figure: 'quantity' | 'awaitedQty'): string {
    const quantities = new Map(lines.map((line) => [line.lineId, line[figure]]));
    return listQuantities(t, request.lines, ({ id }) => quantities.get(id) ?? '0');
  }
  function replacementCell(each: ReturnView) {
    if (each.voided) return t('dossier.deliveries.voided');
    if (!each.replacement) return t('dossier.returns.none');
    return t(listOf(each, 'awaitedQty') ? 'dossier.returns.awaited' : 'dossier.returns.agreed');
  }
  return [
    heading(t('dossier.returns.title')),
    table(request.returns, [
      {
        title: t('dossier.returns.returnedOn'),
        width: 15,
        cell: (each) => unlessVoided(each, shortDay(t, each.returnedOn)),
      },
      {
        title: t('dossier.returns.goods'),
        width: 68,
        cell: (each) => [
          unlessVoided(each, listOf(each, 'quantity')),
          quiet(each.comment),
          whyVoided(t, request, each),
        ],
      },
      { title: t('dossier.returns.replacement'), width: 17, cell: replacementCell },
    ]),
  ];
}

export function deliveries(t: Translator, request: RequestDetail): Block[] {
  if (request.deliveries.length === 0) return [];
  return [
    heading(t('dossier.deliveries.title')),
    table(request.deliveries, [
      {
        title: t('dossier.deliveries.deliveredOn'),
        width: 15,
        cell: (each) => unlessVoided(each, shortDay(t, each.deliveredOn)),
      },
      { title: t('dossier.deliveries.note'), width: 20, cell: (each) => unlessVoided(each, each.noteNumber) },
      {
        title: t('dossier.deliveries.received'),
        width: 51,
        cell: (each) => [
          unlessVoided(each, received(t, request, each)),
          quiet(each.comment),
          whyVoided(t, request, each),
        ],
      },
      {
        title: t('dossier.deliveries.status'),
        width: 14,
        cell: ({ voided, status }) => (voided ? t('dossier.deliveries.voided') : statusName(t, status)),
      },
    ]),
    ...returns(t, request),
    ...valueReceived(t, request),
  ];
}

export function evaluation(t: Translator, { evaluation: scores }: RequestDetail): Block[] {
  if (!scores) return [];
  return [
    heading(t('dossier.evaluation.title')),
    fields(
      [
        [t('dossier.evaluation.quality'), t('dossier.evaluation.score', { score: scores.quality })],
        [t('dossier.evaluation.timeliness'), t('dossier.evaluation.score', { score: scores.timeliness })],
        [t('dossier.evaluation.price'), t('dossier.evaluation.score', { score: scores.price })],
        [t('dossier.evaluation.communication'), t('dossier.evaluation.score', { score: scores.communication })],
        [t('dossier.evaluation.average'), strong(t.decimal(scores.average))],
      ],
      { across: 5 },
    ),
    fields([[t('dossier.evaluation.comment'), scores.comment]], { across: 1 }),
  ];
}
