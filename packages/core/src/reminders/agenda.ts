import { capacitiesOf } from '../people/deputies';
import type { Person } from '../people/person';
import { canDo } from '../purchase/assignment';
import { isMailed, type Notice } from '../purchase/notices';
import { WORKING_STAGES } from '../purchase/vocabulary';
import type { Named } from '../schemas/common';
import { caseless } from '../text';
import { heldByOthers, isAway, overseers, stalledDecision, stalledLine, type StalledDecision } from './escalation';
import { MATTER_TOPICS, matterOf, type Matter } from './matters';
import type { OpenWork, ReminderFacts, ReminderLine } from './open-work';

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
  /** Under the person, department or role that a task is for, so that nobody is tried against everyone's. */
  private readonly matters = new Map<string | null, Matter[]>();
  private readonly stalled: StalledDecision[] = [];
  private readonly overseerIds: Set<string>;

  constructor(
    private readonly facts: ReminderFacts,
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
      const addressee = task.personId ?? task.department ?? task.role;
      const filed = this.matters.get(addressee) ?? [];
      filed.push(matter);
      this.matters.set(addressee, filed);
    }
  }

  /** Empty for someone who needs no mail. */
  sectionsFor(person: Person, notices: readonly UnmailedNotice[]): ReminderSection[] {
    const { facts } = this;
    const stalled = this.overseerIds.has(person.id) ? heldByOthers(this.stalled, person, facts) : [];
    return [
      ...(isAway(person, facts) ? [] : this.ownSections(person, notices.filter(isMailed))),
      section('stalled', stalled, (decision) => stalledLine(decision, person, facts)),
    ].filter(({ lines }) => lines.length > 0);
  }

  private ownSections(person: Person, notices: UnmailedNotice[]): ReminderSection[] {
    const mentioned = new Set<string>();
    const isFirstMention = (requestId: string | null, stage: string) =>
      mentioned.size < mentioned.add([requestId, stage].join()).size;

    const matters = this.mattersFor(person).filter(({ matter }) =>
      isFirstMention(matter.line.requestId, matter.task.stage),
    );
    const newWork = notices
      .filter((notice) => isCallToAct(notice) && notice.stillWaits)
      .filter(({ requestId, topic }) => isFirstMention(requestId, topic));
    return [
      ...MATTER_TOPICS.map((topic) =>
        section(
          topic,
          matters.filter(({ matter }) => matter.topic === topic),
          ({ matter: { line }, onBehalfOf }) =>
            onBehalfOf ? { ...line, note: `${line.note} · as deputy for ${onBehalfOf.name}` } : line,
        ),
      ),
      section('new_work', newWork, noticeLine),
      section(
        'news',
        notices.filter((notice) => !isCallToAct(notice)),
        noticeLine,
      ),
    ];
  }

  /** Most pressing first, and in the person's own right before as a deputy. */
  private mattersFor(person: Person): { matter: Matter; onBehalfOf: Named | undefined }[] {
    const rank = ({ topic }: Matter) => MATTER_TOPICS.indexOf(topic);
    return capacitiesOf(person, this.facts)
      .flatMap((actor) =>
        [actor.id, caseless(actor.department), ...actor.roles]
          .flatMap((addressee) => this.matters.get(addressee) ?? [])
          .filter(({ task }) => canDo(actor, task, this.facts))
          .map((matter) => ({ matter, onBehalfOf: actor.onBehalfOf })),
      )
      .sort((a, b) => rank(a.matter) - rank(b.matter) || a.matter.at - b.matter.at);
  }
}
