import { checkMayResolveAlert, type BankAlert } from '@countersign/core';
import { Anchor } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Link, useMatch } from 'react-router';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { SmallButton } from '../../ui/SmallButton';
import { t } from '../../ui/messages';
import { bankFilePath } from '../bank-files/queries';
import { ResolveAlertDrawer } from './ResolveAlertDrawer';
import { STATEMENTS_PATH, useBankAlerts } from './queries';

const MOST_ON_OTHER_PAGES = 2;

const bannerLink = (to: string, words: ReactNode) => (
  <Anchor key={to} component={Link} to={to} inherit c="inherit" underline="always">
    {words}
  </Anchor>
);

/** Stands above every page until someone has dealt with each alert. */
export function BankAlertBanners() {
  const mayResolve = !checkMayResolveAlert(useMe());
  const [resolving, setResolving] = useState<BankAlert>();
  const alerts = useBankAlerts();
  const open = alerts.filter(({ resolved }) => !resolved);
  const shown = useMatch(STATEMENTS_PATH) ? open : open.slice(0, MOST_ON_OTHER_PAGES);
  return (
    <>
      {shown.map((alert) => (
        <Banner
          key={alert.id}
          tone="red"
          action={
            mayResolve && (
              <SmallButton icon={mdiCheck} flex="none" onClick={() => setResolving(alert)}>
                {t('statementsPage.alert.resolve')}
              </SmallButton>
            )
          }
        >
          <b>{alert.message}</b>{' '}
          {alert.fileId && bannerLink(bankFilePath({ id: alert.fileId }), t('statementsPage.openFile'))}
          {alert.alsoIn.map((file) => (
            <div key={file.id}>
              {t.parts('statementsPage.alert.alsoIn', { file: bannerLink(bankFilePath(file), file.messageId) })}
            </div>
          ))}
        </Banner>
      ))}
      {open.length > shown.length && (
        <Banner tone="red">
          {bannerLink(STATEMENTS_PATH, t('statementsPage.alert.more', { count: open.length - shown.length }))}
        </Banner>
      )}
      {resolving && (
        <ResolveAlertDrawer
          alert={alerts.find(({ id }) => id === resolving.id) ?? resolving}
          onClose={() => setResolving(undefined)}
        />
      )}
    </>
  );
}
