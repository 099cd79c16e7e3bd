import {
  DECISION_OUTCOMES,
  formatAmount,
  formatNumber,
  type RequestDetail,
  type TimelineEntry,
} from '@countersign/core';
import { t } from '../../platform/messages';
import {
  code,
  facts,
  heading,
  quiet,
  strong,
  table,
  warning,
  type Block,
  type Passage,
} from '../documents/typesetting/content';
import { phrase } from '../documents/typesetting/direction';
import { exchanged, shortDay, whoActed, type Clock } from './labels';
import type { DossierRecord } from './record';

const isDecided = ({ kind }: TimelineEntry) => kind in DECISION_OUTCOMES || kind === 'offer_selected';

const quoted = (comment: string | undefined) => comment && phrase`“${comment}”`;

const percentage = (label: string, percent: string | undefined) => percent && `${label} ${formatNumber(percent)}%`;

function authorityInForce({ amount, authority, advancePercent, tolerancePercent }: TimelineEntry): Passage {
  if (!amount || !authority) return amount && formatAmount(amount);
  const { limit, rate, converted } = authority;
  const isForeign = rate && converted && converted.currency !== amount.currency;
  return [
    formatAmount(amount),
    quiet(isForeign && exchanged(converted, rate, amount.currency)),
    quiet(`Limit: ${limit ? formatAmount(limit) : 'unlimited'}`),
    quiet(percentage('Advance:', advancePercent)),
    quiet(percentage('Invoice tolerance:', tolerancePercent)),
  ];
}

export function decisions({ timeline }: RequestDetail, clock: Clock): Block[] {
  const decided = timeline.filter(isDecided);
  if (decided.length === 0) return [];
  return [
    heading('Decisions'),
    table(decided, [
      { title: 'By', width: 28, cell: (entry) => [whoActed(entry), quiet(clock(entry.at))] },
      {
        title: 'Decision',
        width: 47,
        cell: ({ kind, subject, comment, warnings = [] }) => [
          strong(t(`timelineTitle.${kind}`)),
          subject,
          quoted(comment),
          warnings.map(({ message }) => warning(`Warning: ${message}`)),
        ],
      },
      { title: 'Amount', width: 25, align: 'right', cell: authorityInForce },
    ]),
  ];
}

/** The timeline knows every file that was ever attached, so the deleted ones are listed too. */
export function files(request: RequestDetail, clock: Clock): Block[] {
  const mentions = request.timeline.flatMap((entry) => (entry.files ?? []).map((file) => ({ ...file, entry })));
  const attached = mentions.filter(({ entry }) => entry.kind !== 'file_deleted');
  if (attached.length === 0) return [];

  function deletion(fileId: string) {
    const deleted = mentions.find(({ id, entry }) => id === fileId && entry.kind === 'file_deleted')?.entry;
    return deleted && warning(phrase`Deleted by ${whoActed(deleted)} on ${clock(deleted.at)}`);
  }
  return [
    heading('Files'),
    table(attached, [
      { title: 'Name and SHA-256', width: 72, cell: ({ id, name, sha256 }) => [name, code(sha256), deletion(id)] },
      { title: 'Attached by', width: 28, cell: ({ entry }) => [whoActed(entry), quiet(clock(entry.at))] },
    ]),
  ];
}

function happening(entry: TimelineEntry): Passage {
  const { kind, subject, amount, advancePercent, validUntil, dueOn, lastInvoice, average, comment, files = [] } = entry;
  const particulars = [
    subject && phrase`${subject}`,
    amount && formatAmount(amount),
    percentage('advance', advancePercent),
    validUntil && `valid until ${shortDay(validUntil)}`,
    dueOn && `due ${shortDay(dueOn)}`,
    lastInvoice && 'no more invoices will come',
    average && `average ${average}`,
    ...files.map(({ name }) => phrase`${name}`),
  ];
  return [t(`timelineTitle.${kind}`), quiet(particulars.filter(Boolean).join(' · ')), quoted(comment)];
}

export function history({ timeline }: RequestDetail, clock: Clock): Block[] {
  return [
    heading('Timeline and comments'),
    table(timeline, [
      { title: 'No.', width: 6, cell: (_, index) => String(index + 1) },
      { title: 'When', width: 20, cell: ({ at }) => clock(at) },
      { title: 'Who', width: 24, cell: whoActed },
      { title: 'What', width: 50, cell: happening },
    ]),
  ];
}

export function seal({ head, company, viewer, madeAt }: DossierRecord, clock: Clock): Block[] {
  const proof = [
    code(head.seal),
    quiet('This seal covers every timeline entry above. Changing, removing or reordering one would give another seal.'),
    quiet(
      phrase`Made for ${viewer} on ${clock(madeAt)}, from what they may see. All times are in ${company.timeZone}.`,
    ),
  ];
  return [heading('Seal'), facts({ [`Head of the chain: entry ${head.position}`]: proof }, { across: 1, boxed: true })];
}
