import type { FieldValues } from 'react-hook-form';

const isList = (value: unknown): value is unknown[] => Array.isArray(value);

function mergeField(before: unknown, typed: unknown, stored: unknown): unknown {
  if (!isList(before) || !isList(typed) || !isList(stored)) return typed === before ? stored : typed;
  // A list is a group of ticks, each of which is a field of its own.
  return [...new Set([...stored, ...typed])].filter((tick) =>
    mergeField(before.includes(tick), typed.includes(tick), stored.includes(tick)),
  );
}

/** What a form holds once its record has changed: what the person edited, and the new stored value everywhere else. */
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
