import { addressLines, type Supplier, type User } from '@countersign/core';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { showLimit } from '@/components/people/person-labels';
import { ReviewPolicy } from '@/components/reviews/ReviewPolicy';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { showPaymentDays, showSupplierScore } from '@/components/suppliers/supplier-labels';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, Badges, StatusBadge } from '@/components/ui/Badge';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { BandHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Column, Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { dotted, labelled } from '@/i18n/format';
import { usePeople } from '@/queries/people';
import { useSuppliers } from '@/queries/suppliers';

const LISTS = ['people', 'suppliers'] as const;

/** What administrators manage in the console, for everyone to look up. */
export function CompanyScreen() {
  const { t } = useTranslation();
  const { company } = useUser();
  const [list, setList] = useState<(typeof LISTS)[number]>('people');
  const [q, setQ] = useState('');
  const shared = {
    skeleton: <RowsSkeleton />,
    header: (
      <>
        <Note className="px-1 pb-3">{t('company.readOnly')}</Note>
        <ReviewPolicy />
      </>
    ),
    empty: q ? (
      <NoMatches onClear={() => setQ('')} />
    ) : (
      <EmptyState icon="store-outline" title={t('company.noSuppliers')} text={t('offer.noSupplierText')} />
    ),
  };
  const people = usePeople({ q });
  const suppliers = useSuppliers({ q });

  return (
    <Screen onAccent>
      <BandHeader
        withBack
        title={company.name}
        search={<SearchPill hint={t('company.search')} value={q} onSearch={setQ} />}
      />
      <Column className="pb-2 pt-1">
        <Segmented
          label={t('company.show')}
          options={LISTS}
          nameOf={(name) => t(`company.lists.${name}`)}
          value={list}
          onChange={setList}
        />
      </Column>
      <LastUpdatedBanner query={list === 'people' ? people : suppliers} />
      {list === 'people' && (
        <PagedList query={people} {...shared}>
          {(person) => <PersonCard person={person} />}
        </PagedList>
      )}
      {list === 'suppliers' && (
        <PagedList query={suppliers} {...shared}>
          {(supplier) => <SupplierCard supplier={supplier} />}
        </PagedList>
      )}
    </Screen>
  );
}

function DirectoryCard({ name, note, children }: PropsWithChildren<{ name: string; note: string }>) {
  const { stacked } = useLayout();
  return (
    <Card className="mb-3 px-3.5 py-0.5">
      <Row leading={!stacked && <Avatar pale name={name} />} title={name} note={note}>
        {children}
      </Row>
    </Card>
  );
}

function PersonCard({ person }: { person: User }) {
  const { t } = useTranslation();
  const limit = person.roles.includes('final_approver') && labelled(t('profile.limit'), showLimit(person));
  return (
    <DirectoryCard name={person.name} note={dotted(person.department, limit)}>
      <Note selectable>{person.email}</Note>
      <Badges className="pt-1.5">
        {!person.active && <StatusBadge status="inactive" />}
        {person.roles.map((role) => (
          <Badge key={role} tone="ink" label={t(`role.${role}`)} />
        ))}
      </Badges>
    </DirectoryCard>
  );
}

function SupplierCard({ supplier }: { supplier: Supplier }) {
  const address = addressLines(supplier.address).join(', ');
  return (
    <DirectoryCard name={supplier.name} note={dotted(supplier.category, supplier.taxNumber)}>
      {address !== '' && <Note selectable>{address}</Note>}
      {supplier.paymentDays !== null && <Note>{showPaymentDays(supplier.paymentDays)}</Note>}
      <Note>{showSupplierScore(supplier)}</Note>
      {!supplier.active && (
        <Badges className="pt-1.5">
          <StatusBadge status="inactive" />
        </Badges>
      )}
    </DirectoryCard>
  );
}
