// Ends its own process when that takes more megabytes than the last message allows. Null lifts the limit.
import { parentPort } from 'node:worker_threads';

const EVERY_MS = 20;

let timer: NodeJS.Timeout | undefined;

parentPort?.on('message', (megabytes: number | null) => {
  clearInterval(timer);
  if (megabytes === null) return;
  timer = setInterval(() => {
    if (process.memoryUsage.rss() > megabytes * 1024 * 1024) process.kill(process.pid, 'SIGKILL');
  }, EVERY_MS);
});
