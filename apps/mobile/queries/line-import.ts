import type { Api } from '@countersign/client';
import { formFieldsOf, LineInput, MAX_FILE_BYTES, refuse, type PickedChoices } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '@/context/services';
import { withSheetForm } from '@/device/sheet-form';
import type { SheetSource } from '@/device/sheet-picker';

interface Order {
  source: SheetSource;
  picked?: PickedChoices;
}

export type LineReading = Awaited<ReturnType<typeof readLines>>;

async function readLines({ spreadsheets }: Api, currency: string, { source, picked = {} }: Order) {
  if (typeof source !== 'string' && (source.size ?? 0) > MAX_FILE_BYTES)
    throw new Error(refuse('file_too_large').message);
  const { rows, problems, notes, preview } = await withSheetForm(source, (form) => {
    for (const [name, text] of formFieldsOf(picked)) form.append(name, text);
    return spreadsheets.preview('lines', form, { currency });
  });
  return { ...preview, source, picked, problems, notes, lines: rows.map((row) => LineInput.parse(row)) };
}

/** Has the server read lines from a sheet. The last reading stays while the next is on its way, or has failed. */
export function useLineReader(currency: string) {
  const api = useApi();
  const [reading, setReading] = useState<LineReading>();
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (order: Order) => readLines(api, currency, order),
  });
  const read = (order: Order) => mutate(order, { onSuccess: setReading });
  return {
    reading,
    busy: isPending,
    failure: error,
    read,
    retry: () => variables && read(variables),
    forget: () => {
      reset();
      setReading(undefined);
    },
  };
}
