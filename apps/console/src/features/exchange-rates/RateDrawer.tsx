import { CurrencyParameter, isRateJump, RATE_JUMP_PERCENT, RateInput, type ExchangeRate } from '@countersign/core';
import { Stack, Text } from '@mantine/core';
import { mdiSwapHorizontal } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { HistoryLink } from '../../company/list-parts';
import { currencyName, currencyOptions } from '../../company/options';
import { FormDrawer } from '../../forms/FormDrawer';
import { NumberField, SelectField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { useStoredRecord } from '../../forms/useStoredRecord';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { confirm } from '../../ui/confirm';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { toast } from '../../ui/toast';
import { toneProps } from '../../ui/tones';
import { RemoveRate } from './RemoveRate';
import { formatRate } from './format-rate';

const CurrencyRate = RateInput.extend(CurrencyParameter.shape);
type CurrencyRate = z.infer<typeof CurrencyRate>;

function RateBothWays({
  companyCurrency,
  currencyRate,
  label,
}: {
  companyCurrency: string;
  currencyRate: CurrencyRate;
  label?: string;
}) {
  const { direct, inverse } = formatRate(companyCurrency, currencyRate);
  return (
    <Stack gap={2} px={16} py={12} bdrs="md" {...toneProps('ink')}>
      {label && <Text size="xs">{label}</Text>}
      <Text size="lg" fw={700}>
        {direct}
      </Text>
      <Text size="lg" fw={700}>
        {inverse}
      </Text>
    </Stack>
  );
}

/** Asks before a large change, and before "Add rate" overwrites a rate that the person may not know of. */
function confirmChange(companyCurrency: string, from: CurrencyRate, to: CurrencyRate, { adding }: { adding: boolean }) {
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
        <RateBothWays companyCurrency={companyCurrency} currencyRate={from} label={t('rateDrawer.untilNow')} />
        <RateBothWays companyCurrency={companyCurrency} currencyRate={to} label={t('rateDrawer.fromNowOn')} />
      </Stack>
    ),
  });
}

async function loadRate(currency: string): Promise<ExchangeRate | undefined> {
  const { items } = await api.exchangeRates.list({ q: currency, limit: 100 });
  return items.find((each) => each.currency === currency);
}

export function RateDrawer({ opened, onClose }: { opened: ExchangeRate | undefined; onClose: () => void }) {
  const companyCurrency = useMe().company.currency;
  const { stored, reloadWithChanges } = useStoredRecord(opened);
  const form = useSavingForm({
    schema: CurrencyRate,
    values: { currency: opened?.currency ?? '', rate: stored?.rate ?? '' },
    async save(currencyRate) {
      // A currency that is added may turn out to have a rate already.
      const former = stored ?? (await loadRate(currencyRate.currency));
      if (former && !(await confirmChange(companyCurrency, former, currencyRate, { adding: !stored }))) return;
      await api.exchangeRates.set(currencyRate.currency, { rate: currencyRate.rate, replaces: former?.rate ?? null });
      toast(t('rateDrawer.saved', { currency: currencyRate.currency }));
      onClose();
    },
    reload: stored && (() => reloadWithChanges(stored.currency, loadRate(stored.currency))),
  });
  const { control } = form;
  const typed = useWatch({ control });
  const currencyRate = CurrencyRate.safeParse(typed).data;

  return (
    <FormDrawer
      title={stored ? currencyName(stored.currency) : t('rateDrawer.newTitle')}
      subtitle={
        stored
          ? t('rateDrawer.updated', { ago: formatAgo(stored.updatedAt) })
          : t('rateDrawer.newSubtitle', { currency: companyCurrency })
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
          options={currencyOptions().filter(({ value }) => value !== companyCurrency)}
          // The rate may already be saved under this currency, so a retry must use the same one.
          disabled={form.maybeSaved}
          searchable
          first
        />
      )}
      <NumberField
        control={control}
        name="rate"
        label={t('rateDrawer.rate', { currency: companyCurrency })}
        unit={typed.currency}
        first
      />
      <div aria-live="polite">
        {currencyRate && <RateBothWays companyCurrency={companyCurrency} currencyRate={currencyRate} />}
      </div>
      <UnlessReadOnly>{stored && <RemoveRate currency={stored.currency} onRemoved={onClose} />}</UnlessReadOnly>
      {stored && <HistoryLink subjectId={stored.currency} />}
    </FormDrawer>
  );
}
