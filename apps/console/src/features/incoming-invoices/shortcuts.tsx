import { Group, Kbd, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { t } from '../../ui/messages';

/** Each goes with Alt, so that it works inside a field. */
const LETTERS = { next: 'J', previous: 'K', order: 'O', start: 'R', dismiss: 'X' };

/** Does nothing without an `action`, or under a dialog. */
export function useShortcut(name: keyof typeof LETTERS, action: (() => unknown) | false | undefined): void {
  const run = () => action && !document.querySelector('[role=dialog]') && action();
  // On a Mac, Alt turns a letter into another character.
  useHotkeys([[`alt+Key${LETTERS[name]}`, run, { preventDefault: true, usePhysicalKeys: true }]], []);
}

export function ShortcutHints() {
  const names = Object.keys(LETTERS) as (keyof typeof LETTERS)[];
  const hints = [
    ['record', 'Enter'] as const,
    ...names.map((name) => [name, `Alt+${LETTERS[name]}`] as const),
    ['scroll', 'PgDn'] as const,
  ];
  return (
    <Group
      component="ul"
      gap={16}
      m={0}
      p={0}
      visibleFrom="md"
      style={{ rowGap: 4 }}
      aria-label={t('invoiceReview.keys.label')}
    >
      {hints.map(([name, keys]) => (
        <Group key={name} component="li" gap={6}>
          <Kbd size="xs">{keys}</Kbd>
          <Text size="xs" c="dimmed">
            {t(`invoiceReview.keys.${name}`)}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
