// Ends its own process when that takes more megabytes than the shared limit. A limit of 0 means none.
import { workerData } from 'node:worker_threads';

const EVERY_MS = 20;

setInterval(() => {
  const megabytes = Atomics.load(workerData as Int32Array, 0);
  if (megabytes > 0 && process.memoryUsage.rss() > megabytes * 1024 * 1024) process.kill(process.pid, 'SIGKILL');
}, EVERY_MS);
