import { isNegative, money, type FinanceView, type InvoiceView, type RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { VoidButton } from '@/components/actions/VoidButton';
import { FilesOf } from '@/components/files/FileChips';
import { Badge, Badges, StatusBadge } from '@/components/ui/Badge';
import { Card, RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { LabelledValue, Row, SpaceBetween } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { STATUS_ICONS } from '@/components/ui/status-icons';
import { Note } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { dotted, showAmount, showDay, showMoney } from '@/i18n/format';

/** A request that has passed final approval, with its finance record. */
export interface FinanceProps {
  request: RequestDetail;
  finance: FinanceView;
}

const titleWithCount = (title: string, entries: unknown[]) =>
  dotted(title, entries.length > 0 && String(entries.length));

export function Invoices(financeProps: FinanceProps) {
  const { t } = useTranslation();
  const { invoices } = financeProps.finance;
  return (
    <Section title={titleWithCount(t('finance.invoices'), invoices)}>
      {invoices.map((invoice) => (
        <InvoiceCard key={invoice.id} {...financeProps} invoice={invoice} />
      ))}
      {invoices.length === 0 && <Note>{t('finance.noInvoices')}</Note>}
    </Section>
  );
}

const numbersOf = ({ invoices }: FinanceView, ids: (string | null)[]) =>
  invoices
    .filter(({ id }) => ids.includes(id))
    .map(({ invoiceNumber }) => invoiceNumber)
    .join(', ');

function InvoiceCard({ request, finance, invoice }: FinanceProps & { invoice: InvoiceView }) {
  const { t } = useTranslation();
  const { currency } = finance;
  const { invoiceNumber, invoiceAmount, recoverableTax, issuedOn, dueDate, sharedInvoice, sharedTotal, voided } =
    invoice;
  const credited = numbersOf(finance, [invoice.creditsInvoiceId]);
  const kind = isNegative(invoiceAmount) ? 'credit' : 'invoice';
  const value = showAmount({ amount: invoiceAmount, currency });
  return (
    <Card flat={voided} className="px-4 py-2">
      <LabelledValue label={t(`invoice.kinds.${kind}.number`)} value={invoiceNumber} />
      <LabelledValue label={t(`invoice.kinds.${kind}.amount`)} value={value} />
      {recoverableTax && (
        <LabelledValue label={t('common.tax')} value={showAmount({ amount: recoverableTax, currency })} />
      )}
      {sharedTotal && (
        <LabelledValue label={t('invoice.sharedTotal')} value={showAmount({ amount: sharedTotal, currency })} />
      )}
      {kind === 'invoice' && <LabelledValue label={t('invoice.dueDate')} value={showDay(dueDate)} />}
      {credited !== '' && <LabelledValue label={t('invoice.credits')} value={credited} />}
      <LabelledValue label={t(`invoice.kinds.${kind}.date`)} value={showDay(issuedOn)} />
      <FilesOf request={request} itemId={invoice.id} />
      <SpaceBetween>
        <Badges className="py-1.5">
          <InvoiceStatusBadge invoice={invoice} currency={currency} />
          {sharedInvoice && <Badge tone="blue" icon="call-split" label={t('invoice.shared')} />}
        </Badges>
        <VoidButton
          request={request}
          action="void_invoice"
          entry={invoice}
          summary={{ title: invoiceNumber, note: showDay(issuedOn), value }}
        />
      </SpaceBetween>
    </Card>
  );
}

function InvoiceStatusBadge({
  invoice: { voided, invoiceAmount, credited, outstanding },
  currency,
}: {
  invoice: InvoiceView;
  currency: string;
}) {
  const { t } = useTranslation();
  if (voided) return <StatusBadge status="voided" />;
  if (isNegative(invoiceAmount))
    return <Badge tone="violet" icon="cash-refund" label={t('invoice.kinds.credit.name')} />;
  if (credited === invoiceAmount) return <Badge tone="grey" icon="cash-refund" label={t('invoice.credited')} />;
  const open = money(outstanding, currency);
  if (open.minor === 0) return <StatusBadge status="paid" />;
  return <Badge {...STATUS_ICONS.pending} label={t('invoice.open', { amount: showMoney(open) })} />;
}

export function Payments({ request, finance }: FinanceProps) {
  const { t } = useTranslation();
  const { payments, invoices, currency } = finance;
  const { stacked } = useLayout();
  return (
    <Section title={titleWithCount(t('finance.payments'), payments)}>
      {payments.length === 0 ? (
        <Note>{t('finance.noPayments')}</Note>
      ) : (
        <RowsCard>
          {payments.map((payment) => {
            const refund = isNegative(payment.amount);
            const summary = {
              title: showAmount({ amount: payment.amount, currency }),
              note: dotted(
                refund && t('payment.refund'),
                showDay(payment.paidOn),
                payment.reference,
                invoices.length > 1 && numbersOf(finance, payment.invoiceIds),
              ),
            };
            return (
              <Row
                key={payment.id}
                {...summary}
                struck={payment.voided}
                leading={
                  !stacked && (
                    <IconTile icon={refund ? 'cash-refund' : 'bank-outline'} tone={payment.voided ? 'grey' : 'ink'} />
                  )
                }

                control={<VoidButton request={request} action="void_payment" entry={payment} summary={summary} />}
              >
                {payment.voided && (
                  <Badges className="pt-1">
                    <StatusBadge status="voided" />
                  </Badges>
                )}
              </Row>
            );
          })}
        </RowsCard>
      )}
    </Section>
  );
}
