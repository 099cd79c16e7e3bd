import { SIGNINGS, type ExcessView, type RequestAction } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { actionLabel } from '@/components/actions/action-display';
import { ACTIONS, type UiAction } from '@/components/actions/action-table';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { EXCESS_ICONS } from '@/components/ui/status-icons';
import { useOnline } from '@/context/online';
import { asSentence } from '@/i18n/format';
import { showExcess, showPayable, showUninvoiced } from './finance-labels';
import type { FinanceProps } from './InvoicesAndPayments';

interface PaymentHoldsProps extends FinanceProps {
  onStart: (name: UiAction) => void;
}

/** What keeps this purchase from being settled, why, and what ends it. */
export function PaymentHolds(props: PaymentHoldsProps) {
  const uninvoiced = showUninvoiced(props);
  return (
    <>
      {props.finance.excesses.map((excess) => (
        <Excess key={excess.kind} {...props} excess={excess} />
      ))}
      {uninvoiced && (
        <Banner tone="blue" icon="receipt-text-outline" lead={asSentence(uninvoiced)}>
          {t('finance.uninvoicedText')}
        </Banner>
      )}
    </>
  );
}

function Excess({ request, finance, excess, onStart }: PaymentHoldsProps & { excess: ExcessView }) {
  const online = useOnline();
  const { kind, reason, waitsForApprover } = excess;
  const next = kind === 'overrun' || waitsForApprover ? t('finance.withApprovers') : t(`finance.excess.${kind}.next`);
  const payNow = showPayable(finance);
  // What waits for this person is in the action bar. These actions are optional.
  const optional: RequestAction[] = waitsForApprover ? ['withdraw_ask'] : ['ask_approver', SIGNINGS[kind].action];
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
