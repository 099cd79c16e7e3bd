import { workingRoles, type Me, type User } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { OptionList, OptionRow } from '@/components/form/PickerField';
import { showCover } from '@/components/people/person-labels';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { EmptyState, LoadFailed, NoMatches } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/Loaded';
import { Column } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { useUser } from '@/context/account';
import { dotted } from '@/i18n/format';
import { usePossibleDeputies } from '@/queries/delegations';
import { usePeople } from '@/queries/people';

const BEST_FITS_SHOWN = 5;

const sharedRoles = (me: Me, deputy: User) => workingRoles(me).filter((role) => deputy.roles.includes(role));

export const showCoverFor = (me: Me, deputy: User) => showCover(deputy, sharedRoles(me, deputy), me.isReviewer);

const optionOf = (me: Me, user: User) => ({
  id: user.id,
  title: user.name,
  note: dotted(user.department, showCover(user, sharedRoles(me, user), false)),
});

/** Those who cover the most come first, and among them the person's own department. */
function byFit(me: Me, users: readonly User[]): User[] {
  const fit = (user: User) => 2 * sharedRoles(me, user).length + Number(user.department === me.department);
  return [...users].sort((a, b) => fit(b) - fit(a) || a.name.localeCompare(b.name));
}

interface DeputyListProps {
  value: string;
  onPick: (deputy: User) => void;
}

export function DeputyList(props: DeputyListProps) {
  return useUser().isReviewer ? <AllColleagues {...props} /> : <RoleHolders {...props} />;
}

/** Anyone can stand in for a reviewer, so the server searches. Those who also share roles come first. */
function AllColleagues({ value, onPick }: DeputyListProps) {
  const me = useUser();
  const [q, setQ] = useState('');
  const people = usePeople({ q, active: true });
  const { data: roleHolders = [] } = usePossibleDeputies();
  const best = q ? [] : byFit(me, roleHolders).slice(0, BEST_FITS_SHOWN);
  const row = (user: User) => (
    <OptionRow key={user.id} option={optionOf(me, user)} value={value} onPick={() => onPick(user)} />
  );
  return (
    <>
      <Column className="pb-2">
        <SearchPill hint={t('company.search')} value={q} onSearch={setQ} />
      </Column>
      <PagedList query={people} header={best.map(row)} skeleton={<RowsSkeleton />} empty={<NoMatches />}>
        {(user) => [me, ...best].every(({ id }) => id !== user.id) && row(user)}
      </PagedList>
    </>
  );
}

function RoleHolders({ value, onPick }: DeputyListProps) {
  const me = useUser();
  const { data, error } = usePossibleDeputies();
  if (!data?.length) {
    const unloaded = error ? <LoadFailed failure={error} /> : <RowsSkeleton />;
    return (
      <ScrollView tabIndex={0}>
        <Column>
          {data ? (
            <EmptyState icon="account-multiple-outline" title={t('away.nobody')} text={t('away.nobodyText')} />
          ) : (
            unloaded
          )}
        </Column>
      </ScrollView>
    );
  }
  return (
    <OptionList
      value={value}
      onPick={(picked) => data.filter(({ id }) => id === picked).forEach(onPick)}
      options={byFit(me, data).map((user) => optionOf(me, user))}
      searchHint={t('away.search')}
    />
  );
}
