import type { Api } from '@countersign/client';
import { checkImportSize, formFieldsOf, LineInput, type PickedChoices } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '@/context/services';
import { withSpreadsheetForm } from '@/device/spreadsheet-form';
import type { SpreadsheetSource } from '@/device/spreadsheet-picker';
import { showMessage } from '@/i18n';

interface ReadInput {
  source: SpreadsheetSource;
  picked?: PickedChoices;
}

export type LineReading = Awaited<ReturnType<typeof readLines>>;

async function readLines({ spreadsheets }: Api, currency: string, { source, picked = {} }: ReadInput) {
  const tooLarge = typeof source !== 'string' && checkImportSize('lines', source.size ?? 0);
  if (tooLarge) throw new Error(showMessage(tooLarge.message));
  const { rows, problems, notes, preview } = await withSpreadsheetForm(source, (form) => {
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
    mutationFn: (input: ReadInput) => readLines(api, currency, input),
  });
  const read = (input: ReadInput) => mutate(input, { onSuccess: setReading });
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
