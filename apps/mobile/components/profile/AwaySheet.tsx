import { checkNotPast, DelegationInput, workingRoles, type User } from '@countersign/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { PickerField } from '@/components/form/PickerField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { showRoles } from '@/components/people/person-labels';
import { Banner } from '@/components/ui/Banner';
import { SideBySide } from '@/components/ui/Section';
import { useToday, useUser } from '@/context/account';
import { useDelegationCalls, usePossibleDeputies } from '@/queries/delegations';
import { DeputyList, showCoverFor } from './DeputyList';

export function AwaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const me = useUser();
  const today = useToday();
  const { create } = useDelegationCalls();
  const form = useValidatedForm({
    start: { startsOn: today, endsOn: '', toUserId: '' },
    schema: DelegationInput,
    check: ({ endsOn }) => checkNotPast('endsOn', endsOn, today),
  });
  const submission = useSubmission(form, (input) => create(input).then(onClose));
  const [startsOn, toUserId] = useWatch({ control: form.control, name: ['startsOn', 'toUserId'] });
  const [picked, setPicked] = useState<User>();
  const deputy = usePossibleDeputies().data?.find(({ id }) => id === toUserId) ?? picked;
  const uncovered = workingRoles(me).filter((role) => !deputy?.roles.includes(role));

  return (
    <FormSheet
      title={t('away.title')}
      text={t('away.text')}
      titleIcon={{ icon: 'beach', tone: 'ink' }}
      edited={form.formState.isDirty}
      submit={{ label: t('away.save'), submission }}
      onClose={onClose}
    >
      <SideBySide>
        <DateField form={form} name="startsOn" label={t('away.startsOn')} earliest={today} />
        <DateField form={form} name="endsOn" label={t('away.endsOn')} earliest={startsOn > today ? startsOn : today} />
      </SideBySide>
      <PickerField
        form={form}
        name="toUserId"
        label={t('away.deputy')}
        icon="magnify"
        hint={deputy && t('away.covers', { cover: showCoverFor(me, deputy) })}
        nameOf={() => deputy?.name ?? ''}
      >
        {({ value, onPick }) => (
          <DeputyList
            value={value}
            onPick={(user) => {
              setPicked(user);
              onPick(user.id);
            }}
          />
        )}
      </PickerField>
      {deputy && uncovered.length > 0 && (
        <Banner tone="amber" icon="account-alert-outline">
          {t('away.uncovered', { name: deputy.name, roles: showRoles(uncovered) })}
        </Banner>
      )}
    </FormSheet>
  );
}
