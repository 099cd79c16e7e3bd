import { printAsync } from 'expo-print';
import { t } from 'i18next';
import { z } from 'zod';
import { transfers } from './transfers';
import type { Documents } from './types';

/** How iOS reports that its print window was closed. */
const Closed = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

export const documents: Documents = {
  print: (uri) =>
    printAsync({ uri }).catch((failure: unknown) => {
      if (!Closed.safeParse(failure).success) throw new Error(t('documents.printFailed'), { cause: failure });
    }),

  share: transfers.share,

  forget: () => undefined,
};
