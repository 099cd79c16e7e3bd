import type { RecordedReady } from '@countersign/core';
import { Anchor, List } from '@mantine/core';
import { Link, useLocation } from 'react-router';
import { z } from 'zod';
import { Banner } from '../../ui/Banner';
import { SmallButton } from '../../ui/SmallButton';
import { t } from '../../ui/messages';
import { invoicePath } from './labels';
import type { Uploads } from './useUploads';

const LastStep = z.object({ id: z.string(), message: z.string() });
export type LastStep = z.infer<typeof LastStep>;

function BannerLink({ to, label }: { to: string; label: string }) {
  return (
    <Anchor component={Link} to={to} fz="inherit" c="inherit" underline="always" flex="none">
      {label}
    </Anchor>
  );
}

/** Says what became of the invoice that the person has just left, and leads back to it. */
export function LastStepBanner() {
  const step = LastStep.safeParse(useLocation().state).data;
  return (
    step && (
      <Banner tone="green" action={<BannerLink to={invoicePath(step.id)} label={t('incomingPage.openIt')} />}>
        {step.message}
      </Banner>
    )
  );
}

export function UploadOutcome({ added, repeated, problems, add }: Uploads & { add: (files: File[]) => void }) {
  const unanswered = problems.flatMap(({ retry }) => retry ?? []);
  const retry = unanswered.length > 0 && (
    <SmallButton onClick={() => add(unanswered)}>{t('common.tryAgain')}</SmallButton>
  );
  return (
    <>
      {added + repeated > 0 && (
        <Banner tone={added > 0 ? 'green' : 'ink'}>
          {added > 0 && t('incomingPage.added', { count: added })}{' '}
          {repeated > 0 && t('incomingPage.repeated', { count: repeated })}
        </Banner>
      )}
      {problems.length > 0 && (
        <Banner tone="red" action={retry}>
          {t('incomingPage.notAdded', { count: problems.length })}
          <List fz="inherit" mt={4} spacing={2}>
            {problems.map(({ name, message }, index) => (
              <li key={index}>
                {t.parts('incomingPage.problem', { name: <b key="name">{name}</b> }, { reason: message })}
              </li>
            ))}
          </List>
        </Banner>
      )}
    </>
  );
}

export function RecordingOutcome({ recorded, late, refused }: RecordedReady) {
  return (
    <>
      {recorded.length > 0 && (
        <Banner tone="green" action={<BannerLink to="/invoices" label={t('incomingPage.seeOpen')} />}>
          {t('incomingPage.recorded', { count: recorded.length })}{' '}
          {late.length > 0 && t('incomingPage.recordedLate', { count: late.length })}
        </Banner>
      )}
      {refused.length > 0 && (
        <Banner tone="amber">
          {t('incomingPage.notRecorded', { count: refused.length })}
          <List fz="inherit" mt={4} spacing={2}>
            {refused.map(({ id, detail }) => (
              <li key={id}>
                {detail} <BannerLink to={invoicePath(id)} label={t('incomingPage.openIt')} />
              </li>
            ))}
          </List>
        </Banner>
      )}
    </>
  );
}
