import { itemOf, type ApprovalsResult, type WaitingApproval } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divided } from '@/components/ui/Card';
import { Chevron, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Note } from '@/components/ui/Text';
import { dotted, showAmount } from '@/i18n/format';

interface ApprovalResultSheetProps {
  approvals: WaitingApproval[];
  result: ApprovalsResult;
  onOpen: (id: string) => void;
  onClose: () => void;
}

/** Says which requests of a batch are not approved yet, and why. */
export function ApprovalResultSheet({ approvals, result, onOpen, onClose }: ApprovalResultSheetProps) {
  const { refused } = result;
  const signed = result.approved.filter(({ awaitsSecondSignature }) => awaitsSecondSignature);
  const approved = result.approved.length - signed.length;

  function row({ requestId, detail }: { requestId: string; detail?: string }) {
    const { title, number, total } = itemOf(approvals, requestId);
    function open() {
      onClose();
      onOpen(requestId);
    }
    return (
      <Row key={requestId} title={title} note={dotted(number, showAmount(total))} trailing={<Chevron />} onPress={open}>
        {detail && (
          <Note strong colour="amber">
            {detail}
          </Note>
        )}
      </Row>
    );
  }

  return (
    <Sheet
      title={
        approved === 0 && signed.length > 0
          ? t('approvals.signedOnly', { count: signed.length })
          : t('approvals.approved', { count: approved })
      }
      titleIcon={refused.length > 0 ? { icon: 'alert-outline', tone: 'amber' } : { icon: 'check-all', tone: 'green' }}
      footer={<Button look="quiet" label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      {refused.length > 0 && (
        <View>
          <Banner urgent tone="amber" icon="alert-outline" lead={t('approvals.refused', { count: refused.length })} />
          <Divided>{refused.map(row)}</Divided>
        </View>
      )}
      {signed.length > 0 && (
        <View>
          <Banner tone="violet" icon="draw-pen" lead={t('approvals.signed', { count: signed.length })} />
          <Divided>{signed.map(row)}</Divided>
        </View>
      )}
    </Sheet>
  );
}
