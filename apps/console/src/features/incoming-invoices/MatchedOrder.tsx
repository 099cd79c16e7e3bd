import type { IncomingInvoice } from '@countersign/core';
import { Anchor, Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { requestUrl } from '../requests/links';
import classes from './Review.module.css';

/** `children` are its buttons. */
export function MatchedOrder({
  order,
  children,
}: {
  order: NonNullable<IncomingInvoice['order']>;
  children: ReactNode;
}) {
  const figures = [
    [t('invoiceReview.order.ordered'), formatMoney(order.total)],
    [t('invoiceReview.order.received'), order.received ? formatMoney(order.received) : t('invoiceReview.order.partly')],
    [t('invoiceReview.order.invoiced'), formatMoney(order.invoiced)],
  ];
  return (
    <div className={classes.order}>
      <Group gap={6} wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text fw={600} truncate>
            {order.title}
          </Text>
          <Group gap={8} wrap="nowrap">
            <Anchor href={requestUrl(order)} target="_blank" fz={13} flex="none">
              {order.number}
            </Anchor>
            <Text fz={13} c="dimmed" truncate>
              {order.supplier.name}
            </Text>
          </Group>
        </Box>
        {children}
      </Group>
      <Group component="dl" justify="space-between" gap={8} mt={8} mb={0}>
        {figures.map(([label, value]) => (
          <div key={label}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Text component="dd" fw={600}>
              {value}
            </Text>
          </div>
        ))}
      </Group>
    </div>
  );
}
