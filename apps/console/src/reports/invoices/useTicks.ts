import type { OpenInvoice } from '@countersign/core';
import { useState } from 'react';
import { useUnsavedWork } from '../../ui/unsaved-work';

const payableTogether = (invoices: OpenInvoice[]) => invoices.filter(({ held }) => !held);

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
