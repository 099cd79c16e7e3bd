import type { FastifyRequest } from 'fastify';
import type { Workers } from './jobs';

/** Runs jobs within the caller's share of the workers, and drops them if the caller leaves. */
export function forCall<Context>(workers: Workers<Context>, call: FastifyRequest['call']): Workers<Context> {
  return {
    run(job, input, options) {
      call.stepAside();
      return workers.run(job, input, { ...options, owner: call });
    },
    close: () => workers.close(),
  };
}
