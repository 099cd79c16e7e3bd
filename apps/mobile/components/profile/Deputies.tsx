import type { DelegationView } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { showDuties } from '@/components/people/person-labels';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useToday, useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { dotted, firstName, showShortDay } from '@/i18n/format';
import { useDelegationCalls, useDelegations } from '@/queries/delegations';

/** Who stands in for this person and whom they stand in for, now or later. */
export function Deputies() {
  const today = useToday();
  const { data = [] } = useDelegations();
  const delegations = data.filter(({ endsOn }) => endsOn >= today).sort((a, b) => a.startsOn.localeCompare(b.startsOn));
  if (delegations.length === 0) return null;
  return (
    <RowsCard>
      {delegations.map((delegation) => (
        <DelegationRow key={delegation.id} delegation={delegation} />
      ))}
    </RowsCard>
  );
}

function DelegationRow({ delegation }: { delegation: DelegationView }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { stacked } = useLayout();
  const { end } = useDelegationCalls();
  const [ending, setEnding] = useState(false);
  const { id, from, to, startsOn, endsOn, roles, coversReviews, lendsAuthority } = delegation;
  const mine = from.id === useUser().id;
  const period =
    startsOn === endsOn
      ? showShortDay(startsOn)
      : t('away.period', { from: showShortDay(startsOn), to: showShortDay(endsOn) });
  const lentLimit = mine ? t('away.lentMine') : t('away.lent', { name: firstName(from.name) });
  return (
    <>
      <Row
        leading={!stacked && <IconTile icon={mine ? 'beach' : 'account-switch-outline'} tone="ink" />}
        title={mine ? t('away.mine', { name: to.name }) : t('away.theirs', { name: from.name })}
        note={dotted(
          period,
          showDuties(roles, coversReviews),
          lendsAuthority && roles.includes('final_approver') && lentLimit,
        )}
        control={
          mine && (
            <LinkButton
              colour="red"
              label={t('away.end')}
              spokenLabel={t('away.endNamed', { name: to.name, day: showShortDay(startsOn) })}
              disabled={!online}
              onPress={() => setEnding(true)}
            />
          )
        }
      >
        {roles.length === 0 && !coversReviews && <Note colour="amber">{t('away.noRoles')}</Note>}
      </Row>
      {ending && (
        <ConfirmSheet
          icon="account-switch-outline"
          title={t('away.endTitle')}
          text={t('away.endText', { name: to.name })}
          label={t('away.endConfirm')}
          onConfirm={() => end(id)}
          onClose={() => setEnding(false)}
        />
      )}
    </>
  );
}
