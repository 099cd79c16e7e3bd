import { Box, Button, Group, Progress, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import classes from './DropZone.module.css';
import { IconDisc } from './IconDisc';
import { t } from './messages';

interface Props {
  title: string;
  hint: string;
  /** Extensions, as a file input takes them. */
  accept: string;
  add: (files: File[]) => void;
  /** Set while files are being read. `share` runs from 0 to 1. */
  progress: { label: string; share: number } | false;
}

/** Files can be dropped anywhere on the page. */
export function DropZone({ title, hint, accept, add, progress }: Props) {
  const [dragging, setDragging] = useState(false);
  useWindowEvent('dragover', (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setDragging(true);
  });
  useWindowEvent('dragleave', () => setDragging(false));
  useWindowEvent('drop', (event) => {
    setDragging(false);
    if (!event.dataTransfer?.files.length) return;
    event.preventDefault();
    add([...event.dataTransfer.files]);
  });

  return (
    <Group className={classes.zone} data-dragging={dragging || undefined} gap={16}>
      <IconDisc icon={mdiTrayArrowUp} size={48} />
      <Box flex="1 1 200px" role="status">
        <Text fw={600} size="lg">
          {progress ? progress.label : title}
        </Text>
        {progress ? (
          <Progress value={Math.max(2, progress.share * 100)} animated radius="xl" my={6} aria-label={progress.label} />
        ) : (
          <Text c="dimmed">{hint}</Text>
        )}
      </Box>
      <Button component="span" variant="outline">
        {t('incomingPage.choose')}
      </Button>
      <input
        type="file"
        multiple
        aria-label={t('incomingPage.choose')}
        title=""
        accept={accept}
        onChange={({ target }) => {
          add([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </Group>
  );
}
