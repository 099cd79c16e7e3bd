import type { SignInHealth, SignInMethods } from '@countersign/core';
import { Button, Code, Divider, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { UnlessReadOnly, useReadOnly } from '../../ui/read-only';
import { Loaded, RowsSkeleton } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { redirectToSignIn } from '../sign-in/sign-in-flow';

type Provider = SignInMethods['provider'];

const SMALL = { size: 'xs', variant: 'outline', flex: 'none' };

function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  return (
    <Stack gap={8}>
      <Group justify="space-between" gap={8}>
        <Text component="h3" fw={600}>
          {title}
        </Text>
        <UnlessReadOnly>{action}</UnlessReadOnly>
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
  if (!at) return <Note>{t('signInCard.untried')}</Note>;
  if (!problem) return <Note>{t('signInCard.worked', { ago: formatAgo(at) })}</Note>;
  return <Banner tone="red">{t('signInCard.failed', { ago: formatAgo(at), problem })}</Banner>;
}

function AccountConflict({ id, name, at }: Provider['contested'][number]) {
  const readOnly = useReadOnly();
  const unlink = useAction(
    () => api.signInMethods.unlink(id).then(() => toast(t('signInCard.unlinked', { name }))),
    () =>
      confirm({
        title: t('signInCard.unlinkTitle', { name }),
        body: t('signInCard.unlinkBody'),
        confirmLabel: t('signInCard.unlink'),
        destructive: true,
      }),
  );
  const button = (
    <Button
      {...SMALL}
      variant="default"
      aria-label={t('signInCard.unlinkNamed', { name })}
      loading={unlink.busy}
      onClick={unlink.run}
    >
      {t('signInCard.unlink')}
    </Button>
  );
  return (
    <Banner tone="amber" action={!readOnly && button}>
      {t('signInCard.secondAccount', { name, ago: formatAgo(at) })}
    </Banner>
  );
}

function CompanySignIn(provider: Provider) {
  const { pathname } = useLocation();
  const tryIt = (
    <Button {...SMALL} onClick={() => redirectToSignIn(new URL(provider.redirectUri).origin, pathname)}>
      {t('signInCard.tryIt')}
    </Button>
  );
  return (
    <Section title={t('signInCard.companySignIn')} action={tryIt}>
      <Note>{t('signInCard.provider', { issuer: provider.issuer ?? '' })}</Note>
      <Code px={8} py={6} style={{ overflowWrap: 'anywhere', userSelect: 'all' }}>
        {provider.redirectUri}
      </Code>
      <LastTry {...provider} />
      {provider.contested.map((person) => (
        <AccountConflict key={person.id} {...person} />
      ))}
    </Section>
  );
}

const confirmCodesOff = () =>
  confirm({
    title: t('signInCard.codesOffTitle'),
    body: t.parts('signInCard.codesOffBody', { command: <Code key="command">countersign enable-codes</Code> }),
    confirmLabel: t('signInCard.codesOffConfirm'),
  });

function Codes({ codeSignIn, provider }: SignInMethods) {
  const switched = codeSignIn ? t('signInCard.switchedOff') : t('signInCard.switchedOn');
  const tooEarly = !useReadOnly() && codeSignIn && !provider.worksForMe;
  const toggle = useAction(
    () => api.signInMethods.update({ codeSignIn: !codeSignIn }).then(() => toast(switched)),
    codeSignIn ? confirmCodesOff : undefined,
  );
  const button = (
    <Button {...SMALL} disabled={tooEarly} loading={toggle.busy} onClick={toggle.run}>
      {codeSignIn ? t('signInCard.switchOff') : t('signInCard.switchOn')}
    </Button>
  );
  return (
    <Section title={codeSignIn ? t('signInCard.codesAreOn') : t('signInCard.codesAreOff')} action={button}>
      <Note>
        {codeSignIn ? t('signInCard.codesOnHint') : t('signInCard.codesOffHint')}
        {tooEarly && <> {t('signInCard.tryProviderFirst')}</>}
      </Note>
    </Section>
  );
}

function SmsCodes(sms: SignInHealth) {
  const test = useAction(async () => {
    if ((await api.signInMethods.sendTestText()).sms.problem) throw new Error(t('signInCard.testFailed'));
    toast(t('signInCard.testSent'));
  });
  const button = (
    <Button {...SMALL} loading={test.busy} onClick={test.run}>
      {t('signInCard.sendTestText')}
    </Button>
  );
  return (
    <Section title={t('signInCard.codesBySms')} action={button}>
      <Note>{t('signInCard.smsHint')}</Note>
      <LastTry {...sms} />
    </Section>
  );
}

/** Names the server settings of the sign-in methods that are not set up. */
function setupHint({ hasProvider, hasSms }: { hasProvider: boolean; hasSms: boolean }): string | undefined {
  if (hasSms) return hasProvider ? undefined : t('signInCard.setUpProvider');
  return hasProvider ? t('signInCard.setUpSms') : t('signInCard.setUpEither');
}

function Methods(methods: SignInMethods) {
  const { provider, sms } = methods;
  const hasSms = sms.state !== 'not_configured';
  const hint = setupHint({ hasProvider: Boolean(provider.issuer), hasSms });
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
      {hasSms && <SmsCodes {...sms} />}
      {methods.codeSignIn && hint && <Note>{hint}</Note>}
    </Stack>
  );
}

export function SignInCard() {
  const methods = useQuery({ queryKey: ['sign-in-methods'], queryFn: api.signInMethods.get });
  return (
    <Card title={t('signInCard.title')}>
      <Loaded query={methods} skeleton={<RowsSkeleton rows={1} />}>
        {(loaded) => <Methods {...loaded} />}
      </Loaded>
    </Card>
  );
}
