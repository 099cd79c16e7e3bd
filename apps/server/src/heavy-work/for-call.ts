import type { FastifyRequest } from 'fastify';
import type { HeavyWork } from './jobs';

/** Runs jobs within the caller's share of the workers, and drops them if the caller leaves. */
export function forCall(heavyWork: HeavyWork, call: FastifyRequest['call']): HeavyWork {
  return {
    run(name, input, options) {
      call.stepAside();
      return heavyWork.run(name, input, { ...options, asker: call });
    },
    close: () => heavyWork.close(),
  };
}
