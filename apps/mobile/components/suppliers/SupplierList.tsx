import type { Supplier } from '@countersign/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/Loaded';
import { Column } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { useSuppliers } from '@/queries/suppliers';

/** The active suppliers under a search box, for a tall sheet. */
export function SupplierList({ children }: { children: (supplier: Supplier) => ReactNode }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const suppliers = useSuppliers({ q, active: true });
  return (
    <>
      <Column className="pb-2">
        <SearchPill hint={t('offer.supplierName')} value={q} onSearch={setQ} />
      </Column>
      <PagedList
        query={suppliers}
        skeleton={<RowsSkeleton />}
        empty={<EmptyState icon="magnify" title={t('offer.noSupplier')} text={t('offer.noSupplierText')} />}
      >
        {children}
      </PagedList>
    </>
  );
}
