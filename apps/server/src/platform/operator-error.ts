/** Something that whoever runs the server can put right. The command prints its one sentence and no stack. */
export class OperatorError extends Error {}

export function reasonOf(failure: unknown): string {
  if (failure instanceof AggregateError) return reasonOf(failure.errors[0]);
  return failure instanceof Error ? failure.message : String(failure);
}

/** Blames a setting for whatever goes wrong while it is first used. */
export async function usingSetting<Result>(name: string, attempt: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (cause) {
    throw cause instanceof OperatorError
      ? cause
      : new OperatorError(`${name} cannot be used: ${reasonOf(cause)}.`, { cause });
  }
}
