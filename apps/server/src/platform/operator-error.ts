import { t } from './english';
import { reasonOf } from './failure-reason';

/** Something that whoever runs the server can put right. The command prints its one sentence and no stack. */
export class OperatorError extends Error {}

/** Blames a setting for whatever goes wrong while it is first used. */
export async function usingSetting<Result>(name: string, attempt: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (cause) {
    throw cause instanceof OperatorError
      ? cause
      : new OperatorError(t('setting.unusable', { name, reason: reasonOf(cause) }), { cause });
  }
}
