import { ESCALATE_AFTER_WORKING_DAYS, type CompanyChange } from '@countersign/core';
import { SimpleGrid, Stack } from '@mantine/core';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { Card } from '../ui/Card';
import { NumberField, TextField } from '../ui/fields';
import { PersonField } from '../users/PersonField';

interface Props {
  control: Control<z.input<typeof CompanyChange>, unknown, CompanyChange>;
  currency: string;
}

export function PolicyCards({ control, currency }: Props) {
  return (
    <>
      <Card title="Approvals">
        <Stack gap={12}>
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={12}>
            <NumberField
              control={control}
              name="secondApprovalAbove"
              label="Second signature above"
              unit={currency}
              whenEmpty={null}
              placeholder="Never"
              description="Larger purchases need two final approvers. Leave it empty if one is always enough."
            />
            <NumberField
              control={control}
              name="warnAbove"
              label="Routine purchases up to"
              unit={currency}
              description="Above this, approvers are warned of a single offer, or of one person in two roles."
            />
          </SimpleGrid>
          <PersonField
            control={control}
            name="escalateToId"
            label="Stalled decisions go to"
            placeholder="The administrators"
            description={`They are told by mail when a decision has waited ${ESCALATE_AFTER_WORKING_DAYS} working days.`}
            optional
          />
        </Stack>
      </Card>
      <Card title="Orders and invoices">
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={12}>
          <TextField
            control={control}
            name="paymentTerms"
            label="Payment terms"
            description="Such as “30 days net”. Purchase orders say this unless the buyer changes it."
          />
          <NumberField
            control={control}
            name="invoiceTolerancePercent"
            label="Invoice tolerance"
            unit="%"
            description="How far invoices may exceed the value received. Approved purchases keep the tolerance that they had."
          />
        </SimpleGrid>
      </Card>
    </>
  );
}
