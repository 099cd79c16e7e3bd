import type { FileItem } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { dotted, showDate, showSize } from '@/i18n/format';
import { fileIcon } from './file-kinds';
import { FileMenu } from './FileMenu';

export function FileRow({ file }: { file: FileItem }) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  const [open, setOpen] = useState(false);
  const owner = file.ownerId === useUser().id ? t('common.you') : file.owner.name;
  return (
    <>
      <Row
        title={file.name}
        note={dotted(file.hidden && t('files.hidden'), showSize(file.sizeBytes), owner, showDate(file.uploadedAt))}
        leading={!stacked && <IconTile square {...fileIcon(file)} />}
        trailing={<Icon name="dots-vertical" size={22} colour="muted" />}
        onPress={() => setOpen(true)}
      />
      {open && <FileMenu file={file} onClose={() => setOpen(false)} />}
    </>
  );
}
