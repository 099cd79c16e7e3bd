import { Box, Button, Group, Progress, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import { IconDisc } from '../../ui/IconDisc';
import { t } from '../../ui/messages';
import classes from './DropZone.module.css';
import type { useUploads } from './useUploads';

const ACCEPTED_FILES = '.pdf,.xml,.zip,.jpg,.jpeg,.png,.gif,.webp,.heic,.tif,.tiff';

type Props = Pick<ReturnType<typeof useUploads>, 'add' | 'busy' | 'done' | 'total' | 'share'>;

/** Files can be dropped anywhere on the page. */
export function DropZone({ add, busy, done, total, share }: Props) {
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

  const progress = t('incomingPage.reading', { done, count: total });
  return (
    <Group className={classes.zone} data-dragging={dragging || undefined} gap={16}>
      <IconDisc icon={mdiTrayArrowUp} size={48} />
      <Box flex="1 1 200px" role="status">
        <Text fw={600} size="lg">
          {busy ? progress : t('incomingPage.drop')}
        </Text>
        {busy ? (
          <Progress value={Math.max(2, share * 100)} animated radius="xl" my={6} aria-label={progress} />
        ) : (
          <Text c="dimmed">{t('incomingPage.formats')}</Text>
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
        accept={ACCEPTED_FILES}
        onChange={({ target }) => {
          add([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </Group>
  );
}
