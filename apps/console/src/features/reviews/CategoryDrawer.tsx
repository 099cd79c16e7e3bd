import { CategoryInput, type Category } from '@countersign/core';
import { mdiShapeOutline } from '@mdi/js';
import { codedOptions, useCodingChoices } from '../../company/coding-choices';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { SelectField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';

export function CategoryDrawer({ opened, onClose }: { opened: Category | undefined; onClose: () => void }) {
  const { stored: category, save, reload } = useRecordEditor(api.categories, opened);
  const form = useSavingForm({
    schema: CategoryInput,
    values: {
      name: category?.name ?? '',
      ledgerAccountId: category?.ledgerAccountId ?? null,
      active: category?.active ?? true,
    },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;
  const accounts = codedOptions(useCodingChoices()?.ledgerAccounts, category?.ledgerAccountId);

  return (
    <FormDrawer
      title={category?.name ?? t('categoriesPage.newTitle')}
      subtitle={t('categoriesPage.drawerSubtitle')}
      icon={mdiShapeOutline}
      form={form}
      submitLabel={category ? t('common.saveChanges') : t('categoriesPage.addCategory')}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common.name')} first />
      {accounts.length > 0 && (
        <SelectField
          control={control}
          name="ledgerAccountId"
          label={t('coding.account')}
          description={t('codingPage.categoryAccountHint')}
          options={[{ value: null, label: t('codingPage.fromLastInvoice') }, ...accounts]}
          searchable
        />
      )}
      {category && (
        <>
          <ActiveField control={control} name="active" description={t('categoriesPage.activeHint')} />
          <HistoryLink subjectId={category.id} />
        </>
      )}
    </FormDrawer>
  );
}
