import {
  checkVoidReason,
  type ActionName,
  type DeliveryView,
  type InvoiceView,
  type PaymentView,
  type RequestDetail,
} from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { permitFor } from '@/components/requests/permits';
import { LinkButton } from '@/components/ui/Button';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { dotted } from '@/i18n/format';
import { ACTION_ICONS } from './action-looks';
import { CommentSheet } from './CommentSheet';

const CALLS = { void_delivery: 'voidDelivery', void_invoice: 'voidInvoice', void_payment: 'voidPayment' } as const;

interface VoidButtonProps {
  request: RequestDetail;
  action: keyof typeof CALLS;
  entry: DeliveryView | InvoiceView | PaymentView;
  summary: { title: string; note: string; value?: string };
}

/** For a wrong delivery, invoice or payment, which is voided and entered again, never edited. */
export function VoidButton({ request, action, entry, summary }: VoidButtonProps) {
  const online = useOnline();
  const { requests } = useApi();
  const [open, setOpen] = useState(false);
  const label = t(`action.${action}`);
  return (
    <>
      {entry.actions.length > 0 && (
        <LinkButton
          colour="red"
          label={t('decision.void')}
          spokenLabel={`${label} ${dotted(summary.title, summary.value)}`}
          disabled={!online}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <CommentSheet
          request={request}
          title={t(`decision.question.${action}`)}
          text={t('decision.voidEffect')}
          mark={{ tone: 'red', icon: ACTION_ICONS[action] }}
          summary={summary}
          check={({ comment }) => checkVoidReason(comment)}
          write={(target, input) => requests[CALLS[action]](target, entry.id, input)}
          submit={{ label, look: 'destructive', permit: permitFor<ActionName>(entry, action) }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
