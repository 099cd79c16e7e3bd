import { CHECK_HOLD_AFTER_DAYS, checkHoldReason, holdCheckDay, type CommentInput } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ConfirmWithCommentSheet } from '@/components/actions/ConfirmWithCommentSheet';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Choices';
import { ON_HOLD_ICON, STATUS_ICONS } from '@/components/ui/status-icons';
import { useToday, useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { asSentence, dotted, showAmount, showDay } from '@/i18n/format';
import type { RequestWrite } from '@/queries/requests';
import { disputesOf } from './finance-labels';
import type { FinanceProps } from './InvoicesAndPayments';

/** Without an invoice, it is about all payments to the supplier. */
export interface HoldChange {
  verb: 'hold' | 'keep' | 'release';
  invoiceId?: string;
}

/** What is on hold and why. Finance can release it here, or keep it once its check is due. */
export function Disputes({ onChange, ...financeProps }: FinanceProps & { onChange: (change: HoldChange) => void }) {
  const today = useToday();
  const online = useOnline();
  const isFinance = useUser().roles.includes('finance');
  return disputesOf(financeProps).map(({ title, invoiceId, ...dispute }) => {
    const checkOn = holdCheckDay(dispute);
    const link = (verb: HoldChange['verb']) => ({
      label: t(`dispute.${verb}.label`),
      spokenLabel: dotted(t(`dispute.${verb}.label`), title),
      disabled: !online,
      onPress: () => onChange({ verb, invoiceId }),
    });
    return (
      <View key={invoiceId ?? title}>
        <Banner {...ON_HOLD_ICON} lead={asSentence(title)}>
          {checkOn <= today
            ? t('dispute.checkDue', { reason: dispute.reason })
            : t('dispute.checkOn', { reason: dispute.reason, day: showDay(checkOn) })}
        </Banner>
        {isFinance && (
          <View className="-mb-2 flex-row flex-wrap gap-x-4 px-1">
            <LinkButton icon="check" {...link('release')} />
            {checkOn <= today && <LinkButton icon={ON_HOLD_ICON.icon} {...link('keep')} />}
          </View>
        )}
      </View>
    );
  });
}

export function HoldSheet({
  request,
  finance,
  verb,
  invoiceId,
  onClose,
}: FinanceProps & HoldChange & { onClose: () => void }) {
  const { requests, suppliers } = useApi();
  const [forSupplier, setForSupplier] = useState(!invoiceId);
  const { supplier } = request;
  if (!supplier) return null;

  const releases = verb === 'release';
  const invoice = forSupplier ? undefined : finance.invoices.find(({ id }) => id === invoiceId);
  const write: RequestWrite<CommentInput> = async (target, input) => {
    if (invoice) return requests[releases ? 'releaseInvoice' : 'holdInvoice'](target, invoice.id, input);
    await suppliers[releases ? 'release' : 'hold'](supplier.id, input);
    return requests.get(request.id);
  };
  const summary = invoice
    ? {
        title: invoice.invoiceNumber,
        note: supplier.name,
        value: showAmount({ amount: invoice.outstanding, currency: finance.currency }),
      }
    : { title: supplier.name, note: t('dispute.allInvoices') };
  return (
    <ConfirmWithCommentSheet
      request={request}
      title={t(`dispute.${verb}.${invoice ? 'invoiceQuestion' : 'supplierQuestion'}`)}
      text={releases ? t('dispute.release.effect') : t('dispute.hold.effect', { count: CHECK_HOLD_AFTER_DAYS })}
      titleIcon={releases ? STATUS_ICONS.approved : ON_HOLD_ICON}
      summary={summary}
      check={releases ? undefined : checkHoldReason}
      footnote={invoice ? undefined : t('dispute.inAuditLog')}
      write={write}
      submit={{
        label: t(`dispute.${verb}.confirm`),
        availability: invoice && availabilityOf(invoice, releases ? 'release_invoice' : 'hold_invoice'),
      }}
      onClose={onClose}
    >
      {verb === 'hold' && (forSupplier || !finance.supplierDispute) && (
        <Checkbox
          label={t('dispute.wholeSupplier', { supplier: supplier.name })}
          on={forSupplier}
          onPress={() => setForSupplier(!forSupplier)}
        />
      )}
    </ConfirmWithCommentSheet>
  );
}
