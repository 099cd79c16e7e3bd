import type { SheetFormat } from '@countersign/core';
import { Button, Menu, type ButtonProps } from '@mantine/core';
import { mdiFileDelimitedOutline, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import { Icon } from '../ui/Icon';

const FORMATS = [
  { format: 'xlsx', name: 'Excel (XLSX)', icon: mdiFileTableOutline },
  { format: 'csv', name: 'CSV', icon: mdiFileDelimitedOutline },
] as const;

interface Props extends Pick<ButtonProps, 'variant' | 'size'> {
  label: string;
  urlOf: (format: SheetFormat) => string;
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
        {FORMATS.map(({ format, name, icon }) => (
          <Menu.Item key={format} component="a" href={urlOf(format)} download leftSection={<Icon path={icon} />}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
