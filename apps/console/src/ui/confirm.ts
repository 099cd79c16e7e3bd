import { modals } from '@mantine/modals';
import type { ReactNode } from 'react';
import { t } from './messages';

interface Question {
  title: string;
  body: ReactNode;
  /** Named for what it does, such as "Deactivate". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function confirm({
  title,
  body,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) =>
    modals.openConfirmModal({
      title,
      children: body,
      size: 480,
      labels: { confirm: confirmLabel, cancel: cancelLabel },
      confirmProps: { color: destructive ? 'red' : undefined },
      groupProps: { grow: true, gap: 8, mt: 24 },
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    }),
  );
}
