import { isApproved, type IncomingInvoice, type OrderSummary } from '@countersign/core';
import { Box, Group, Select, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../services/api';
import { Icon } from '../../ui/Icon';
import { Badge } from '../../ui/badges';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import classes from './Review.module.css';

function OrderRow({
  order,
  note,
  badge,
}: {
  order: Omit<OrderSummary, 'invoiced'>;
  note?: string | false;
  badge?: ReactNode;
}) {
  return (
    <Group gap={8} wrap="nowrap" w="100%">
      <Box flex={1} miw={0}>
        <Text fw={600} lineClamp={1}>
          {order.title}
        </Text>
        <Text size="xs">{t('common.dottedList', { items: note ? [order.number, note] : [order.number] })}</Text>
      </Box>
      {badge}
      <Text fw={600}>{formatMoney(order.total)}</Text>
    </Group>
  );
}

interface Props {
  invoice: IncomingInvoice;
  error?: string;
  onChoose: (requestId: string) => void;
}

function OrderSearch({ error, onChoose }: Omit<Props, 'invoice'>) {
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed.trim(), 150);
  const found = useQuery({
    queryKey: ['orders', q],
    queryFn: () => api.requests.list({ q, limit: 50 }),
    enabled: q !== '',
  });
  // Until the server answers there is nothing to pick, so that a quick Enter cannot take a result of the last search.
  const answer = q === typed.trim() ? found.data : undefined;
  const orders = answer?.items.filter(isApproved) ?? [];
  const nothingFound =
    found.error?.message ?? t(answer ? 'invoiceReview.order.noMatch' : 'invoiceReview.order.searching');
  return (
    <Select
      label={t('invoiceReview.order.label')}
      placeholder={t('invoiceReview.order.searchHint')}
      error={error}
      searchable
      maxLength={200}
      openOnFocus={false}
      selectFirstOptionOnChange={orders.length > 0}
      rightSection={<Icon path={mdiMagnify} size={20} colour="var(--cs-ink)" />}
      rightSectionPointerEvents="none"
      value={null}
      searchValue={typed}
      onSearchChange={setTyped}
      data={orders.map(({ id, number }) => ({ value: id, label: number }))}
      filter={({ options }) => options}
      renderOption={({ option }) => {
        const order = orders.find(({ id }) => id === option.value);
        return order && <OrderRow order={order} note={order.supplier?.name} />;
      }}
      nothingFoundMessage={typed.trim() && nothingFound}
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      onChange={(id) => id && onChoose(id)}
    />
  );
}

export function OrderPicker({ invoice: { suggestions, supplier, values }, error, onChoose }: Props) {
  const sameAmount = <Badge tone="green" label={t('invoiceReview.order.sameAmount')} />;
  return (
    <>
      <OrderSearch error={error} onChoose={onChoose} />
      {supplier && suggestions.length > 0 && (
        <Stack gap={6}>
          <Text fz={13} c="dimmed">
            {t('invoiceReview.order.suggested', { name: supplier.name })}
          </Text>
          {suggestions.map((order) => (
            <UnstyledButton key={order.id} className={classes.order} onClick={() => onChoose(order.id)}>
              <OrderRow
                order={order}
                note={
                  Number(order.invoiced.amount) > 0 &&
                  t('invoiceReview.order.partlyInvoiced', { amount: order.invoiced })
                }
                badge={order.total.amount === values.invoiceAmount && sameAmount}
              />
            </UnstyledButton>
          ))}
        </Stack>
      )}
    </>
  );
}
