import type { RequestDetail } from '@countersign/core';
import { translatorFor, type Translator } from '../../platform/messages';
import {
  fields,
  heading,
  quiet,
  strong,
  table,
  title,
  titleAndFooter,
  type Block,
  type Content,
  type Field,
} from '../documents/typesetting/content';
import { decisions, files, history, seal } from './evidence';
import { invoicesAndPayments } from './finance';
import { deliveries, evaluation } from './fulfilment';
import { statusName, timeFormatter, type FormatTime } from './labels';
import { linePrices } from './line-prices';
import { linkedRequests } from './linked';
import { order } from './order';
import { orderChanges, wasChanged } from './order-changes';
import type { DossierRecord } from './record';
import { reviews } from './reviews';
import { renewalTerms } from './renewal';
import { invitations, offers } from './sourcing';

function summary(t: Translator, request: RequestDetail): Block[] {
  const { stage, supplier, orderState } = request;
  const agreed = wasChanged(request) ? t('dossier.summary.changedOrder') : t('dossier.summary.selectedOffer');
  const overview: Field[] = [
    [t('dossier.summary.status'), strong(statusName(t, request.status))],
    [
      t('dossier.summary.stage'),
      [t(`stage.${stage}`), strong(orderState === 'ended' && t('timelineTitle.order_ended'))],
    ],
    [supplier ? agreed : t('dossier.estimate'), strong(t.money(request.total))],
    [t('dossier.supplier'), supplier?.name],
  ];
  return [title(request.title), fields(overview, { boxed: true })];
}

const renewal = (t: Translator, { renewsOn, noticeDays }: RequestDetail) =>
  renewsOn && [t.day(renewsOn), noticeDays ? t('dossier.request.notice', { count: noticeDays }) : undefined];

function requestDetails(t: Translator, request: RequestDetail, formatTime: FormatTime): Block[] {
  const money = (amount: string) => t.money({ amount, currency: request.currency });
  const laterBudget = request.laterBudgetYear && t('dossier.request.laterBudget', { year: request.laterBudgetYear });
  const wasSubmitted = request.timeline[0]?.kind === 'submitted';
  return [
    heading(t('dossier.request.title')),
    fields([
      [t('dossier.request.requestedBy'), [request.requester.name, request.department]],
      [t(wasSubmitted ? 'dossier.request.submitted' : 'dossier.request.started'), formatTime(request.createdAt)],
      [t('dossier.request.costCentre'), [request.costCentre, laterBudget]],
      [t('dossier.request.neededBy'), t.day(request.neededBy)],
      [t('dossier.request.category'), request.category?.name],
      [t('dossier.request.suggestedSupplier'), request.suggestedSupplier?.name],
      [t('dossier.request.renewsOn'), renewal(t, request)],
    ]),
    fields([[t('dossier.request.justification'), request.justification]], { across: 1 }),
    table(
      request.lines,
      [
        { title: t('pdf.column.number'), width: 6, cell: (_, index) => String(index + 1) },
        { title: t('pdf.column.description'), width: 41, cell: (line) => [line.description, quiet(line.link)] },
        { title: t('pdf.column.quantity'), width: 11, align: 'right', cell: (line) => t.number(line.quantity) },
        { title: t('pdf.column.unit'), width: 10, cell: (line) => line.unit },
        { title: t('dossier.request.unitPrice'), width: 16, align: 'right', cell: (line) => money(line.estUnitPrice) },
        { title: t('dossier.estimate'), width: 17, align: 'right', cell: (line) => money(line.total) },
      ],
      { label: t('dossier.request.total'), amount: money(request.estimatedTotal) },
    ),
  ];
}

export function dossierDocument(record: DossierRecord): Content {
  const { request, company, madeAt } = record;
  const t = translatorFor(record);
  const formatTime = timeFormatter(t, company.timeZone);
  const sections: ((t: Translator, request: RequestDetail, formatTime: FormatTime) => Block[])[] = [
    summary,
    requestDetails,
    linkedRequests,
    invitations,
    () => offers(t, request, company.currency),
    linePrices,
    reviews,
    decisions,
    order,
    orderChanges,
    deliveries,
    invoicesAndPayments,
    evaluation,
    renewalTerms,
    files,
    history,
  ];
  return {
    ...titleAndFooter(t, t('dossier.name'), request.number),
    company,
    madeAt,
    blocks: [...sections.flatMap((section) => section(t, request, formatTime)), ...seal(t, record, formatTime)],
  };
}
