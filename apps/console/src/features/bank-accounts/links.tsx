import { Button } from '@mantine/core';
import { mdiBankOutline } from '@mdi/js';
import { Link } from 'react-router';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { t } from '../../ui/messages';
import { useAccountSummary } from './queries';

/** Renders nothing in a company that has never entered an account. */
export function BankAccountsLink() {
  if (!useAccountSummary()?.inUse) return null;
  return (
    <Button component={Link} to="/bank-accounts" variant="outline" leftSection={<Icon path={mdiBankOutline} />}>
      {t('bankAccounts.title')}
    </Button>
  );
}

/** Renders nothing while no account waits. */
export function WaitingAccounts() {
  const { waiting = 0, mine = 0, stuck = 0 } = useAccountSummary() ?? {};
  const counts = [
    { kind: 'stuck', count: stuck, tone: 'red', query: 'status=waiting' },
    { kind: 'mine', count: mine, tone: 'amber', query: 'mine=true' },
    { kind: 'others', count: waiting - mine - stuck, tone: 'ink', query: 'status=waiting' },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ kind, count, tone, query }) => (
      <Banner
        key={kind}
        tone={tone}
        action={
          <Button size="xs" h={32} variant="outline" flex="none" component={Link} to={`/bank-accounts?${query}`}>
            {t('bankAccounts.see')}
          </Button>
        }
      >
        {t(`bankAccounts.waiting.${kind}`, { count })}
      </Banner>
    ));
}
