import { checkNotPast, DelegationInput, workingRoles, type User } from '@countersign/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { OptionList, PickerField, type PickerListProps } from '@/components/form/PickerField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { showCover, showRoles } from '@/components/people/person-labels';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { Banner } from '@/components/ui/Banner';
import { EmptyState, LoadFailed } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/Section';
import { useToday, useUser } from '@/context/account';
import { dotted } from '@/i18n/format';
import { useDelegationCalls, usePossibleDeputies } from '@/queries/delegations';

const sharedRoles = (me: User, deputy: User) => workingRoles(me).filter((role) => deputy.roles.includes(role));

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
  const deputy = usePossibleDeputies().data?.find(({ id }) => id === toUserId);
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
        hint={deputy && t('away.covers', { cover: showCover(deputy, sharedRoles(me, deputy)) })}
        nameOf={() => deputy?.name ?? ''}
      >
        {(picking) => <DeputyList {...picking} />}
      </PickerField>
      {deputy && uncovered.length > 0 && (
        <Banner tone="amber" icon="account-alert-outline">
          {t('away.uncovered', { name: deputy.name, roles: showRoles(uncovered) })}
        </Banner>
      )}
    </FormSheet>
  );
}

/** Those who cover the most come first, and among them the person's own department. */
function DeputyList(picking: PickerListProps) {
  const { t } = useTranslation();
  const me = useUser();
  const { data, error } = usePossibleDeputies();
  if (!data?.length) {
    const unloaded = error ? <LoadFailed failure={error} /> : <RowsSkeleton />;
    return (
      <ScrollView tabIndex={0}>
        <Column>
          {data ? (
            <EmptyState icon="account-multiple-outline" title={t('away.nobody')} text={t('away.nobodyText')} />
          ) : (
            unloaded
          )}
        </Column>
      </ScrollView>
    );
  }

  const fit = (user: User) => 2 * sharedRoles(me, user).length + Number(user.department === me.department);
  const options = [...data]
    .sort((a, b) => fit(b) - fit(a) || a.name.localeCompare(b.name))
    .map((user) => ({
      id: user.id,
      title: user.name,
      note: dotted(user.department, showCover(user, sharedRoles(me, user))),
    }));
  return <OptionList {...picking} options={options} searchHint={t('away.search')} />;
}
