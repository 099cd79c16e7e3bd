import type { WaitingApproval } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Screen';
import { useOnline } from '@/context/online';
import { ApproveTogetherSheet } from './ApproveTogetherSheet';
import type { TickedApprovals } from './ticked-approvals';

interface ApprovalBarProps {
  approvals: TickedApprovals;
  onOpen: (id: string) => void;
}

/** Stands under a waiting list that has requests to tick. */
export function ApprovalBar({ approvals: { tickable, ticked, toggleAll, clear }, onOpen }: ApprovalBarProps) {
  const online = useOnline();
  // The sheet keeps the requests as they were when it opened, so that nobody approves what they have not seen.
  const [confirming, setConfirming] = useState<WaitingApproval[]>();
  return (
    <>
      {tickable.length > 0 && (
        <View className="border-t border-line">
          <Column className="flex-row items-center gap-4 py-2">
            <View className="flex-1">
              <Checkbox
                label={t('approvals.tickAll', { count: tickable.length })}
                on={ticked.length === tickable.length}
                onPress={toggleAll}
              />
            </View>
            <Button
              label={
                ticked.length > 0 ? t('approvals.approve', { count: ticked.length }) : t('approvals.approveTicked')
              }
              disabled={ticked.length === 0 || !online}
              onPress={() => setConfirming([...ticked].reverse())}
            />
          </Column>
        </View>
      )}
      {confirming && (
        <ApproveTogetherSheet
          approvals={confirming}
          onAnswered={clear}
          onOpen={onOpen}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
