import {
  BANK_ACCOUNT_ROLES,
  BankAccountQuery,
  checkMayEnterBankAccounts,
  CURRENT_ACCOUNT_STATUSES,
  isRoutineAccount,
  mayRead,
  type SupplierAccountView,
} from '@countersign/core';
import { Anchor, Button, Checkbox, Stack, Text } from '@mantine/core';
import { mdiBankOutline, mdiCheck, mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { NothingMatches } from '../../company/list-parts';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { ActionBar } from '../../ui/ActionBar';
import { Card } from '../../ui/Card';
import { ExportButton } from '../../ui/ExportButton';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { confirm } from '../../ui/confirm';
import { FilterBar, FilterChip, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { toast, toastFailure } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { usePagedList } from '../../ui/usePagedList';
import { AccountBadge, AccountNumber, AccountSteps } from './account-parts';
import { DecisionButtons, RefuseAccountDrawer } from './decisions';

type AccountColumn = Column<SupplierAccountView>;

function tickColumn(routine: string[], ticked: string[], onChange: (ids: string[]) => void): AccountColumn {
  const all = ticked.length === routine.length;
  return {
    header: t('bankAccounts.confirm.tickAll'),
    width: 1,
    heading: (
      <Checkbox
        aria-label={t('bankAccounts.confirm.tickAll')}
        checked={all}
        indeterminate={ticked.length > 0 && !all}
        onChange={() => onChange(all ? [] : routine)}
      />
    ),
    cell: ({ id, supplier: { name } }) =>
      routine.includes(id) && (
        <Checkbox
          aria-label={t('bankAccounts.confirm.tick', { name })}
          checked={ticked.includes(id)}
          onChange={({ target }) => onChange(target.checked ? [...ticked, id] : ticked.filter((each) => each !== id))}
        />
      ),
  };
}

const accountColumns = (opensSuppliers: boolean): AccountColumn[] => [
  {
    header: t('common.supplier'),
    cell: ({ supplier: { id, name } }) =>
      opensSuppliers ? (
        <Anchor component={Link} to={`/suppliers/${id}`} fw={600}>
          {name}
        </Anchor>
      ) : (
        <b>{name}</b>
      ),
  },
  { header: t('bankAccounts.form.title'), width: 300, cell: (account) => <AccountNumber account={account} /> },
  {
    header: t('common.status'),
    cell: (account) => (
      <Stack gap={2} py={8} align="start" maw={380}>
        <AccountBadge status={account.status} />
        <AccountSteps account={account} />
        {account.warnings.length > 0 && (
          <Text size="xs" c="var(--cs-amber-text)">
            {account.warnings.join(' ')}
          </Text>
        )}
        {account.stuck && (
          <Text size="xs" c="var(--cs-red-text)">
            {account.stuck}
          </Text>
        )}
      </Stack>
    ),
  },
];

function ConfirmTicked({ ids }: { ids: string[] }) {
  const count = ids.length;
  const confirming = useAction(
    async () => {
      const { confirmed, refused } = await api.bankAccounts.confirmMany(ids);
      if (confirmed.length > 0) toast(t('bankAccounts.confirm.done', { count: confirmed.length }));
      if (refused[0])
        toastFailure({
          message: t('bankAccounts.confirm.leftOut', { count: refused.length, reason: refused[0].detail }),
        });
    },
    () =>
      confirm({
        title: t('bankAccounts.confirm.questionForMany', { count }),
        body: t('bankAccounts.confirm.checkMany'),
        confirmLabel: t('bankAccounts.confirm.label'),
      }),
  );
  return (
    <ActionBar status={t('bankAccounts.confirm.oneByOne')}>
      <Button loading={confirming.busy} leftSection={<Icon path={mdiCheck} />} onClick={confirming.run}>
        {t('bankAccounts.confirm.many', { count })}
      </Button>
    </ActionBar>
  );
}

/** A final approver gets only the accounts that they may confirm. */
export function BankAccountsPage() {
  const me = useMe();
  const seesAll = mayRead(me, BANK_ACCOUNT_ROLES);
  const list = usePagedList({
    name: 'bank-accounts',
    schema: BankAccountQuery,
    defaults: { total: 'true', limit: '100' },
    fetch: api.bankAccounts.list,
  });
  const { q, status, mine } = list.params;
  const [chosen, setChosen] = useState<string[]>([]);
  const [refusing, setRefusing] = useState<SupplierAccountView>();
  const shown = list.query.data?.items ?? [];
  const routine = shown.filter(isRoutineAccount).map(({ id }) => id);
  // Only what is on the page can be confirmed.
  const ticked = routine.filter((id) => chosen.includes(id));
  const decisions: AccountColumn = {
    header: t('bankAccounts.confirm.label'),
    heading: null,
    width: 1,
    cell: (account) => account.canConfirm && <DecisionButtons account={account} onRefuse={setRefusing} />,
  };
  const empty = seesAll && !status && !mine ? 'empty' : 'nothingWaits';

  return (
    <>
      <PageHeader
        title={t('bankAccounts.title')}
        subtitle={t('bankAccounts.subtitle')}
        back={seesAll ? { to: '/suppliers', label: t('supplierPage.allSuppliers') } : undefined}
      >
        {seesAll && <ExportButton name="bank-accounts" filters={{ q }} label={t('bankAccounts.exportConfirmed')} />}
        {!checkMayEnterBankAccounts(me) && (
          <Button
            component={Link}
            to="/bank-accounts/import"
            variant="outline"
            leftSection={<Icon path={mdiTrayArrowUp} />}
          >
            {t('companyList.import')}
          </Button>
        )}
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder={t('bankAccounts.searchHint')} value={q} onChange={(text) => list.set({ q: text })} />
        {seesAll && (
          <>
            <FilterChip
              label={t('bankAccounts.mine')}
              on={mine === true}
              onChange={(on) => list.set({ mine: on || undefined, status: undefined })}
            />
            {CURRENT_ACCOUNT_STATUSES.map((each) => (
              <FilterChip
                key={each}
                label={t(`bankAccount.status.${each}`)}
                on={status === each}
                onChange={(on) => list.set({ status: on ? each : undefined, mine: undefined })}
              />
            ))}
          </>
        )}
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('bankAccounts.title')}
          list={list}
          columns={[
            ...(routine.length > 0 ? [tickColumn(routine, ticked, setChosen)] : []),
            ...accountColumns(seesAll),
            ...(shown.some(({ canConfirm }) => canConfirm) ? [decisions] : []),
          ]}
          rowKey={({ id }) => id}
          isSelected={({ id }) => ticked.includes(id)}
          empty={
            q || status === 'confirmed' ? (
              <NothingMatches />
            ) : (
              <EmptyState icon={mdiBankOutline} title={t(`bankAccounts.${empty}.title`)}>
                {t(`bankAccounts.${empty}.hint`)}
              </EmptyState>
            )
          }
        />
      </Card>
      {ticked.length > 0 && <ConfirmTicked ids={ticked} />}
      {refusing && <RefuseAccountDrawer account={refusing} onClose={() => setRefusing(undefined)} />}
    </>
  );
}
