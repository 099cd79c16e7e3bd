import type { LineView, OfferDraft, RequestDetail, SupplierProposal } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Uploads } from '@/components/files/uploads';
import { useSuggestedValue } from '@/components/form/suggested-value';
import { useAppNavigation } from '@/components/routes';
import { fromTyped, toTyped } from '@/i18n/format';
import { useProposalCalls } from '@/queries/supplier-proposals';
import type { OfferFormState, OfferValues } from './offer-values';

const PAUSE_MS = 500;

/** Numbers are kept with a point, because the offer may be finished on a device that writes them another way. */
function toDraft(values: OfferValues): OfferDraft {
  return {
    amount: fromTyped(values.amount),
    currency: values.currency,
    recoverableTax: fromTyped(values.recoverableTax),
    advancePercent: fromTyped(values.advancePercent),
    leadTimeDays: values.leadTimeDays,
    validUntil: values.validUntil,
    reference: values.reference,
    notes: values.notes,
    prices: Object.entries(values.prices).flatMap(([lineId, { unitPrice, quantity }]) =>
      unitPrice || quantity ? { lineId, unitPrice: fromTyped(unitPrice), quantity: fromTyped(quantity) } : [],
    ),
  };
}

export function withDraft(start: OfferValues, lines: LineView[], { offer, supplier }: SupplierProposal): OfferValues {
  const { prices = [], ...terms } = offer ?? {};
  const values = { ...start, ...terms };
  function typedPrice(id: string) {
    const { unitPrice = '', quantity = '' } = prices.find(({ lineId }) => lineId === id) ?? {};
    return { unitPrice: toTyped(unitPrice), quantity: toTyped(quantity) };
  }
  return {
    ...values,
    supplierId: supplier?.id ?? '',
    amount: toTyped(values.amount),
    recoverableTax: toTyped(values.recoverableTax),
    advancePercent: toTyped(values.advancePercent),
    prices: Object.fromEntries(lines.map(({ id }) => [id, typedPrice(id)])),
  };
}

export const ownProposals = ({ supplierProposals }: RequestDetail) => supplierProposals.filter(({ offer }) => offer);

interface OfferDraftOptions {
  request: RequestDetail;
  form: OfferFormState;
  uploads: Uploads;
  /** From the screen's address. */
  proposalId: string | undefined;
}

/** The proposal that belongs to this form. One that it has just sent is found even if the reply was lost. */
function useProposal({ request, form, proposalId }: OfferDraftOptions) {
  const navigation = useAppNavigation();
  const [earlierIds, setEarlierIds] = useState<string[]>();
  const own = ownProposals(request);
  const sent = own.findLast(({ id }) => earlierIds && !earlierIds.includes(id));
  const proposal = sent ?? own.find(({ id }) => id === proposalId);

  const adopt = useEffectEvent((id: string) => {
    navigation.setParams({ proposal: id });
    form.setValue('supplierId', '');
    form.clearErrors('supplierId');
  });
  useEffect(() => {
    if (sent?.id) adopt(sent.id);
  }, [sent?.id]);
  useSuggestedValue(form, 'supplierId', proposal?.supplier?.id ?? '');
  return { proposal, wasSentHere: sent !== undefined, expectProposal: () => setEarlierIds(own.map(({ id }) => id)) };
}

export type OfferDraftState = ReturnType<typeof useOfferDraft>;

/** Once an offer's supplier has been proposed, keeps the offer on the server whenever typing pauses. */
export function useOfferDraft(options: OfferDraftOptions) {
  const { request, form, uploads } = options;
  const { proposal, wasSentHere, expectProposal } = useProposal(options);
  const { saveDraft } = useProposalCalls(request.id);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const edited = useRef(false);
  const earlierFiles = proposal?.files.filter(({ id }) => uploads.items.every(({ savedAs }) => savedAs !== id)) ?? [];

  async function read() {
    const offer = toDraft(form.getValues());
    return { offer, fileIds: [...earlierFiles.map(({ id }) => id), ...(await uploads.sendAll())] };
  }
  // Saves with one scope run in turn.
  const saving = useMutation({
    scope: { id: 'offer draft' },
    mutationFn: async ({ id }: { id: string; byItself: boolean }) => saveDraft(id, await read()),
  });

  async function save({ byItself }: { byItself: boolean }) {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (proposal) await saving.mutateAsync({ id: proposal.id, byItself });
  }
  // The form shows a failure, through `autosaveFailed`.
  const autosave = () => void save({ byItself: true }).catch(() => undefined);
  const saveQuietly = useEffectEvent(autosave);
  const saveAfterPause = useEffectEvent(() => {
    edited.current = true;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => saveQuietly(), PAUSE_MS);
  });

  const { subscribe } = form;
  const hasProposal = proposal !== undefined;
  useEffect(() => {
    if (!hasProposal) return undefined;
    const stop = subscribe({ formState: { values: true }, callback: () => saveAfterPause() });
    return () => {
      stop();
      if (timer.current) saveQuietly();
    };
  }, [hasProposal, subscribe]);
  useEffect(() => {
    if (hasProposal && (wasSentHere || edited.current || uploads.files.length > 0)) saveAfterPause();
  }, [hasProposal, wasSentHere, uploads.files]);

  // The form may have opened from an older copy of the request.
  const followStored = useEffectEvent((stored: string | undefined) => {
    if (!proposal || edited.current || stored === JSON.stringify(toDraft(form.getValues()))) return;
    form.reset(withDraft(form.getValues(), request.lines, proposal), { keepDefaultValues: true });
  });
  const stored = JSON.stringify(proposal?.offer);
  useEffect(() => followStored(stored), [stored]);

  return {
    proposal,
    earlierFiles,
    expectProposal,
    read,
    autosave,
    save: () => save({ byItself: false }),
    failed: saving.isError,
    autosaveFailed: saving.isError && saving.variables.byItself,
  };
}
