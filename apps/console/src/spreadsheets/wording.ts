import type { ListKind } from '@countersign/core';
import { mdiAccountMultipleOutline, mdiStoreOutline, mdiSwapHorizontal, mdiWalletOutline } from '@mdi/js';

interface KindWording {
  name: string;
  icon: string;
  source: string;
  matchedBy: string;
  hint: string;
}

export const KINDS: Record<ListKind, KindWording> = {
  users: {
    name: 'Users',
    icon: mdiAccountMultipleOutline,
    source: 'Your staff list',
    matchedBy: 'e-mail address',
    hint: 'New people without roles become requesters. Write “Unlimited” for no approval limit.',
  },
  suppliers: {
    name: 'Suppliers',
    icon: mdiStoreOutline,
    source: 'From your accounts',
    matchedBy: 'tax number or name',
    hint: 'Two suppliers of the same name each need a tax number.',
  },
  'cost-centres': {
    name: 'Cost centres',
    icon: mdiWalletOutline,
    source: 'With their budgets',
    matchedBy: 'code',
    hint: 'A budget is in the company’s currency, and for this financial year unless its heading names another.',
  },
  'exchange-rates': {
    name: 'Exchange rates',
    icon: mdiSwapHorizontal,
    source: 'Yours or the ECB’s',
    matchedBy: 'currency',
    hint: 'A rate is how much of that currency one unit of yours buys. The European Central Bank’s CSV or ZIP file works as it is.',
  },
};
