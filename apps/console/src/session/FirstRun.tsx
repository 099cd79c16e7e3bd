import { SetupInput } from '@countersign/core';
import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Navigate, useLocation } from 'react-router';
import { api, queryClient } from '../api';
import { timeZoneOptions } from '../company/options';
import { Banner } from '../ui/Banner';
import { CURRENCY_OPTIONS, SelectField, TextField } from '../ui/fields';
import { useSavingForm } from '../ui/useSavingForm';
import { Doorway } from './Doorway';
import { installationQuery, sessionQuery } from './me';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

export function FirstRun() {
  const secret = useLocation().hash.slice(1);
  const installation = useQuery(installationQuery);
  const { control, submit, busy, problem } = useSavingForm({
    schema: SetupInput,
    values: { company: '', currency: '', timeZone, adminName: '', adminEmail: '' },
    save: async (input) => queryClient.setQueryData(sessionQuery.queryKey, await api.setUp({ ...input, secret })),
  });
  if (installation.isPending) return null;
  if (!secret || installation.data?.company) return <Navigate to="/" replace />;

  return (
    <Doorway title="Name your company" lead="You become its first administrator, and are signed in at once.">
      <form noValidate onSubmit={submit}>
        <Stack gap={12}>
          {problem && <Banner tone={problem.tone}>{problem.message}</Banner>}
          <TextField control={control} name="company" label="Company name" />
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={8}>
            <SelectField
              control={control}
              name="currency"
              label="Currency"
              description="It cannot be changed later."
              options={CURRENCY_OPTIONS}
              searchable
            />
            <SelectField
              control={control}
              name="timeZone"
              label="Time zone"
              options={timeZoneOptions(timeZone)}
              searchable
            />
          </SimpleGrid>
          <TextField control={control} name="adminName" label="Your name" />
          <TextField
            control={control}
            name="adminEmail"
            label="Your e-mail address"
            type="email"
            description="Your sign-in codes will go here."
          />
          <Button type="submit" size="md" mt={8} loading={busy}>
            Create the company
          </Button>
        </Stack>
      </form>
    </Doorway>
  );
}
