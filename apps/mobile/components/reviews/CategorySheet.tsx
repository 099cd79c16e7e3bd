import { CategoryCorrection, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { PermanenceNote } from '@/components/actions/PermanenceNote';
import { FormSheet } from '@/components/form/FormSheet';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { useApi } from '@/context/services';
import { useRequestWrite } from '@/queries/requests';
import { CategoryField } from './CategoryField';

export function CategorySheet({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const send = useRequestWrite(request, useApi().requests.correctCategory);
  const form = useValidatedForm({ start: { categoryId: request.categoryId ?? '' }, schema: CategoryCorrection });
  const submission = useSubmission(form, (input) => send(input).then(onClose));
  return (
    <FormSheet
      title={t('action.correct_category.label')}
      text={t('reviews.categoryEffect')}
      titleIcon={{ icon: ACTIONS.correct_category.icon, tone: 'ink' }}
      edited={form.formState.isDirty}
      submit={{
        label: t('reviews.saveCategory'),
        submission,
        availability: availabilityOf(request, 'correct_category'),
      }}
      onClose={onClose}
    >
      <CategoryField form={form} name="categoryId" />
      <PermanenceNote />
    </FormSheet>
  );
}
