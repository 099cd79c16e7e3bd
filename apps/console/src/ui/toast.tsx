import { notifications } from '@mantine/notifications';
import { mdiAlertCircleOutline, mdiCheck } from '@mdi/js';
import { Icon } from './Icon';
import { t } from './messages';

const closeButton = () => ({ closeButtonProps: { 'aria-label': t('common.dismiss') } });

export function toast(message: string): void {
  notifications.show({ message, role: 'status', icon: <Icon path={mdiCheck} />, ...closeButton() });
}

export function toastFailure({ message }: { message: string }): void {
  const icon = <Icon path={mdiAlertCircleOutline} />;
  notifications.show({ message, icon, color: 'var(--cs-destructive)', autoClose: 10_000, ...closeButton() });
}
