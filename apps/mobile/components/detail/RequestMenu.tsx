import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { actionLabel, menuActions } from '@/components/actions/action-display';
import { actionEntry, ACTIONS, type UiAction } from '@/components/actions/action-table';
import { DOCUMENT_ICONS, DocumentSheet } from '@/components/documents/DocumentSheet';
import { useOrderAgain } from '@/components/requests/new-request';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useOnline } from '@/context/online';
import type { DocumentKind } from '@/queries/documents';
import { useRefresh } from '@/queries/offline-cache';

interface RequestMenuProps {
  request: RequestDetail;
  onStart: (name: UiAction) => void;
}

/** The ⋯ button: the actions that are not in the bar, and the request's documents. */
export function RequestMenu(props: RequestMenuProps) {
  const [sheet, setSheet] = useState<'menu' | DocumentKind>();
  const close = () => setSheet(undefined);
  return (
    <>
      <IconButton icon="dots-horizontal" look="grey" label={t('detail.more')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' ? (
        <MenuSheet {...props} onDocument={setSheet} onClose={close} />
      ) : (
        sheet && <DocumentSheet request={props.request} kind={sheet} onClose={close} />
      )}
    </>
  );
}

interface MenuSheetProps extends RequestMenuProps {
  onDocument: (kind: DocumentKind) => void;
  onClose: () => void;
}

function MenuSheet({ request, onStart, onDocument, onClose }: MenuSheetProps) {
  const online = useOnline();
  const { refresh } = useRefresh();
  const orderAgain = useOrderAgain(request);
  const documents: DocumentKind[] = request.order ? ['order', 'dossier'] : ['dossier'];
  const closingAfter = (work: () => void) => () => {
    work();
    onClose();
  };
  return (
    <Sheet title={request.number} text={request.title} onClose={onClose}>
      <Menu>
        {menuActions(request).map(({ name, enabled, reason }) => (
          <MenuItem
            key={name}
            icon={ACTIONS[name].icon}
            label={actionLabel(name, request)}
            note={reason}
            danger={actionEntry(name).danger}
            disabled={!enabled || !online}
            onPress={closingAfter(() => onStart(name))}
          />
        ))}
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
            onPress={() => onDocument(kind)}
          />
        ))}
        <MenuItem icon="refresh" label={t('common.refresh')} onPress={closingAfter(refresh)} />
      </Menu>
    </Sheet>
  );
}
