import { isNegative, money, negate, type FinanceView, type InvoiceView, type RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { VoidButton } from '@/components/actions/VoidButton';
import { FilesOf } from '@/components/files/FileChips';
import { Badge, Badges, StatusBadge } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { LabelledValue, Row, SpaceBetween } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ON_HOLD_ICON, STATUS_ICONS } from '@/components/ui/status-icons';
import { Note } from '@/components/ui/Text';
import { useToday } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { dotted, showAmount, showDay, showMoney, toTyped } from '@/i18n/format';
import { notVoided } from '@/queries/request-selectors';
import { CodingRows } from './CodingRows';
import { showSaving } from './finance-labels';

/** A request that has passed final approval, with its finance record. */
export interface FinanceProps {
  request: RequestDetail;
  finance: FinanceView;
}

const titleWithCount = (title: string, entries: unknown[]) =>
  dotted(title, entries.length > 0 && String(entries.length));

interface InvoicesProps extends FinanceProps {
  onHold: (invoiceId: string) => void;
  onCorrectCoding: (invoiceId: string) => void;
}

export function Invoices(financeProps: InvoicesProps) {
  const { t } = useTranslation();
  // A discount shows on its invoice's card.
  const invoices = financeProps.finance.invoices.filter(({ paymentId }) => !paymentId);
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

function InvoiceCard({ request, finance, invoice, onHold, onCorrectCoding }: InvoicesProps & { invoice: InvoiceView }) {
  const { t } = useTranslation();
  const online = useOnline();
  const saving = showSaving(invoice, finance, useToday());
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
      {invoice.sentToBank && (
        <LabelledValue label={t('invoice.bankPaysOn')} value={showDay(invoice.sentToBank.executeOn)} />
      )}
      <DiscountRows finance={finance} invoice={invoice} />
      <CodingRows invoice={invoice} currency={currency} onCorrect={() => onCorrectCoding(invoice.id)} />
      <FilesOf request={request} itemId={invoice.id} />
      <SpaceBetween>
        <Badges className="py-1.5">
          <InvoiceStatusBadge invoice={invoice} finance={finance} />
          {sharedInvoice && <Badge tone="blue" icon="call-split" label={t('invoice.shared')} />}
          {invoice.directDebit && <Badge tone="blue" icon="bank-outline" label={t('invoice.directDebit')} />}
          {saving && <Badge tone="green" icon="tag-outline" label={saving} />}
        </Badges>
        <View className="ml-auto flex-row gap-x-4">
          {!invoice.dispute && availabilityOf(invoice, 'hold_invoice').enabled && (
            <LinkButton
              label={t('dispute.hold.label')}
              spokenLabel={t('dispute.hold.spokenLabel', { number: invoiceNumber })}
              disabled={!online}
              onPress={() => onHold(invoice.id)}
            />
          )}
          <VoidButton
            request={request}
            action="void_invoice"
            entry={invoice}
            summary={{ title: invoiceNumber, note: showDay(issuedOn), value }}
          />
        </View>
      </SpaceBetween>
    </Card>
  );
}

interface InvoicePartProps {
  invoice: InvoiceView;
  finance: FinanceView;
}

function DiscountRows({ invoice: { id, discountPercent, discountUntil }, finance }: InvoicePartProps) {
  const { t } = useTranslation();
  if (!discountPercent || !discountUntil) return null;
  const taken = notVoided(finance.invoices).find((credit) => credit.paymentId && credit.creditsInvoiceId === id);
  const terms = t('invoice.discountTerms', { percent: toTyped(discountPercent), day: showDay(discountUntil) });
  return (
    <>
      <LabelledValue label={t('invoice.discountOffered')} value={terms} />
      {taken && (
        <LabelledValue
          label={t('invoice.discountTaken')}
          value={showMoney(negate(money(taken.invoiceAmount, finance.currency)))}
        />
      )}
    </>
  );
}

function InvoiceStatusBadge({
  invoice: { voided, invoiceAmount, credited, outstanding, dispute, directDebit, sentToBank },
  finance: { currency, supplierDispute },
}: InvoicePartProps) {
  const { t } = useTranslation();
  if (voided) return <StatusBadge status="voided" />;
  if (isNegative(invoiceAmount))
    return <Badge tone="violet" icon="cash-refund" label={t('invoice.kinds.credit.name')} />;
  if (credited === invoiceAmount) return <Badge tone="grey" icon="cash-refund" label={t('invoice.credited')} />;
  if (sentToBank) return <Badge tone="blue" icon="bank-outline" label={t('invoice.sentToBank')} />;
  const open = money(outstanding, currency);
  if (open.minor === 0) return <StatusBadge status="paid" />;
  const amount = showMoney(open);
  if (dispute ?? supplierDispute) return <Badge {...ON_HOLD_ICON} label={t('invoice.onHold', { amount })} />;
  return <Badge {...STATUS_ICONS.pending} label={t(directDebit ? 'invoice.toCollect' : 'invoice.open', { amount })} />;
}

export function Payments({ request, finance }: FinanceProps) {
  const { t } = useTranslation();
  const { payments, invoices, currency } = finance;
  const { stacked } = useLayout();
  const hasSeveral = invoices.filter(({ paymentId }) => !paymentId).length > 1;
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
                hasSeveral && numbersOf(finance, payment.invoiceIds),
                payment.discount &&
                  t('payment.afterDiscount', { amount: showAmount({ amount: payment.discount, currency }) }),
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
