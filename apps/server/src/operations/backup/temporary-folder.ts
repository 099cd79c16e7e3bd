import { rmSync } from 'node:fs';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Whatever is at the path is removed when the work ends, fails or is interrupted. */
export async function withTemporaryFolder<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  const remove = () => rmSync(path, { recursive: true, force: true, maxRetries: 3 });
  function interrupt(signal: NodeJS.Signals) {
    remove();
    process.kill(process.pid, signal);
  }

  for (const signal of SIGNALS) process.once(signal, interrupt);
  try {
    return await work();
  } finally {
    for (const signal of SIGNALS) process.off(signal, interrupt);
    remove();
  }
}
