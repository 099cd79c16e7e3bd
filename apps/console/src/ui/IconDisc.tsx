import { Center } from '@mantine/core';
import { Icon } from './Icon';
import { toneProps, type AnyTone } from './tones';

export function IconDisc({ icon, tone = 'ink', size = 44 }: { icon: string; tone?: AnyTone; size?: number }) {
  return (
    <Center w={size} h={size} bdrs="50%" flex="none" {...toneProps(tone)}>
      <Icon path={icon} size={Math.max(18, size / 2)} />
    </Center>
  );
}
