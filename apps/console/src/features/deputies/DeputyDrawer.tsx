import { DelegationInput } from '@countersign/core';
import { Checkbox, SimpleGrid } from '@mantine/core';
import { mdiAccountSwitchOutline } from '@mdi/js';
import { useController, useWatch } from 'react-hook-form';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useCreateOnce } from '../../forms/useCreateOnce';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { formatLimit } from '../users/RoleAndLimitFields';
import { PersonField } from '../users/PersonField';
import { useUser } from '../users/queries';

/** Shows which approval limit the deputy will have, so that the administrator sees it before saving. */
function LimitInForce({ fromUserId, toUserId, lendsAuthority }: Partial<DelegationInput>) {
  const [absent, deputy] = [useUser(fromUserId), useUser(toUserId)];
  if (!deputy || !absent?.roles.includes('final_approver')) return null;
  const source = lendsAuthority ? absent : deputy;
  const { name } = deputy;
  if (!source.roles.includes('final_approver'))
    return <Banner tone="amber">{t('deputyDrawer.cannotApprove', { name })}</Banner>;
  return (
    <Banner>
      {source.approvalLimit === null
        ? t('deputyDrawer.approvesUnlimited', { name })
        : t('deputyDrawer.approvesUpTo', { name, limit: formatLimit(source) })}
    </Banner>
  );
}

export function DeputyDrawer({ absentId = '', onClose }: { absentId: string | undefined; onClose: () => void }) {
  const { today } = useMe().company;
  const add = useCreateOnce(api.delegations.create, { remove: api.delegations.remove });
  const form = useSavingForm({
    schema: DelegationInput,
    values: { fromUserId: absentId, toUserId: '', startsOn: today, endsOn: '', lendsAuthority: false },
    async save(input) {
      const { from, to } = await add(input);
      toast(t('deputyDrawer.saved', { deputy: to.name, absent: from.name }));
      onClose();
    },
  });
  const { control } = form;
  const { value: lends, ...lending } = useController({ control, name: 'lendsAuthority' }).field;
  const typed = useWatch({ control });

  return (
    <FormDrawer
      title={t('deputyDrawer.title')}
      subtitle={t('deputyDrawer.subtitle')}
      icon={mdiAccountSwitchOutline}
      form={form}
      submitLabel={t('deputyDrawer.submit')}
      onClose={onClose}
    >
      <PersonField
        control={control}
        name="fromUserId"
        label={t('deputyDrawer.whoIsAway')}
        placeholder={t('personField.typeAName')}
        first={!absentId}
      />
      <PersonField
        control={control}
        name="toUserId"
        label={t('deputyDrawer.deputy')}
        placeholder={t('personField.typeAName')}
        first={Boolean(absentId)}
      />
      <SimpleGrid cols={2} spacing={8}>
        <TextField control={control} name="startsOn" label={t('deputyDrawer.firstDay')} type="date" />
        <TextField control={control} name="endsOn" label={t('deputyDrawer.lastDay')} type="date" />
      </SimpleGrid>
      <Checkbox
        {...lending}
        my={8}
        checked={lends}
        label={t('deputyDrawer.lendAuthority')}
        description={t('deputyDrawer.lendAuthorityHint')}
      />
      <LimitInForce {...typed} />
    </FormDrawer>
  );
}
