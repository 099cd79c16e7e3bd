import { Button, Center, FileButton, Group, Text } from '@mantine/core';
import { mdiCheck, mdiFileTableOutline } from '@mdi/js';
import { useRef, type ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { t } from '../../ui/messages';
import { toneProps } from '../../ui/tones';
import classes from './Import.module.css';
import { ACCEPTED_FILES, IMPORT_STEPS, type ImportStep } from './useImport';

export function ImportStepper({ current, children }: { current: ImportStep; children: ReactNode }) {
  const reached = IMPORT_STEPS.indexOf(current);
  return (
    <Card flush>
      <Group justify="space-between" mih={64} px={20} py={12}>
        <ol className={classes.steps} aria-label={t('importPage.steps')}>
          {IMPORT_STEPS.map((step, index) => (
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
  const resetInput = useRef<() => void>(null);
  function replace(file: File | null) {
    if (file) onReplace?.(file);
    // A corrected file usually has the same name, and the browser would otherwise ignore it.
    resetInput.current?.();
  }
  return (
    <Group gap={12} wrap="nowrap">
      <Center w={40} h={40} bdrs="md" flex="none" {...toneProps('green')}>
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
        <FileButton accept={ACCEPTED_FILES} resetRef={resetInput} onChange={replace}>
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
