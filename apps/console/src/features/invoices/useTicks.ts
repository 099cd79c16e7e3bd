import { OpenInvoice, withinPayable } from '@countersign/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useMe } from '../../services/session';
import { TICKS_KEY } from '../../services/ticked-invoices';
import { useUnsavedWork } from '../../services/unsaved-work';

const StoredTicks = z.object({ userId: z.string(), invoices: z.array(OpenInvoice) });

function loadTicks(userId: string): OpenInvoice[] {
  const kept = StoredTicks.safeParse(JSON.parse(sessionStorage.getItem(TICKS_KEY) ?? 'null')).data;
  return kept?.userId === userId ? kept.invoices : [];
}

interface Listed {
  invoices: OpenInvoice[];
  /** No filter or other page hides an open invoice. */
  complete: boolean;
}

/**
 * Takes the list's newer version of a ticked invoice if its amount is the same. If the amount has changed, the tick
 * keeps the old version, so that the server refuses the payment.
 */
function updated(ticked: OpenInvoice, { invoices, complete }: Listed): OpenInvoice[] {
  const listed = invoices.find(({ id }) => id === ticked.id);
  if (!listed) return complete ? [] : [ticked];
  // A supplier's hold changes an invoice without a new version of its request.
  const newer = listed.request.version >= ticked.request.version;
  return [newer && listed.outstanding.amount === ticked.outstanding.amount ? listed : ticked];
}

export type Ticks = ReturnType<typeof useTicks>;

/** Ticks last as long as the browser's tab: across pages, searches, reloads and a look at a request in the app. */
export function useTicks(listed: Listed) {
  const userId = useMe().id;
  const [kept, setKept] = useState(() => loadTicks(userId));
  const ticked = withinPayable(kept.flatMap((invoice) => updated(invoice, listed)));
  useUnsavedWork(ticked.length > 0);
  // Clears the storage also when someone else has paid the ticked invoices.
  useEffect(() => {
    if (ticked.length === 0) sessionStorage.removeItem(TICKS_KEY);
  });

  function keep(invoices: OpenInvoice[]) {
    setKept(invoices);
    sessionStorage.setItem(TICKS_KEY, JSON.stringify({ userId, invoices }));
  }
  const ids = new Set(ticked.map(({ id }) => id));
  const has = ({ id }: { id: string }) => ids.has(id);
  const tickedWith = ({ request }: OpenInvoice) => ticked.filter((other) => other.request.id === request.id);

  return {
    ticked,
    has,
    canAdd: (invoice: OpenInvoice) =>
      !has(invoice) && withinPayable([...tickedWith(invoice), invoice]).includes(invoice),
    set: (invoices: OpenInvoice[], on: boolean) =>
      keep(
        on
          ? withinPayable([...ticked, ...invoices.filter((invoice) => !has(invoice))])
          : ticked.filter(({ id }) => invoices.every((invoice) => invoice.id !== id)),
      ),
    clear: () => keep([]),
  };
}
