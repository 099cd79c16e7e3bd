import { relativeDay, type ListedRenewal } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Badge, Badges } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/context/account';
import { showMessage } from '@/i18n';
import { showAmount } from '@/i18n/format';

const SHOWN_AT_FIRST = 3;

/** Home's list of the contracts that this person is asked to renew or let end. */
export function DueRenewals({ renewals }: { renewals: ListedRenewal[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? renewals : renewals.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={t('renewals.home')}
      aside={
        shown.length < renewals.length && <LinkButton label={t('common.showAll')} onPress={() => setShowAll(true)} />
      }
    >
      <RowsCard>
        {shown.map(({ id, title, supplier, total, noticeDueOn }) => {
          const missed = noticeDueOn < today;
          const when = showMessage(relativeDay(noticeDueOn, today));
          return (
            <Row
              key={id}
              title={title}
              note={supplier.name}
              value={showAmount(total)}
              onPress={() => navigation.navigate('RequestDetail', { id })}
            >
              <Badges className="pt-1">
                <Badge
                  icon="repeat"
                  tone={missed ? 'red' : 'amber'}
                  label={t(missed ? 'renewals.noticeWasDue' : 'renewals.noticeDue', { when })}
                />
              </Badges>
            </Row>
          );
        })}
      </RowsCard>
    </Section>
  );
}
