import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function TwoLines({ main, below }: { main: ReactNode; below: ReactNode }) {
  return (
    <>
      <div>{main}</div>
      <Text size="xs" c="dimmed">
        {below}
      </Text>
    </>
  );
}
