import { DECISION_OUTCOMES, type RequestDetail, type TimelineEntry } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import {
  code,
  fields,
  heading,
  quiet,
  strong,
  table,
  warning,
  type Block,
  type Passage,
} from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { exchanged, quoted, shortDay, whoActed, type FormatTime } from './labels';
import { keptPreApproval } from './linked';
import type { DossierRecord } from './record';

const isDecision = ({ kind }: TimelineEntry) => kind in DECISION_OUTCOMES || kind === 'offer_selected';

function authorityInForce(t: Translator, entry: TimelineEntry): Passage {
  const { amount, linkedTotal, authority, advancePercent, tolerancePercent } = entry;
  if (!amount || !authority) return amount && t.money(amount);
  const { limit, rate, converted } = authority;
  const isForeign = rate && converted && converted.currency !== amount.currency;
  return [
    t.money(amount),
    quiet(linkedTotal && t('dossier.decisions.linkedTotal', { total: linkedTotal })),
    quiet(isForeign && exchanged(t, converted, rate, amount.currency)),
    quiet(limit ? t('dossier.decisions.limit', { limit }) : t('dossier.decisions.noLimit')),
    quiet(advancePercent && t('dossier.decisions.advance', { percent: advancePercent })),
    quiet(tolerancePercent && t('dossier.decisions.tolerance', { percent: tolerancePercent })),
  ];
}

export function decisions(t: Translator, { timeline }: RequestDetail, formatTime: FormatTime): Block[] {
  const decided = timeline.map((entry) => keptPreApproval(t, entry) ?? entry).filter(isDecision);
  if (decided.length === 0) return [];
  return [
    heading(t('dossier.decisions.title')),
    table(decided, [
      {
        title: t('dossier.decisions.by'),
        width: 28,
        cell: (entry) => [whoActed(t, entry), quiet(formatTime(entry.at))],
      },
      {
        title: t('dossier.decisions.decision'),
        width: 47,
        cell: ({ kind, subject, comment, warnings = [] }) => [
          strong(t(`timelineTitle.${kind}`)),
          subject,
          quoted(t, comment),
          warnings.map(({ message }) => warning(t('dossier.decisions.warning', { message }))),
        ],
      },
      { title: t('dossier.amount'), width: 25, align: 'right', cell: (entry) => authorityInForce(t, entry) },
    ]),
  ];
}

/** The timeline knows every file that was ever attached, so the deleted ones are listed too. */
export function files(t: Translator, request: RequestDetail, formatTime: FormatTime): Block[] {
  const mentions = request.timeline.flatMap((entry) => (entry.files ?? []).map((file) => ({ ...file, entry })));
  const attached = mentions.filter(({ entry }) => entry.kind !== 'file_deleted');
  if (attached.length === 0) return [];

  function deletion(fileId: string) {
    const deleted = mentions.find(({ id, entry }) => id === fileId && entry.kind === 'file_deleted')?.entry;
    return (
      deleted &&
      warning(t('dossier.files.deleted', { name: isolated(whoActed(t, deleted)), time: formatTime(deleted.at) }))
    );
  }
  return [
    heading(t('dossier.files.title')),
    table(attached, [
      { title: t('dossier.files.name'), width: 72, cell: ({ id, name, sha256 }) => [name, code(sha256), deletion(id)] },
      {
        title: t('dossier.files.attachedBy'),
        width: 28,
        cell: ({ entry }) => [whoActed(t, entry), quiet(formatTime(entry.at))],
      },
    ]),
  ];
}

function describeEntry(t: Translator, entry: TimelineEntry): Passage {
  const { kind, subject, amount, advancePercent, validUntil, dueOn, lastInvoice, average, comment, files = [] } = entry;
  const details = [
    subject && isolated(subject),
    amount && t.money(amount),
    entry.revision && t('dossier.timeline.revision', { revision: entry.revision }),
    advancePercent && t('dossier.timeline.advance', { percent: advancePercent }),
    validUntil && t('dossier.timeline.validUntil', { day: shortDay(t, validUntil) }),
    dueOn && t('dossier.timeline.due', { day: shortDay(t, dueOn) }),
    lastInvoice && t('dossier.timeline.lastInvoice'),
    average && t('dossier.timeline.average', { average }),
    ...files.map(({ name }) => isolated(name)),
  ];
  return [t(`timelineTitle.${kind}`), quiet(details.filter(Boolean).join(' · ')), quoted(t, comment)];
}

export function history(t: Translator, { timeline }: RequestDetail, formatTime: FormatTime): Block[] {
  return [
    heading(t('dossier.timeline.title')),
    table(timeline, [
      { title: t('pdf.column.number'), width: 6, cell: (_, index) => String(index + 1) },
      { title: t('dossier.timeline.when'), width: 20, cell: ({ at }) => formatTime(at) },
      { title: t('dossier.timeline.who'), width: 24, cell: (each) => whoActed(t, each) },
      { title: t('dossier.timeline.what'), width: 50, cell: (entry) => describeEntry(t, entry) },
    ]),
  ];
}

export function seal(t: Translator, { head, company, viewer, madeAt }: DossierRecord, formatTime: FormatTime): Block[] {
  const proof = [
    code(head.seal),
    quiet(t('dossier.seal.covers')),
    quiet(
      t('dossier.seal.madeFor', { viewer: isolated(viewer), time: formatTime(madeAt), timeZone: company.timeZone }),
    ),
  ];
  return [
    heading(t('dossier.seal.title')),
    fields([[t('dossier.seal.head', { position: head.position }), proof]], { across: 1, boxed: true }),
  ];
}
