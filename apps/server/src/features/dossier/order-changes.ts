import {
  groupBy,
  itemOf,
  type Amount,
  type OrderLine,
  type RequestDetail,
  type TimelineEntry,
  type TimelineKind,
} from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { fields, heading, quiet, strong, table, type Block, type Field } from '../documents/typesetting/content';
import { quantityAtPrice, quoted, whoActed, type FormatTime } from './labels';

interface Ordered {
  amount: Amount;
  lines: readonly OrderLine[];
}

const OUTCOMES: Partial<Record<TimelineKind, 'waiting' | 'applied' | 'rejected' | 'withdrawn'>> = {
  change_proposed: 'waiting',
  change_first_signed: 'waiting',
  order_changed: 'applied',
  change_approved: 'applied',
  change_rejected: 'rejected',
  change_withdrawn: 'withdrawn',
};

export const wasChanged = ({ timeline }: RequestDetail) => timeline.some(({ kind }) => OUTCOMES[kind] === 'applied');

function asApproved({ offers, selectedOfferId, lines }: RequestDetail): Ordered {
  const offer = itemOf(offers, selectedOfferId);
  const requested = lines.map(({ id, quantity }) => ({ lineId: id, quantity, unitPrice: null }));
  return { amount: offer, lines: offer.lines.length > 0 ? offer.lines : requested };
}

/** The lines that differ, and the total. */
function oldAndNew(t: Translator, { lines }: RequestDetail, before: Ordered, after: Ordered): Block {
  function lineIn({ amount, lines: ordered }: Ordered, id: string) {
    const line = ordered.find(({ lineId }) => lineId === id);
    return line && quantityAtPrice(t, line, amount.currency);
  }
  const changed = lines
    .map(({ id, description }) => ({ what: description, old: lineIn(before, id), new: lineIn(after, id) }))
    .filter((row) => row.old !== row.new);
  const total = {
    what: strong(t('dossier.total')),
    old: t.money(before.amount),
    new: strong(t.money(after.amount)),
  };
  return table(
    [...changed, total],
    [
      { title: t('pdf.column.description'), width: 50, cell: (row) => row.what },
      { title: t('dossier.changes.old'), width: 25, align: 'right', cell: (row) => row.old },
      { title: t('dossier.changes.new'), width: 25, align: 'right', cell: (row) => row.new },
    ],
  );
}

/** Every change that was made or proposed, each beside the order that held at the time. */
export function orderChanges(t: Translator, request: RequestDetail, formatTime: FormatTime): Block[] {
  const entries = request.timeline.filter(({ kind }) => kind in OUTCOMES);
  if (entries.length === 0) return [];

  const stepField = (entry: TimelineEntry): Field => [
    t(`timelineTitle.${entry.kind}`),
    [whoActed(t, entry), quiet(formatTime(entry.at)), quoted(t, entry.comment)],
  ];
  let before = asApproved(request);
  return [...groupBy(entries, ({ itemId }) => itemId)].flatMap(([id, steps], index) => {
    const { amount = before.amount, lines = before.lines } = steps[0];
    const recorded = OUTCOMES[(steps.at(-1) ?? steps[0]).kind] ?? 'waiting';
    const outcome = recorded === 'waiting' && request.order?.change?.id !== id ? 'dropped' : recorded;
    const blocks = [
      heading(t(`dossier.changes.title.${outcome}`, { number: index + 1 })),
      oldAndNew(t, request, before, { amount, lines }),
      fields(steps.map(stepField), { across: 3 }),
    ];
    if (outcome === 'applied') before = { amount, lines };
    return blocks;
  });
}
