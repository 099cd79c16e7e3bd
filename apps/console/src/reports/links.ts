import { daysOfMonths, type Period, type RequestFilter, type SpendGrouping } from '@countersign/core';

export function linkTo(path: string, query: Record<string, string | number | boolean | undefined>): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return `${path}?${new URLSearchParams(given).toString()}`;
}

export const requestsLink = (filter: RequestFilter) => linkTo('/requests', filter);

/** A request opens in the app, which is where people act on it. */
export const requestAddress = ({ id }: { id: string }) => `/app/requests/${id}`;

/** The purchases behind one bar of a chart. */
export function groupLink(by: SpendGrouping, key: string, { from, to }: Period, more: RequestFilter = {}): string {
  const narrowed = (filter: RequestFilter) => requestsLink({ dated: 'approved', from, to, ...more, ...filter });
  switch (by) {
    case 'costCentre':
      return narrowed({ costCentre: key });
    case 'department':
      return narrowed(key ? { department: key } : { noDepartment: true });
    case 'supplier':
      return narrowed({ supplierId: key });
    case 'month': {
      const month = daysOfMonths(key);
      return narrowed({ from: month.from > from ? month.from : from, to: month.to < to ? month.to : to });
    }
  }
}
