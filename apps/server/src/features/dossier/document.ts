import { formatAmount, formatDay, formatNumber, type RequestDetail } from '@countersign/core';
import { t } from '../../platform/messages';
import { facts, heading, strong, table, title, type Block, type Content } from '../documents/typesetting/content';
import { decisions, files, history, seal } from './evidence';
import { finance } from './finance';
import { deliveries, evaluation } from './fulfilment';
import { clockIn, statusName, type Clock } from './labels';
import type { DossierRecord } from './record';
import { invitations, offers, order } from './sourcing';

function summary(request: RequestDetail): Block[] {
  const selected = request.offers.find(({ id }) => id === request.selectedOfferId);
  const standing = {
    Status: strong(statusName(request.status)),
    Stage: t(`stage.${request.stage}`),
    [selected ? 'Selected offer' : 'Estimate']: strong(formatAmount(request.total)),
    Supplier: selected?.supplier.name,
  };
  return [title(request.title), facts(standing, { boxed: true })];
}

function need(request: RequestDetail, clock: Clock): Block[] {
  const money = (amount: string) => formatAmount({ amount, currency: request.currency });
  return [
    heading('Request'),
    facts({
      'Requested by': [request.requester.name, request.department],
      Submitted: clock(request.createdAt),
      'Cost centre': request.costCentre,
      'Needed by': formatDay(request.neededBy),
    }),
    facts({ Justification: request.justification }, { across: 1 }),
    table(
      request.lines,
      [
        { title: 'No.', width: 6, cell: (_, index) => String(index + 1) },
        { title: 'Description', width: 41, cell: (line) => line.description },
        { title: 'Quantity', width: 11, align: 'right', cell: (line) => formatNumber(line.quantity) },
        { title: 'Unit', width: 10, cell: (line) => line.unit },
        { title: 'Est. unit price', width: 16, align: 'right', cell: (line) => money(line.estUnitPrice) },
        { title: 'Estimate', width: 17, align: 'right', cell: (line) => money(line.total) },
      ],
      { label: 'Estimated total', amount: money(request.estimatedTotal) },
    ),
  ];
}

export function dossierDocument(record: DossierRecord): Content {
  const { request, company, madeAt } = record;
  const clock = clockIn(company.timeZone);
  const sections = [
    summary,
    need,
    invitations,
    () => offers(request, company.currency),
    decisions,
    order,
    deliveries,
    finance,
    evaluation,
    files,
    history,
  ];
  return {
    name: 'Dossier',
    number: request.number,
    company,
    madeAt,
    blocks: [...sections.flatMap((section) => section(request, clock)), ...seal(record, clock)],
  };
}
