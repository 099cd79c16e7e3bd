import { linesAsAgreed, nextTerm, type Day, type RenewalView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/components/routes';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/context/account';
import { randomId } from '@/device/random';
import { draftValuesOf, useDrafts, useWriteDraft, type DraftValues } from '@/queries/drafts';
import { selectedOfferOf } from '@/queries/request-selectors';

export interface RenewalProps {
  request: RequestDetail;
  renewal: RenewalView;
}

function valuesForNextTerm({ request, renewal: { renewsOn } }: RenewalProps, today: Day): DraftValues {
  const { id, number, neededBy, lines, order } = request;
  const supplier = selectedOfferOf(request)?.supplier;
  return {
    ...draftValuesOf(request),
    ...nextTerm({ neededBy, renewsOn }, today),
    ...(order && { currency: order.price.currency, lines: linesAsAgreed(lines, order.price) }),
    suggestedSupplierId: supplier?.active ? supplier.id : '',
    suggestedSupplierName: supplier?.active ? supplier.name : '',
    renewalOf: { id, number },
  };
}

/** Opens the draft that renews a request, and first fills one in if the person has none. */
export function useStartRenewal(props: RenewalProps) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  const writeDraft = useWriteDraft();
  const begun = useDrafts().find(({ values }) => values.renewalOf?.id === props.request.id);

  async function start() {
    const draft = begun?.id ?? randomId();
    if (!begun) await writeDraft(draft, { values: valuesForNextTerm(props, today), files: [] });
    navigation.navigate('NewRequest', { draft });
  }
  return { hasDraft: begun !== undefined, start: () => void start().catch(() => toast(t('drafts.notSaved'))) };
}
