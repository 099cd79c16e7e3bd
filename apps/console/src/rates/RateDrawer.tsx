import { CurrencyParameter, isRateJump, RATE_JUMP_PERCENT, RateInput, type ExchangeRate } from '@countersign/core';
import { Stack, Text } from '@mantine/core';
import { mdiSwapHorizontal } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { api } from '../api';
import { HistoryLink } from '../company/list-parts';
import { useMe } from '../session/me';
import { FormDrawer } from '../ui/FormDrawer';
import { confirm } from '../ui/confirm';
import { CURRENCY_OPTIONS, NumberField, SelectField } from '../ui/fields';
import { formatAgo } from '../ui/format-ago';
import { t } from '../ui/messages';
import { toast } from '../ui/toast';
import { toned } from '../ui/tones';
import { useSavingForm } from '../ui/useSavingForm';
import { useStored } from '../ui/useStored';
import { RemoveRate } from './RemoveRate';
import { bothWays, currencyName } from './wording';

const Quote = RateInput.extend(CurrencyParameter.shape);
type Quote = z.infer<typeof Quote>;

function BothWays({ own, quote, label }: { own: string; quote: Quote; label?: string }) {
  const { forth, back } = bothWays(own, quote);
  return (
    <Stack gap={2} px={16} py={12} bdrs="md" {...toned('ink')}>
      {label && <Text size="xs">{label}</Text>}
      <Text size="lg" fw={700}>
        {forth}
      </Text>
      <Text size="lg" fw={700}>
        {back}
      </Text>
    </Stack>
  );
}

/** Asks before a large change, and before "Add rate" overwrites a rate that the person may not know of. */
function confirmChange(own: string, from: Quote, to: Quote, { adding }: { adding: boolean }) {
  const jumps = isRateJump(from.rate, to.rate);
  const replaces = adding && from.rate !== to.rate;
  if (!jumps && !replaces) return Promise.resolve(true);
  return confirm({
    title: replaces
      ? t('rateDrawer.replaceTitle', { currency: to.currency })
      : t('rateDrawer.largeChangeTitle', { currency: to.currency, percent: RATE_JUMP_PERCENT }),
    confirmLabel: replaces ? t('rateDrawer.replaceConfirm') : t('rateDrawer.largeChangeConfirm'),
    body: (
      <Stack gap={8}>
        <Text mb={8}>
          {replaces && <>{t('rateDrawer.alreadyHasRate', { currency: to.currency })} </>}
          {jumps && <>{t('rateDrawer.checkDirection')} </>}
          {t('rateDrawer.affectsLimits')}
        </Text>
        <BothWays own={own} quote={from} label={t('rateDrawer.untilNow')} />
        <BothWays own={own} quote={to} label={t('rateDrawer.fromNowOn')} />
      </Stack>
    ),
  });
}

async function loadRate(currency: string): Promise<ExchangeRate | undefined> {
  const { items } = await api.exchangeRates.list({ q: currency, limit: 100 });
  return items.find((each) => each.currency === currency);
}

export function RateDrawer({ opened, onClose }: { opened: ExchangeRate | undefined; onClose: () => void }) {
  const own = useMe().company.currency;
  const { stored, catchUp } = useStored(opened);
  const form = useSavingForm({
    schema: Quote,
    values: { currency: opened?.currency ?? '', rate: stored?.rate ?? '' },
    async save(quote) {
      // A currency that is added may turn out to have a rate already.
      const former = stored ?? (await loadRate(quote.currency));
      if (former && !(await confirmChange(own, former, quote, { adding: !stored }))) return;
      await api.exchangeRates.set(quote.currency, { rate: quote.rate, replaces: former?.rate ?? null });
      toast(t('rateDrawer.saved', { currency: quote.currency }));
      onClose();
    },
    reload: stored && (() => catchUp(stored.currency, loadRate(stored.currency))),
  });
  const { control } = form;
  const typed = useWatch({ control });
  const quote = Quote.safeParse(typed).data;

  return (
    <FormDrawer
      title={stored ? currencyName(stored.currency) : t('rateDrawer.newTitle')}
      subtitle={
        stored
          ? t('rateDrawer.updated', { ago: formatAgo(stored.updatedAt) })
          : t('rateDrawer.newSubtitle', { currency: own })
      }
      icon={mdiSwapHorizontal}
      form={form}
      submitLabel={t('rateDrawer.submit')}
      onClose={onClose}
    >
      {!stored && (
        <SelectField
          control={control}
          name="currency"
          label={t('common.currency')}
          options={CURRENCY_OPTIONS.filter(({ value }) => value !== own)}
          // The rate may already be saved under this currency, so a retry must use the same one.
          disabled={form.inDoubt}
          searchable
          first
        />
      )}
      <NumberField
        control={control}
        name="rate"
        label={t('rateDrawer.rate', { currency: own })}
        unit={typed.currency}
        first
      />
      <div aria-live="polite">{quote && <BothWays own={own} quote={quote} />}</div>
      {stored && <RemoveRate currency={stored.currency} onRemoved={onClose} />}
      {stored && <HistoryLink subjectId={stored.currency} />}
    </FormDrawer>
  );
}
