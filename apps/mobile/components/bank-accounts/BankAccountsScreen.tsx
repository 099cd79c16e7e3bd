import { hasStatus } from '@countersign/client';
import { dayIn, isRoutineAccount, type SupplierAccountView } from '@countersign/core';
import { msg } from '@countersign/messages';
import { t } from 'i18next';
import { useState } from 'react';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, RefreshButton } from '@/components/ui/Header';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Loaded } from '@/components/ui/Loaded';
import { ActionBar, Body, Screen } from '@/components/ui/Screen';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { showMessage } from '@/i18n';
import { useAccountsToConfirm } from '@/queries/bank-accounts';
import { ConfirmAccountsSheet, RefuseAccountSheet, type Mishap } from './account-sheets';
import { AccountDetails } from './AccountDetails';

/** A sheet keeps the accounts that it was opened with, so that nothing changes under the person's eyes. */
type Decision = { confirm: SupplierAccountView[] } | { refuse: SupplierAccountView };

function AccountCard({ account, onDecide }: { account: SupplierAccountView; onDecide: (decision: Decision) => void }) {
  const online = useOnline();
  const { timeZone } = useUser().company;
  const { name } = account.supplier;
  const entered = {
    names: account.enteredBy.map((each) => each.name),
    day: dayIn(timeZone, Date.parse(account.enteredAt)),
  };
  return (
    <Card className="gap-3 p-4">
      <AccountDetails account={account} />
      <Note>{showMessage(msg('bankAccount.enteredBy', entered))}</Note>
      <ButtonRow>
        <Button
          look="danger"
          label={t('bankAccounts.refuse')}
          spokenLabel={t('bankAccounts.refuseNamed', { name })}
          disabled={!online}
          onPress={() => onDecide({ refuse: account })}
        />
        <Button
          look="tint"
          label={t('bankAccounts.confirm')}
          spokenLabel={t('bankAccounts.confirmNamed', { name })}
          disabled={!online}
          onPress={() => onDecide({ confirm: [account] })}
        />
      </ButtonRow>
    </Card>
  );
}

export function BankAccountsScreen() {
  const online = useOnline();
  const query = useAccountsToConfirm();
  const [decision, setDecision] = useState<Decision>();
  const [mishap, setMishap] = useState<Mishap>();
  const page = hasStatus(query.error, 403) ? { items: [], total: 0 } : query.data;
  const routine = page?.items.filter(isRoutineAccount) ?? [];
  const sheet = { onClose: () => setDecision(undefined), onMishap: setMishap };

  function decide(next: Decision) {
    setMishap(undefined);
    setDecision(next);
  }

  return (
    <Screen>
      <Header title={t('bankAccounts.title')} control={<RefreshButton />} />
      <LastUpdatedBanner query={query} />
      <Body>
        {mishap && (
          <Banner urgent tone="amber" icon="account-edit-outline" lead={mishap.lead}>
            {mishap.text}
          </Banner>
        )}
        <Loaded query={{ data: page, error: query.error }} skeleton={<RowsSkeleton />}>
          {({ items, total = 0 }) =>
            items.length === 0 ? (
              <EmptyState icon="bank-outline" title={t('bankAccounts.emptyTitle')} text={t('bankAccounts.emptyText')} />
            ) : (
              <>
                <Text colour="muted">{t('bankAccounts.purpose')}</Text>
                {items.map((account) => (
                  <AccountCard key={account.id} account={account} onDecide={decide} />
                ))}
                {total > items.length && (
                  <Note className="text-center">{t('bankAccounts.more', { count: total - items.length })}</Note>
                )}
              </>
            )
          }
        </Loaded>
      </Body>
      {routine.length > 1 && (
        <ActionBar>
          <Button
            label={t('bankAccounts.confirmFirst', { count: routine.length })}
            disabled={!online}
            onPress={() => decide({ confirm: routine })}
          />
        </ActionBar>
      )}
      {decision && 'confirm' in decision && <ConfirmAccountsSheet {...sheet} accounts={decision.confirm} />}
      {decision && 'refuse' in decision && <RefuseAccountSheet {...sheet} account={decision.refuse} />}
    </Screen>
  );
}
