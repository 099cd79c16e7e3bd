import type { BankAccount, Named } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toastFailure } from '../../ui/toast';
import { AccountDrawer } from './AccountDrawer';
import { supplierAccountsQuery } from './queries';

interface Props {
  supplier: Named;
  stated: BankAccount;
  onClose: () => void;
}

/** Opens once it is known which account the invoice's would replace. */
export function InvoiceAccountDrawer({ supplier, stated, onClose }: Props) {
  const { data, error } = useQuery({ ...supplierAccountsQuery(supplier.id), gcTime: 0 });
  const failure = data ? null : error;
  useEffect(() => {
    if (!failure) return;
    toastFailure(failure);
    onClose();
  }, [failure, onClose]);
  return data && <AccountDrawer supplier={supplier} current={data.account} stated={stated} onClose={onClose} />;
}
