import type { AttentionReport, Supplier } from '@countersign/core';
import { Anchor, Group, Text } from '@mantine/core';
import { mdiStoreAlertOutline } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { SmallButton } from '../../ui/SmallButton';
import { t } from '../../ui/messages';
import { SupplierDrawer } from '../suppliers/SupplierDrawer';
import { AttentionItem } from './AttentionItem';

const SHOWN_COLLAPSED = 2;

function DuplicateSupplier({ supplier, onEdit }: { supplier: Supplier; onEdit?: (supplier: Supplier) => void }) {
  const { id, name, taxNumber } = supplier;
  return (
    <Group mt={8} gap={12} justify="space-between" wrap="nowrap">
      <Text fz={13}>
        {onEdit ? (
          <Anchor component={Link} to={`/suppliers/${id}`} fz="inherit" underline="always">
            {name}
          </Anchor>
        ) : (
          <b>{name}</b>
        )}{' '}
        · {taxNumber}
      </Text>
      {onEdit && (
        <SmallButton
          flex="none"
          aria-label={t('needsAttention.editSupplier', { name, taxNumber })}
          onClick={() => onEdit(supplier)}
        >
          {t('common.edit')}
        </SmallButton>
      )}
    </Group>
  );
}

interface Props {
  groups: AttentionReport['twinSuppliers'];
  total: number;
  editable: boolean;
}

/** The items of "Needs attention" for suppliers that share a tax number. */
export function DuplicateSuppliers({ groups, total, editable }: Props) {
  const [editing, setEditing] = useState<Supplier>();
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      {(expanded ? groups : groups.slice(0, SHOWN_COLLAPSED)).map(({ suppliers }) => (
        <AttentionItem
          key={suppliers[0]?.id}
          icon={mdiStoreAlertOutline}
          tone="amber"
          title={t('needsAttention.sameTaxNumber', { count: suppliers.length })}
          detail={editable ? t('needsAttention.sameTaxNumberAdvice') : t('needsAttention.sameTaxNumberDetail')}
          more={suppliers.map((supplier) => (
            <DuplicateSupplier key={supplier.id} supplier={supplier} onEdit={editable ? setEditing : undefined} />
          ))}
        />
      ))}
      {total > SHOWN_COLLAPSED && (
        <Group component="li" pl={48}>
          <Anchor component="button" fz={13} ta="left" aria-expanded={expanded} onClick={() => setExpanded(!expanded)}>
            {expanded ? t('needsAttention.fewerTaxNumbers') : t('needsAttention.moreTaxNumbers', { count: total })}
          </Anchor>
        </Group>
      )}
      {editing && <SupplierDrawer opened={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
