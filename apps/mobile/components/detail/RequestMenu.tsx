import type { RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_ICONS } from '@/components/documents/DocumentSheet';
import { useOrderAgain } from '@/components/requests/new-request';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useOnline } from '@/context/online';
import { useRefresh } from '@/queries/cache';
import type { DocumentKind } from '@/queries/documents';
import { ACTION_ICONS, actionLabel, offeredActions, type Step } from './action-looks';

interface RequestMenuProps {
  request: RequestDetail;
  onStart: (choice: Step | DocumentKind) => void;
  onClose: () => void;
}

export function RequestMenu({ request, onStart, onClose }: RequestMenuProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { refresh } = useRefresh();
  const orderAgain = useOrderAgain(request);
  const inBar = offeredActions(request);
  const documents: DocumentKind[] = request.order ? ['order', 'dossier'] : ['dossier'];
  const closingAfter = (work: () => void) => () => {
    work();
    onClose();
  };
  return (
    <Sheet title={request.number} text={request.title} onClose={onClose}>
      <Menu>
        <MenuItem icon="refresh" label={t('common.refresh')} onPress={closingAfter(refresh)} />
        {orderAgain && (
          <MenuItem
            icon="repeat"
            label={t('order.again')}
            note={t('order.againNote')}
            onPress={closingAfter(orderAgain)}
          />
        )}
        {documents.map((kind) => (
          <MenuItem
            key={kind}
            icon={DOCUMENT_ICONS[kind]}
            label={t(`documents.names.${kind}`)}
            note={t(`documents.notes.${kind}`)}
            disabled={!online}
            onPress={() => onStart(kind)}
          />
        ))}
        {request.actions
          .filter((action) => !inBar.includes(action))
          .map(({ name, enabled, reason }) => (
            <MenuItem
              key={name}
              icon={ACTION_ICONS[name]}
              label={actionLabel(name, request)}
              note={reason}
              danger={name === 'cancel'}
              disabled={!enabled || !online}
              onPress={() => onStart(name)}
            />
          ))}
      </Menu>
    </Sheet>
  );
}
