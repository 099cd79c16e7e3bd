/** The person for whom a job runs. */
export interface JobOwner {
  /** Or an API key's id. */
  personId: string;
  /** Aborts once nobody waits for the answer. */
  signal?: AbortSignal;
}

/** How many jobs may run at once. */
export interface Limits {
  total: number;
  perPerson: number;
}

interface PersonsJobs {
  running: number;
  waiting: Set<() => void>;
}

/** Limits how many jobs run at once. The person with the fewest running goes next, and people who tie take turns. */
export class FairQueue {
  /** In the order of their turns. */
  private readonly people = new Map<string, PersonsJobs>();
  private running = 0;

  constructor(private readonly limits: Limits) {}

  /** If the owner leaves while the work is waiting, it never starts. */
  async run<Result>({ personId, signal }: JobOwner, work: () => Promise<Result>): Promise<Result> {
    signal?.throwIfAborted();
    const jobs = this.people.get(personId) ?? { running: 0, waiting: new Set() };
    this.people.set(personId, jobs);
    const isIdle = () => jobs.running + jobs.waiting.size === 0;

    await new Promise<void>((start, drop) => {
      signal?.addEventListener('abort', leave);
      jobs.waiting.add(begin);
      this.startNext();

      function begin() {
        signal?.removeEventListener('abort', leave);
        start();
      }
      function leave() {
        jobs.waiting.delete(begin);
        drop(signal?.reason as Error);
      }
    }).catch((failure: unknown) => {
      if (isIdle() && this.people.get(personId) === jobs) this.people.delete(personId);
      throw failure;
    });

    try {
      return await work();
    } finally {
      jobs.running--;
      this.running--;
      this.people.delete(personId);
      if (!isIdle()) this.people.set(personId, jobs);
      this.startNext();
    }
  }

  private startNext(): void {
    if (this.running === this.limits.total) return;
    const [jobs] = [...this.people.values()]
      .filter(({ running, waiting }) => waiting.size > 0 && running < this.limits.perPerson)
      .sort((a, b) => a.running - b.running);
    const [begin] = jobs?.waiting ?? [];
    if (!jobs || !begin) return;
    jobs.waiting.delete(begin);
    jobs.running++;
    this.running++;
    begin();
  }
}
