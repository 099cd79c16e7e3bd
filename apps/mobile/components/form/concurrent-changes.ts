import type { TimelineKind } from '@countersign/core';
import { t } from 'i18next';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { get, type FieldPath, type FieldPathValue, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { UserContext } from '@/context/account';
import { ShownRequestContext } from '@/context/shown-request';
import { eventsBetween, type RequestEvent } from './request-events';

export interface FieldChange {
  before: unknown;
  now: unknown;
  /** Unknown if several people acted. */
  by?: string;
  /** The person had typed in the field, which therefore keeps their value. */
  touched: boolean;
}

/** What others have done since a form opened. */
export interface ConcurrentChanges {
  events: RequestEvent[];
  fields: Partial<Record<string, FieldChange>>;
}

/** How a form's last try ended. */
export type SendingState = 'unsaved' | 'unanswered' | 'saved';

const NEVER_IN_CONFLICT: TimelineKind[] = [
  'commented',
  'file_attached',
  'file_deleted',
  'supplier_proposed',
  'proposal_accepted',
  'proposal_declined',
  'proposal_withdrawn',
];

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** A list of plain values, such as ticked ids, is one field. */
const isNested = (value: unknown): value is Record<string, unknown> =>
  Array.isArray(value) ? value.every(isNested) : typeof value === 'object' && value !== null;

function differences(
  before: unknown,
  now: unknown,
  path: string[] = [],
): { path: string; before: unknown; now: unknown }[] {
  if (isNested(before) && isNested(now) && isSame(Object.keys(before), Object.keys(now)))
    return Object.keys(now).flatMap((key) => differences(before[key], now[key], [...path, key]));
  return isSame(before, now) ? [] : [{ path: path.join('.'), before, now }];
}

/**
 * When the request changes under an open form, the fields that the person has not touched take the values that the
 * form would start with now. Otherwise saving would put the old ones back.
 */
export function useConcurrentChanges<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  start: Values,
  sending: SendingState,
): ConcurrentChanges {
  const request = use(ShownRequestContext);
  const userId = use(UserContext)?.id;
  const seen = useRef({ request, start });
  const [changes, setChanges] = useState<ConcurrentChanges>({ events: [], fields: {} });

  const applyChanges = useEffectEvent(() => {
    const earlier = seen.current;
    if (!request || request.version === earlier.request?.version) return;
    seen.current = { request, start };

    const added = eventsBetween(earlier.request ?? request, request).filter(
      ({ kind }) => !NEVER_IN_CONFLICT.includes(kind),
    );
    const events = added.filter(({ actor }) => sending === 'unsaved' || actor.id !== userId);
    // The only changes are this form's own.
    if (added.length > 0 && events.length === 0) return;

    const names = new Set(events.map(({ actor }) => actor.name));
    const by = names.size === 1 ? events[0]?.actor.name : undefined;
    const fields = { ...changes.fields };
    for (const { path, before, now } of differences(earlier.start, start)) {
      const typed: unknown = get(form.getValues(), path);
      const touched = !isSame(typed, before);
      if (!touched) form.setValue(path as FieldPath<Values>, now as FieldPathValue<Values, FieldPath<Values>>);
      fields[path] = isSame(typed, now) ? undefined : { before, now, by, touched };
    }
    form.resetDefaultValues(start, { keepIsValid: true });
    setChanges({ events: [...changes.events, ...events], fields });
  });

  useEffect(() => {
    // The change may be this form's own, and a retry must send what the first try did.
    if (sending !== 'unanswered') applyChanges();
  }, [request?.version, sending]);

  return changes;
}

/** The sentence under a field that someone else has changed. `show` words a value as the field does. */
export function showChange(change: FieldChange | undefined, show = (value: string) => value): string | undefined {
  if (!change) return undefined;
  const name = change.by ?? t('form.someoneElse');
  const value = change.touched ? change.now : change.before;
  if (typeof value !== 'string' || value === '') return t(change.touched ? 'form.emptied' : 'form.filledIn', { name });
  return t(change.touched ? 'form.changedTo' : 'form.changedFrom', { name, value: show(value) });
}
