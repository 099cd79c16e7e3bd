import { queryOptions } from '@tanstack/react-query';
import { api } from '../../services/api';

export const overviewQuery = queryOptions({ queryKey: ['incoming overview'], queryFn: api.incomingInvoices.overview });

export const invoiceQuery = (id: string) =>
  queryOptions({ queryKey: ['incoming invoice', id], queryFn: () => api.incomingInvoices.get(id) });

/** A document never changes, so it is not loaded again after a save. It is large, so it is not kept for long. */
export const documentQuery = (id: string) =>
  queryOptions({
    queryKey: ['incoming document', id],
    queryFn: () => api.incomingInvoices.document(id),
    staleTime: 'static',
    gcTime: 60_000,
  });
