import { renewalDates, whoAnswersRenewal, type RenewalLink, type RenewalView } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { SubmissionBanner } from '@/components/form/SubmissionBanner';
import { useAttempt } from '@/components/form/validated-form';
import { useAppNavigation } from '@/components/routes';
import { Button, ButtonRow, LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { TonedIcon } from '@/components/ui/status-icons';
import { Note } from '@/components/ui/Text';
import { useToday } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { showMessage } from '@/i18n';
import { asSentence, showDay } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import { GiveNoticeBanner, LetEndSheet } from './LetEndSheet';
import { useStartRenewal, type RenewalProps } from './start-renewal';

const ICONS: Record<RenewalView['status'], TonedIcon> = {
  awaiting_approval: { icon: 'repeat', tone: 'blue' },
  upcoming: { icon: 'repeat', tone: 'blue' },
  due: { icon: 'repeat', tone: 'amber' },
  renewed: { icon: 'check-circle-outline', tone: 'green' },
  ending: { icon: 'timer-sand-complete', tone: 'grey' },
};

/** Names the request for the term before or after. It is a link for those who may see that request. */
export function OtherTerm({ label, to: { id, visible } }: { label: string; to: RenewalLink }) {
  const navigation = useAppNavigation();
  if (!visible) return <Note>{label}</Note>;
  return (
    <View className="-my-2.5 items-start">
      <LinkButton underlined label={label} onPress={() => navigation.push('RequestDetail', { id })} />
    </View>
  );
}

function Answers({ onLetEnd, ...props }: RenewalProps & { onLetEnd: () => void }) {
  const online = useOnline();
  const { hasDraft, start } = useStartRenewal(props);
  const { enabled, reason } = availabilityOf(props.renewal, 'renew');
  const isDue = props.renewal.status === 'due';
  return (
    <>
      <ButtonRow>
        <Button small={!isDue} look="outline" label={t('renewals.letEnd')} disabled={!online} onPress={onLetEnd} />
        <Button
          small={!isDue}
          look={isDue ? 'primary' : 'outline'}
          label={t(hasDraft ? 'renewals.continue' : 'renewals.renew')}
          disabled={!enabled}
          onPress={start}
        />
      </ButtonRow>
      {reason && <Note>{asSentence(reason)}</Note>}
    </>
  );
}

function UndoLetEnd({ request }: Pick<RenewalProps, 'request'>) {
  const online = useOnline();
  const { requests } = useApi();
  // No form is open, so it acts on the request as it is shown now.
  const send = useRequestWrite(request, (target) => requests.undoLetEnd({ ...target, version: request.version }));
  const undo = useAttempt(() => send(undefined));
  return (
    <>
      <SubmissionBanner submission={undo} />
      <Button
        small
        look="outline"
        icon="undo-variant"
        label={t('renewals.undo')}
        spokenLabel={t('renewals.undoSpoken')}
        disabled={!online}
        busy={undo.busy}
        onPress={undo.run}
      />
    </>
  );
}

export function RenewalCard({ request, renewal }: RenewalProps) {
  const today = useToday();
  const { stacked } = useLayout();
  const [ending, setEnding] = useState(false);
  const { status, renewedAs } = renewal;
  const isAnswered = status === 'renewed' || status === 'ending';
  return (
    <Card className="px-3.5 pb-3 pt-0.5">
      <View role="group" aria-label={t(`renewals.title.${status}`)} className="gap-2.5">
        <View className="-mb-2.5">
          <Row
            leading={!stacked && <IconTile {...ICONS[status]} />}
            title={t(`renewals.title.${status}`)}
            note={
              isAnswered
                ? t('renewals.termUntil', { day: showDay(renewal.renewsOn) })
                : asSentence(showMessage(renewalDates(renewal, today)))
            }
          />
        </View>
        {(status === 'due' || status === 'upcoming') && (
          <Note>{asSentence(showMessage(whoAnswersRenewal(renewal)))}</Note>
        )}
        {status === 'ending' && <GiveNoticeBanner request={request} renewal={renewal} />}
        {renewedAs && <OtherTerm label={t('renewals.renewedAs', { number: renewedAs.number })} to={renewedAs} />}
        {availabilityOf(renewal, 'let_end').enabled && (
          <Answers request={request} renewal={renewal} onLetEnd={() => setEnding(true)} />
        )}
        {availabilityOf(renewal, 'undo_let_end').enabled && <UndoLetEnd request={request} />}
      </View>
      {ending && <LetEndSheet request={request} renewal={renewal} onClose={() => setEnding(false)} />}
    </Card>
  );
}
