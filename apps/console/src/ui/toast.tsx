import { notifications } from '@mantine/notifications';
import { mdiAlertCircleOutline, mdiCheck } from '@mdi/js';
import { Icon } from './Icon';

const closeButtonProps = { 'aria-label': 'Dismiss' };

export function toast(message: string): void {
  notifications.show({ message, role: 'status', icon: <Icon path={mdiCheck} />, closeButtonProps });
}

export function toastFailure({ message }: { message: string }): void {
  const icon = <Icon path={mdiAlertCircleOutline} />;
  notifications.show({ message, icon, color: 'var(--cs-destructive)', autoClose: 10_000, closeButtonProps });
}
