import type { FieldValues } from 'react-hook-form';

const isList = (value: unknown): value is unknown[] => Array.isArray(value);

function mergeField(before: unknown, typed: unknown, stored: unknown): unknown {
  if (!isList(before) || !isList(typed) || !isList(stored)) return typed === before ? stored : typed;
  // A list is a group of checkboxes, and each is merged by itself.
  return [...new Set([...stored, ...typed])].filter((tick) =>
    mergeField(before.includes(tick), typed.includes(tick), stored.includes(tick)),
  );
}

/** Merges a changed record into its form. Edited fields keep what was typed, and the others take the stored value. */
export function mergeEdits<Values extends FieldValues>(
  { before, typed, stored }: Record<'before' | 'typed' | 'stored', Values>,
  alwaysTyped: string[] = [],
): Values {
  const fields = Object.keys(stored).map((name): [string, unknown] => [
    name,
    alwaysTyped.includes(name) ? typed[name] : mergeField(before[name], typed[name], stored[name]),
  ]);
  return Object.fromEntries(fields) as Values;
}
