import type { SignInHealth, SignInMethods } from '@countersign/core';
import { Button, Code, Divider, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { api } from '../api';
import { leaveForSignIn } from '../session/hand-off';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { confirm } from '../ui/confirm';
import { formatAgo } from '../ui/format';
import { Loaded, RowsSkeleton } from '../ui/states';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';

type Provider = SignInMethods['provider'];

const SMALL = { size: 'xs', variant: 'outline', flex: 'none' };

function Part({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  return (
    <Stack gap={8}>
      <Group justify="space-between" gap={8}>
        <Text component="h3" fw={600}>
          {title}
        </Text>
        {action}
      </Group>
      {children}
    </Stack>
  );
}

function Note({ children }: { children: ReactNode }) {
  return (
    <Text fz={13} c="dimmed" style={{ overflowWrap: 'anywhere' }}>
      {children}
    </Text>
  );
}

function LastTry({ problem, at }: SignInHealth) {
  if (!at) return <Note>It has not been tried yet.</Note>;
  if (!problem) return <Note>It worked {formatAgo(at)}.</Note>;
  return (
    <Banner tone="red">
      It failed {formatAgo(at)}. {problem}.
    </Banner>
  );
}

function Contested({ id, name, at }: Provider['contested'][number]) {
  const unlink = useAction(
    () => api.signInMethods.unlink(id).then(() => toast(`${name} can now sign in with the new account`)),
    () =>
      confirm({
        title: `Unlink ${name}’s old account?`,
        body: 'Do this only if you know that their company account was created anew. They are signed out everywhere, and the next account that signs in with their e-mail address takes its place.',
        confirmLabel: 'Unlink',
        destructive: true,
      }),
  );
  const button = (
    <Button {...SMALL} variant="default" aria-label={`Unlink ${name}`} loading={unlink.busy} onClick={unlink.run}>
      Unlink
    </Button>
  );
  return (
    <Banner tone="amber" action={button}>
      A second account with {name}’s address was refused {formatAgo(at)}.
    </Banner>
  );
}

function CompanySignIn(provider: Provider) {
  const { pathname } = useLocation();
  const tryIt = (
    <Button {...SMALL} onClick={() => leaveForSignIn(new URL(provider.redirectUri).origin, pathname)}>
      Try it
    </Button>
  );
  return (
    <Part title="Company sign-in" action={tryIt}>
      <Note>People sign in at {provider.issuer}, where this redirect address must be registered:</Note>
      <Code px={8} py={6} style={{ overflowWrap: 'anywhere', userSelect: 'all' }}>
        {provider.redirectUri}
      </Code>
      <LastTry {...provider} />
      {provider.contested.map((person) => (
        <Contested key={person.id} {...person} />
      ))}
    </Part>
  );
}

const confirmCodesOff = () =>
  confirm({
    title: 'Switch codes off?',
    body: (
      <>
        Everyone then needs a company account to sign in. Those who are signed in stay so. If company sign-in breaks,{' '}
        <Code>countersign enable-codes</Code> on the server brings codes back.
      </>
    ),
    confirmLabel: 'Switch off',
  });

function Codes({ codeSignIn, provider }: SignInMethods) {
  const next = codeSignIn ? 'off' : 'on';
  const tooEarly = codeSignIn && !provider.worksForMe;
  const flip = useAction(
    () => api.signInMethods.update({ codeSignIn: !codeSignIn }).then(() => toast(`Codes are switched ${next}`)),
    codeSignIn ? confirmCodesOff : undefined,
  );
  const button = (
    <Button {...SMALL} disabled={tooEarly} loading={flip.busy} onClick={flip.run}>
      Switch codes {next}
    </Button>
  );
  return (
    <Part title={codeSignIn ? 'Codes are on' : 'Codes are off'} action={button}>
      <Note>
        {codeSignIn ? 'People can also sign in with a code.' : 'Company sign-in is the only way in.'}
        {tooEarly && ' You can switch that off once company sign-in has worked for you.'}
      </Note>
    </Part>
  );
}

function Texts(sms: SignInHealth) {
  const test = useAction(async () => {
    if ((await api.signInMethods.sendTestText()).sms.problem) throw new Error('The test text could not be sent');
    toast('A test text was sent to your phone');
  });
  const button = (
    <Button {...SMALL} loading={test.busy} onClick={test.run}>
      Send test text
    </Button>
  );
  return (
    <Part title="Codes by SMS" action={button}>
      <Note>People with a phone number get a text. When that fails, the code is mailed.</Note>
      <LastTry {...sms} />
    </Part>
  );
}

function Methods(methods: SignInMethods) {
  const { provider, sms } = methods;
  const hasSms = sms.state !== 'not_configured';
  const unused = [!provider.issuer && 'OIDC_ISSUER for company sign-in', !hasSms && 'SMS_URL for codes by SMS'].filter(
    Boolean,
  );
  return (
    <Stack gap={16}>
      {provider.issuer && (
        <>
          <CompanySignIn {...provider} />
          <Divider />
          <Codes {...methods} />
          {hasSms && <Divider />}
        </>
      )}
      {hasSms && <Texts {...sms} />}
      {methods.codeSignIn && unused.length > 0 && (
        <Note>
          {!hasSms && 'Codes go by mail. '}On the server, set {unused.join(', or ')}.
        </Note>
      )}
    </Stack>
  );
}

export function SignInCard() {
  const methods = useQuery({ queryKey: ['sign-in-methods'], queryFn: api.signInMethods.get });
  return (
    <Card title="Signing in">
      <Loaded query={methods} skeleton={<RowsSkeleton rows={1} />}>
        {(loaded) => <Methods {...loaded} />}
      </Loaded>
    </Card>
  );
}
