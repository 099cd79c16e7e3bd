import { CategoryInput, type Category } from '@countersign/core';
import { mdiShapeOutline } from '@mdi/js';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';

export function CategoryDrawer({ opened, onClose }: { opened: Category | undefined; onClose: () => void }) {
  const { stored: category, save, reload } = useRecordEditor(api.categories, opened);
  const form = useSavingForm({
    schema: CategoryInput,
    values: { name: category?.name ?? '', active: category?.active ?? true },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;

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
      {category && (
        <>
          <ActiveField control={control} name="active" description={t('categoriesPage.activeHint')} />
          <HistoryLink subjectId={category.id} />
        </>
      )}
    </FormDrawer>
  );
}
