import {
  formatIban,
  totalsPerCurrency,
  type BankFile,
  type BankFileStatus,
  type BankTransfer,
  type ProposedTransfer,
  type TransferStatus,
} from '@countersign/core';
import { Group, Stack, Text } from '@mantine/core';
import * as icons from '@mdi/js';
import { Banner } from '../../ui/Banner';
import { Badge } from '../../ui/badges';
import { firstFew, formatAmounts } from '../../ui/format-lists';
import { t } from '../../ui/messages';

const STATUS_STYLES = {
  open: { tone: 'blue', icon: icons.mdiBankOutline },
  sent: { tone: 'blue', icon: icons.mdiBankOutline },
  confirmed: { tone: 'green', icon: icons.mdiCheck },
  paid: { tone: 'green', icon: icons.mdiCheck },
  cancelled: { tone: 'grey', icon: icons.mdiCancel },
  failed: { tone: 'red', icon: icons.mdiCloseCircleOutline },
  returned: { tone: 'amber', icon: icons.mdiUndoVariant },
} as const;

export const BankBadge = ({ status }: { status: BankFileStatus | TransferStatus }) => (
  <Badge label={t(`bankPage.status.${status}`)} {...STATUS_STYLES[status]} />
);

export const formatTotals = (transfers: readonly ProposedTransfer[]) => formatAmounts(totalsPerCurrency(transfers));

export const invoiceNumbers = ({ invoices }: ProposedTransfer) =>
  t('common.commaList', { items: firstFew([...new Set(invoices.map(({ number }) => number))]) });

export function discountNote({ invoices, currency }: ProposedTransfer): string | undefined {
  const taken = invoices.flatMap(({ discount: amount }) => (Number(amount) > 0 ? { amount, currency } : []));
  const [discount] = totalsPerCurrency(taken);
  return discount && t('bankPage.afterDiscount', { discount });
}

export function PayeeAccount({ transfer: { iban, bic, holder, supplier } }: { transfer: ProposedTransfer }) {
  return (
    <Text size="xs" c="dimmed">
      {holder !== supplier.name && <div>{holder}</div>}
      {formatIban(iban)} {bic}
    </Text>
  );
}

/** All that deserves a second look before the bank pays. */
export function TransferNotes({ transfer }: { transfer: ProposedTransfer & Partial<BankTransfer> }) {
  const { newAccount, byHand, refundsDue, accountChanged, onHold } = transfer;
  const warnings = [
    ...(accountChanged ? [t('bankPage.accountChanged')] : []),
    ...(onHold ? [t('bankPage.nowOnHold')] : []),
    ...refundsDue.map(({ amount, request }) => t('bankPage.owesRefund', { amount, number: request.number })),
  ];
  return (
    <>
      {(newAccount || byHand) && (
        <Group gap={4} mt={4}>
          {newAccount && <Badge tone="amber" icon={icons.mdiAlertDecagramOutline} label={t('bankPage.newAccount')} />}
          {byHand && <Badge tone="violet" icon={icons.mdiKeyboardOutline} label={t('bankPage.byHand')} />}
        </Group>
      )}
      {byHand && (
        <Text size="xs" c="dimmed" mt={2}>
          {t(`bankFile.byHand.${byHand}`)}
        </Text>
      )}
      {warnings.map((warning) => (
        <Text key={warning} size="xs" fw={600} c="var(--cs-amber-text)" mt={2}>
          {warning}
        </Text>
      ))}
    </>
  );
}

/** Requests that were left out for the same reason share a line. */
export function LeftOutBanner({ refused }: Pick<BankFile, 'refused'>) {
  if (refused.length === 0) return null;
  const heading = t('bankPage.leftOut', { count: refused.length });
  const numbersFor = (reason: string) =>
    firstFew(refused.flatMap(({ detail, requestNumber }) => (detail === reason && requestNumber) || []));
  return (
    <Banner tone="amber">
      <Stack gap={4} mah={160} role="group" aria-label={heading} tabIndex={0} style={{ overflowY: 'auto' }}>
        <b>{heading}</b>
        {[...new Set(refused.map(({ detail }) => detail))].map((reason) => (
          <div key={reason}>{t('bankPage.leftOutBecause', { numbers: numbersFor(reason), reason })}</div>
        ))}
      </Stack>
    </Banner>
  );
}
