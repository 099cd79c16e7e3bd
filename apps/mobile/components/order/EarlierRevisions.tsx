import { t } from 'i18next';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { Icon } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { showMoment } from '@/i18n/format';
import type { OrderProps } from './order-labels';

/** Each opens its PDF. The newest comes first. */
export function EarlierRevisions({ request, order, onOpen }: OrderProps & { onOpen: (revision: number) => void }) {
  const count = order.revision - 1;
  if (count === 0) return null;

  function showReplaced(revision: number) {
    const next = request.timeline.find((entry) => entry.revision === revision + 1);
    return next && t('order.replacedAt', { when: showMoment(next.at) });
  }
  return (
    <RowsCard>
      <Collapsible icon="file-document-outline" title={t('order.earlierRevisions')} summary={String(count)}>
        <Divided>
          {Array.from({ length: count }, (_, index) => count - index).map((revision) => (
            <Row
              key={revision}
              leading={<Icon name="file-pdf-box" />}
              title={t('order.revision', { revision })}
              note={showReplaced(revision)}
              trailing={<Chevron />}
              onPress={() => onOpen(revision)}
            />
          ))}
        </Divided>
      </Collapsible>
    </RowsCard>
  );
}
