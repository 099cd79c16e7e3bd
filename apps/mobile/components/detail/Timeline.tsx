import {
  addDays,
  dayIn,
  DECISION_OUTCOMES,
  isStopped,
  STAGES,
  WORKING_STAGES,
  type RequestDetail,
  type TimelineEntry,
  type TimelineKind,
} from '@countersign/core';
import { t } from 'i18next';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { showActor } from '@/components/people/person-labels';
import { useAppNavigation } from '@/components/routes';
import { LinkButton } from '@/components/ui/Button';
import { Icon, IconTile } from '@/components/ui/Icon';
import { RenderGradually } from '@/components/ui/RenderGradually';
import { SpaceBetween } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { TonedIcon } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { dotted, showMoment } from '@/i18n/format';
import { AddComment } from './AddComment';
import { showEntryDetails, showEntryText, showEntryTitle } from './timeline-labels';
import { useWaitingFor } from './WaitingFor';

/** Any other entry gets a tick. */
const ENTRY_ICONS: Partial<Record<TimelineKind, TonedIcon>> = {
  order_not_sent: { icon: 'close', tone: 'red' },
  order_unconfirmed: { icon: 'help', tone: 'amber' },
  invitation_not_sent: { icon: 'close', tone: 'red' },
  invitation_unconfirmed: { icon: 'help', tone: 'amber' },
  rejected: { icon: 'close', tone: 'red' },
  returned: { icon: 'undo-variant', tone: 'amber' },
  category_corrected: { icon: 'label-outline', tone: 'grey' },
  cancelled: { icon: 'cancel', tone: 'grey' },
  invitation_revoked: { icon: 'cancel', tone: 'grey' },
  quote_declined: { icon: 'close', tone: 'grey' },
  supplier_proposed: { icon: 'store-outline', tone: 'blue' },
  proposal_declined: { icon: 'close', tone: 'grey' },
  proposal_withdrawn: { icon: 'undo-variant', tone: 'grey' },
  offer_declined: { icon: 'close', tone: 'grey' },
  split: { icon: 'call-split', tone: 'blue' },
  split_off: { icon: 'call-split', tone: 'blue' },
  reordered: { icon: 'repeat', tone: 'blue' },
  reorder_started: { icon: 'repeat', tone: 'blue' },
  supplier_objected: { icon: 'exclamation', tone: 'red' },
  order_changed: { icon: 'pencil-outline', tone: 'violet' },
  change_proposed: { icon: 'pencil-outline', tone: 'amber' },
  change_withdrawn: { icon: 'undo-variant', tone: 'grey' },
  change_rejected: { icon: 'close', tone: 'red' },
  order_ended: { icon: 'cancel', tone: 'grey' },
  goods_returned: { icon: 'undo-variant', tone: 'amber' },
  return_voided: { icon: 'cancel', tone: 'grey' },
  delivery_voided: { icon: 'cancel', tone: 'grey' },
  invoice_voided: { icon: 'cancel', tone: 'grey' },
  coding_corrected: { icon: 'label-outline', tone: 'grey' },
  invoice_held: { icon: 'pause-circle-outline', tone: 'amber' },
  sent_to_bank: { icon: 'bank-outline', tone: 'blue' },
  transfer_cancelled: { icon: 'cancel', tone: 'grey' },
  transfer_failed: { icon: 'close', tone: 'red' },
  transfer_returned: { icon: 'undo-variant', tone: 'amber' },
  payment_voided: { icon: 'cancel', tone: 'grey' },
  release_declined: { icon: 'close', tone: 'red' },
  release_withdrawn: { icon: 'undo-variant', tone: 'grey' },
  loss_declined: { icon: 'close', tone: 'red' },
  loss_withdrawn: { icon: 'undo-variant', tone: 'grey' },
  renewed: { icon: 'repeat', tone: 'blue' },
  renewal_fell_through: { icon: 'exclamation', tone: 'amber' },
  let_end: { icon: 'timer-sand-complete', tone: 'grey' },
  let_end_undone: { icon: 'undo-variant', tone: 'grey' },
  file_attached: { icon: 'paperclip', tone: 'grey' },
  file_deleted: { icon: 'trash-can-outline', tone: 'grey' },
};

/** These change what is bought or who agreed to it, so a shortened timeline keeps them. */
const ALWAYS_SHOWN: TimelineKind[] = [
  'reviewed',
  'split',
  'split_off',
  'reordered',
  'order_changed',
  'order_ended',
  'goods_returned',
  'return_voided',
];

/** Past this many entries, the timeline starts with those that ended a stage, recent comments and the latest. */
const SHORT_TIMELINE = 12;

/** A comment is recent for this long, and for as long as the request stays in its stage. */
const RECENT_DAYS = 14;

function highlightsOf({ timeline, stage: currentStage }: RequestDetail, timeZone: string): TimelineEntry[] {
  const recentFrom = addDays(dayIn(timeZone, Date.now()), -RECENT_DAYS);
  const events = timeline.filter(({ kind }) => kind !== 'commented');
  const milestones = events.filter(
    ({ kind, stage }, index) =>
      kind in DECISION_OUTCOMES || ALWAYS_SHOWN.includes(kind) || stage !== events[index + 1]?.stage,
  );
  const isRecent = ({ at, stage }: TimelineEntry) => at >= recentFrom || stage === currentStage;
  return timeline.filter((entry) => (entry.kind === 'commented' ? isRecent(entry) : milestones.includes(entry)));
}

interface TimelineProps {
  request: RequestDetail;
  /** As many as a phone shows before it is scrolled. */
  visibleRows: number;
}

export function Timeline({ request, visibleRows }: TimelineProps) {
  const waiting = useWaitingFor(request);
  const [showAll, setShowAll] = useState(false);
  const { timeline } = request;
  const { timeZone } = useUser().company;
  const entries = showAll || timeline.length <= SHORT_TIMELINE ? timeline : highlightsOf(request, timeZone);
  const [now, ...later] = isStopped(request) ? [] : WORKING_STAGES.slice(STAGES.indexOf(request.stage));

  return (
    <Section title={t('timeline.title')} aside={!request.readOnly && <AddComment request={request} />}>
      {entries.length < timeline.length && (
        <View className="-my-2 items-start px-1">
          <LinkButton
            icon="unfold-more-horizontal"
            label={t('timeline.showAll', { count: timeline.length })}
            onPress={() => setShowAll(true)}
          />
        </View>
      )}
      <View role="list" aria-label={t('timeline.title')}>
        <RenderGradually atOnce={visibleRows}>
          {entries.map((entry, index) => {
            const Entry = entry.kind === 'commented' ? CommentEntry : EventEntry;
            return <Entry key={index} request={request} entry={entry} last={!now && index === entries.length - 1} />;
          })}
          {now && (
            <TimelineRow dot={<Dot outer="bg-soft" inner="bg-ink" />} lineColour={later.length > 0 && 'bg-line'}>
              <SpaceBetween>
                <Text strong colour="ink">
                  {t(`stage.${now}`)}
                </Text>
                <Note variant="caption">{t('timeline.now')}</Note>
              </SpaceBetween>
              {waiting && <Note>{waiting.sentence}</Note>}
            </TimelineRow>
          )}
          {later.map((stage, index) => (
            <TimelineRow
              key={stage}
              dot={<Dot outer="bg-field" inner="bg-outline opacity-40" />}
              lineColour={index < later.length - 1 && 'bg-line'}
            >
              <Text colour="muted">{t(`stage.${stage}`)}</Text>
            </TimelineRow>
          ))}
        </RenderGradually>
      </View>
    </Section>
  );
}

interface EntryProps {
  request: RequestDetail;
  entry: TimelineEntry;
  last: boolean;
}

function CommentEntry({ entry: { actor, at, comment }, last }: EntryProps) {
  return (
    <TimelineRow dot={<IconTile icon="comment-text-outline" tone="ink" size={24} />} lineColour={!last && 'bg-end'}>
      <SpaceBetween>
        <Text strong>{t('notification.commented', { name: actor.name })}</Text>
        <Note variant="caption">{showMoment(at)}</Note>
      </SpaceBetween>
      <View className="mt-1 max-w-full self-start rounded-banner rounded-tl-sm bg-field px-3 py-2">
        <Text selectable variant="small">
          {comment}
        </Text>
      </View>
    </TimelineRow>
  );
}

function EventEntry({ request, entry, last }: EntryProps) {
  const { kind, actor, at, comment } = entry;
  const name = showActor(actor.name, entry.onBehalfOf);
  const tonedIcon = ENTRY_ICONS[kind];
  const details = showEntryDetails(entry, request);
  const text = showEntryText(entry, request);
  const tick = (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-end">
      <Icon name="check" size={14} colour="white" />
    </View>
  );
  return (
    <TimelineRow dot={tonedIcon ? <IconTile {...tonedIcon} size={24} /> : tick} lineColour={!last && 'bg-end'}>
      <SpaceBetween>
        <Text strong>{showEntryTitle(entry, request)}</Text>
        <Note variant="caption">{showMoment(at)}</Note>
      </SpaceBetween>
      <Note selectable>
        {comment ? t('notification.body.quotedWithAuthor', { name, comment }) : dotted(name, details)}
      </Note>
      {comment && details ? <Note>{details}</Note> : null}
      {text ? <Note selectable>{text}</Note> : null}
      {entry.requests && <RequestLinks requests={entry.requests} linked={request.linked} />}
    </TimelineRow>
  );
}

/** The other requests that an entry names. Those that this person may see are links. */
function RequestLinks({ requests, linked }: Required<Pick<TimelineEntry, 'requests'>> & Pick<RequestDetail, 'linked'>) {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {requests.map(({ id, number }) =>
        linked.some((other) => other.id === id) ? (
          <LinkButton
            key={id}
            underlined
            label={t('warnings.open', { number })}
            onPress={() => navigation.push('RequestDetail', { id })}
          />
        ) : (
          <Note key={id}>{number}</Note>
        ),
      )}
    </View>
  );
}

function Dot({ outer, inner }: { outer: string; inner: string }) {
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full ${outer}`}>
      <View className={`h-3 w-3 rounded-full ${inner}`} />
    </View>
  );
}

/** `lineColour` is the colour of the line down to the next stop. */
function TimelineRow({ dot, lineColour, children }: PropsWithChildren<{ dot: ReactNode; lineColour: string | false }>) {
  return (
    <View role="listitem" className="flex-row gap-3 px-1">
      <View className="items-center">
        {dot}
        {lineColour && <View className={`w-0.5 flex-1 ${lineColour}`} />}
      </View>
      <View className={`flex-1 pt-px ${lineColour ? 'pb-3' : ''}`}>{children}</View>
    </View>
  );
}
