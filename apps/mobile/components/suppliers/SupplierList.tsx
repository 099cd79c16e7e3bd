import type { Supplier } from '@countersign/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { LinkButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/Loaded';
import { Column } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { useSuppliers } from '@/queries/suppliers';

interface SupplierListProps {
  /** For a list from which a missing supplier can be proposed. */
  onPropose?: (searched: string) => void;
  children: (supplier: Supplier) => ReactNode;
}

/** The active suppliers under a search box, for a tall sheet. */
export function SupplierList({ onPropose, children }: SupplierListProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const suppliers = useSuppliers({ q, active: true });
  return (
    <>
      <Column className="pb-2">
        <SearchPill hint={t('offer.supplierName')} value={q} onSearch={setQ} />
        {onPropose && (
          <View className="-mb-2 items-start px-1 pt-1">
            <LinkButton icon="plus-circle-outline" label={t('newSupplier.propose')} onPress={() => onPropose(q)} />
          </View>
        )}
      </Column>
      <PagedList
        query={suppliers}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon="magnify"
            title={t('offer.noSupplier')}
            text={t(onPropose ? 'newSupplier.notListed' : 'offer.noSupplierText')}
          />
        }
      >
        {children}
      </PagedList>
    </>
  );
}
