import { LedgerAccountInput, type LedgerAccount } from '@countersign/core';
import { mdiBookOpenOutline } from '@mdi/js';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';
import { CodingListPage, type DrawerProps } from './CodingListPage';

function LedgerAccountDrawer({ opened, onClose }: DrawerProps<LedgerAccount>) {
  const { stored: account, save, reload } = useRecordEditor(api.ledgerAccounts, opened);
  const form = useSavingForm({
    schema: LedgerAccountInput,
    values: { code: account?.code ?? '', name: account?.name ?? '', active: account?.active ?? true },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;

  return (
    <FormDrawer
      title={account?.name ?? t('codingPage.ledgerAccounts.newTitle')}
      subtitle={t('codingPage.asInLedger')}
      icon={mdiBookOpenOutline}
      form={form}
      submitLabel={account ? t('common.saveChanges') : t('codingPage.ledgerAccounts.add')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="code"
        label={t('sheetColumn.code')}
        description={t('codingPage.ledgerAccounts.codeHint')}
        first
      />
      <TextField control={control} name="name" label={t('common.name')} />
      {account && (
        <>
          <ActiveField control={control} name="active" description={t('codingPage.activeHint')} />
          <HistoryLink subjectId={account.id} />
        </>
      )}
    </FormDrawer>
  );
}

export function LedgerAccountsPage() {
  return (
    <CodingListPage
      name="ledgerAccounts"
      icon={mdiBookOpenOutline}
      fetch={api.ledgerAccounts.list}
      Drawer={LedgerAccountDrawer}
    />
  );
}
