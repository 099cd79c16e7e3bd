import { daysBetween, hasUnsentRevision, type OrderView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { LinkButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SpaceBetween } from '@/components/ui/Row';
import type { TonedIcon } from '@/components/ui/status-icons';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { dotted, showShortDay } from '@/i18n/format';

function answerTo(order: OrderView): (TonedIcon & { title: string; text?: string }) | undefined {
  const { confirmedDeliveryOn, supplierProblem, deliverBy, sentRevision } = order;
  const outdated = hasUnsentRevision(order);
  // An answer holds only for the revision that the supplier was sent.
  const revision = outdated && t('timeline.revision', { revision: sentRevision });
  if (supplierProblem) {
    const text = t('common.quoted', { text: supplierProblem });
    return { tone: 'red', icon: 'alert-circle-outline', title: dotted(t('order.problem'), revision), text };
  }
  if (confirmedDeliveryOn) {
    const title = dotted(t('order.confirmedFor', { day: showShortDay(confirmedDeliveryOn) }), revision);
    const count = daysBetween(deliverBy, confirmedDeliveryOn);
    return count > 0
      ? { tone: 'amber', icon: 'clock-alert-outline', title, text: t('order.laterThanOrdered', { count }) }
      : { tone: 'green', icon: 'check-circle-outline', title };
  }
  const awaited = order.placedOn && order.confirmationAskedOn && !outdated;
  return awaited ? { tone: 'grey', icon: 'clock-outline', title: t('order.notConfirmed') } : undefined;
}

/** The supplier's answer. An order that was only marked has asked for none, and shows nothing. */
export function Confirmation({ order, onNote }: { order: OrderView; onNote?: () => void }) {
  const online = useOnline();
  const answer = answerTo(order);
  if (!answer) return null;

  const { tone, icon, title, text } = answer;
  return (
    <SpaceBetween className="border-t border-line">
      <View className="max-w-full flex-row gap-2 py-2.5">
        <Icon name={icon} size={18} colour={tone} />
        <View className="shrink">
          <Text strong variant="small" colour={tone}>
            {title}
          </Text>
          {text && (
            <Text selectable variant="small">
              {text}
            </Text>
          )}
        </View>
      </View>
      {onNote && availabilityOf(order, 'confirm_order').enabled && (
        <LinkButton label={t('action.confirm_order.label')} disabled={!online} onPress={onNote} />
      )}
    </SpaceBetween>
  );
}
