import type { FindingCode, IncomingInvoice } from '@countersign/core';
import { Group, Stack, Text } from '@mantine/core';
import * as icons from '@mdi/js';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Badge } from '../../ui/badges';
import { t } from '../../ui/messages';
import { toneProps, type AnyTone } from '../../ui/tones';

/** Red is likely not to be paid at all, amber differs from the order, and blue needs only a confirmation or typing. */
const STYLES: Record<FindingCode, { tone: AnyTone; icon: string }> = {
  other_bank_account: { tone: 'red', icon: icons.mdiBankRemove },
  duplicate: { tone: 'red', icon: icons.mdiContentCopy },
  other_buyer: { tone: 'red', icon: icons.mdiDomainOff },
  other_supplier: { tone: 'red', icon: icons.mdiStoreAlertOutline },
  cannot_record: { tone: 'red', icon: icons.mdiAlertCircleOutline },
  no_order: { tone: 'amber', icon: icons.mdiLinkOff },
  other_currency: { tone: 'amber', icon: icons.mdiSwapHorizontal },
  above_order: { tone: 'amber', icon: icons.mdiTrendingUp },
  not_received: { tone: 'amber', icon: icons.mdiTruckAlertOutline },
  voided: { tone: 'amber', icon: icons.mdiUndo },
  replaces_invoice: { tone: 'amber', icon: icons.mdiFileReplaceOutline },
  other_sums: { tone: 'amber', icon: icons.mdiCashPlus },
  several_orders: { tone: 'blue', icon: icons.mdiCallSplit },
  advance: { tone: 'blue', icon: icons.mdiCashClock },
  already_paid: { tone: 'blue', icon: icons.mdiCashCheck },
  no_tax_code: { tone: 'blue', icon: icons.mdiPercentOutline },
  incomplete: { tone: 'blue', icon: icons.mdiPencilOutline },
};

const codesOf = ({ findings }: IncomingInvoice) => [...new Set(findings.map(({ code }) => code))];

const NoFindingBadge = ({ source }: IncomingInvoice) =>
  source === 'e_invoice' ? (
    <Badge tone="green" icon={icons.mdiCheck} label={t('incomingPage.ready')} />
  ) : (
    <Badge tone="violet" icon={icons.mdiEyeOutline} label={t('incomingPage.compare')} />
  );

export function FindingBadges({ invoice }: { invoice: IncomingInvoice }) {
  const [first] = invoice.findings;
  return (
    <Stack gap={2} py={4}>
      <Group gap={4}>
        {!first && <NoFindingBadge {...invoice} />}
        {codesOf(invoice).map((code) => (
          <Badge key={code} label={t(`incomingPage.finding.${code}`)} {...STYLES[code]} />
        ))}
        {invoice.values.directDebit && (
          <Badge tone="blue" icon={icons.mdiBankOutline} label={t('invoicesPage.directDebit')} />
        )}
      </Group>
      {first && (
        <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {first.message}
        </Text>
      )}
    </Stack>
  );
}

export function FindingList({ invoice }: { invoice: IncomingInvoice }) {
  const { findings, source } = invoice;
  if (findings.length === 0)
    return (
      <Banner tone="green">{t(source === 'e_invoice' ? 'invoiceReview.agrees' : 'invoiceReview.agreesIfRead')}</Banner>
    );
  return (
    <Stack component="ul" gap={6} m={0} p={0} aria-label={t('invoiceReview.findings')} aria-live="polite">
      {codesOf(invoice).map((code) => (
        <Group
          key={code}
          component="li"
          gap={10}
          wrap="nowrap"
          align="start"
          px={12}
          py={8}
          bdrs="md"
          fz={13}
          {...toneProps(STYLES[code].tone)}
        >
          <Icon path={STYLES[code].icon} size={20} />
          <div style={{ overflowWrap: 'anywhere' }}>
            <b>{t(`incomingPage.finding.${code}`)}</b>
            {findings.map((finding, index) => finding.code === code && <div key={index}>{finding.message}</div>)}
          </div>
        </Group>
      ))}
    </Stack>
  );
}
