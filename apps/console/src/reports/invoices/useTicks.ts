import type { OpenInvoice } from '@countersign/core';
import { useState } from 'react';
import { useUnsavedWork } from '../../ui/unsaved-work';

/** Keeps those whose earlier invoices are all among them, since a payment covers the earlier ones first. */
function payableTogether(invoices: OpenInvoice[]): OpenInvoice[] {
  const ids = new Set(invoices.map(({ id }) => id));
  const kept = invoices.filter(({ held, follows }) => !held && (!follows || ids.has(follows.id)));
  return kept.length === invoices.length ? kept : payableTogether(kept);
}

export type Ticks = ReturnType<typeof useTicks>;

/** Ticks last across pages and searches. Each keeps its invoice as it was seen, so that a later change is noticed. */
export function useTicks() {
  const [ticked, setTicked] = useState<OpenInvoice[]>([]);
  useUnsavedWork(ticked.length > 0);
  const has = ({ id }: { id: string }) => ticked.some((invoice) => invoice.id === id);
  const without = (invoices: OpenInvoice[]) =>
    ticked.filter(({ id }) => invoices.every((invoice) => invoice.id !== id));
  const adding = (invoices: OpenInvoice[]) => payableTogether([...without(invoices), ...invoices]);
  return {
    ticked,
    has,
    canAddFrom: (invoices: OpenInvoice[]) => adding(invoices).length > ticked.length,
    set: (invoices: OpenInvoice[], on: boolean) =>
      setTicked(on ? adding(invoices) : payableTogether(without(invoices))),
    clear: () => setTicked([]),
  };
}
