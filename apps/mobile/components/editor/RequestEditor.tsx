import { addDays, caseless, type RequestDetail } from '@countersign/core';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/ui/Screen';
import { useToday, useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { randomId } from '@/device/random';
import { useCostCentres } from '@/queries/company';
import { draftValuesOf, NOTHING_CHOSEN, useStoredDraft } from '@/queries/drafts';
import { useHome } from '@/queries/home';
import { useRequestWrite, useSubmitRequest } from '@/queries/requests';
import { RequestForm } from './RequestForm';

export function NewRequestScreen({ route, navigation }: ScreenProps<'NewRequest'>) {
  const id = route.params?.draft;
  // With the draft named in the address, a reload finds it again.
  useEffect(() => {
    if (!id) navigation.setParams({ draft: randomId() });
  }, [id, navigation]);
  return <Screen>{id && <NewRequest key={id} id={id} />}</Screen>;
}

const USUAL_DAYS_AHEAD = 14;

/** The department's cost centre if it has just one, and otherwise that of the person's last request. */
function useUsualCostCentre(): string {
  const own = caseless(useUser().department);
  const centres = useCostCentres().data?.filter(({ active }) => active) ?? [];
  const last = useHome().data?.recent[0]?.costCentre;
  const [first, second] = centres.filter(({ department }) => department && caseless(department) === own);
  return (first && !second ? first : centres.find(({ code }) => code === last))?.code ?? '';
}

function NewRequest({ id }: { id: string }) {
  const { currency } = useUser().company;
  const neededBy = addDays(useToday(), USUAL_DAYS_AHEAD);
  const costCentre = useUsualCostCentre();
  const draft = useStoredDraft(id);
  const send = useSubmitRequest(id, draft.data?.values.renewalOf?.id);
  const [blank] = useState({
    ...NOTHING_CHOSEN,
    title: '',
    neededBy,
    costCentre,
    currency,
    justification: '',
    lines: [],
  });
  if (draft.isPending) return null;

  return <RequestForm id={id} original={blank} draft={draft.data} send={send} />;
}

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={route.params.id} title={t('action.edit.label')}>
      {(request) => <ReturnedRequest request={request} />}
    </RequestScreen>
  );
}

function ReturnedRequest({ request }: { request: RequestDetail }) {
  const draft = useStoredDraft(request.id);
  const send = useRequestWrite(request, useApi().requests.resubmit);
  const original = useMemo(() => draftValuesOf(request), [request]);
  if (draft.isPending) return null;

  return (
    <RequestForm
      id={request.id}
      returned={request}
      original={original}
      draft={draft.data?.basedOn === request.version ? draft.data : null}
      send={send}
    />
  );
}
