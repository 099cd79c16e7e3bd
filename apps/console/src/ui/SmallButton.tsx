import { Button, type ButtonProps } from '@mantine/core';
import { Icon } from './Icon';

interface Props extends ButtonProps {
  icon?: string;
  onClick: () => void;
}

/** For a table's row or a card's heading. */
export function SmallButton({ icon, ...button }: Props) {
  return <Button size="xs" h={32} variant="outline" leftSection={icon && <Icon path={icon} size={16} />} {...button} />;
}
