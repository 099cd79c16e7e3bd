import type { SheetFormat } from '@countersign/core';
import { Button, Menu, type ButtonProps } from '@mantine/core';
import { mdiFileDelimitedOutline, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import type { MouseEvent } from 'react';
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

/** The choices are plain links, so the browser streams the file to disk and shows its progress. */
export function FormatMenu({ label, urlOf, variant = 'outline', size }: Props) {
  return (
    <Menu position="bottom-end" withinPortal={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button variant={variant} size={size} leftSection={<Icon path={mdiTrayArrowDown} />}>
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {FORMATS.map(({ format, icon }) => (
          <Menu.Item
            key={format}
            component="a"
            href={urlOf(format)}
            download
            leftSection={<Icon path={icon} />}
            onClick={checkAndDownload}
          >
            {t(`exportMenu.${format}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
