import { Tinypool, type Options } from 'tinypool';

interface TaskOptions {
  /** Aborting ends the worker. */
  signal?: AbortSignal;
  transferList?: ArrayBuffer[];
}

interface RunOptions<Result> extends TaskOptions {
  /** Whether the worker stays for the next task. */
  keepWorker: (result: Result) => boolean;
}

/** Tinypool reports a worker that cannot start as an event, and would leave its task waiting for ever. */
function runOn(worker: Tinypool, task: unknown, options: TaskOptions): Promise<unknown> {
  return new Promise((resolve, reject) => {
    worker.on('error', reject);
    void worker
      .run(task, options)
      .then(resolve, reject)
      .finally(() => worker.off('error', reject));
  });
}

/**
 * Runs each task at once, on an idle worker or a new one. Each worker is a Tinypool of its own, because a shared one can
 * hand the next task to a worker that it is stopping.
 */
export class WorkerPool {
  private readonly idle: Tinypool[] = [];
  private readonly busy = new Set<Tinypool>();

  constructor(private readonly options: Options) {}

  async run<Result>(task: unknown, { keepWorker, ...options }: RunOptions<Result>): Promise<Result> {
    const worker = this.idle.pop() ?? this.newWorker();
    let keep = false;
    this.busy.add(worker);
    try {
      const result = (await runOn(worker, task, options)) as Result;
      keep = keepWorker(result);
      return result;
    } finally {
      this.busy.delete(worker);
      if (keep) this.idle.push(worker);
      else await worker.destroy();
    }
  }

  async close(): Promise<void> {
    await Promise.all([...this.idle, ...this.busy].map((worker) => worker.destroy()));
  }

  private newWorker(): Tinypool {
    const worker = new Tinypool({ ...this.options, minThreads: 0, maxThreads: 1, idleTimeout: 60_000 });
    // One that fails while it is idle starts again with its next task.
    return worker.on('error', () => undefined);
  }
}
