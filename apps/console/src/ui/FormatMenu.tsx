import type { SheetFormat } from '@countersign/core';
import { Button, Menu, type ButtonProps } from '@mantine/core';
import { mdiFileDelimitedOutline, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import type { MouseEvent, ReactNode } from 'react';
import { api, isSessionEnd } from '../services/api';
import { Icon } from './Icon';
import { download } from './download';
import { t } from './messages';
import { toastFailure } from './toast';

const FORMATS = [
  { format: 'xlsx', icon: mdiFileTableOutline },
  { format: 'csv', icon: mdiFileDelimitedOutline },
] as const;

interface Props extends Pick<ButtonProps, 'variant' | 'size'> {
  label: string;
  urlOf: (format: SheetFormat) => string;
  /** Its menu is drawn outside the table, which would cut it off. */
  inTable?: boolean;
  /** Further `DownloadItem`s. */
  children?: ReactNode;
}

/** The browser does not report a failed download, so the session and the connection are checked first. */
function checkAndDownload(event: MouseEvent<HTMLAnchorElement>) {
  const { href } = event.currentTarget;
  event.preventDefault();
  api.me().then(
    () => download(href),
    (failure: unknown) =>
      toastFailure({
        message: isSessionEnd(failure) ? t('exportMenu.sessionEnded') : t('exportMenu.noAnswer'),
      }),
  );
}

interface ItemProps {
  href: string;
  icon: string;
  disabled?: boolean;
  children: ReactNode;
}

/** A plain link, so the browser streams the file to disk and shows its progress. */
export function DownloadItem({ href, icon, disabled, children }: ItemProps) {
  const leftSection = <Icon path={icon} />;
  if (disabled)
    return (
      <Menu.Item disabled leftSection={leftSection}>
        {children}
      </Menu.Item>
    );
  return (
    <Menu.Item component="a" href={href} download leftSection={leftSection} onClick={checkAndDownload}>
      {children}
    </Menu.Item>
  );
}

export function FormatMenu({ label, urlOf, variant = 'outline', size, inTable = false, children }: Props) {
  return (
    <Menu position="bottom-end" withinPortal={inTable} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button variant={variant} size={size} leftSection={<Icon path={mdiTrayArrowDown} />}>
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {FORMATS.map(({ format, icon }) => (
          <DownloadItem key={format} href={urlOf(format)} icon={icon}>
            {t(`exportMenu.${format}`)}
          </DownloadItem>
        ))}
        {children}
      </Menu.Dropdown>
    </Menu>
  );
}
