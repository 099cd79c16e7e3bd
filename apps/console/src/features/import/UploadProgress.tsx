import { Progress, Stack, Text } from '@mantine/core';
import { t } from '../../ui/messages';

interface Props {
  /** The share of the file that has reached the server. */
  uploaded: number;
  /** What the server does once it has the file. */
  task: string;
}

export function UploadProgress({ uploaded, task }: Props) {
  const percent = Math.round(uploaded * 100);
  const label = uploaded < 1 ? t('importPage.file.uploading', { percent }) : task;
  return (
    <Stack gap={6} w="100%" maw={360}>
      <Text fw={600} c="var(--cs-text)" truncate>
        {label}
      </Text>
      <Progress value={percent} animated={uploaded >= 1} radius="xl" aria-label={label} />
    </Stack>
  );
}
