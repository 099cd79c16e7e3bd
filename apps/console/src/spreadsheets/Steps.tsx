import { Button, Center, FileButton, Group, Text } from '@mantine/core';
import { mdiCheck, mdiFileTableOutline } from '@mdi/js';
import { useRef, type ReactNode } from 'react';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { t } from '../ui/messages';
import { toned } from '../ui/tones';
import classes from './Import.module.css';
import { ACCEPTED_FILES, STEPS, type Step } from './useImport';

export function Steps({ current, children }: { current: Step; children: ReactNode }) {
  const reached = STEPS.indexOf(current);
  return (
    <Card flush>
      <Group justify="space-between" mih={64} px={20} py={12}>
        <ol className={classes.steps} aria-label={t('importPage.steps')}>
          {STEPS.map((step, index) => (
            <li
              key={step}
              className={classes.step}
              data-reached={index <= reached || undefined}
              aria-current={step === current ? 'step' : undefined}
            >
              <span className={classes.number} aria-hidden>
                {index < reached || current === 'done' ? <Icon path={mdiCheck} size={16} /> : index + 1}
              </span>
              {t(`importPage.step.${step}`)}
            </li>
          ))}
        </ol>
        {children}
      </Group>
    </Card>
  );
}

interface ChosenProps {
  name: string;
  summary: string;
  onReplace?: (file: File) => void;
}

export function ChosenFile({ name, summary, onReplace }: ChosenProps) {
  const forget = useRef<() => void>(null);
  function replace(file: File | null) {
    if (file) onReplace?.(file);
    // A corrected file usually has the same name, and the browser would otherwise ignore it.
    forget.current?.();
  }
  return (
    <Group gap={12} wrap="nowrap">
      <Center w={40} h={40} bdrs="md" flex="none" {...toned('green')}>
        <Icon path={mdiFileTableOutline} size={22} />
      </Center>
      <div>
        <Text fw={600} maw={220} truncate title={name}>
          {name}
        </Text>
        <Text size="xs" c="dimmed">
          {summary}
        </Text>
      </div>
      {onReplace && (
        <FileButton accept={ACCEPTED_FILES} resetRef={forget} onChange={replace}>
          {(opening) => (
            <Button size="xs" variant="outline" {...opening}>
              {t('importPage.file.replace')}
            </Button>
          )}
        </FileButton>
      )}
    </Group>
  );
}
