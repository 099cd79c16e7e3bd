import { dayIn, formatIban, type AccountStatus, type BankAccount, type SupplierAccountView } from '@countersign/core';
import { Stack, Text } from '@mantine/core';
import { mdiCancel, mdiClockOutline, mdiCloseCircleOutline, mdiShieldCheckOutline, mdiSwapHorizontal } from '@mdi/js';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { Badge } from '../../ui/badges';
import { t } from '../../ui/messages';
import type { AnyTone } from '../../ui/tones';

const STYLES: Record<AccountStatus, { tone: AnyTone; icon: string }> = {
  waiting: { tone: 'amber', icon: mdiClockOutline },
  confirmed: { tone: 'green', icon: mdiShieldCheckOutline },
  refused: { tone: 'red', icon: mdiCloseCircleOutline },
  replaced: { tone: 'grey', icon: mdiSwapHorizontal },
  removed: { tone: 'grey', icon: mdiCancel },
};

export const AccountBadge = ({ status }: { status: AccountStatus }) => (
  <Badge label={t(`bankAccount.status.${status}`)} {...STYLES[status]} />
);

export function AccountNumber({ account: { iban, bic, holder }, large }: { account: BankAccount; large?: boolean }) {
  return (
    <div style={{ overflowWrap: 'anywhere' }}>
      <Text fw={600} fz={large ? 'lg' : undefined} c="var(--cs-text)" style={{ fontVariantNumeric: 'tabular-nums' }}>
        {formatIban(iban)}
      </Text>
      <Text size={large ? undefined : 'xs'} c="dimmed">
        {t('common.dottedList', { items: bic ? [holder, bic] : [holder] })}
      </Text>
    </div>
  );
}

/** Who entered, confirmed and ended an account, and when. */
export function AccountSteps({ account }: { account: SupplierAccountView }) {
  const { enteredBy, enteredAt, confirmed, ended, status, comment } = account;
  const { timeZone } = useMe().company;
  const dayOf = (at: string) => dayIn(timeZone, Date.parse(at));
  const steps = [t('bankAccount.enteredBy', { names: enteredBy.map(({ name }) => name), day: dayOf(enteredAt) })];
  if (confirmed) steps.push(t('bankAccounts.by.confirmed', { name: confirmed.by.name, day: dayOf(confirmed.at) }));
  if (ended && status !== 'waiting')
    steps.push(t(`bankAccounts.by.${status}`, { name: ended.by.name, day: dayOf(ended.at) }));
  return (
    <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
      {t('common.dottedList', { items: comment ? [...steps, comment] : steps })}
    </Text>
  );
}

export function AccountWarnings({ account: { warnings, stuck } }: { account: SupplierAccountView }) {
  if (warnings.length === 0 && !stuck) return null;
  return (
    <Stack gap={6}>
      {stuck && <Banner tone="red">{stuck}</Banner>}
      {warnings.length > 0 && <Banner tone="amber">{warnings.join(' ')}</Banner>}
    </Stack>
  );
}
