import { toAmount, type Money, type Named } from '@countersign/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { allOf, anyOf } from '@/components/people/person-labels';
import { Note } from '@/components/ui/Text';
import { useCostCentres } from '@/queries/company';
import { useApprovalPreview } from '@/queries/suggestions';
import type { RequestFormState } from './draft-autosave';

const namesOf = (people: Named[]) => anyOf(people.map(({ name }) => name));

/** The pre-approvers and reviewers of the request as it stands. */
export function WhoIsAsked({ form: { control }, total }: { form: RequestFormState; total: Money }) {
  const [typedCode, categoryId] = useWatch({ control, name: ['costCentre', 'categoryId'] });
  const costCentre = useCostCentres().data?.find(({ code }) => code === typedCode)?.code;
  const preview = useApprovalPreview({ costCentre, categoryId: categoryId || undefined, ...toAmount(total) });
  if (!preview) return null;

  const { preApprovers } = preview;
  // A pre-approval counts as that person's review.
  const isGivenAlready = (reviewers: Named[]) =>
    preApprovers.length > 0 && preApprovers.every(({ id }) => reviewers.some((reviewer) => reviewer.id === id));
  const reviews = preview.reviews
    .filter(({ reviewers }) => !isGivenAlready(reviewers))
    .map(({ name, reviewers }) => t('reviews.reviewersFor', { names: namesOf(reviewers), name }));
  return (
    <Note variant="caption" className="px-1">
      {preApprovers.length > 0 ? t('editor.goesTo', { names: namesOf(preApprovers) }) : t('editor.goesToNobody')}
      {reviews.length > 0 && ` ${t('editor.thenReviewed', { names: allOf(reviews) })}`}
    </Note>
  );
}
