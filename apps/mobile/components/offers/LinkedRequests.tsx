import { isStopped, STAGES, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/components/routes';
import { Badges, StageBadge, StatusBadge } from '@/components/ui/Badge';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { Chevron, Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { showAmount } from '@/i18n/format';

const SHOWN_AT_FIRST = 5;

const isEstimated = (request: RequestDetail['linked'][number]) =>
  !isStopped(request) && STAGES.indexOf(request.stage) < STAGES.indexOf('final_approval');

/** The other requests of a split or a reorder. */
export function LinkedRequests({ request: { linked, linkedTotal } }: { request: RequestDetail }) {
  const navigation = useAppNavigation();
  if (linked.length === 0) return null;
  return (
    <RowsCard>
      <Collapsible
        icon="call-split"
        title={t('linked.title')}
        summary={String(linked.length)}
        openAtFirst={linked.length <= SHOWN_AT_FIRST}
      >
        <Divided>
          {linked.map((other) => (
            <Row
              key={other.id}
              title={other.number}
              value={showAmount(other.total)}
              trailing={<Chevron />}
              onPress={() => navigation.push('RequestDetail', { id: other.id })}
            >
              <Badges className="pt-1">
                <StageBadge stage={other.stage} stopped={isStopped(other)} />
                {isStopped(other) && <StatusBadge status={other.status} />}
                {other.orderEndedOn && <StatusBadge status="ended" />}
              </Badges>
            </Row>
          ))}
        </Divided>
        {linkedTotal && linked.some(isEstimated) && <Note variant="caption">{t('linked.howCounted')}</Note>}
      </Collapsible>
    </RowsCard>
  );
}
