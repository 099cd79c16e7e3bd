import type { BankSuggestion } from '@countersign/core';
import { Anchor, Group } from '@mantine/core';
import { t } from '../../ui/messages';
import { requestUrl } from '../requests/links';

const MOST_SHOWN = 6;

/** They open in a new tab, since leaving the console would lose what was read. */
export function InvoiceLinks({ invoices }: Pick<BankSuggestion, 'invoices'>) {
  return (
    <Group component="span" gap="0 8px">
      {invoices.slice(0, MOST_SHOWN).map(({ id, number, request }) => (
        <Anchor key={id} href={requestUrl(request)} target="_blank" title={request.number} inherit mih={24} lh="24px">
          {number}
        </Anchor>
      ))}
      {invoices.length > MOST_SHOWN && t('common.more', { count: invoices.length - MOST_SHOWN })}
    </Group>
  );
}
