import { DelegationInput } from '@countersign/core';
import { Checkbox, SimpleGrid } from '@mantine/core';
import { mdiAccountSwitchOutline } from '@mdi/js';
import { useController, useWatch } from 'react-hook-form';
import { api } from '../api';
import { useMe } from '../session/me';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/fields';
import { FormDrawer } from '../ui/FormDrawer';
import { toast } from '../ui/toast';
import { useAdding } from '../ui/useAdding';
import { useSavingForm } from '../ui/useSavingForm';
import { formatLimit } from '../users/AuthorityFields';
import { PersonField } from '../users/PersonField';
import { useUser } from '../users/queries';

/** Whose limit applies is what an administrator most needs to see before saving. */
function LimitInForce({ fromUserId, toUserId, lendsAuthority }: Partial<DelegationInput>) {
  const [absent, deputy] = [useUser(fromUserId), useUser(toUserId)];
  if (!deputy || !absent?.roles.includes('final_approver')) return null;
  const source = lendsAuthority ? absent : deputy;
  const limit = source.approvalLimit === null ? 'with no limit' : `up to ${formatLimit(source)}`;
  return source.roles.includes('final_approver') ? (
    <Banner>
      {deputy.name} can give final approval {limit}.
    </Banner>
  ) : (
    <Banner tone="amber">{deputy.name} can give no final approval unless you lend the authority.</Banner>
  );
}

export function DeputyDrawer({ absentId = '', onClose }: { absentId: string | undefined; onClose: () => void }) {
  const { today } = useMe().company;
  const add = useAdding(api.delegations.create, { remove: api.delegations.remove });
  const form = useSavingForm({
    schema: DelegationInput,
    values: { fromUserId: absentId, toUserId: '', startsOn: today, endsOn: '', lendsAuthority: false },
    async save(input) {
      const { from, to } = await add(input);
      toast(`${to.name} stands in for ${from.name}`);
      onClose();
    },
  });
  const { control } = form;
  const { value: lends, ...lending } = useController({ control, name: 'lendsAuthority' }).field;
  const typed = useWatch({ control });

  return (
    <FormDrawer
      title="New deputy"
      subtitle="Also for work that is already waiting"
      icon={mdiAccountSwitchOutline}
      form={form}
      submitLabel="Save deputy"
      onClose={onClose}
    >
      <PersonField
        control={control}
        name="fromUserId"
        label="Who is away"
        placeholder="Type a name"
        first={!absentId}
      />
      <PersonField
        control={control}
        name="toUserId"
        label="Deputy"
        placeholder="Type a name"
        first={Boolean(absentId)}
      />
      <SimpleGrid cols={2} spacing={8}>
        <TextField control={control} name="startsOn" label="First day" type="date" />
        <TextField control={control} name="endsOn" label="Last day" type="date" />
      </SimpleGrid>
      <Checkbox
        {...lending}
        my={8}
        checked={lends}
        label="Lend authority"
        description="The deputy decides with the absent person’s approver roles and limit. Otherwise they must hold the role, and keep their own limit."
      />
      <LimitInForce {...typed} />
    </FormDrawer>
  );
}
