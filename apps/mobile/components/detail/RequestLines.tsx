import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { estimateOf } from '@/components/requests/facts';
import { LineRow } from '@/components/requests/LineRow';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { dotted, showAmount } from '@/i18n/format';

const LINES_SHOWN_UNASKED = 10;

/** What is being bought. It starts open for as long as that is the question. */
export function RequestLines({ request }: { request: RequestDetail }) {
  const { stage, lines, currency } = request;
  return (
    <RowsCard>
      <Fold
        icon="format-list-bulleted"
        title={t('detail.lines')}
        summary={dotted(String(lines.length), showAmount(estimateOf(request)))}
        openAtFirst={(stage === 'request' || stage === 'pre_approval') && lines.length <= LINES_SHOWN_UNASKED}
      >
        <Divided>
          {lines.map((line, index) => (
            <LineRow key={line.id} line={line} currency={currency} index={index} />
          ))}
        </Divided>
      </Fold>
    </RowsCard>
  );
}
