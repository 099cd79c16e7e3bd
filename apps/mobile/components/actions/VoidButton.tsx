import {
  checkVoidReason,
  isClosed,
  type ActionName,
  type DeliveryView,
  type InvoiceView,
  type PaymentView,
  type ReturnView,
} from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import type { ShownRequest } from '@/context/shown-request';
import { dotted } from '@/i18n/format';
import { availabilityOf } from './action-availability';
import { actionHas, ACTIONS } from './action-table';
import { ConfirmWithCommentSheet } from './ConfirmWithCommentSheet';

interface VoidButtonProps {
  request: ShownRequest;
  action: Extract<ActionName, `void_${string}`>;
  entry: DeliveryView | ReturnView | InvoiceView | PaymentView;
  summary: { title: string; note: string; value?: string };
}

function dayOf(entry: VoidButtonProps['entry']) {
  if ('issuedOn' in entry) return entry.issuedOn;
  if ('paidOn' in entry) return entry.paidOn;
  return 'returnedOn' in entry ? entry.returnedOn : entry.deliveredOn;
}

/** For a wrong delivery, return, invoice or payment, which is voided and entered again, never edited. */
export function VoidButton({ request, action, entry, summary }: VoidButtonProps) {
  const online = useOnline();
  const { requests, goodsIn } = useApi();
  const { closedThrough } = useUser().company;
  const [open, setOpen] = useState(false);
  const label = t(`action.${action}.label`);
  return (
    <>
      {entry.actions.length > 0 && (
        <LinkButton
          colour="red"
          label={t('common.void')}
          spokenLabel={`${label} ${dotted(summary.title, summary.value)}`}
          disabled={!online}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <ConfirmWithCommentSheet
          request={request}
          title={t(`action.${action}.question`)}
          text={t(`action.${action}.effect`)}
          titleIcon={{ tone: 'red', icon: ACTIONS[action].icon }}
          summary={summary}
          check={({ comment }) => checkVoidReason(comment)}
          write={(target, input) =>
            actionHas(action, 'goodsEntries')
              ? goodsIn.voidEntry(target, ACTIONS[action].goodsEntries, entry.id, input)
              : requests[ACTIONS[action].call](target, entry.id, input)
          }
          submit={{ label, look: 'destructive', availability: availabilityOf<ActionName>(entry, action) }}
          onClose={() => setOpen(false)}
        >
          {isClosed(dayOf(entry), closedThrough) && <Note className="px-1">{t('ledger.lateVoid')}</Note>}
        </ConfirmWithCommentSheet>
      )}
    </>
  );
}
