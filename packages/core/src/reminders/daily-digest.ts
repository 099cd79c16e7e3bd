import { msg } from '@countersign/messages';
import type { CompanyData } from '../model/action-context';
import type { NewNotification } from '../model/notification';
import type { Purchase } from '../model/purchase';
import { WORKING_STAGES } from '../model/stages-and-statuses';
import { capacitiesOf, principalId, type Actor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import type { WaitingSupplier } from '../sourcing/proposal-schemas';
import { caseless } from '../text-matching';
import { canDo } from '../workflow/assignment';
import { deputiesOf, heldByOthers, overseers, stalledDecisions, stalledLine, type StalledDecision } from './escalation';
import { proposalLine, readersOf, renewalLine, type DueRenewal } from './open-questions';
import type { OpenWork, ReminderLine } from './open-work';
import { orderFollowUp } from './order-follow-up';
import { REMINDER_TOPICS, reminderItemFor, type ReminderItem } from './reminder-items';

const MOST_LINES = 10;

export interface ReminderSection {
  topic:
    | ReminderItem['topic']
    | 'renewal'
    | 'proposal'
    | 'account'
    | 'incoming'
    | 'bank_file'
    | 'stalled'
    | 'new_work'
    | 'news';
  lines: ReminderLine[];
  /** How many lines were left out. */
  more: number;
}

/** A notification that was kept for the daily mail, about a request that its reader still sees. */
export interface UnmailedNotification extends NewNotification {
  requestId: string;
  /** The request waits for the reader, at the step or stage that the notification is about. */
  stillWaits: boolean;
  /** Where the request stands now. */
  request: Pick<Purchase, 'stage' | 'status'>;
}

/** A mail names a request once for each stage, however many of its tasks the reader can do. */
const taskKey = (requestId: string, stage: string) => [requestId, stage].join();

type FiledItem = Omit<ReminderItem, 'topic'> & { key: string };

function section<Item>(topic: ReminderSection['topic'], items: Item[], toLine: (item: Item) => ReminderLine) {
  const lines = items.slice(0, MOST_LINES).map(toLine);
  return { topic, lines, more: items.length - lines.length };
}

const isCallToAct = ({ kind, topic }: NewNotification) =>
  kind === 'action_needed' && WORKING_STAGES.some((stage) => stage === topic);

/** The mail lists these in sections of their own, for as long as they are open. */
const isOpenQuestion = ({ kind, topic }: NewNotification) =>
  kind === 'action_needed' && (topic === 'renewal' || topic === 'supplier_proposal');

/** That an offer was selected is old news once the request has been approved, returned or stopped. */
const isOutdated = ({ action, request }: UnmailedNotification) =>
  action === 'final_approve' && (request.stage !== 'final_approval' || request.status !== 'pending');

function notificationLine({ requestId, title, body }: UnmailedNotification): ReminderLine {
  return { requestId, label: title, notes: [body] };
}

/** The content of one morning's mails. Add every open purchase first, then ask for each person's part. */
export class DailyDigest {
  /** Keyed by topic and by the task's person, department or role, so that one reader's items are quick to find. */
  private readonly items = new Map<string, FiledItem[]>();
  private readonly stalled: StalledDecision[] = [];
  /** By the id of each reader. */
  private readonly renewals = new Map<string, DueRenewal[]>();
  private readonly overseerIds: Set<string>;

  constructor(
    private readonly data: CompanyData,
    escalateTo: Person | undefined,
    private readonly waitingSuppliers: WaitingSupplier[] = [],
  ) {
    this.overseerIds = new Set(overseers(escalateTo, data).map(({ id }) => id));
  }

  add(work: OpenWork): void {
    this.stalled.push(...stalledDecisions(work, this.data));
    for (const task of work.tasks) this.file(reminderItemFor(task, work, this.data), work);
    this.file(orderFollowUp(work, this.data), work);
  }

  addRenewal(renewal: DueRenewal): void {
    for (const id of readersOf(renewal, this.data)) this.renewals.set(id, [...(this.renewals.get(id) ?? []), renewal]);
  }

  private file(item: ReminderItem | undefined, work: OpenWork): void {
    if (!item) return;
    const { topic, task, at, line } = item;
    const group = [topic, task.personId ?? task.department ?? task.role].join(' ');
    const filed = this.items.get(group) ?? [];
    filed.push({ task, at, line, key: taskKey(work.id, task.stage) });
    this.items.set(group, filed);
  }

  /** Empty for someone who needs no mail. */
  sectionsFor(person: Person, notifications: readonly UnmailedNotification[]): ReminderSection[] {
    const { data } = this;
    const stalled = this.overseerIds.has(person.id) ? heldByOthers(this.stalled, person, data) : [];
    return [
      this.renewalSection(person, notifications),
      ...this.ownSections(person, notifications),
      section('proposal', holds(person, 'admin') ? this.waitingSuppliers : [], proposalLine),
      section('stalled', stalled, (decision) => stalledLine(decision, person, data)),
    ].filter(({ lines }) => lines.length > 0);
  }

  /** A renewal is left out on the day on which it had a mail of its own. */
  private renewalSection({ id }: Person, notifications: readonly UnmailedNotification[]): ReminderSection {
    const { today } = this.data;
    const unmailed = new Set(notifications.filter(isOpenQuestion).map(({ requestId }) => requestId));
    const due = this.renewals
      .get(id)
      ?.filter((renewal) => renewal.remindedOn(id) !== today || unmailed.has(renewal.id));
    return section('renewal', due ?? [], (renewal) => renewalLine(renewal, today));
  }

  private ownSections(person: Person, notifications: readonly UnmailedNotification[]): ReminderSection[] {
    const mentioned = new Set<string>();
    const isFirstMention = (key: string) => !mentioned.has(key) && mentioned.add(key);
    const capacities = capacitiesOf(person, this.data);
    const deputies = deputiesOf(person, this.data).flatMap((deputy) => capacitiesOf(deputy, this.data));
    const isUncovered = ({ task }: FiledItem) => !deputies.some((deputy) => canDo(deputy, task, this.data));

    const reminders = REMINDER_TOPICS.map((topic) => {
      const items = capacities.flatMap((actor) => this.itemsFor(actor, topic)).sort((a, b) => a.at - b.at);
      return section(
        topic,
        items.filter(isUncovered).filter(({ key }) => isFirstMention(key)),
        ({ task, line }) => {
          const absent = capacities.find((actor) => canDo(actor, task, this.data))?.onBehalfOf;
          return absent ? { ...line, notes: [...line.notes, msg('reminder.asDeputy', { name: absent.name })] } : line;
        },
      );
    });
    const newWork = notifications
      .filter((notification) => isCallToAct(notification) && notification.stillWaits)
      .filter(({ requestId, topic }) => isFirstMention(taskKey(requestId, topic)));
    const news = notifications.filter(
      (notification) => !isCallToAct(notification) && !isOpenQuestion(notification) && !isOutdated(notification),
    );
    return [...reminders, section('new_work', newWork, notificationLine), section('news', news, notificationLine)];
  }

  private itemsFor(actor: Actor, topic: ReminderItem['topic']): FiledItem[] {
    const department = holds(actor, 'pre_approver') ? [caseless(actor.department)] : [];
    return [principalId(actor), ...department, ...actor.roles].flatMap(
      (addressee) => this.items.get(`${topic} ${addressee}`)?.filter(({ task }) => canDo(actor, task, this.data)) ?? [],
    );
  }
}
