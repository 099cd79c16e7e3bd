import { matchGaps, SIGNINGS, type ExcessView, type RequestAction } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { actionLabel } from '@/components/actions/action-display';
import { ACTIONS, type UiAction } from '@/components/actions/action-table';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { EXCESS_ICONS } from '@/components/ui/status-icons';
import { useOnline } from '@/context/online';
import { asSentence, showAmount } from '@/i18n/format';
import { askedExcess } from '@/queries/request-selectors';
import { showExcess, showPayable, showUninvoiced } from './finance-labels';
import type { FinanceProps } from './InvoicesAndPayments';

interface PaymentHoldsProps extends FinanceProps {
  onStart: (name: UiAction) => void;
}

/** What keeps this purchase from being settled, why, and what ends it. */
export function PaymentHolds(props: PaymentHoldsProps) {
  const uninvoiced = showUninvoiced(props);
  const change = props.request.order?.change;
  return (
    <>
      {props.finance.excesses.map((excess) => (
        <Excess key={excess.kind} {...props} excess={excess} />
      ))}
      {change && (
        <Banner tone="violet" icon="draw-pen" lead={asSentence(t('orderChange.waits'))}>
          {t('orderChange.waitsInFinance', { amount: showAmount(change) })}
        </Banner>
      )}
      {uninvoiced && (
        <Banner tone="blue" icon="receipt-text-outline" lead={asSentence(uninvoiced)}>
          {t('finance.uninvoicedText')}
        </Banner>
      )}
    </>
  );
}

function showNext({ kind, waitsForApprover }: ExcessView, { request, finance }: FinanceProps): string {
  const { orderState, returns } = request;
  const hasFewerGoods = orderState === 'ended' || returns.some(({ voided, replacement }) => !voided && !replacement);
  if (kind === 'overrun' && hasFewerGoods) return t('finance.excess.overrun.creditOrAccept');
  if (kind === 'overrun' || waitsForApprover) return t('finance.withApprovers');
  const goodsMayCome = orderState !== null && orderState !== 'ended';
  return kind === 'loss' && goodsMayCome && !matchGaps(finance).overInvoiced
    ? t('finance.excess.loss.nextWhileGoodsCome')
    : t(`finance.excess.${kind}.next`);
}

function Excess({ request, finance, excess, onStart }: PaymentHoldsProps & { excess: ExcessView }) {
  const online = useOnline();
  const { kind, reason, waitsForApprover } = excess;
  const next = showNext(excess, { request, finance });
  const payNow = kind !== 'loss' && showPayable(finance);
  // What waits for this person is in the action bar. These actions are optional.
  const ask = waitsForApprover ? 'withdraw_ask' : 'ask_approver';
  const optional: RequestAction[] = waitsForApprover ? [] : [SIGNINGS[kind].action];
  if (askedExcess(request, ask) === excess) optional.push(ask);
  const actions =
    kind === 'overrun' ? [] : request.actions.filter(({ name, enabled }) => enabled && optional.includes(name));
  return (
    <View>
      <Banner tone="amber" icon={EXCESS_ICONS[kind]} lead={asSentence(showExcess(excess, finance))}>
        {[reason, payNow && asSentence(payNow), next].filter(Boolean).join(' ')}
      </Banner>
      {actions.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap gap-x-4 px-1">
          {actions.map(({ name }) => (
            <LinkButton
              key={name}
              icon={ACTIONS[name].icon}
              label={actionLabel(name, request)}
              disabled={!online}
              onPress={() => onStart(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
