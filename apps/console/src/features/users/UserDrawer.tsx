import { UserInput, type User, type UserActivity } from '@countersign/core';
import { Anchor, Checkbox, Group, SimpleGrid } from '@mantine/core';
import { mdiAccountPlusOutline } from '@mdi/js';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { HistoryLink } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { SuggestingField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Avatar } from '../../ui/Person';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { toastFailure } from '../../ui/toast';
import { AccountActions } from './AccountActions';
import { RoleAndLimitFields } from './RoleAndLimitFields';
import { confirmChange } from './confirmChange';

function describeActivity({ active }: User, { lastActiveAt, sessions }: UserActivity): string {
  if (!active) return t('statusBadge.deactivated');
  return lastActiveAt
    ? t('userDrawer.lastActive', { ago: formatAgo(lastActiveAt), count: sessions })
    : t('userDrawer.notSignedIn');
}

/** Adds a person, or edits the one that was opened. */
export function UserDrawer({ opened, onClose }: { opened: User | undefined; onClose: () => void }) {
  const { company } = useMe();
  const summary = useSummary().data;
  const { stored: user, ...record } = useRecordEditor(api.users, opened);
  const [welcome, setWelcome] = useState(false);
  const { data: activity } = useQuery({
    queryKey: ['user-activity', user?.id],
    queryFn: user ? () => api.users.activity(user.id) : skipToken,
  });

  async function save(input: UserInput) {
    if (user && !(await confirmChange(user, { ...input, version: user.version }))) return;
    const { id } = await record.save(input);
    if (welcome) await api.users.welcome({ to: [id] }).catch(toastFailure);
    onClose();
  }

  async function toggleActive(stored: User) {
    const change = { active: !stored.active, version: stored.version };
    if (await confirmChange(stored, change)) record.setStored(await api.users.update(stored.id, change));
  }

  const form = useSavingForm({
    schema: UserInput,
    values: {
      name: user?.name ?? '',
      department: user?.department ?? '',
      email: user?.email ?? '',
      phone: user?.phone ?? '',
      roles: user?.roles ?? ['requester'],
      approvalLimit: user ? user.approvalLimit : '0',
      currency: (user ?? company).currency,
    },
    save,
    reload: record.reload,
  });
  const { control } = form;

  return (
    <FormDrawer
      title={user?.name ?? t('userDrawer.newTitle')}
      subtitle={user ? activity && describeActivity(user, activity) : t('userDrawer.newSubtitle')}
      icon={mdiAccountPlusOutline}
      picture={user && <Avatar name={user.name} size={48} strong />}
      form={form}
      submitLabel={user ? t('common.saveChanges') : t('userDrawer.addUser')}
      onClose={onClose}
    >
      <SimpleGrid cols={2} spacing={8}>
        <TextField control={control} name="name" label={t('common.name')} first />
        <SuggestingField
          control={control}
          name="department"
          label={t('common.department')}
          suggestions={summary?.departments ?? []}
        />
      </SimpleGrid>
      <TextField control={control} name="email" label={t('common.emailAddress')} type="email" />
      <TextField control={control} name="phone" label={t('userDrawer.phoneNumber')} type="tel" />
      <RoleAndLimitFields control={control} stored={user} />
      {user ? (
        <>
          <AccountActions
            user={user}
            activity={activity}
            onToggleActive={() => form.attempt(() => toggleActive(user))}
          />
          <Group justify="space-between" mt="auto">
            <HistoryLink subjectId={user.id} />
            {user.active && (
              <Anchor component={Link} to={`/deputies?userId=${user.id}`} fz={13} py={4}>
                {t('userDrawer.absencesAndDeputies')}
              </Anchor>
            )}
          </Group>
        </>
      ) : (
        <Checkbox
          mt={8}
          label={t('userDrawer.sendAWelcomeMail')}
          description={t('userDrawer.welcomeHint')}
          checked={welcome}
          onChange={({ target }) => setWelcome(target.checked)}
        />
      )}
    </FormDrawer>
  );
}
