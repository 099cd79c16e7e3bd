import type * as core from '@countersign/core';
import type { z } from 'zod';
import type { Transport } from './transport';

type ShownAccount = Pick<core.SupplierAccountView, 'id' | 'iban' | 'supplier'>;

export function bankAccountCalls({ call }: Transport) {
  const pathOf = (supplierId: string) => `/suppliers/${encodeURIComponent(supplierId)}/bank-account`;
  const decide = (verb: string, { id, iban, supplier }: ShownAccount, more = {}) =>
    call<core.SupplierAccountView>('POST', `${pathOf(supplier.id)}/${verb}`, {
      data: { iban, accountId: id, ...more },
    });

  return {
    list: (params: Partial<core.BankAccountQuery> = {}) =>
      call<core.CountedPage<core.SupplierAccountView>>('GET', '/bank-accounts', { params }),
    summary: () => call<core.BankAccountSummary>('GET', '/bank-accounts/summary'),
    ofSupplier: (supplierId: string) => call<core.SupplierAccounts>('GET', pathOf(supplierId)),
    enter: (supplierId: string, data: z.input<typeof core.SupplierAccountInput>) =>
      call<core.SupplierAccountView>('PUT', pathOf(supplierId), { data }),
    confirm: (account: ShownAccount) => decide('confirm', account),
    confirmMany: (accountIds: string[]) =>
      call<core.ConfirmedAccounts>('POST', '/bank-accounts/confirm', { data: { accountIds } }),
    refuse: (account: ShownAccount, reason: { comment: string }) => decide('refuse', account, reason),
    remove: ({ id, supplier }: ShownAccount) =>
      call<undefined>('DELETE', pathOf(supplier.id), { params: { accountId: id } }),
  };
}
