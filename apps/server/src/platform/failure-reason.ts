export function reasonOf(failure: unknown): string {
  if (failure instanceof AggregateError) return reasonOf(failure.errors[0]);
  return failure instanceof Error ? failure.message : String(failure);
}
