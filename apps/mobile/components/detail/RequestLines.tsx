import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { LineRow } from '@/components/requests/LineRow';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { dotted, showAmount } from '@/i18n/format';
import { estimateOf } from '@/queries/request-selectors';

const LINES_SHOWN_AT_FIRST = 10;

/** What is being bought. A short list starts open until the request is pre-approved. */
export function RequestLines({ request }: { request: RequestDetail }) {
  const { stage, lines, currency } = request;
  return (
    <RowsCard>
      <Collapsible
        icon="format-list-bulleted"
        title={t('detail.lines')}
        summary={dotted(String(lines.length), showAmount(estimateOf(request)))}
        openAtFirst={(stage === 'request' || stage === 'pre_approval') && lines.length <= LINES_SHOWN_AT_FIRST}
      >
        <Divided>
          {lines.map((line, index) => (
            <LineRow key={line.id} line={line} currency={currency} index={index} />
          ))}
        </Divided>
      </Collapsible>
    </RowsCard>
  );
}
