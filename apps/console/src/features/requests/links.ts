import { daysOfMonths, type Period, type RequestFilter, type SpendGrouping } from '@countersign/core';
import { linkTo } from '../../ui/link-to';

export const requestsLink = (filter: RequestFilter) => linkTo('/requests', filter);

/** A request opens in the app, which is where people act on it. */
export const requestUrl = ({ id }: { id: string }) => `/app/requests/${id}`;

/** The purchases behind one bar of a chart. */
export function groupLink(by: SpendGrouping, key: string, { from, to }: Period, more: RequestFilter = {}): string {
  const linkWith = (filter: RequestFilter) => requestsLink({ dated: 'approved', from, to, ...more, ...filter });
  switch (by) {
    case 'costCentre':
      return linkWith({ costCentre: key });
    case 'department':
      return linkWith(key ? { department: key } : { noDepartment: true });
    case 'category':
      return linkWith(key ? { categoryId: key } : { noCategory: true });
    case 'supplier':
      return linkWith({ supplierId: key });
    case 'month': {
      const month = daysOfMonths(key);
      return linkWith({ from: month.from > from ? month.from : from, to: month.to < to ? month.to : to });
    }
  }
}
