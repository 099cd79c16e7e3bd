import { actorLabel, type ListedRenewal } from '@countersign/core';
import { msg } from '../../platform/messages';
import type { Column } from '../documents/send-table';

export const RENEWAL_COLUMNS: Column<ListedRenewal>[] = [
  { header: msg('reportExport.column.number'), width: 16, value: ({ number }) => number },
  { header: msg('reportExport.column.title'), width: 40, value: ({ title }) => title },
  { header: msg('reportExport.column.supplier'), value: ({ supplier }) => supplier.name },
  { header: msg('reportExport.column.costCentre'), width: 14, value: ({ costCentre }) => costCentre },
  { header: msg('reportExport.column.noticeDue'), type: 'date', value: ({ noticeDueOn }) => noticeDueOn },
  { header: msg('reportExport.column.renews'), type: 'date', value: ({ renewsOn }) => renewsOn },
  {
    header: msg('reportExport.column.whoDecides'),
    width: 32,
    value: ({ people }, t) => people.map((person) => t(actorLabel(person))).join(', '),
  },
  { header: msg('reportExport.column.total'), type: 'number', value: ({ total }) => total.amount },
  { header: msg('reportExport.column.currency'), width: 10, value: ({ total }) => total.currency },
  { header: msg('reportExport.column.status'), width: 12, value: ({ status }) => status },
  { header: msg('reportExport.column.renewedAs'), width: 16, value: ({ renewedAs }) => renewedAs?.number },
];
