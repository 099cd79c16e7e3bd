import type { IncomingOverview, RecordedReady } from '@countersign/core';
import { useEffect, useRef, useState } from 'react';
import { api } from '../../services/api';
import { useAction } from '../../ui/useAction';

/** Few enough for the progress to move every second or so. */
const PER_CALL = 10;

/** Records the invoices that were ready when the person pressed the button, and none that came in since. */
export function useRecordReady(ready: IncomingOverview['ready']) {
  const [run, setRun] = useState<RecordedReady & { total: number }>();
  const waiting = useRef<typeof ready>([]);
  useEffect(() => () => void waiting.current.splice(0), []);

  const action = useAction(async () => {
    waiting.current = [...ready];
    let soFar: NonNullable<typeof run> = { recorded: [], late: [], refused: [], total: ready.length };
    setRun(soFar);
    while (waiting.current.length > 0) {
      const { recorded, late, refused } = await api.incomingInvoices.recordReady({
        invoices: waiting.current.splice(0, PER_CALL),
      });
      soFar = {
        ...soFar,
        recorded: [...soFar.recorded, ...recorded],
        late: [...soFar.late, ...late],
        refused: [...soFar.refused, ...refused],
      };
      setRun(soFar);
    }
    scrollTo({ top: 0 });
  });
  return { start: action.run, busy: action.busy, run, forget: () => setRun(undefined) };
}
