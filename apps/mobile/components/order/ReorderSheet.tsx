import { linesToReorder } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { FormSheet } from '@/components/form/FormSheet';
import { useAttempt } from '@/components/form/validated-form';
import { useAppNavigation } from '@/components/routes';
import { Panel } from '@/components/ui/Card';
import { useApi } from '@/context/services';
import { useRequestWrite } from '@/queries/requests';
import { GoodsList } from './GoodsList';
import type { OrderProps } from './order-labels';

/** Starts the linked request for what an ended order left missing, and opens it. */
export function ReorderSheet({ request, order, onClose }: OrderProps & { onClose: () => void }) {
  const navigation = useAppNavigation();
  const send = useRequestWrite<undefined>(request, useApi().requests.reorder);
  const offer = request.offers.find(({ status }) => status === 'selected');
  const submission = useAttempt(async () => {
    const id = (await send(undefined)).order?.reorderId;
    onClose();
    if (id && navigation.isFocused()) navigation.push('RequestDetail', { id });
  });

  return (
    <FormSheet
      title={t('action.reorder.question')}
      text={t('action.reorder.effect', { name: request.requester.name })}
      titleIcon={{ icon: ACTIONS.reorder.icon, tone: 'blue' }}
      onClose={onClose}
      submit={{ label: t('action.reorder.confirm'), availability: availabilityOf(order, 'reorder'), submission }}
    >
      <Panel>
        <View className="py-3">
          <GoodsList title={request.title} lines={linesToReorder(request.lines, offer?.lines)} />
        </View>
      </Panel>
    </FormSheet>
  );
}
