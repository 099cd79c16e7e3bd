import { Tooltip, UnstyledButton, useComputedColorScheme, useMantineColorScheme } from '@mantine/core';
import { mdiCellphone, mdiLogout, mdiTranslate, mdiWeatherNight, mdiWhiteBalanceSunny } from '@mdi/js';
import { Link, matchPath, useLocation } from 'react-router';
import { useCompany } from '../company/queries';
import { useBankStatus } from '../features/bank-files/queries';
import { useHasRenewals } from '../features/renewals/useHasRenewals';
import { useSignOut } from '../features/sign-in/useSignOut';
import { api } from '../services/api';
import { useMe } from '../services/session';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Avatar } from '../ui/Person';
import { t } from '../ui/messages';
import { LanguageMenu } from './LanguageMenu';
import classes from './Shell.module.css';
import { mayOpen, PAGES } from './pages';

function Entry({ icon, label }: { icon: string; label: string }) {
  return (
    <>
      <span className={classes.disc} title={label}>
        <Icon path={icon} size={20} />
      </span>
      <span className={classes.label}>{label}</span>
    </>
  );
}

export function SideBar() {
  const me = useMe();
  const logoId = useCompany().data?.logoId;
  const signOut = useSignOut();
  const { toggleColorScheme } = useMantineColorScheme();
  const dark = useComputedColorScheme() === 'dark';
  const hasRenewals = useHasRenewals();
  const usesBank = useBankStatus()?.inUse ?? false;
  const { pathname } = useLocation();
  const isAt = (path?: string) => path !== undefined && matchPath({ path, end: path === '/' }, pathname) !== null;
  const pages = PAGES.filter(
    ({ needsRenewals, needsBank }) => (hasRenewals || !needsRenewals) && (usesBank || !needsBank),
  ).flatMap(({ entry, ...page }) => (entry && mayOpen(me, page) ? { ...page, entry } : []));

  return (
    <header className={classes.bar}>
      <a href="#content" className={classes.skip}>
        {t('sideBar.skip')}
      </a>
      <div className={classes.brand}>
        <Logo size={36} />
        <div className={classes.label}>
          <b>{t('common.productName')}</b>
          <small>{me.company.name}</small>
        </div>
      </div>
      {logoId && <img src={api.company.logoUrl(logoId)} alt="" className={classes.logo} />}
      <nav aria-label={t('sideBar.label')} className={classes.pages}>
        {pages.map(({ path, alsoCurrentAt, entry: [title, icon] }) => (
          <Link
            key={path}
            to={path}
            aria-current={isAt(path) || isAt(alsoCurrentAt) ? 'page' : undefined}
            className={classes.entry}
          >
            <Entry icon={icon} label={t(title)} />
          </Link>
        ))}
      </nav>
      <a href="/app/" className={classes.entry}>
        <Entry icon={mdiCellphone} label={t('common.openApp')} />
      </a>
      <UnstyledButton className={classes.entry} onClick={toggleColorScheme}>
        <Entry
          icon={dark ? mdiWhiteBalanceSunny : mdiWeatherNight}
          label={dark ? t('sideBar.lightTheme') : t('sideBar.darkTheme')}
        />
      </UnstyledButton>
      <LanguageMenu>
        <UnstyledButton className={classes.entry}>
          <Entry icon={mdiTranslate} label={t('common.language')} />
        </UnstyledButton>
      </LanguageMenu>
      <div className={classes.account}>
        <Avatar name={me.name} size={36} />
        <div className={classes.label}>
          <b>{me.name}</b>
          <small>{t(`role.${me.roles.at(-1) ?? 'requester'}`)}</small>
        </div>
        <Tooltip label={t('common.signOut')}>
          <UnstyledButton aria-label={t('common.signOut')} className={classes.disc} onClick={signOut.run}>
            <Icon path={mdiLogout} size={22} />
          </UnstyledButton>
        </Tooltip>
      </div>
    </header>
  );
}
