import { Button, Group, Menu, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiCheck, mdiChevronDown, mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Icon } from './Icon';
import classes from './filters.module.css';
import { t } from './messages';

const TYPING_PAUSE_MS = 200;

const tick = <Icon path={mdiCheck} size={16} />;

export const FilterBar = ({ children }: { children: ReactNode }) => <Group gap={8}>{children}</Group>;

interface SearchProps {
  /** What can be searched for, such as "Name or email". */
  placeholder: string;
  value: string | undefined;
  onChange: (text: string) => void;
}

export function SearchBox({ placeholder, value = '', onChange }: SearchProps) {
  // While someone types, the box shows their text, and the URL is updated after a pause.
  const [typed, setTyped] = useState<string>();
  const search = useDebouncedCallback(onChange, TYPING_PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={t('filters.search')}
      className={classes.search}
      placeholder={placeholder}
      maxLength={200}
      rightSection={<Icon path={mdiMagnify} size={20} colour="var(--cs-ink)" />}
      rightSectionPointerEvents="none"
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        search(target.value);
      }}
      onBlur={() => {
        search.flush();
        setTyped(undefined);
      }}
    />
  );
}

export function FilterChip({ label, on, onChange }: { label: string; on: boolean; onChange: (on: boolean) => void }) {
  return (
    <Button
      size="xs"
      h={34}
      variant={on ? 'filled' : 'outline'}
      aria-pressed={on}
      leftSection={on && tick}
      onClick={() => onChange(!on)}
    >
      {label}
    </Button>
  );
}

interface MenuProps<Value> {
  /** What it says while nothing is chosen, such as "Any role". */
  anyLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip with a drop-down menu. */
export function FilterMenu<Value extends string>({ anyLabel, options, value, onChange }: MenuProps<Value>) {
  const chosen = options.find((option) => option.value === value);
  return (
    <Menu position="bottom-end" withinPortal={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          size="xs"
          h={34}
          variant={chosen ? 'filled' : 'outline'}
          rightSection={<Icon path={mdiChevronDown} size={16} />}
        >
          {chosen?.label ?? anyLabel}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={180} mah={360} style={{ overflowY: 'auto' }}>
        {[{ value: undefined, label: anyLabel }, ...options].map((option) => (
          <Menu.Item
            key={option.value ?? ''}
            rightSection={option.value === value && tick}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
