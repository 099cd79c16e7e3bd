import { ReviewRuleInput, type ReviewRuleView } from '@countersign/core';
import { Group } from '@mantine/core';
import { mdiAccountCheckOutline } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import { HistoryLink } from '../../company/list-parts';
import { useCategories } from '../../company/queries';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { NumberField, SelectField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { PeopleField } from '../users/PeopleField';
import { CostCentreField } from './CostCentreField';
import { RemoveRule } from './RemoveRule';
import { RulePreview } from './RulePreview';

export function RuleDrawer({ opened, onClose }: { opened: ReviewRuleView | undefined; onClose: () => void }) {
  const { currency } = useMe().company;
  const { stored: rule, save, reload } = useRecordEditor(api.reviewRules, opened);
  const categories = useCategories().filter(({ id, active }) => active || id === rule?.categoryId);
  const form = useSavingForm({
    schema: ReviewRuleInput,
    values: {
      name: rule?.name ?? '',
      reviewerIds: rule?.reviewerIds ?? [],
      categoryId: rule?.categoryId ?? null,
      costCentre: rule?.costCentre ?? '',
      above: rule?.above ?? null,
    },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;
  const { name = '', reviewerIds = [], categoryId, costCentre, above } = useWatch({ control });

  return (
    <FormDrawer
      title={rule?.name ?? t('ruleDrawer.newTitle')}
      subtitle={t('ruleDrawer.subtitle')}
      icon={mdiAccountCheckOutline}
      form={form}
      submitLabel={rule ? t('common.saveChanges') : t('reviewsPage.addRule')}
      onClose={onClose}
    >
      <RulePreview
        name={name}
        reviewerIds={reviewerIds}
        category={[rule?.category, ...categories].find((category) => category?.id === categoryId) ?? null}
        costCentre={costCentre?.trim() || null}
        above={above?.toString() ?? null}
      />
      <TextField control={control} name="name" label={t('common.name')} description={t('ruleDrawer.nameHint')} first />
      <PeopleField
        control={control}
        name="reviewerIds"
        label={t('reviewsPage.reviewers')}
        placeholder={t('personField.typeAName')}
        description={t('ruleDrawer.reviewersHint')}
      />
      <SelectField
        control={control}
        name="categoryId"
        label={t('common.category')}
        description={categories.length === 0 && t('ruleDrawer.noCategoriesHint')}
        options={[
          { value: null, label: t('ruleDrawer.anyCategory') },
          ...categories.map((category) => ({ value: category.id, label: category.name })),
        ]}
        searchable
      />
      <Group grow gap={8} align="start">
        <CostCentreField
          control={control}
          name="costCentre"
          label={t('common.costCentre')}
          placeholder={t('ruleDrawer.anyCostCentre')}
        />
        <NumberField
          control={control}
          name="above"
          label={t('ruleDrawer.above')}
          placeholder={t('ruleDrawer.anyAmount')}
          unit={currency}
          whenEmpty={null}
        />
      </Group>
      {rule && (
        <Group justify="space-between" mt="auto" pt={8}>
          <HistoryLink subjectId={rule.id} />
          <UnlessReadOnly>
            <RemoveRule rule={rule} onRemoved={onClose} />
          </UnlessReadOnly>
        </Group>
      )}
    </FormDrawer>
  );
}
