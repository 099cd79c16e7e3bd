import { SetupInput } from '@countersign/core';
import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Link, Navigate, useLocation } from 'react-router';
import { api, queryClient } from '../api';
import { timeZoneOptions } from '../company/options';
import { CURRENCY_OPTIONS, SelectField, TextField } from '../ui/fields';
import { FormProblem } from '../ui/FormProblem';
import { useSavingForm } from '../ui/useSavingForm';
import { Doorway } from './Doorway';
import { installationQuery, sessionQuery } from './me';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** The form's answer was lost, or someone else was first. */
function AlreadySetUp({ company }: { company: string }) {
  return (
    <Doorway title={`${company} is set up`} lead="Its administrator can now sign in.">
      <Button component={Link} to="/" replace size="md">
        Continue
      </Button>
    </Doorway>
  );
}

export function FirstRun() {
  const secret = useLocation().hash.slice(1);
  const installation = useQuery(installationQuery);
  const { control, submit, busy, problem } = useSavingForm({
    schema: SetupInput,
    values: { company: '', currency: '', timeZone, adminName: '', adminEmail: '' },
    save: async (input) => queryClient.setQueryData(sessionQuery.queryKey, await api.setUp({ ...input, secret })),
  });
  if (installation.isPending) return null;
  const company = installation.data?.company;
  if (company && problem) return <AlreadySetUp company={company} />;
  if (!secret || company) return <Navigate to="/" replace />;

  return (
    <Doorway title="Name your company" lead="You become its first administrator, and are signed in at once.">
      <form noValidate onSubmit={submit}>
        <Stack gap={12}>
          <FormProblem problem={problem} />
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
