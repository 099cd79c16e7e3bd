import { checkMayEnterBankAccounts, type Named, type SupplierAccountView } from '@countersign/core';
import { Box, Divider, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { Loaded, RowsSkeleton } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { AccountDrawer } from './AccountDrawer';
import { AccountBadge, AccountNumber, AccountSteps, AccountWarnings } from './account-parts';
import { DecisionButtons, RefuseAccountDrawer } from './decisions';
import { supplierAccountsQuery, useAccountSummary } from './queries';

function RemoveButton({ account }: { account: SupplierAccountView }) {
  const { name } = account.supplier;
  const removing = useAction(
    () => api.bankAccounts.remove(account).then(() => toast(t('bankAccounts.remove.done', { name }))),
    () =>
      confirm({
        title: t('bankAccounts.remove.question', { name }),
        body: t('bankAccounts.remove.effect'),
        confirmLabel: t('bankAccounts.remove.label'),
        destructive: true,
      }),
  );
  return (
    <SmallButton variant="subtle" loading={removing.busy} onClick={removing.run}>
      {t('bankAccounts.remove.label')}
    </SmallButton>
  );
}

function Account({
  account,
  onRefuse,
}: {
  account: SupplierAccountView;
  onRefuse?: (account: SupplierAccountView) => void;
}) {
  const { canConfirm, waitsFor, status } = account;
  return (
    <Stack gap={8}>
      <Group gap={12}>
        <Box flex="1 1 280px">
          <AccountNumber account={account} large={Boolean(onRefuse)} />
          <AccountSteps account={account} />
        </Box>
        <AccountBadge status={status} />
        {canConfirm && onRefuse && <DecisionButtons account={account} onRefuse={onRefuse} />}
      </Group>
      <AccountWarnings account={account} />
      {!canConfirm && waitsFor.length > 0 && (
        <Text fz={13}>{t('bankAccounts.waitsFor', { names: waitsFor.map(({ name }) => name) })}</Text>
      )}
    </Stack>
  );
}

/** Renders nothing in a company that has never entered an account. */
export function SupplierAccountCard({ supplier }: { supplier: Named }) {
  const mayEnter = !checkMayEnterBankAccounts(useMe());
  const inUse = useAccountSummary()?.inUse === true;
  const query = useQuery({ ...supplierAccountsQuery(supplier.id), enabled: inUse });
  const [entering, setEntering] = useState(false);
  const [refusing, setRefusing] = useState<SupplierAccountView>();
  if (!inUse) return null;

  const current = query.data?.account;
  const buttons = mayEnter && query.data && (
    <Group gap={8}>
      {current && <RemoveButton account={current} />}
      <SmallButton onClick={() => setEntering(true)}>
        {t(current ? 'bankAccounts.change' : 'bankAccounts.enter')}
      </SmallButton>
    </Group>
  );
  return (
    <>
      <Card title={t('bankAccounts.form.title')} aside={buttons}>
        <Loaded query={query} skeleton={<RowsSkeleton rows={1} />}>
          {({ account, earlier }) => (
            <Stack gap={12}>
              {account ? (
                <Account account={account} onRefuse={setRefusing} />
              ) : (
                <Text c="dimmed">{t('bankAccounts.none')}</Text>
              )}
              {earlier.length > 0 && <Divider label={t('bankAccounts.earlier')} labelPosition="left" />}
              {earlier.map((each) => (
                <Account key={each.id} account={each} />
              ))}
            </Stack>
          )}
        </Loaded>
      </Card>
      {entering && <AccountDrawer supplier={supplier} current={current ?? null} onClose={() => setEntering(false)} />}
      {refusing && <RefuseAccountDrawer account={refusing} onClose={() => setRefusing(undefined)} />}
    </>
  );
}
