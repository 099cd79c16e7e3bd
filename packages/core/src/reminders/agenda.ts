import { capacitiesOf, type Actor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { canDo } from '../purchase/assignment';
import { isMailed, type Notice } from '../purchase/notices';
import type { CompanyFacts } from '../purchase/situation';
import { WORKING_STAGES } from '../purchase/vocabulary';
import { caseless } from '../text';
import { deputiesOf, heldByOthers, overseers, stalledDecision, stalledLine, type StalledDecision } from './escalation';
import { MATTER_TOPICS, matterOf, type Matter } from './matters';
import type { OpenWork, ReminderLine } from './open-work';

const MOST_LINES = 10;

export interface ReminderSection {
  topic: Matter['topic'] | 'stalled' | 'new_work' | 'news';
  lines: ReminderLine[];
  /** How many lines were left out. */
  more: number;
}

/** A notice that was kept for the daily mail, about a request that its reader still sees. */
export interface UnmailedNotice extends Notice {
  requestId: string;
  /** The request waits for the reader at the stage that is the notice's topic. */
  stillWaits: boolean;
}

/** A mail names a request once for each stage, however many of its tasks the reader can do. */
const stepKey = (requestId: string, stage: string) => [requestId, stage].join();

type FiledMatter = Omit<Matter, 'topic'> & { step: string };

function section<Item>(topic: ReminderSection['topic'], items: Item[], toLine: (item: Item) => ReminderLine) {
  const lines = items.slice(0, MOST_LINES).map(toLine);
  return { topic, lines, more: items.length - lines.length };
}

const isCallToAct = ({ kind, topic }: Notice) =>
  kind === 'action_needed' && WORKING_STAGES.some((stage) => stage === topic);

function noticeLine({ requestId, title, body }: UnmailedNotice): ReminderLine {
  return { requestId, label: title, note: body.replaceAll('\n', ' · ') };
}

/** All that one morning's mails may speak of. Every open purchase is added, and then each person's part is asked for. */
export class ReminderAgenda {
  /** By topic and by the person, department or role that a task is for, so that nobody is tried against everyone's. */
  private readonly matters = new Map<string, FiledMatter[]>();
  private readonly stalled: StalledDecision[] = [];
  private readonly overseerIds: Set<string>;

  constructor(
    private readonly facts: CompanyFacts,
    escalateTo: Person | undefined,
  ) {
    this.overseerIds = new Set(overseers(escalateTo, facts).map(({ id }) => id));
  }

  add(work: OpenWork): void {
    for (const task of work.tasks) {
      const stalled = stalledDecision(task, work, this.facts);
      if (stalled) this.stalled.push(stalled);

      const matter = matterOf(task, work, this.facts);
      if (!matter) continue;
      const drawer = [matter.topic, task.personId ?? task.department ?? task.role].join(' ');
      const filed = this.matters.get(drawer) ?? [];
      filed.push({ task: matter.task, at: matter.at, line: matter.line, step: stepKey(work.id, task.stage) });
      this.matters.set(drawer, filed);
    }
  }

  /** Empty for someone who needs no mail. */
  sectionsFor(person: Person, notices: readonly UnmailedNotice[]): ReminderSection[] {
    const { facts } = this;
    const stalled = this.overseerIds.has(person.id) ? heldByOthers(this.stalled, person, facts) : [];
    return [
      ...this.ownSections(person, notices.filter(isMailed)),
      section('stalled', stalled, (decision) => stalledLine(decision, person, facts)),
    ].filter(({ lines }) => lines.length > 0);
  }

  private ownSections(person: Person, notices: UnmailedNotice[]): ReminderSection[] {
    const mentioned = new Set<string>();
    const isFirstMention = (step: string) => !mentioned.has(step) && mentioned.add(step);
    const capacities = capacitiesOf(person, this.facts);
    const deputies = deputiesOf(person, this.facts).flatMap((deputy) => capacitiesOf(deputy, this.facts));
    const isUncovered = ({ task }: FiledMatter) => !deputies.some((deputy) => canDo(deputy, task, this.facts));

    const reminders = MATTER_TOPICS.map((topic) => {
      const matters = capacities.flatMap((actor) => this.mattersFor(actor, topic)).sort((a, b) => a.at - b.at);
      return section(
        topic,
        matters.filter(isUncovered).filter(({ step }) => isFirstMention(step)),
        ({ task, line }) => {
          const absent = capacities.find((actor) => canDo(actor, task, this.facts))?.onBehalfOf;
          return absent ? { ...line, note: `${line.note} · as deputy for ${absent.name}` } : line;
        },
      );
    });
    const newWork = notices
      .filter((notice) => isCallToAct(notice) && notice.stillWaits)
      .filter(({ requestId, topic }) => isFirstMention(stepKey(requestId, topic)));
    const news = notices.filter((notice) => !isCallToAct(notice));
    return [...reminders, section('new_work', newWork, noticeLine), section('news', news, noticeLine)];
  }

  private mattersFor(actor: Actor, topic: Matter['topic']): FiledMatter[] {
    const department = holds(actor, 'pre_approver') ? [caseless(actor.department)] : [];
    return [actor.id, ...department, ...actor.roles].flatMap(
      (addressee) =>
        this.matters.get(`${topic} ${addressee}`)?.filter(({ task }) => canDo(actor, task, this.facts)) ?? [],
    );
  }
}
