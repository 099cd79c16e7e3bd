import { SIGNINGS, type ExcessView, type RequestAction } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { ACTION_ICONS, actionLabel, type Step } from '@/components/detail/action-looks';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { useOnline } from '@/context/online';
import type { Books } from './Entries';
import { EXCESS_ICONS, showExcess, showPayable, showRest } from './finance-words';

interface HoldsProps extends Books {
  onStart: (step: Step) => void;
}

/** What keeps this purchase from being settled, why, and what ends it. */
export function Holds(props: HoldsProps) {
  const rest = showRest(props);
  return (
    <>
      {props.finance.excesses.map((excess) => (
        <Excess key={excess.kind} {...props} excess={excess} />
      ))}
      {rest && (
        <Banner tone="blue" icon="receipt-text-outline" lead={`${rest}.`}>
          {t('finance.restText')}
        </Banner>
      )}
    </>
  );
}

function Excess({ request, finance, excess, onStart }: HoldsProps & { excess: ExcessView }) {
  const online = useOnline();
  const { kind, reason, waitsForApprover } = excess;
  const next = kind === 'overrun' || waitsForApprover ? t('finance.withApprovers') : t(`finance.excess.${kind}.next`);
  const payNow = showPayable(finance);
  // What waits for this person is in the action bar. These are steps that they may choose to take.
  const optional: RequestAction[] = waitsForApprover ? ['withdraw_ask'] : ['ask_approver', SIGNINGS[kind].action];
  const actions =
    kind === 'overrun' ? [] : request.actions.filter(({ name, enabled }) => enabled && optional.includes(name));
  return (
    <View>
      <Banner tone="amber" icon={EXCESS_ICONS[kind]} lead={`${showExcess(excess, finance)}.`}>
        {[reason, payNow && `${payNow}.`, next].filter(Boolean).join(' ')}
      </Banner>
      {actions.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap gap-x-4 px-1">
          {actions.map(({ name }) => (
            <LinkButton
              key={name}
              icon={ACTION_ICONS[name]}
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
