import {
  changeOutlook,
  checkNotBelowReceived,
  isSameContent,
  orderedAfter,
  suggestedPrice,
  type ChangeOutlook,
  type OrderContent,
  type RequestDetail,
} from '@countersign/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { selectedOfferOf } from '@/queries/request-selectors';
import { followingValues, parseLines, parsePrice, totalOfLines, type ChangeValues } from './change-values';

/** Undefined for a change that would be refused. */
function outlookOf(request: RequestDetail, before: OrderContent, after: OrderContent): ChangeOutlook | undefined {
  const offer = selectedOfferOf(request);
  const nothingLeft = after.lines.every(({ quantity }) => quantity === '0');
  const recounted = after.lines.filter(({ quantity }, index) => quantity !== before.lines[index]?.quantity);
  if (!offer || nothingLeft || isSameContent(before, after) || checkNotBelowReceived(request.lines, recounted))
    return undefined;
  const lastSigned = request.timeline.findLast(({ kind }) => kind === 'change_approved');
  return changeOutlook([before, orderedAfter(lastSigned, offer, request.lines)], after, request.lines);
}

/** Moves the form's total and tax along with its lines, and works out what saving would do. */
export function useChangePreview(form: UseFormReturn<ChangeValues>, request: RequestDetail, before: OrderContent) {
  const { control } = form;
  const typedLines = useWatch({ control, name: 'lines' });
  const [typedAmount, typedTax, amountTyped, taxTyped] = useWatch({
    control,
    name: ['amount', 'recoverableTax', 'amountTyped', 'taxTyped'],
  });
  const figures = { amount: typedAmount, recoverableTax: typedTax, amountTyped, taxTyped };

  // Moving the total draws the form a second time, which must not go through all the lines again.
  const lines = useMemo(() => parseLines(before, typedLines), [before, typedLines]);
  const suggested = useMemo(
    () => lines && suggestedPrice(before, lines, request.lines),
    [before, lines, request.lines],
  );
  const linesTotal = suggested && totalOfLines(suggested, figures);
  const { amount, recoverableTax } = followingValues(before, figures, linesTotal);
  const { after, outlook } = useMemo(() => {
    const price = parsePrice({ amount, recoverableTax }, before.amount.currency);
    const content = lines && price && { ...price, lines };
    return { after: content, outlook: content && outlookOf(request, before, content) };
  }, [amount, recoverableTax, lines, before, request]);

  const follow = useEffectEvent((name: 'amount' | 'recoverableTax', value: string) => {
    if (form.getValues(name) === value || form.getValues(name === 'amount' ? 'amountTyped' : 'taxTyped')) return;
    form.setValue(name, value, { shouldDirty: true });
    if (form.getFieldState(name).invalid) form.clearErrors(name);
  });
  useEffect(() => follow('amount', amount), [amount]);
  useEffect(() => follow('recoverableTax', recoverableTax), [recoverableTax]);

  const otherTotal = amountTyped && linesTotal?.minor !== after?.amount.minor ? linesTotal : undefined;
  return { after, outlook, amountTyped, otherTotal };
}
