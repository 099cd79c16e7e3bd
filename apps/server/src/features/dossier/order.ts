import { hasUnsentRevision, type OrderView, type RequestDetail } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { fields, heading, quiet, strong, warning, type Block, type Field } from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { inDays, quoted, shortDay, whoActed, type FormatTime } from './labels';

function terms(t: Translator, order: OrderView): Field[] {
  const unplaced = order.notOrderedYet ? t('dossier.order.notOrdered') : t('dossier.order.notRecorded');
  return [
    [t('dossier.order.placedOn'), order.placedOn ? t.day(order.placedOn) : unplaced],
    [t('dossier.order.mailedTo'), order.mailedTo],
    [t('dossier.order.dueOn'), t.day(order.dueOn)],
    [
      t('dossier.order.late'),
      order.daysLate > 0 && [
        strong(inDays(t, order.daysLate)),
        order.missedDates.map(({ dueOn, movedOn }) =>
          quiet(t('dossier.order.moved', { dueOn: shortDay(t, dueOn), movedOn: shortDay(t, movedOn) })),
        ),
      ],
    ],
    // Until the order is placed, these two are only the company's defaults of today.
    [t('dossier.order.deliverTo'), order.placedOn && order.deliverTo],
    [t('dossier.order.paymentTerms'), order.placedOn && order.paymentTerms],
    [t('dossier.order.quotation'), order.quoteReference],
    [
      t('dossier.order.revision'),
      order.revision > 1 && [String(order.revision), warning(hasUnsentRevision(order) && t('dossier.order.notSent'))],
    ],
  ];
}

export function order(t: Translator, { order: view, timeline }: RequestDetail, formatTime: FormatTime): Block[] {
  if (!view) return [];
  const { confirmedDeliveryOn, supplierProblem, endedOn } = view;
  function whoAndWhy(kind: 'supplier_confirmed' | 'supplier_objected' | 'order_ended') {
    const entry = timeline.findLast((each) => each.kind === kind);
    if (!entry) return undefined;
    const byAndWhen = t('dossier.order.byAndWhen', { name: isolated(whoActed(t, entry)), time: formatTime(entry.at) });
    return [quoted(t, entry.comment), quiet(byAndWhen)];
  }
  const outcomes: Field[] = [
    [
      t('dossier.order.confirmedFor'),
      confirmedDeliveryOn && [t.day(confirmedDeliveryOn), whoAndWhy('supplier_confirmed')],
    ],
    [t('timelineTitle.supplier_objected'), supplierProblem && whoAndWhy('supplier_objected')],
    [t('timelineTitle.order_ended'), endedOn && [strong(t.day(endedOn)), whoAndWhy('order_ended')]],
  ];
  return [heading(t('dossier.order.title')), fields([...terms(t, view), ...outcomes], { across: 3 })];
}
