import type { Http } from './server';

/** Runs never overlap, a failure is logged and tried again next time, and closing waits for the run in progress. */
export function repeatWhileServing(app: Http, everyMs: number, job: () => Promise<void>): void {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= job()
      .catch((err: unknown) => app.log.error({ err }, 'A background job failed'))
      .finally(() => (running = undefined));
  }, everyMs).unref();

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
