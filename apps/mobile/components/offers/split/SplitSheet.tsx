import { isWorthRetrying } from '@countersign/client';
import { previewSplit, type LineView, type RequestDetail, type SplitInput } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { FormSheet } from '@/components/form/FormSheet';
import { useAttempt } from '@/components/form/validated-form';
import { currentInvitations, showNames } from '@/components/quotes/invited-suppliers';
import { Banner } from '@/components/ui/Banner';
import { Divided, Panel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/context/services';
import { dotted } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import { showPartCost, showPartName } from './split-labels';
import { idsOf } from './split-plan';

interface SplitSheetProps {
  request: RequestDetail;
  /** As they were when the sheet opened, so that Retry sends the same. The first group stays. */
  groups: LineView[][];
  onSaved: () => void;
  onClose: () => void;
}

/** Says what a split does to the offers and invitations, and carries it out. */
export function SplitSheet({ request, groups, onSaved, onClose }: SplitSheetProps) {
  const toast = useToast();
  const ids = idsOf(groups);
  const planned = new Set(ids.flat());
  const sameLines = planned.size === request.lines.length && request.lines.every(({ id }) => planned.has(id));
  // The figures follow the offers. They stand still once the lines are gone, which this split may itself have done.
  const [shown, setShown] = useState(request);
  if (sameLines && shown !== request) setShown(request);

  const send = useRequestWrite<SplitInput>(request, useApi().requests.split);
  const attempt = useAttempt(async () => {
    await send({ parts: ids.slice(1).map((lineIds) => ({ lineIds })) });
    toast(t('split.done', { count: groups.length - 1 }));
    onSaved();
  });

  const { parts, declined } = previewSplit(shown, ids);
  const invited = currentInvitations(shown).flatMap(({ live, supplier }) => (live ? supplier : []));
  return (
    <FormSheet
      title={t('split.question', { count: groups.length })}
      text={t('split.effect')}
      titleIcon={{ icon: ACTIONS.split.icon, tone: 'blue' }}
      onClose={onClose}
      submit={{
        label: t('action.split.label'),
        availability: sameLines
          ? availabilityOf(request, 'split')
          : { enabled: false, reason: t('split.linesChanged') },
        submission: { ...attempt, unanswered: isWorthRetrying(attempt.failure) },
      }}
    >
      {declined.length > 0 && (
        <Banner tone="amber" icon="close-circle-outline">
          {t('split.declines', { count: declined.length, names: showNames(declined.map(({ supplier }) => supplier)) })}
        </Banner>
      )}
      {invited.length > 0 && (
        <Banner tone="amber" icon="link-off">
          {t('split.endsInvitations', { count: invited.length, names: showNames(invited) })}
        </Banner>
      )}
      <Panel>
        <Divided>
          {parts.map(showPartCost).map(({ note, value }, index) => (
            <Row
              key={index}
              title={showPartName(index)}
              note={dotted(t('split.lines', { count: groups[index]?.length ?? 0 }), note)}
              value={value}
            />
          ))}
        </Divided>
      </Panel>
      {parts.some(({ cheapest }) => cheapest) && <Note className="px-1">{t('split.shares')}</Note>}
      <Note className="px-1">{t('split.authority')}</Note>
    </FormSheet>
  );
}
